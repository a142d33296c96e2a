import { useCallback, useState } from 'react';

import { loadSessionSnapshot, type SessionSnapshot } from '../services/analysis/sessionSnapshot';
import type { Session } from '../types/session';
import { useServices } from './useServices';
import { useTask, type TaskState } from './useTask';

interface SessionSnapshotState {
  snapshotTask: TaskState<SessionSnapshot>;
  /** The readings found unreadable so far. A large session's chunks load only on demand. */
  unreadableReadingCount: number;
}

/**
 * Loads again at the first reading and when the session ends, but not at every reading: a graph
 * that moves each second could not be inspected, and would compete with the recorder.
 */
export function useSessionSnapshot({ id, endedAt, readingCount }: Session): SessionSnapshotState {
  const { sessions } = useServices();
  const [unreadableCountByChunk, setUnreadableCountByChunk] = useState<Record<number, number>>({});
  const snapshotTask = useTask(
    useCallback(
      () =>
        loadSessionSnapshot(sessions, id, (summary) =>
          setUnreadableCountByChunk((counts) => ({
            ...counts,
            [summary.chunkIndex]: summary.readingCount,
          })),
        ),
      [sessions, id],
    ),
  );

  const revision = `${endedAt}/${readingCount > 0}`;
  const [loadedRevision, setLoadedRevision] = useState(revision);
  if (revision !== loadedRevision) {
    setLoadedRevision(revision);
    snapshotTask.restart();
  }

  const unreadableReadingCount = Object.values(unreadableCountByChunk).reduce(
    (total, count) => total + count,
    snapshotTask.result?.missingReadingCount ?? 0,
  );
  return { snapshotTask, unreadableReadingCount };
}
