import { useEffect, useState } from 'react';

/** Google Maps reports no tile errors, so a load that takes longer than this counts as failed. */
export const TILE_TIMEOUT_MS = 8000;

export function useTileStatus() {
  const [hasLoaded, setHasLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    haveTilesFailed: hasTimedOut && !hasLoaded,
    handleTilesLoaded: () => setHasLoaded(true),
  };
}
