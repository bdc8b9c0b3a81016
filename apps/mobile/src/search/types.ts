import type { Coordinates, Intent, Place } from '../services/apiTypes';

/** The point that distances are measured from. */
export interface Origin extends Coordinates {
  /** The name of a typed or spoken location. Null for the device's position. */
  name: string | null;
}

export interface RankedResult {
  /** From 1 to 3. */
  rank: number;
  place: Place;
  distanceM: number;
  score: number;
  reason: string;
  /** True when `reason` states an unmet criterion. */
  isReasonWarning: boolean;
}

/** A finished search, with or without results. */
export interface CompletedSearch {
  transcript: string;
  intent: Intent;
  origin: Origin;
  /** From the request, from Settings, or from "Widen search". */
  requestedRadiusKm: number;
  /** `requestedRadiusKm`, or its double when that gave fewer than three candidates. */
  searchedRadiusKm: number;
  /** The spoken location, when the geocoder does not know it. */
  unknownLocation: string | null;
}

export type SearchErrorKind =
  | 'no_speech'
  | 'transcription_timeout'
  | 'transcription_failed'
  | 'location_required'
  | 'location_unavailable'
  | 'timeout'
  | 'unreachable'
  | 'rate_limited'
  | 'refused';

export type MapsApp = 'apple' | 'google';

export type DistanceUnit = 'mi' | 'km';
