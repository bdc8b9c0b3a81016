import fc from 'fast-check';
import { NEW_YORK } from '../../dev/fixedPlaces';
import { placeListArbitrary, PROPERTY_SEED } from '../../test/arbitraries';
import { buildIntent, buildResults, buildSearch, type PlaceOverrides } from '../../test/builders';
import type { Intent } from '../services/apiTypes';
import { calculateDistanceM } from './distance';
import { explainCandidates } from './reasons';

/** Explains ramen places, each farther than the last unless it has its own `distanceM`. */
function explainPlaces(places: PlaceOverrides[], intent: Partial<Intent> = {}) {
  const candidates = buildResults(
    ...places.map((place, index) => ({ types: ['ramen'], distanceM: 100 * (index + 1), ...place })),
  );
  return explainCandidates(
    candidates,
    buildSearch({ intent: buildIntent({ cuisine: 'ramen', ...intent }) }),
  );
}

function getReasons(places: PlaceOverrides[], intent?: Partial<Intent>): string[] {
  return explainPlaces(places, intent).map(result => result.reason);
}

test('each result gets the comparison that it wins', () => {
  const reasons = getReasons([
    { rating: 4.4, priceLevel: 2 },
    { rating: 4.7, priceLevel: 2 },
    { rating: 4.1, priceLevel: 1 },
  ]);
  expect(reasons).toEqual([
    'Closest ramen of the three',
    'Top-rated ramen of the three',
    'Cheapest ramen of the three',
  ]);
});

test('a place is not top-rated among unrated places', () => {
  expect(getReasons([{}, { rating: 4.9 }, {}])[1]).not.toMatch(/top-rated/i);
});

test('a tied rating is not the top rating', () => {
  expect(getReasons([{ rating: 4.5 }, { rating: 4.5 }]).join()).not.toMatch(/top-rated/i);
});

test('records without ratings, prices and hours differ by their other facts', () => {
  const reasons = getReasons([
    {},
    { amenities: ['outdoor_seating'] },
    { address: '12 Oak St, Boston' },
  ]);
  expect(reasons).toEqual([
    'Closest ramen of the three',
    'Ramen with outdoor seating',
    'Ramen on Oak St',
  ]);
});

test('a fact that the others share does not serve as the difference', () => {
  const place: PlaceOverrides = { amenities: ['takeaway'] };
  expect(getReasons([place, place, place])[1]).toBe('Ramen to the north');
});

test('a dish that the record does not list is never claimed', () => {
  const reasons = getReasons([{ types: ['pho', 'thai'] }, { types: ['thai'] }], {
    cuisine: 'pad thai',
  });
  expect(reasons[0]).toBe('Closest Thai of the two');
});

test('the requested type becomes the first type of a result', () => {
  const [result] = explainPlaces([{ types: ['pizza', 'donut', 'cafe'] }], { cuisine: 'donuts' });
  expect(result?.place.types).toEqual(['donut', 'pizza', 'cafe']);
});

test('a confirmed diet is stated as options', () => {
  const grill: PlaceOverrides = { types: ['grill'], dietary: ['vegan'] };
  expect(getReasons([grill], { cuisine: null, dietary: ['vegan'] })).toEqual(['Vegan options']);
});

test('every result states a confirmed amenity', () => {
  const place: PlaceOverrides = { amenities: ['drive_through'] };
  expect(getReasons([place, place], { amenities: ['drive_through'] })).toEqual([
    'Closest with a drive-thru',
    'Ramen with a drive-thru',
  ]);
});

test('an amenity that is an adjective follows a comma', () => {
  expect(getReasons([{}, { amenities: ['kid_friendly'] }])[1]).toBe('Ramen, kid-friendly');
});

test('a diet that is also the category is stated once', () => {
  const reasons = getReasons([{}, { types: ['vegan'], dietary: ['vegan'] }], { cuisine: null });
  expect(reasons[1]).toBe('Vegan options');
});

test('a second place in the same direction says "also"', () => {
  expect(getReasons([{}, {}, {}])[2]).toBe('Ramen, also to the north');
});

test('a confirmed amenity is stated once when only one result has it', () => {
  const reasons = getReasons([{}, { amenities: ['wifi'], address: '12 Oak St' }], {
    amenities: ['wifi'],
  });
  expect(reasons[1]).toBe('Ramen with Wi-Fi');
});

test('a comparison of different foods names none of them', () => {
  const reasons = getReasons([{ types: ['sushi'] }, { types: ['thai'] }], { cuisine: null });
  expect(reasons[0]).toBe('Closest of the two');
});

test('the current hours are no reason for a request about another time', () => {
  const reasons = getReasons([{}, { openNow: true }], { openAt: 'sunday 07:00' });
  expect(reasons[1]).toBe('Ramen to the north');
});

test('unmet criteria replace the reason with a warning', () => {
  const unmetCriteria: PlaceOverrides['unmetCriteria'] = [
    { kind: 'amenity_unknown', amenity: 'drive_through' },
    { kind: 'price_too_high' },
  ];
  expect(explainPlaces([{}, { unmetCriteria }])[1]).toMatchObject({
    reason: 'Drive-thru not confirmed · Pricier than you asked',
    isReasonWarning: true,
  });
});

test('a criterion that all results fail is left to the header', () => {
  const place: PlaceOverrides = { unmetCriteria: [{ kind: 'price_unknown' }] };
  expect(explainPlaces([place, place, place]).filter(result => result.isReasonWarning)).toEqual([]);
});

test('any three matching places get three different reasons', () => {
  const property = fc.property(placeListArbitrary, places => {
    const reasons = getReasons(
      places.slice(0, 3).map(place => ({
        ...place,
        distanceM: calculateDistanceM(NEW_YORK, place),
        unmetCriteria: [],
      })),
    );
    expect([...new Set(reasons)]).toEqual(reasons);
  });
  fc.assert(property, { seed: PROPERTY_SEED });
});
