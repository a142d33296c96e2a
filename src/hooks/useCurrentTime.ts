import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the Unix time, and re-renders the caller with a new one every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices().platform;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return timeMs;
}
