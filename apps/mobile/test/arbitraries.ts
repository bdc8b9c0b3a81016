import fc from 'fast-check';
import { amenityValues, dietValues, unmetKindValues } from '../src/services/api.generated';
import { buildPlace } from './builders';

/** Makes every run of a property test try the same cases. */
export const PROPERTY_SEED = 20_270_108;

const placeFieldsArbitrary = fc.record({
  distanceM: fc.integer({ min: 1, max: 6000 }),
  rating: fc.option(fc.integer({ min: 0, max: 50 }).map(tenths => tenths / 10)),
  reviewCount: fc.option(fc.nat(2000)),
  priceLevel: fc.option(fc.integer({ min: 1, max: 4 })),
  address: fc.constantFrom('', '1 Oak St', '2 Oak St', '3 Elm St'),
  types: fc.shuffledSubarray(['ramen', 'japanese', 'restaurant']),
  dietary: fc.subarray([...dietValues], { maxLength: 1 }),
  amenities: fc.subarray([...amenityValues], { maxLength: 2 }),
  unmetCriteria: fc.subarray(
    unmetKindValues.map(kind => ({ kind })),
    { maxLength: 2 },
  ),
});

/** Generates places with distinct names and distances. */
export const placeListArbitrary = fc
  .uniqueArray(placeFieldsArbitrary, { minLength: 1, selector: fields => fields.distanceM })
  .map(list => list.map((fields, index) => buildPlace({ ...fields, name: `Place ${index}` })));
