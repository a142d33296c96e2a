import type { CrowdPoint } from '@isogon/contract';

import type { MapBounds } from '../../types/map';
import { containsPoint } from '../../utils/geo';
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

export function createCrowdService({ platform, records }: CoreDependencies): CrowdService {
  const cache = createCrowdCache(records);

  return {
    readCachedPoints: cache.readPoints,
    clearCache: cache.clear,

    async fetchPoints(bounds, signal) {
      const result = await platform.backend.fetchCrowdPoints(bounds, signal);
      if (result.status !== 'ok')
        return { status: 'unavailable', points: await cache.readPoints(bounds) };

      // A cell that overlaps the area can have its center outside.
      const points = result.value.filter((point) => containsPoint(bounds, point));
      return cache.writeArea({ bounds, points }).then(
        () => ({ status: 'fresh', points }),
        () => ({ status: 'uncached', points }),
      );
    },
  };
}
