import type { CompletedSearch, SearchRequest } from './types';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 25;
export const DEFAULT_RADIUS_KM = 5;

export function getRequestedRadiusKm(request: SearchRequest, settingsRadiusKm: number): number {
  return request.widenedRadiusKm ?? request.intent.radiusKm ?? settingsRadiusKm;
}

export function canWidenSearch(search: CompletedSearch): boolean {
  return search.requestedRadiusKm < MAX_RADIUS_KM;
}

export function widenRequest(search: CompletedSearch): SearchRequest {
  return { ...search, widenedRadiusKm: Math.min(search.requestedRadiusKm * 2, MAX_RADIUS_KM) };
}
