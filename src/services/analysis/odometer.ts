import type { Coordinates } from '../../types/location';
import type { Reading } from '../../types/session';
import { normalizeSignedAngle } from '../../utils/angles';
import { computeDistanceM } from '../../utils/geo';
import { hasPosition } from '../../utils/hasPosition';
import { computeMean } from '../../utils/statistics';

/** Positions are averaged over this long, which reduces the jitter by √(fix count). */
const WINDOW_MS = 5000;
/** In accuracies of an averaged position. Gaussian jitter exceeds it about once in 100,000 times. */
const MOVEMENT_THRESHOLD = 4.5;
/** A walker passes the threshold within this time. A slower path is jitter around a standstill. */
const MAX_STEP_DURATION_MS = 30_000;

interface TrackPoint extends Coordinates {
  timeMs: number;
  accuracyM: number;
}

export interface Odometer {
  /** Takes readings in sequence order. */
  addReading(reading: Reading): void;
  getDistanceM(): number;
}

function averageFixes(fixes: (Reading & Coordinates)[]): TrackPoint {
  const [{ lon, timeMs }] = fixes;
  return {
    timeMs,
    lat: computeMean(fixes.map((fix) => fix.lat)),
    // Offsets from the first longitude average correctly across the antimeridian.
    lon: lon + computeMean(fixes.map((fix) => normalizeSignedAngle(fix.lon - lon))),
    accuracyM: computeMean(fixes.map((fix) => fix.horizAccM ?? 0)) / Math.sqrt(fixes.length),
  };
}

/** Counts a stretch of the track only once it has led further away than GPS jitter can. */
export function createOdometer(): Odometer {
  let windowFixes: (Reading & Coordinates)[] = [];
  let distanceM = 0;
  let step: { start: TrackPoint; end: TrackPoint; pathLengthM: number } | null = null;

  function addTrackPoint(point: TrackPoint): void {
    const { start, end, pathLengthM } = step ?? { start: point, end: point, pathLengthM: 0 };
    step = { start, end: point, pathLengthM: pathLengthM + computeDistanceM(end, point) };

    const displacementM = computeDistanceM(start, point);
    if (displacementM <= MOVEMENT_THRESHOLD * Math.max(start.accuracyM, point.accuracyM)) return;
    const isWalking = point.timeMs - start.timeMs <= MAX_STEP_DURATION_MS;
    distanceM += isWalking ? step.pathLengthM : displacementM;
    step = { start: point, end: point, pathLengthM: 0 };
  }

  function closeWindow(): void {
    if (windowFixes.length > 0) addTrackPoint(averageFixes(windowFixes));
    windowFixes = [];
  }

  return {
    addReading(reading) {
      if (!hasPosition(reading)) return;
      const windowStartMs = windowFixes[0]?.timeMs ?? reading.timeMs;
      if (Math.abs(reading.timeMs - windowStartMs) >= WINDOW_MS) closeWindow();
      windowFixes.push(reading);
    },
    getDistanceM() {
      closeWindow();
      return distanceM;
    },
  };
}
