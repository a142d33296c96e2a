import type { Vector3 } from '../types/geomagnetism';
import { normalizeBearing, toDegrees } from '../utils/angles';

/** Degrees. The polar angle is 0 into the screen; the azimuth is clockwise from the top edge. */
export interface SphereDirection {
  polarAngle: number;
  azimuth: number;
}

export interface SphereRegion {
  minPolarAngle: number;
  maxPolarAngle: number;
  startAzimuth: number;
  azimuthSpan: number;
}

/** A cap of this half-angle covers 1/12 of the sphere. */
const CAP_ANGLE = toDegrees(Math.acos(5 / 6));

function divideBand(
  minPolarAngle: number,
  maxPolarAngle: number,
  regionCount: number,
  firstAzimuth = 0,
): SphereRegion[] {
  const azimuthSpan = 360 / regionCount;
  return Array.from({ length: regionCount }, (_, index) => ({
    minPolarAngle,
    maxPolarAngle,
    startAzimuth: firstAzimuth + index * azimuthSpan,
    azimuthSpan,
  }));
}

/** Twelve regions of equal area, arranged like a dodecahedron's faces: each has an opposite. */
export const SPHERE_REGIONS: readonly SphereRegion[] = [
  ...divideBand(0, CAP_ANGLE, 1),
  ...divideBand(CAP_ANGLE, 90, 5),
  ...divideBand(90, 180 - CAP_ANGLE, 5, 36),
  ...divideBand(180 - CAP_ANGLE, 180, 1),
];

/** `vector` is in device axes. */
export function computeSphereDirection({ x, y, z }: Vector3): SphereDirection {
  return {
    polarAngle: toDegrees(Math.atan2(Math.sqrt(x * x + y * y), -z)),
    azimuth: normalizeBearing(toDegrees(Math.atan2(x, y))),
  };
}

export function findRegionIndex({ polarAngle, azimuth }: SphereDirection): number {
  return SPHERE_REGIONS.findIndex(
    ({ maxPolarAngle, startAzimuth, azimuthSpan }) =>
      polarAngle <= maxPolarAngle && normalizeBearing(azimuth - startAzimuth) <= azimuthSpan,
  );
}
