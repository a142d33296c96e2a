import { clamp } from '../../utils/numbers';
import type { SessionSnapshot } from './sessionSnapshot';

/** The narrowest range spans this many recording intervals. */
const MIN_INTERVAL_COUNT = 10;

/** Unix times, both inclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function containsTime({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return timeMs >= startMs && timeMs <= endMs;
}

/** 0 at the start of `range`, 1 at its end. */
export function getTimeFraction(range: TimeRange, timeMs: number): number {
  return (timeMs - range.startMs) / getDurationMs(range);
}

export function getTimeAtFraction(range: TimeRange, fraction: number): number {
  return range.startMs + fraction * getDurationMs(range);
}

export function getMinDurationMs({ intervalSec }: SessionSnapshot): number {
  return MIN_INTERVAL_COUNT * intervalSec * 1000;
}

/** From the earliest to the latest reading, which after a clock change are not the first and last. */
export function getFullTimeRange({ summaries, intervalSec }: SessionSnapshot): TimeRange {
  const startMs = Math.min(...summaries.map((summary) => summary.minTimeMs));
  const endMs = Math.max(...summaries.map((summary) => summary.maxTimeMs));
  // A single reading is centered in a range of two intervals.
  const paddingMs = startMs === endMs ? intervalSec * 1000 : 0;
  return { startMs: startMs - paddingMs, endMs: endMs + paddingMs };
}

/** Returns the range nearest to the requested one that lies within the session. */
export function createTimeRange(
  snapshot: SessionSnapshot,
  centerMs: number,
  requestedDurationMs: number,
): TimeRange {
  const fullRange = getFullTimeRange(snapshot);
  const durationMs = Math.round(
    clamp(requestedDurationMs, getMinDurationMs(snapshot), getDurationMs(fullRange)),
  );
  const startMs = Math.round(
    clamp(centerMs - durationMs / 2, fullRange.startMs, fullRange.endMs - durationMs),
  );
  return { startMs, endMs: startMs + durationMs };
}
