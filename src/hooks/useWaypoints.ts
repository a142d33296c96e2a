import { useCallback } from 'react';

import type { SessionSnapshot } from '../services/analysis/sessionSnapshot';
import type { Waypoint } from '../types/session';
import { useServices } from './useServices';
import { useTask } from './useTask';

/** `number` counts from 1, in time order. */
export type NumberedWaypoint = Waypoint & { number: number };

export interface WaypointList {
  items: NumberedWaypoint[];
  hasFailed: boolean;
  reload: () => void;
  saveNote: (waypoint: Waypoint, note: string) => Promise<void>;
  deleteWaypoint: (waypoint: Waypoint) => Promise<void>;
}

/** Loads again with each new snapshot, and after each edit. */
export function useWaypoints(snapshot: Pick<SessionSnapshot, 'sessionId'>): WaypointList {
  const { sessions } = useServices();
  const { result, status, restart } = useTask(
    useCallback(async () => {
      const waypoints = await sessions.listWaypoints(snapshot.sessionId);
      return waypoints.map((waypoint, index) => ({ ...waypoint, number: index + 1 }));
    }, [sessions, snapshot]),
  );
  return {
    items: result ?? [],
    hasFailed: status === 'failed',
    reload: restart,
    saveNote: (waypoint, note) =>
      sessions.saveWaypoint(snapshot.sessionId, { ...waypoint, note }).then(restart),
    deleteWaypoint: ({ id }) => sessions.deleteWaypoint(snapshot.sessionId, id).then(restart),
  };
}
