import type { Coordinates, Coverage, Intent, Place } from '../services/apiTypes';

/** The point that distances are measured from. */
export interface Origin extends Coordinates {
  /** The name of a typed or spoken location. Null for the device's position. */
  name: string | null;
}

export interface Candidate {
  place: Place;
  distanceM: number;
  score: number;
}

export interface RankedResult extends Candidate {
  /** From 1 to 3. */
  rank: number;
  reason: string;
  /** True when `reason` states an unmet criterion. */
  isReasonWarning: boolean;
}

/** An interpreted request. Follow-ups, Retry and "Widen search" keep its `id`. */
export interface SearchRequest {
  /** Also the id of the history entry. */
  id: string;
  /** The first transcript and its follow-ups, separated by commas. */
  transcript: string;
  /** The text that relevance is measured against: the last transcript that named the subject. */
  relevanceText: string;
  intent: Intent;
  /** True when interpretation failed. The only keyword of `intent` is then the transcript. */
  isFallback: boolean;
  /** The radius that "Widen search" set. */
  widenedRadiusKm: number | null;
}

/** A finished search, with or without results. */
export interface CompletedSearch extends SearchRequest {
  origin: Origin;
  /** From the request, from Settings, or from "Widen search". */
  requestedRadiusKm: number;
  /** `requestedRadiusKm`, or its double when that gave fewer than three candidates. */
  searchedRadiusKm: number;
  /** The spoken location, when the geocoder does not know it. */
  unknownLocation: string | null;
  completedAtMs: number;
}

export type VoiceErrorKind = 'no_speech' | 'transcription_timeout' | 'transcription_failed';

export type SearchErrorKind =
  | VoiceErrorKind
  | 'location_required'
  | 'location_unknown'
  | 'location_unavailable'
  | 'timeout'
  | 'unreachable'
  | 'rate_limited'
  | 'refused';

export interface ResultsOutcome {
  status: 'results';
  search: CompletedSearch;
  results: RankedResult[];
  /** The ranked candidates after `results`, for "something else". */
  remainingCandidates: Candidate[];
}

export interface EmptyOutcome {
  status: 'empty';
  search: CompletedSearch;
  /** Null when the coverage request failed. */
  coverage: Coverage | null;
}

export interface ErrorOutcome {
  status: 'error';
  errorKind: SearchErrorKind;
  /** Null for a `VoiceErrorKind`. */
  request: SearchRequest | null;
  /** Null when the error occurred before the origin was known. */
  origin: Origin | null;
}

export type SearchOutcome = ResultsOutcome | EmptyOutcome | ErrorOutcome;

export type MapsApp = 'apple' | 'google';

export type DistanceUnit = 'mi' | 'km';

export interface DisplayFormat {
  unit: DistanceUnit;
  uses24HourClock: boolean;
}
