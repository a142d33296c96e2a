import type { Orientation } from '../types/compass';
import type { SensorSample } from '../types/platform';
import { normalizeBearing, unwrapAngle } from '../utils/angles';
import { createGravityFilter } from './gravityFilter';
import { computeMagneticHeading, selectPosture } from './heading';
import { computeLevel } from './level';
import { computeMagnitude } from './vector';

const HEADING_TIME_CONSTANT_MS = 150;
/** Slower, so that the interference message does not flicker. */
const INTENSITY_TIME_CONSTANT_MS = 1000;

export interface OrientationFilter {
  /** Returns the orientation smoothed for display, or null for a sample that gives no heading. */
  estimateOrientation(sample: SensorSample): Orientation | null;
}

export function createOrientationFilter(): OrientationFilter {
  const gravityFilter = createGravityFilter();
  let previous: Omit<Orientation, 'pitch' | 'roll' | 'tilt'> = {
    magneticHeading: 0,
    posture: 'faceUp',
    f: 0,
  };
  let previousTimestampMs = -Infinity;

  return {
    estimateOrientation({ acceleration, magneticField, timestampMs }) {
      const gravity = gravityFilter.estimateGravity(acceleration, timestampMs);
      if (!gravity) return null;
      const level = computeLevel(gravity);
      const posture = selectPosture(level.tilt, previous.posture);
      const rawHeading = computeMagneticHeading(gravity, magneticField, posture);
      if (rawHeading === null) return null;

      const elapsedMs = Math.abs(timestampMs - previousTimestampMs);
      const heading = applyLowPass(
        previous.magneticHeading,
        unwrapAngle(rawHeading, previous.magneticHeading),
        elapsedMs / HEADING_TIME_CONSTANT_MS,
      );
      const f = applyLowPass(
        previous.f,
        computeMagnitude(magneticField),
        elapsedMs / INTENSITY_TIME_CONSTANT_MS,
      );
      previous = { magneticHeading: normalizeBearing(heading), posture, f };
      previousTimestampMs = timestampMs;
      return { ...previous, ...level };
    },
  };
}

function applyLowPass(previousValue: number, value: number, elapsedTimeConstants: number): number {
  return value + (previousValue - value) * Math.exp(-elapsedTimeConstants);
}
