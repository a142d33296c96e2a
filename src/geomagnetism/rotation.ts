import type { Vector3 } from '../types/geomagnetism';
import {
  computeCrossProduct,
  computeDotProduct,
  hasDirection,
  normalizeVector,
  scaleVector,
} from './vector';

/** Far below the resolution of a phone's magnetometer. */
const MIN_FIELD_NT = 1;

/**
 * The rows of the device-to-world rotation: each world axis as a unit vector in device axes.
 * North is magnetic north, because gravity and the magnetometer cannot reveal true north.
 */
export interface RotationMatrix {
  north: Vector3;
  east: Vector3;
  down: Vector3;
}

/** False for NaN, and for the zero vector that iOS delivers until it has calibrated. */
export function isValidMagneticField(magneticField: Vector3): boolean {
  return hasDirection(magneticField, MIN_FIELD_NT);
}

function computeDownAxis(gravity: Vector3): Vector3 {
  return scaleVector(normalizeVector(gravity), -1);
}

/**
 * Both arguments are in device axes; `gravity` points up, as the gravity filter returns it.
 * Returns null when `magneticField` is invalid or vertical, so that north is undefined.
 */
export function computeRotationMatrix(
  gravity: Vector3,
  magneticField: Vector3,
): RotationMatrix | null {
  const down = computeDownAxis(gravity);
  const eastwardVector = computeCrossProduct(down, magneticField);
  if (!hasDirection(eastwardVector, MIN_FIELD_NT)) return null;
  const east = normalizeVector(eastwardVector);
  return { north: computeCrossProduct(east, down), east, down };
}

/** Expresses a valid `magneticField` in north-east-down axes. `y` is 0 by construction. */
export function rotateToNorthEastDown(gravity: Vector3, magneticField: Vector3): Vector3 {
  const matrix = computeRotationMatrix(gravity, magneticField);
  if (!matrix) return { x: 0, y: 0, z: computeDotProduct(computeDownAxis(gravity), magneticField) };
  return {
    x: computeDotProduct(matrix.north, magneticField),
    y: 0,
    z: computeDotProduct(matrix.down, magneticField),
  };
}
