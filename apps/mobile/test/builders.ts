import { createPlace, NEW_YORK, offsetNorth } from '../dev/fixedPlaces';
import { UNFILTERED_INTENT } from '../src/search/interpretation';
import type { CompletedSearch, DisplayFormat, RankedResult } from '../src/search/types';
import type { Intent, Place } from '../src/services/apiTypes';
import type { HistoryEntry } from '../src/stores/historyStore';

/** Friday, 18:00 in New York. */
export const NOW = new Date('2027-01-08T18:00:00-05:00');

export const US_FORMAT: DisplayFormat = { unit: 'mi', uses24HourClock: false };
export const METRIC_FORMAT: DisplayFormat = { unit: 'km', uses24HourClock: true };

export type PlaceOverrides = Partial<Place> & { distanceM?: number };

/** Builds a place `distanceM` north of `NEW_YORK`, with every optional field unknown. */
export function buildPlace({ distanceM = 500, ...overrides }: PlaceOverrides = {}): Place {
  return createPlace({ name: 'Ramen Ten', ...offsetNorth(NEW_YORK, distanceM), ...overrides });
}

export function buildIntent(overrides: Partial<Intent> = {}): Intent {
  return { ...UNFILTERED_INTENT, ...overrides };
}

export function buildResult(overrides: Partial<RankedResult> = {}): RankedResult {
  return {
    rank: 1,
    place: buildPlace(),
    distanceM: 500,
    score: 0.8,
    reason: 'Closest of the three',
    isReasonWarning: false,
    ...overrides,
  };
}

/** Builds one result for each of `places`, ranked in that order. */
export function buildResults(...places: PlaceOverrides[]): RankedResult[] {
  return places.map((place, index) =>
    buildResult({ rank: index + 1, place: buildPlace(place), distanceM: place.distanceM ?? 500 }),
  );
}

export function buildSearch(overrides: Partial<CompletedSearch> = {}): CompletedSearch {
  return {
    id: 'search-1',
    transcript: 'ramen',
    relevanceText: 'ramen',
    intent: buildIntent({ cuisine: 'ramen' }),
    isFallback: false,
    widenedRadiusKm: null,
    origin: { ...NEW_YORK, name: null },
    requestedRadiusKm: 5,
    searchedRadiusKm: 5,
    unknownLocation: null,
    completedAtMs: NOW.getTime(),
    ...overrides,
  };
}

/** Builds the entry of a search whose transcript is `cuisine`. */
export function buildHistoryEntry(
  cuisine: string,
  overrides: Partial<HistoryEntry> = {},
): HistoryEntry {
  return {
    id: `entry-${cuisine}`,
    transcript: cuisine,
    intentJson: JSON.stringify(buildIntent({ cuisine })),
    createdAt: NOW.toISOString(),
    ...NEW_YORK,
    resultPlaceIds: [],
    ...overrides,
  };
}
