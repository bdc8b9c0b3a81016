import { ApiError, type ApiClient, type Intent, type PlaceQuery } from '../services/apiTypes';
import {
  rejectOnAbort,
  runWithTimeout,
  throwIfAborted,
  TimeoutError,
  tryWithTimeout,
} from './cancellation';
import { pickCoordinates } from './distance';
import { findSpokenOrigin } from './geocoding';
import { fetchRelevance, getSearchText } from './interpretation';
import { getRequestedRadiusKm } from './radius';
import { rankPlaces, RESULT_COUNT } from './ranking';
import { explainCandidates } from './reasons';
import type {
  Candidate,
  CompletedSearch,
  Origin,
  ResultsOutcome,
  SearchErrorKind,
  SearchOutcome,
  SearchRequest,
} from './types';

const PLACE_SEARCH_TIMEOUT_MS = 8000;
const COVERAGE_TIMEOUT_MS = 2000;

export type OriginResult = { origin: Origin } | { origin: null; errorKind: SearchErrorKind };

export interface SearchEnvironment {
  api: ApiClient;
  settingsRadiusKm: number;
  /** Returns the typed location or the device's position. */
  resolveOrigin(): Promise<OriginResult>;
}

/** Finds and ranks the places for `request`. Rejects only when `signal` aborts. */
export async function runSearch(
  request: SearchRequest,
  { api, settingsRadiusKm, resolveOrigin }: SearchEnvironment,
  signal: AbortSignal,
): Promise<SearchOutcome> {
  const { locationQuery } = request.intent;
  const current = await rejectOnAbort(resolveOrigin(), signal);
  let { origin } = current;
  try {
    const spokenOrigin = await findSpokenOrigin(api, locationQuery, origin, signal);
    const unknownLocation = spokenOrigin === null ? locationQuery : null;
    origin = spokenOrigin ?? origin;
    if (origin === null) {
      const hasOriginError = unknownLocation === null && 'errorKind' in current;
      const errorKind = hasOriginError ? current.errorKind : 'location_unknown';
      return { status: 'error', errorKind, request, origin };
    }
    const requestedRadiusKm = getRequestedRadiusKm(request, settingsRadiusKm);
    const search = { ...request, origin, requestedRadiusKm, unknownLocation };
    return await completeSearch(api, search, signal);
  } catch (error) {
    throwIfAborted(signal);
    return { status: 'error', errorKind: getErrorKind(error), request, origin };
  }
}

/** Returns the outcome that shows the first three of `candidates`. */
export function createResultsPage(
  search: CompletedSearch,
  candidates: Candidate[],
): ResultsOutcome {
  return {
    status: 'results',
    search,
    results: explainCandidates(candidates.slice(0, RESULT_COUNT), search),
    remainingCandidates: candidates.slice(RESULT_COUNT),
  };
}

type LocatedSearch = Omit<CompletedSearch, 'searchedRadiusKm' | 'completedAtMs'>;

async function completeSearch(
  api: ApiClient,
  locatedSearch: LocatedSearch,
  signal: AbortSignal,
): Promise<SearchOutcome> {
  const { intent, origin } = locatedSearch;
  const { places, radiusKm } = await runWithTimeout(PLACE_SEARCH_TIMEOUT_MS, signal, stageSignal =>
    fetchPlaces(api, locatedSearch, stageSignal),
  );
  const search = { ...locatedSearch, searchedRadiusKm: radiusKm, completedAtMs: Date.now() };
  if (places.length === 0) {
    const coverage = await tryWithTimeout(COVERAGE_TIMEOUT_MS, signal, requestSignal =>
      api.getCoverage(pickCoordinates(origin), requestSignal),
    );
    return { status: 'empty', search, coverage };
  }
  const relevance = await fetchRelevance(api, search, places, signal);
  return createResultsPage(search, rankPlaces(places, { intent, origin, radiusKm, relevance }));
}

/** With too few places, doubles the radius once, unless the request itself states it. */
async function fetchPlaces(api: ApiClient, search: LocatedSearch, signal: AbortSignal) {
  const { intent, origin, requestedRadiusKm } = search;
  const searchWithin = async (radiusKm: number) => ({
    radiusKm,
    places: await api.searchPlaces(buildPlaceQuery(intent, origin, radiusKm), signal),
  });
  const firstAttempt = await searchWithin(requestedRadiusKm);
  if (firstAttempt.places.length >= RESULT_COUNT || intent.radiusKm !== null) {
    return firstAttempt;
  }
  throwIfAborted(signal);
  return searchWithin(requestedRadiusKm * 2);
}

function buildPlaceQuery(intent: Intent, origin: Origin, radiusKm: number): PlaceQuery {
  return {
    ...pickCoordinates(origin),
    radiusKm,
    text: getSearchText(intent) || undefined,
    openNow: intent.openNow,
    openLate: intent.openLate,
    openAt: intent.openAt ?? undefined,
    minPriceLevel: intent.minPriceLevel ?? undefined,
    maxPriceLevel: intent.maxPriceLevel ?? undefined,
    minRating: intent.minRating ?? undefined,
    sortBy: intent.sortBy,
    dietary: intent.dietary,
    amenities: intent.amenities,
    excludedTerms: intent.excludedTerms,
  };
}

function getErrorKind(error: unknown): SearchErrorKind {
  if (error instanceof ApiError && error.kind !== 'aborted') {
    return error.kind;
  }
  return error instanceof TimeoutError ? 'timeout' : 'refused';
}
