import type { Vector3 } from '../types/geomagnetism';
import { hasDirection, interpolateVectors } from './vector';

/** Long enough to suppress footsteps, short enough to follow a hand that tilts the phone. */
const TIME_CONSTANT_MS = 200;

/** Below this the phone is close to free fall, and the accelerometer does not indicate "up". */
const MIN_ACCELERATION_G = 0.3;

export interface GravityFilter {
  /**
   * Returns the low-passed acceleration in g and device axes, which points up. Returns null in
   * free fall and for a NaN or zero `acceleration`; such input leaves the filter unchanged.
   */
  estimateGravity(acceleration: Vector3, timestampMs: number): Vector3 | null;
}

export function createGravityFilter(): GravityFilter {
  let gravity: Vector3 = { x: 0, y: 0, z: 0 };
  let previousTimestampMs = -Infinity;

  return {
    estimateGravity(acceleration, timestampMs) {
      if (!hasDirection(acceleration, MIN_ACCELERATION_G)) return null;
      // The weight is 1 for the first sample and after a gap, so no outdated attitude remains.
      const elapsedMs = Math.abs(timestampMs - previousTimestampMs);
      const weight = 1 - Math.exp(-elapsedMs / TIME_CONSTANT_MS);
      gravity = interpolateVectors(gravity, acceleration, weight);
      previousTimestampMs = timestampMs;
      // The estimate passes through zero when the phone is flipped quickly.
      return hasDirection(gravity, MIN_ACCELERATION_G) ? gravity : null;
    },
  };
}
