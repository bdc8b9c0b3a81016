import { rejectOnTimeout } from '../search/cancellation';
import type { Coordinates } from '../services/apiTypes';
import type { LocationProvider } from '../services/types';

const MAX_POSITION_AGE_MS = 2 * 60 * 1000;
const POSITION_TIMEOUT_MS = 10_000;

interface PositionCache {
  /** Returns a position that is at most two minutes old, or null when none is available. */
  getPosition(): Promise<Coordinates | null>;
}

export function createPositionCache(provider: LocationProvider): PositionCache {
  let position: Promise<Coordinates | null> = Promise.resolve(null);
  let expiresAtMs = -Infinity;

  async function readPosition() {
    // Concurrent callers share the request in flight.
    expiresAtMs = Infinity;
    try {
      const coordinates = await rejectOnTimeout(provider.getCurrentPosition(), POSITION_TIMEOUT_MS);
      expiresAtMs = Date.now() + MAX_POSITION_AGE_MS;
      return coordinates;
    } catch {
      expiresAtMs = -Infinity;
      return null;
    }
  }

  return {
    getPosition() {
      if (Date.now() > expiresAtMs) {
        position = readPosition();
      }
      return position;
    },
  };
}
