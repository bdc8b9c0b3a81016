import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time and refreshes it, so that labels such as "Closes soon" stay true. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
