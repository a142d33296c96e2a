import type { Clock, Unsubscribe } from '../../types/platform';

/** Well under a second, so that a timer display skips no value. */
const TICK_INTERVAL_MS = 250;

/** Reports the time since the call. It includes suspensions, and never decreases. */
export function watchElapsedTime(clock: Clock, listener: (elapsedMs: number) => void): Unsubscribe {
  let elapsedMs = 0;
  let previousTimeMs = clock.getTimeMs();
  const timer = setInterval(() => {
    const timeMs = clock.getTimeMs();
    elapsedMs += Math.max(0, timeMs - previousTimeMs);
    previousTimeMs = timeMs;
    listener(elapsedMs);
  }, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
