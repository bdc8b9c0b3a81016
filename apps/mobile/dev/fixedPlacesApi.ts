import { addDays } from 'date-fns/addDays';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { calculateDistanceM } from '../src/search/distance';
import { normalizeText } from '../src/search/text';
import type { ApiClient, Place, PlaceQuery, UnmetCriterion } from '../src/services/apiTypes';
import { FIXED_CITIES, FIXED_PLACES } from './fixedPlaces';

const COVERAGE_RADIUS_M = 50_000;
const OPENING_TIME = '11:00';

/**
 * A fake of `/places`, `/geocode` and `/coverage` over fixed lists. A place with a `closingTime`
 * is always open, so that no result depends on the time of day.
 */
export function createFixedPlacesApi(
  places: Place[] = FIXED_PLACES,
): Omit<ApiClient, 'interpretTranscript'> {
  return {
    searchPlaces: async query =>
      places
        .filter(place => matchesQuery(place, query))
        .map(place => ({ ...addHours(place), unmetCriteria: getUnmetCriteria(place, query) })),
    geocodeLocation: async ({ q }) =>
      FIXED_CITIES.filter(city => normalizeText(city.name).startsWith(normalizeText(q))),
    getCoverage: async position => ({
      isCovered: places.some(
        place => position === null || calculateDistanceM(position, place) <= COVERAGE_RADIUS_M,
      ),
      cities: FIXED_CITIES,
    }),
  };
}

function matchesQuery(place: Place, query: PlaceQuery): boolean {
  const { closingTime } = place;
  const closesEarly = closingTime !== null && closingTime > OPENING_TIME && closingTime < '22:00';
  return (
    calculateDistanceM(query, place) <= query.radiusKm * 1000 &&
    (query.text === undefined || matchesText(place, query.text)) &&
    !query.excludedTerms?.some(term => matchesText(place, term)) &&
    (query.dietary ?? []).every(diet => place.dietary.includes(diet)) &&
    (place.rating ?? Infinity) >= (query.minRating ?? 0) &&
    !(query.openLate && closesEarly)
  );
}

function matchesText(place: Place, text: string): boolean {
  const terms = [place.name, ...place.types];
  return terms.some(term => normalizeText(text).includes(normalizeText(term)));
}

function addHours(place: Place): Place {
  const { closingTime, timeZone } = place;
  if (closingTime === null || timeZone === null) {
    return place;
  }
  const now = new Date();
  const today = formatInTimeZone(now, timeZone, 'yyyy-MM-dd');
  const closing = fromZonedTime(`${today}T${closingTime}`, timeZone);
  return {
    ...place,
    openNow: true,
    closesAt: (closing > now ? closing : addDays(closing, 1)).toISOString(),
    weeklyHours: Array.from({ length: 7 }, (_, weekdayIndex) => ({
      weekdayIndex,
      startTime: OPENING_TIME,
      endTime: closingTime,
    })),
  };
}

function getUnmetCriteria(place: Place, query: PlaceQuery): UnmetCriterion[] {
  const criteria = (query.amenities ?? [])
    .filter(amenity => !place.amenities.includes(amenity))
    .map((amenity): UnmetCriterion => ({ kind: 'amenity_unknown', amenity }));
  const isTooExpensive = (place.priceLevel ?? 0) > (query.maxPriceLevel ?? Infinity);
  return isTooExpensive ? [...criteria, { kind: 'price_too_high' }] : criteria;
}
