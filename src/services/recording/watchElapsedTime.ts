import type { Clock, Unsubscribe } from '../../types/platform';

/** Well under a second, so that a timer display skips no value. */
const TICK_INTERVAL_MS = 250;

/**
 * Reports the time since the call. It includes suspensions, and never decreases. Unsubscribing
 * reports it once more, because timers do not run in Android's background.
 */
export function watchElapsedTime(clock: Clock, listener: (elapsedMs: number) => void): Unsubscribe {
  let elapsedMs = 0;
  let previousTimeMs = clock.getTimeMs();

  function reportElapsedTime(): void {
    const timeMs = clock.getTimeMs();
    elapsedMs += Math.max(0, timeMs - previousTimeMs);
    previousTimeMs = timeMs;
    listener(elapsedMs);
  }

  const timer = setInterval(reportElapsedTime, TICK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    reportElapsedTime();
  };
}
