/** One missing reading doubles the spacing, and timer jitter stays below this factor. */
const MAX_SPACING_IN_INTERVALS = 1.75;

/** True when a reading is missing between two consecutive ones, or the clock was set back. */
export function isGap(previousTimeMs: number, timeMs: number, intervalSec: number): boolean {
  const spacingMs = timeMs - previousTimeMs;
  return spacingMs < 0 || spacingMs > MAX_SPACING_IN_INTERVALS * intervalSec * 1000;
}
