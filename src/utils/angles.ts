export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the same direction in [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the same direction in [−180, 180): a longitude, or the shorter of two turns. */
export function normalizeSignedAngle(degrees: number): number {
  return degrees >= -180 && degrees < 180 ? degrees : normalizeBearing(degrees + 180) - 180;
}

/** Adds whole turns to `degrees`, so that the result is within 180° of `referenceDegrees`. */
export function unwrapAngle(degrees: number, referenceDegrees: number): number {
  return referenceDegrees + normalizeSignedAngle(degrees - referenceDegrees);
}
