import type { Orientation, Posture } from '../types/compass';
import type { Vector3 } from '../types/geomagnetism';
import type { SensorSample } from '../types/platform';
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

export interface OrientationFilter {
  /** Returns the orientation smoothed for display, or null for a sample that gives no heading. */
  estimateOrientation(sample: SensorSample): Orientation | null;
}

/** Smooths the field vector and not the heading, which would need a special case at 360°. */
export function createOrientationFilter(): OrientationFilter {
  const gravityFilter = createGravityFilter();
  let field: Vector3 = { x: 0, y: 0, z: 0 };
  let f = 0;
  let posture: Posture = 'faceUp';
  let previousTimestampMs = -Infinity;

  return {
    estimateOrientation({ acceleration, magneticField, timestampMs }) {
      const gravity = gravityFilter.estimateGravity(acceleration, timestampMs);
      if (!gravity || !isValidMagneticField(magneticField)) return null;

      const elapsedMs = Math.abs(timestampMs - previousTimestampMs);
      const getWeight = (timeConstantMs: number): number =>
        1 - Math.exp(-elapsedMs / timeConstantMs);
      field = interpolateVectors(field, magneticField, getWeight(FIELD_TIME_CONSTANT_MS));
      f += (computeMagnitude(magneticField) - f) * getWeight(INTENSITY_TIME_CONSTANT_MS);
      previousTimestampMs = timestampMs;

      const level = computeLevel(gravity);
      posture = selectPosture(level.tilt, posture);
      const magneticHeading = computeMagneticHeading(gravity, field, posture);
      return magneticHeading === null ? null : { magneticHeading, posture, f, ...level };
    },
  };
}
