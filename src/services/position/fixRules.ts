import type { AccuracyMode, LocationFix } from '../../types/location';

export const MAX_HORIZONTAL_ERROR_M: Record<AccuracyMode, number> = {
  high: 100,
  balanced: 500,
  low: 500,
};

const MAX_CURRENT_FIX_AGE_MS = 30_000;

/** An older position could be from before a flight. */
const MAX_LAST_KNOWN_FIX_AGE_MS = 60 * 60_000;

/**
 * Never negative. A fix dated after `timeMs` means that the clock was set back, and a signed age
 * would keep that fix current for as long as the clock needs to catch up.
 */
export function getFixAgeMs(fix: LocationFix, timeMs: number): number {
  return Math.abs(timeMs - fix.timeMs);
}

export function isFixCurrent(fix: LocationFix, timeMs: number): boolean {
  return getFixAgeMs(fix, timeMs) <= MAX_CURRENT_FIX_AGE_MS;
}

/** Returns `fix` if it is recent and accurate enough to be a reading's position. */
export function selectRecordableFix(
  fix: LocationFix | null,
  accuracyMode: AccuracyMode,
  timeMs: number,
): LocationFix | null {
  if (fix === null || fix.horizAccM === null) return null;
  const isAccurate = fix.horizAccM <= MAX_HORIZONTAL_ERROR_M[accuracyMode];
  return isAccurate && isFixCurrent(fix, timeMs) ? fix : null;
}

/** Returns `fix` if the model may be evaluated there. The model barely changes over kilometers. */
export function selectLastKnownFix(fix: LocationFix | null, timeMs: number): LocationFix | null {
  return fix !== null && getFixAgeMs(fix, timeMs) <= MAX_LAST_KNOWN_FIX_AGE_MS ? fix : null;
}
