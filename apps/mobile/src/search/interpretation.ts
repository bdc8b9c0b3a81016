import uuid from 'react-native-uuid';
import type { ApiClient, Intent, InterpretRequest, Place } from '../services/apiTypes';
import { runWithTimeout, throwIfAborted } from './cancellation';
import { compactTexts } from './text';
import type { SearchRequest } from './types';

/** The server's limit on a transcript and on the search text. */
export const MAX_TRANSCRIPT_LENGTH = 500;

const INTERPRETATION_TIMEOUT_MS = 6000;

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

/** Returns null after a timeout or a refusal. */
async function requestInterpretation(api: ApiClient, body: InterpretRequest, signal: AbortSignal) {
  try {
    return await runWithTimeout(INTERPRETATION_TIMEOUT_MS, signal, requestSignal =>
      api.interpretTranscript(body, requestSignal),
    );
  } catch {
    throwIfAborted(signal);
    return null;
  }
}
