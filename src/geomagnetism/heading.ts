import type { Posture } from '../types/compass';
import type { Vector3 } from '../types/geomagnetism';
import { normalizeBearing, toDegrees } from '../utils/angles';
import { computeRotationMatrix } from './rotation';
import { computeDotProduct } from './vector';

// Device axes.
const TOP_EDGE_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
const CAMERA_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

// The screen's distance from vertical. The gap between the two is the hysteresis.
const UPRIGHT_ENTRY_DEG = 25;
const UPRIGHT_EXIT_DEG = 40;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** `tilt` is 0 face up, 90 upright and 180 face down. */
export function selectPosture(tilt: number, previousPosture: Posture): Posture {
  const limit = previousPosture === 'upright' ? UPRIGHT_EXIT_DEG : UPRIGHT_ENTRY_DEG;
  if (Math.abs(tilt - 90) <= limit) return 'upright';
  return tilt < 90 ? 'faceUp' : 'faceDown';
}

/**
 * Returns the direction of the top edge, or of the camera when the phone is upright and its top
 * edge points at the sky. Returns null when `magneticField` has no horizontal component.
 */
export function computeMagneticHeading(
  gravity: Vector3,
  magneticField: Vector3,
  posture: Posture,
): number | null {
  const matrix = computeRotationMatrix(gravity, magneticField);
  if (!matrix) return null;
  const axis = posture === 'upright' ? CAMERA_AXIS : TOP_EDGE_AXIS;
  const east = computeDotProduct(matrix.east, axis);
  const north = computeDotProduct(matrix.north, axis);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

/** `declination` is positive east. */
export function convertMagneticToTrue(magneticHeading: number, declination: number): number {
  return normalizeBearing(magneticHeading + declination);
}

/** Returns whole degrees from 0 to 359. */
export function roundHeading(heading: number): number {
  return normalizeBearing(Math.round(heading));
}

export function getCompassPoint(heading: number): CompassPoint {
  return COMPASS_POINTS[Math.round(heading / 45) % COMPASS_POINTS.length];
}
