import type { CrowdPoint } from '@isogon/contract';

import type { MapBounds } from '../../types/map';
import { containsPoint } from '../../utils/geo';
import { roundTo } from '../../utils/numbers';
import type { CoreDependencies } from '../coreDependencies';
import { createCrowdCache } from './crowdCache';

export interface CrowdResult {
  /** `unavailable` points are from the cache. `uncached` ones are fresh but could not be stored. */
  status: 'fresh' | 'uncached' | 'unavailable';
  points: CrowdPoint[];
}

export interface CrowdService {
  /** Never rejects. */
  readCachedPoints(bounds: MapBounds): Promise<CrowdPoint[]>;
  /** Returns the points inside `bounds`, and caches them. Never rejects. */
  fetchPoints(bounds: MapBounds, signal?: AbortSignal): Promise<CrowdResult>;
  clearCache(): Promise<void>;
}

/**
 * The map opens centered on the user, so exact bounds would disclose that position. At 0.01°, the
 * size of the finest cell, the bounds still overlap every cell whose center is in view.
 */
function roundBounds({ minLat, minLon, maxLat, maxLon }: MapBounds): MapBounds {
  return {
    minLat: roundTo(minLat, 2),
    minLon: roundTo(minLon, 2),
    maxLat: roundTo(maxLat, 2),
    maxLon: roundTo(maxLon, 2),
  };
}

export function createCrowdService({ platform, records }: CoreDependencies): CrowdService {
  const cache = createCrowdCache(records);

  return {
    readCachedPoints: cache.readPoints,
    clearCache: cache.clear,

    async fetchPoints(bounds, signal) {
      const result = await platform.backend.fetchCrowdPoints(roundBounds(bounds), signal);
      if (result.status !== 'ok') {
        return { status: 'unavailable', points: await cache.readPoints(bounds) };
      }

      // A cell that overlaps the area can have its center outside.
      const points = result.value.filter((point) => containsPoint(bounds, point));
      return cache.writeArea({ bounds, points }).then(
        () => ({ status: 'fresh', points }),
        () => ({ status: 'uncached', points }),
      );
    },
  };
}
