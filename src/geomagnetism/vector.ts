import type { Vector3 } from '../types/geomagnetism';

export function computeDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function computeCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function computeMagnitude(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function scaleVector({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / computeMagnitude(vector));
}

/** Returns `start` for a `fraction` of 0 and `end` for 1. */
export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}

/** False when a component is NaN or infinite, or the magnitude is below `minMagnitude`. */
export function hasDirection(vector: Vector3, minMagnitude: number): boolean {
  const magnitude = computeMagnitude(vector);
  return Number.isFinite(magnitude) && magnitude >= minMagnitude;
}
