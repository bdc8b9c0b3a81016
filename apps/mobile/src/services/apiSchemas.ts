import * as v from 'valibot';
import {
  amenityValues,
  commandValues,
  dietValues,
  distancePreferenceValues,
  sortByValues,
  unmetKindValues,
} from './api.generated';
import type { Coverage, Intent, Interpretation, Place } from './apiTypes';

/** Returns the schema of an array that drops its invalid items instead of failing. */
export function createLenientArraySchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  return v.pipe(
    v.array(v.fallback(v.nullable(itemSchema), null)),
    v.transform(items => items.filter((item): item is Item => item !== null)),
  );
}

export function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const coordinatesSchema = v.object({
  lat: createRangeSchema(-90, 90),
  lng: createRangeSchema(-180, 180),
});

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const termListSchema = v.array(v.string());
const priceLevelSchema = v.nullable(v.picklist([1, 2, 3, 4]));
const ratingSchema = v.nullable(createRangeSchema(0, 5));
const clockTimeSchema = v.pipe(v.string(), v.regex(/^\d\d:\d\d$/));
const amenitySchema = v.picklist(amenityValues);

// A newer server may know diets, amenities and criteria that this version cannot display.
const dietListSchema = createLenientArraySchema(v.picklist(dietValues));
const amenityListSchema = createLenientArraySchema(amenitySchema);
const unmetCriteriaSchema = createLenientArraySchema(
  v.object({ kind: v.picklist(unmetKindValues), amenity: v.optional(amenitySchema) }),
);

export const intentSchema: v.GenericSchema<unknown, Intent> = v.object({
  command: v.picklist(commandValues),
  commandIndex: v.nullable(v.number()),
  cuisine: v.nullable(v.string()),
  keywords: termListSchema,
  excludedTerms: termListSchema,
  dietary: dietListSchema,
  amenities: amenityListSchema,
  minPriceLevel: priceLevelSchema,
  maxPriceLevel: priceLevelSchema,
  minRating: ratingSchema,
  openNow: v.boolean(),
  openLate: v.boolean(),
  openAt: v.nullable(v.string()),
  locationQuery: v.nullable(v.string()),
  radiusKm: v.nullable(v.pipe(v.number(), v.gtValue(0))),
  distancePreference: v.picklist(distancePreferenceValues),
  sortBy: v.picklist(sortByValues),
  unsupportedTerms: termListSchema,
});

export const interpretationSchema: v.GenericSchema<unknown, Interpretation> = v.object({
  intent: intentSchema,
  relevance: v.record(v.string(), createRangeSchema(0, 1)),
  isFollowUp: v.boolean(),
  hasKnownTerms: v.boolean(),
});

const openingIntervalSchema = v.object({
  weekdayIndex: createRangeSchema(0, 6),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});

const placeSchema: v.GenericSchema<unknown, Place> = v.object({
  ...coordinatesSchema.entries,
  placeId: v.string(),
  name: v.string(),
  address: v.string(),
  rating: ratingSchema,
  reviewCount: v.nullable(v.number()),
  priceLevel: priceLevelSchema,
  types: termListSchema,
  dietary: dietListSchema,
  amenities: amenityListSchema,
  timeZone: v.nullable(v.string()),
  weeklyHours: v.nullable(v.array(openingIntervalSchema)),
  openNow: v.nullable(v.boolean()),
  closingTime: v.nullable(clockTimeSchema),
  closesAt: v.nullable(timestampSchema),
  opensAt: v.nullable(timestampSchema),
  phone: v.nullable(v.string()),
  // Any other scheme would let a record open an arbitrary app.
  website: v.fallback(v.nullable(v.pipe(v.string(), v.regex(/^https?:\/\//i))), null),
  attribution: v.string(),
  unmetCriteria: unmetCriteriaSchema,
});

export const placeListSchema = v.array(placeSchema);

export const coverageSchema: v.GenericSchema<unknown, Coverage> = v.object({
  isCovered: v.boolean(),
  cities: placeListSchema,
});
