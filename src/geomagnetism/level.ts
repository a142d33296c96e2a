import type { Level } from '../types/compass';
import type { Vector3 } from '../types/geomagnetism';
import { toDegrees } from '../utils/angles';

export const MAX_LEVEL_TILT_DEG = 2;

/**
 * `gravity` is in device axes and points up. Pitch and roll are each an edge's own slope, because
 * the roll of Euler angles is undefined for an upright phone.
 */
export function computeLevel({ x, y, z }: Vector3): Level {
  return {
    pitch: toDegrees(Math.atan2(y, Math.hypot(x, z))),
    roll: toDegrees(Math.atan2(-x, Math.hypot(y, z))),
    tilt: toDegrees(Math.atan2(Math.hypot(x, y), z)),
  };
}
