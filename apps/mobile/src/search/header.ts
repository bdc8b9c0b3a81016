import { addMinutes } from 'date-fns/addMinutes';
import type { Intent } from '../services/apiTypes';
import { formatClockTime, formatPriceLevel, formatRadius } from './formatting';
import { AMENITY_LABELS, DIET_LABELS, formatType } from './labels';
import { capitalizeFirstLetter, compactTexts, normalizeText } from './text';
import type { CompletedSearch, DisplayFormat, RankedResult, SearchRequest } from './types';
import { describeSharedCriteria } from './unmetCriteria';

export interface RequestSummary {
  title: string;
  filters: string[];
}

/** Describes every field of the intent that affects the search. */
export function describeRequest(
  request: SearchRequest | CompletedSearch,
  format: DisplayFormat,
): RequestSummary {
  const { intent } = request;
  const radiusKm = request.widenedRadiusKm ?? intent.radiusKm;
  const locationName = getSpokenLocationName(request);
  const isPlainNearby =
    intent.distancePreference === 'near' && radiusKm === null && locationName === null;
  return {
    title: formatTitle(request),
    filters: compactTexts([
      ...intent.excludedTerms.map(term => `no ${formatTerm(term)}`),
      ...intent.dietary.map(diet => DIET_LABELS[diet]),
      formatPriceRange(intent),
      intent.minRating !== null && `${intent.minRating}+ stars`,
      ...intent.amenities.map(amenity => AMENITY_LABELS[amenity]),
      intent.sortBy === 'distance' ? 'closest' : isPlainNearby && 'nearby',
      radiusKm !== null && `within ${formatRadius(radiusKm, format.unit)}`,
      locationName !== null && `near ${locationName}`,
      intent.openNow && 'open now',
      intent.openLate && 'open late',
      intent.openAt !== null && `open ${formatOpenAt(intent.openAt, format)}`,
    ]),
  };
}

/** Returns the lines under the header: whatever makes the results differ from the request. */
export function getSearchNotes(
  search: CompletedSearch,
  results: RankedResult[],
  format: DisplayFormat,
): string[] {
  const isExtended = results.some(result => result.distanceM > search.requestedRadiusKm * 1000);
  return compactTexts([
    ...getSearchCaveats(search, results),
    isExtended &&
      `Few matches within ${formatRadius(search.requestedRadiusKm, format.unit)}, ` +
        `so we looked up to ${formatRadius(search.searchedRadiusKm, format.unit)}`,
    search.origin.name !== null && results.length > 0 && `Distances are from ${search.origin.name}`,
  ]);
}

/** Returns the parts of the request that no result answers. The spoken reply has them too. */
export function getSearchCaveats(search: CompletedSearch, results: RankedResult[]): string[] {
  const { unknownLocation, origin, intent } = search;
  const uncheckedTerms = intent.unsupportedTerms.filter(
    term => !isMatchedNamePart(term, intent, results),
  );
  return compactTexts([
    unknownLocation !== null &&
      `Couldn’t find “${unknownLocation}”, so we looked near ${origin.name ?? 'you'}`,
    uncheckedTerms.length > 0 && `Couldn’t check: ${uncheckedTerms.join(', ')}`,
    ...describeSharedCriteria(results.map(result => result.place)),
  ]);
}

/** The server cannot tell "Dunkin donuts" from "Somerville tacos" until a name has matched. */
function isMatchedNamePart(term: string, { keywords }: Intent, results: RankedResult[]): boolean {
  const joinWords = (text: string) => normalizeText(text).replaceAll(' ', '');
  const includesTerm = (text: string) => joinWords(text).includes(joinWords(term));
  return keywords.some(includesTerm) && results.some(({ place }) => includesTerm(place.name));
}

function formatTitle({ intent: { cuisine, keywords }, isFallback }: SearchRequest): string {
  const isRestaurantName = cuisine === null && !isFallback;
  const terms = compactTexts([cuisine, ...keywords]).map(term =>
    isRestaurantName ? term.replace(/\S+/g, capitalizeFirstLetter) : formatTerm(term),
  );
  return capitalizeFirstLetter(terms.join(', ') || 'places to eat');
}

/** The server writes "pizza or tacos" as the single term `pizza / tacos`. */
function formatTerm(term: string): string {
  return term
    .split(' / ')
    .map(text => formatType(text.replaceAll(' ', '_')))
    .join(' or ');
}

function getSpokenLocationName(request: SearchRequest | CompletedSearch): string | null {
  if (request.intent.locationQuery === null || !('origin' in request)) {
    return request.intent.locationQuery;
  }
  return request.unknownLocation === null ? request.origin.name : null;
}

function formatPriceRange({ minPriceLevel, maxPriceLevel }: Intent): string | null {
  if (minPriceLevel === null && maxPriceLevel === null) {
    return null;
  }
  return compactTexts([minPriceLevel ?? 1, maxPriceLevel ?? 4].map(formatPriceLevel)).join('–');
}

/** Formats `sunday 07:00` as "Sunday at 7 AM". Either part may be absent. */
function formatOpenAt(openAt: string, format: DisplayFormat): string {
  return openAt
    .replace(/^(?!today)[a-z]+day/, capitalizeFirstLetter)
    .replace(/([01]\d|2[0-3]):[0-5]\d/, time => formatOpenTime(time, format));
}

/** The server writes "until 11 PM" as the last open minute, `22:59`. */
function formatOpenTime(clockTime: string, format: DisplayFormat): string {
  const nextMinute = addMinutes(`1970-01-01T${clockTime}:00Z`, 1).toISOString().slice(11, 16);
  return /:[25]9$/.test(clockTime)
    ? `until ${formatClockTime(nextMinute, format)}`
    : `at ${formatClockTime(clockTime, format)}`;
}
