import type { CrowdPoint } from '@isogon/contract';

export const BOULDER_BOUNDS = { minLat: 39.9, minLon: -105.4, maxLat: 40.1, maxLon: -105.1 };

export function createCrowdPoint(overrides: Partial<CrowdPoint> = {}): CrowdPoint {
  return {
    lat: 40.015,
    lon: -105.275,
    t: '2027-01-04T00:00:00Z',
    f: 52_110,
    z: 47_800,
    h: 20_900,
    ...overrides,
  };
}

/** Distinct points inside `BOULDER_BOUNDS`, in rows of 40. */
export function createCrowdPoints(pointCount: number): CrowdPoint[] {
  return Array.from({ length: pointCount }, (_, index) =>
    createCrowdPoint({
      lat: 39.91 + Math.floor(index / 40) * 0.007,
      lon: -105.39 + (index % 40) * 0.007,
      f: 52_000 + index,
    }),
  );
}
