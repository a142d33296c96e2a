import type { Orientation, Posture } from '../types/compass';
import type { Vector3 } from '../types/geomagnetism';
import type { SensorSample } from '../types/platform';
import { normalizeBearing, normalizeSignedAngle } from '../utils/angles';
import { clamp } from '../utils/numbers';
import { createGravityFilter } from './gravityFilter';
import { computeMagneticHeading, selectPosture } from './heading';
import { computeLevel } from './level';
import { isValidMagneticField } from './rotation';
import { computeMagnitude, interpolateVectors } from './vector';

/**
 * Equal to the gravity filter's, so that both vectors lag alike. Otherwise a tilting phone would
 * mix the vertical field into the horizontal one, and the heading would swing.
 */
const FIELD_TIME_CONSTANT_MS = 200;

/** Slower, so that the interference message does not flicker. */
const INTENSITY_TIME_CONSTANT_MS = 1000;

// The lag of the smoothed heading in a turn of 5° a second, which noise does not reach, and of 20°.
const MAX_RESTING_LAG_DEG = 1;
const MIN_TURNING_LAG_DEG = 4;

export interface OrientationFilter {
  /** Returns the orientation smoothed for display, or null for a sample that gives no heading. */
  estimateOrientation(sample: SensorSample): Orientation | null;
}

/** Returns the smoothed heading at rest, the raw heading in a turn, and a mix of both between. */
function blendHeadings(smoothedHeading: number, rawHeading: number, lagDeg: number): number {
  const rawWeight =
    (Math.abs(lagDeg) - MAX_RESTING_LAG_DEG) / (MIN_TURNING_LAG_DEG - MAX_RESTING_LAG_DEG);
  const differenceDeg = normalizeSignedAngle(rawHeading - smoothedHeading);
  return normalizeBearing(smoothedHeading + clamp(rawWeight, 0, 1) * differenceDeg);
}

/** Smooths the field vector and not the heading, which would need a special case at 360°. */
export function createOrientationFilter(): OrientationFilter {
  const gravityFilter = createGravityFilter();
  let field: Vector3 = { x: 0, y: 0, z: 0 };
  let f = 0;
  let posture: Posture = 'faceUp';
  let previousHeading = 0;
  let lagDeg = 0;
  let previousTimestampMs = -Infinity;

  return {
    estimateOrientation({ acceleration, magneticField, timestampMs }) {
      const gravity = gravityFilter.estimateGravity(acceleration, timestampMs);
      if (!gravity || !isValidMagneticField(magneticField)) return null;

      const elapsedMs = Math.abs(timestampMs - previousTimestampMs);
      const getWeight = (timeConstantMs: number): number =>
        1 - Math.exp(-elapsedMs / timeConstantMs);
      const fieldWeight = getWeight(FIELD_TIME_CONSTANT_MS);
      field = interpolateVectors(field, magneticField, fieldWeight);
      f += (computeMagnitude(magneticField) - f) * getWeight(INTENSITY_TIME_CONSTANT_MS);
      previousTimestampMs = timestampMs;

      const level = computeLevel(gravity);
      posture = selectPosture(level.tilt, posture);
      const smoothedHeading = computeMagneticHeading(gravity, field, posture);
      const rawHeading = computeMagneticHeading(gravity, magneticField, posture);
      if (smoothedHeading === null || rawHeading === null) return null;

      // The lag is the turn within the last time constant. The difference from `rawHeading` would
      // also count noise and tilting.
      const turnDeg = normalizeSignedAngle(smoothedHeading - previousHeading);
      lagDeg = (lagDeg + turnDeg) * (1 - fieldWeight);
      previousHeading = smoothedHeading;

      const magneticHeading = blendHeadings(smoothedHeading, rawHeading, lagDeg);
      return { magneticHeading, posture, f, ...level };
    },
  };
}
