import type { Session } from '../../types/session';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { SessionRepository } from '../sessions/sessionRepository';
import type { ProgressChanges } from './shareProgress';

/** Applies a transition to the current session, unless it is deleted. Rejects when the write fails. */
export type ProgressUpdater = (
  sessionId: string,
  getChanges: (session: Session) => ProgressChanges,
) => Promise<void>;

/** Serializes the updates, so that the end of a request cannot overwrite a cancellation. */
export function createProgressUpdater(sessions: SessionRepository): ProgressUpdater {
  const enqueue = createSerialQueue();
  return (sessionId, getChanges) =>
    enqueue(async () => {
      const session = await sessions.findSession(sessionId);
      const changes = session && getChanges(session);
      if (changes) await sessions.updateShareProgress(sessionId, changes);
    });
}
