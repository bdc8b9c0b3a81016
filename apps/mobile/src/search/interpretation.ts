import uuid from 'react-native-uuid';
import type { ApiClient, Intent, InterpretRequest, Place } from '../services/apiTypes';
import { tryWithTimeout } from './cancellation';
import { compactTexts } from './text';
import type { RankedResult, SearchRequest } from './types';

/** The server's limit on a transcript and on the search text. */
export const MAX_TRANSCRIPT_LENGTH = 500;

const INTERPRETATION_TIMEOUT_MS = 6000;

const PRICE_COMPARISON = /\b(?:cheaper|more affordable|(?:less|too) (?:expensive|pricey))\b/i;

export const UNFILTERED_INTENT: Intent = {
  command: 'search',
  commandIndex: null,
  cuisine: null,
  keywords: [],
  excludedTerms: [],
  dietary: [],
  amenities: [],
  minPriceLevel: null,
  maxPriceLevel: null,
  minRating: null,
  openNow: false,
  openLate: false,
  openAt: null,
  locationQuery: null,
  radiusKm: null,
  distancePreference: 'any',
  sortBy: 'score',
  unsupportedTerms: [],
};

export interface InterpretedTranscript {
  request: SearchRequest;
  /** False when the transcript names no known food or filter, or was not interpreted. */
  hasKnownTerms: boolean;
}

/** Interprets `transcript`, which may refine `previous`. Rejects only when `signal` aborts. */
export async function interpretTranscript(
  api: ApiClient,
  transcript: string,
  previous: SearchRequest | null,
  signal: AbortSignal,
): Promise<InterpretedTranscript> {
  const previousIntent = previous?.isFallback === false ? previous.intent : undefined;
  const interpretation = await requestInterpretation(api, { transcript, previousIntent }, signal);
  const request: SearchRequest = {
    id: uuid.v4(),
    transcript,
    relevanceText: transcript,
    intent: interpretation?.intent ?? { ...UNFILTERED_INTENT, keywords: [transcript] },
    isFallback: interpretation === null,
    widenedRadiusKm: null,
  };
  return {
    request: previous && interpretation?.isFollowUp ? mergeFollowUp(previous, request) : request,
    hasKnownTerms: interpretation?.hasKnownTerms ?? false,
  };
}

/**
 * The server resolves "cheaper" against the previous budget, and does not know the prices of
 * `results`. Their highest price becomes that budget, so that the same places do not return.
 */
export function applyDisplayedPrices(
  previous: SearchRequest,
  results: RankedResult[],
  transcript: string,
): SearchRequest {
  const priceLevels = results.flatMap(({ place }) => place.priceLevel ?? []);
  if (priceLevels.length === 0 || !PRICE_COMPARISON.test(transcript)) {
    return previous;
  }
  const budget = previous.intent.maxPriceLevel ?? Infinity;
  const maxPriceLevel = Math.min(budget, Math.max(...priceLevels));
  return { ...previous, intent: { ...previous.intent, minPriceLevel: null, maxPriceLevel } };
}

/** Returns the relevance by place id, which is empty when the server cannot provide it. */
export async function fetchRelevance(
  api: ApiClient,
  request: SearchRequest,
  places: Place[],
  signal: AbortSignal,
): Promise<Record<string, number>> {
  const transcript = request.relevanceText;
  if (request.isFallback || transcript === '') {
    return {};
  }
  const summaries = places.map(({ placeId, name, types }) => ({ placeId, name, types }));
  const interpretation = await requestInterpretation(
    api,
    { transcript, places: summaries },
    signal,
  );
  return interpretation?.relevance ?? {};
}

export function getSearchText({ cuisine, keywords }: Intent): string {
  return compactTexts([cuisine, ...keywords]).join(' ');
}

function mergeFollowUp(previous: SearchRequest, followUp: SearchRequest): SearchRequest {
  const keepsSubject = getSearchText(followUp.intent) === getSearchText(previous.intent);
  const keepsRadius = followUp.intent.radiusKm === previous.intent.radiusKm;
  return {
    ...followUp,
    id: previous.id,
    transcript: `${previous.transcript}, ${followUp.transcript}`,
    relevanceText: keepsSubject ? previous.relevanceText : followUp.relevanceText,
    widenedRadiusKm: keepsRadius ? previous.widenedRadiusKm : null,
  };
}

function requestInterpretation(api: ApiClient, body: InterpretRequest, signal: AbortSignal) {
  return tryWithTimeout(INTERPRETATION_TIMEOUT_MS, signal, requestSignal =>
    api.interpretTranscript(body, requestSignal),
  );
}
