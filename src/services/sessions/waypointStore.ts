import { z } from 'zod';

import type { Waypoint } from '../../types/session';
import type { RecordStore } from '../storage/recordStore';
import { getWaypointKeyPrefix } from './sessionKeys';

const waypointSchema = z.object({
  id: z.string(),
  timeMs: z.number(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  note: z.string(),
});

/** One record for each waypoint, so that their number has no limit. */
export interface WaypointStore {
  listWaypoints(sessionId: string): Promise<Waypoint[]>;
  writeWaypoint(sessionId: string, waypoint: Waypoint): Promise<void>;
  removeWaypoint(sessionId: string, waypointId: string): Promise<void>;
}

export function createWaypointStore(records: RecordStore): WaypointStore {
  return {
    async listWaypoints(sessionId) {
      const keys = await records.listKeys(getWaypointKeyPrefix(sessionId));
      const results = await Promise.all(keys.map((key) => records.readRecord(key, waypointSchema)));
      return results
        .flatMap((result) => (result.status === 'found' ? [result.value] : []))
        .sort((a, b) => a.timeMs - b.timeMs);
    },

    writeWaypoint: (sessionId, waypoint) =>
      records.writeRecord(
        getWaypointKeyPrefix(sessionId) + waypoint.id,
        waypointSchema.parse(waypoint),
      ),

    removeWaypoint: (sessionId, waypointId) =>
      records.removeRecords([getWaypointKeyPrefix(sessionId) + waypointId]),
  };
}
