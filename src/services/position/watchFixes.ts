import type { AccuracyMode, LocationFix } from '../../types/location';
import type { Platform, Unsubscribe } from '../../types/platform';

/**
 * Watches the position and dates each fix on the phone's clock.
 *
 * A receiver may date fixes in satellite time, from which the clock of an offline phone can differ
 * by more than the age limit. A fix that follows an earlier one is live, and is dated on arrival.
 * The first one can come from the system's cache, so it keeps its own time.
 */
export function watchFixes(
  { location, clock }: Platform,
  accuracyMode: AccuracyMode,
  listener: (fix: LocationFix) => void,
): Unsubscribe {
  let previousFixTimeMs = Infinity;
  return location.watchPosition(accuracyMode, (fix) => {
    const isLive = fix.timeMs > previousFixTimeMs;
    previousFixTimeMs = fix.timeMs;
    const arrivalTimeMs = clock.getTimeMs();
    listener({ ...fix, timeMs: isLive ? arrivalTimeMs : Math.min(fix.timeMs, arrivalTimeMs) });
  });
}
