import type { ApiClient, Coordinates, Place } from '../services/apiTypes';
import { runWithTimeout } from './cancellation';
import { calculateDistanceM, pickCoordinates } from './distance';
import { compactTexts, normalizeText } from './text';
import type { Origin } from './types';

/** The server's limit on a location query. */
export const MAX_LOCATION_QUERY_LENGTH = 200;

const GEOCODING_TIMEOUT_MS = 8000;
const DISTANT_LOCATION_M = 50_000;

/** Returns the matches of `query`, with those near `position` first. */
export function geocodeLocation(
  api: ApiClient,
  query: string,
  position: Coordinates | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const parameters = {
    q: query.slice(0, MAX_LOCATION_QUERY_LENGTH),
    ...(position && pickCoordinates(position)),
  };
  return runWithTimeout(GEOCODING_TIMEOUT_MS, signal, requestSignal =>
    api.geocodeLocation(parameters, requestSignal),
  );
}

/** Returns the origin that a request names. Null when `locationQuery` is null or unknown. */
export async function findSpokenOrigin(
  api: ApiClient,
  locationQuery: string | null,
  currentOrigin: Origin | null,
  signal: AbortSignal,
): Promise<Origin | null> {
  if (locationQuery === null) {
    return null;
  }
  const [location] = await geocodeLocation(api, locationQuery, currentOrigin, signal);
  if (!location) {
    return null;
  }
  const isDistant =
    currentOrigin === null || calculateDistanceM(currentOrigin, location) > DISTANT_LOCATION_M;
  if (isDistant && currentOrigin !== null && isLocalName(locationQuery, location)) {
    return null;
  }
  const [area] = location.address.split(',');
  const name = compactTexts([location.name, isDistant && area]).join(', ');
  return { ...pickCoordinates(location), name };
}

/** "Chinatown" or "Main Street" without a city means the one nearby, not a distant namesake. */
function isLocalName(locationQuery: string, location: Place): boolean {
  const countWords = (text: string) => normalizeText(text).split(' ').length;
  return (
    !location.types.some(type => type === 'city' || type === 'postcode') &&
    countWords(locationQuery) <= countWords(location.name)
  );
}
