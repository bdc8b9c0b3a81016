import {
  ApiError,
  type ApiClient,
  type Coverage,
  type Intent,
  type PlaceQuery,
} from '../services/apiTypes';
import { rejectOnAbort, runWithTimeout, throwIfAborted, TimeoutError } from './cancellation';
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
  let located = await rejectOnAbort(resolveOrigin(), signal);
  try {
    const spokenOrigin = await findSpokenOrigin(api, locationQuery, located.origin, signal);
    if (spokenOrigin !== null) {
      located = { origin: spokenOrigin };
    }
    if (located.origin === null) {
      return { status: 'error', request, ...located };
    }
    const search = {
      ...request,
      origin: located.origin,
      requestedRadiusKm: getRequestedRadiusKm(request, settingsRadiusKm),
      unknownLocation: spokenOrigin === null ? locationQuery : null,
    };
    return await completeSearch(api, search, signal);
  } catch (error) {
    throwIfAborted(signal);
    return { status: 'error', errorKind: getErrorKind(error), request, origin: located.origin };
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
    return { status: 'empty', search, coverage: await fetchCoverage(api, origin, signal) };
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

/** The Empty state can do without the coverage, so a failure gives null. */
async function fetchCoverage(
  api: ApiClient,
  origin: Origin,
  signal: AbortSignal,
): Promise<Coverage | null> {
  try {
    return await runWithTimeout(COVERAGE_TIMEOUT_MS, signal, requestSignal =>
      api.getCoverage(pickCoordinates(origin), requestSignal),
    );
  } catch {
    throwIfAborted(signal);
    return null;
  }
}

function getErrorKind(error: unknown): SearchErrorKind {
  if (error instanceof ApiError && error.kind !== 'aborted') {
    return error.kind;
  }
  return error instanceof TimeoutError ? 'timeout' : 'refused';
}
