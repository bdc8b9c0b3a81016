import type { components, operations } from './api.generated';

type Schemas = components['schemas'];

export type Amenity = Schemas['Amenity'];
export type Coverage = Schemas['Coverage'];
export type Diet = Schemas['Diet'];
export type Intent = Schemas['Intent'];
export type Interpretation = Schemas['Interpretation'];
export type InterpretRequest = Schemas['InterpretRequest'];
export type OpeningInterval = Schemas['OpeningInterval'];
export type Place = Schemas['Place'];
export type UnmetCriterion = Schemas['UnmetCriterion'];
export type PlaceQuery = operations['searchPlaces']['parameters']['query'];
export type GeocodeQuery = operations['geocodeLocation']['parameters']['query'];
export type Coordinates = Pick<Place, 'lat' | 'lng'>;

/** The Saybite server. Every method rejects with an `ApiError`. */
export interface ApiClient {
  interpretTranscript(request: InterpretRequest, signal: AbortSignal): Promise<Interpretation>;
  searchPlaces(query: PlaceQuery, signal: AbortSignal): Promise<Place[]>;
  geocodeLocation(query: GeocodeQuery, signal: AbortSignal): Promise<Place[]>;
  getCoverage(position: Coordinates | null, signal: AbortSignal): Promise<Coverage>;
}

export type ApiErrorKind = 'timeout' | 'unreachable' | 'rate_limited' | 'refused' | 'aborted';

export class ApiError extends Error {
  constructor(readonly kind: ApiErrorKind, message: string) {
    super(message);
    this.name = 'ApiError';
  }
}
