import { crowdResponseSchema, type CrowdPoint } from '@isogon/contract';
import { z } from 'zod';

import type { MapBounds } from '../../types/map';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { containsPoint, getLongitudeSpan } from '../../utils/geo';
import type { RecordStore } from '../storage/recordStore';

export const CROWD_CACHE_KEY = 'crowd-cache';
export const MAX_CACHED_AREA_COUNT = 40;
/** At about 100 bytes a point, the record stays far below Android's 2 MB limit. */
const MAX_CACHED_POINT_COUNT = 4000;

const areaSchema = z.object({
  bounds: z.object({
    minLat: z.number(),
    minLon: z.number(),
    maxLat: z.number(),
    maxLon: z.number(),
  }),
  points: crowdResponseSchema,
});

type Area = z.infer<typeof areaSchema>;

/** The responses for the most recent areas, in one record, so that a write is atomic. */
export interface CrowdCache {
  /** The cached points inside `bounds`. */
  readPoints(bounds: MapBounds): Promise<CrowdPoint[]>;
  writeArea(area: Area): Promise<void>;
  clear(): Promise<void>;
}

/** Areas within a factor of two in width have about the same cell size. */
function getCoarseness({ bounds }: Area): number {
  return Math.round(Math.log2(getLongitudeSpan(bounds)));
}

/** Where areas overlap, takes the points of the finest one, and of the newest among equals. */
function selectPoints(newestAreasFirst: Area[], bounds: MapBounds): CrowdPoint[] {
  const areas = [...newestAreasFirst].sort((a, b) => getCoarseness(a) - getCoarseness(b));
  return areas.flatMap((area) =>
    area.points.filter(
      (point) =>
        containsPoint(bounds, point) &&
        areas.find((otherArea) => containsPoint(otherArea.bounds, point)) === area,
    ),
  );
}

function evictOldestAreas(newestAreasFirst: Area[]): Area[] {
  let pointCount = 0;
  return newestAreasFirst.slice(0, MAX_CACHED_AREA_COUNT).filter(({ points }) => {
    pointCount += points.length;
    return pointCount <= MAX_CACHED_POINT_COUNT;
  });
}

export function createCrowdCache(records: RecordStore): CrowdCache {
  const enqueue = createSerialQueue();
  /** Newest first. Undefined until read. */
  let cachedAreas: Area[] | undefined;

  async function loadAreas(): Promise<Area[]> {
    if (cachedAreas) return cachedAreas;
    const result = await records.readRecord(CROWD_CACHE_KEY, z.array(areaSchema));
    cachedAreas = result.status === 'found' ? result.value : [];
    return cachedAreas;
  }

  return {
    readPoints: (bounds) => enqueue(async () => selectPoints(await loadAreas(), bounds)),

    writeArea: (area) =>
      enqueue(async () => {
        cachedAreas = evictOldestAreas([area, ...(await loadAreas())]);
        await records.writeRecord(CROWD_CACHE_KEY, cachedAreas);
      }),

    clear: () =>
      enqueue(async () => {
        await records.removeRecords([CROWD_CACHE_KEY]);
        cachedAreas = [];
      }),
  };
}
