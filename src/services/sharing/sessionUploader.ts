import type { BackendResult } from '../../types/backend';
import type { Session } from '../../types/session';
import type { ProgressUpdater } from './progressUpdater';
import { readBatch, type Batch } from './readBatch';
import { completeBatch, isUploadAllowed, rejectUpload, scheduleRetry } from './shareProgress';
import type { SharingDependencies } from './sharingDependencies';

/** Sends batches until the session is done, a request fails or `signal` aborts. Rejects on a storage error. */
export type SessionUploader = (sessionId: string, signal?: AbortSignal) => Promise<void>;

export function createSessionUploader(
  { platform, store, settings, sessions }: SharingDependencies,
  updateProgress: ProgressUpdater,
  isOffline: () => boolean,
): SessionUploader {
  function findAllowedSession(sessionId: string): Session | undefined {
    const session = store.get(sessions.sessionsAtom)?.find(({ id }) => id === sessionId);
    return session && isUploadAllowed(session, store.get(settings.settingsAtom))
      ? session
      : undefined;
  }

  /** Aborts when the session is deleted, cancelled or restarted, or may no longer be sent. */
  function watchForCancellation(
    session: Session,
    callerSignal?: AbortSignal,
  ): { signal: AbortSignal; stopWatching: () => void } {
    const controller = new AbortController();
    function abortIfCancelled(): void {
      const cursor = findAllowedSession(session.id)?.share.nextSequence;
      if (callerSignal?.aborted || cursor !== session.share.nextSequence) controller.abort();
    }
    const stopWatchingSessions = store.sub(sessions.sessionsAtom, abortIfCancelled);
    const stopWatchingSettings = store.sub(settings.settingsAtom, abortIfCancelled);
    callerSignal?.addEventListener('abort', abortIfCancelled);
    return {
      signal: controller.signal,
      stopWatching() {
        stopWatchingSessions();
        stopWatchingSettings();
        callerSignal?.removeEventListener('abort', abortIfCancelled);
      },
    };
  }

  async function sendBatch(
    sessionId: string,
    { readings }: Batch,
    signal: AbortSignal,
  ): Promise<BackendResult<unknown>['status']> {
    if (readings.length === 0) return 'ok';
    const { contributorId } = store.get(settings.settingsAtom);
    const result = await platform.backend.shareReadings(
      { contributorId, sessionId, readings },
      signal,
    );
    // The cursor must not pass a reading that the server has not confirmed.
    const isIncomplete = result.status === 'ok' && result.value.accepted < readings.length;
    return isIncomplete ? 'unavailable' : result.status;
  }

  /** Returns true when the batch is stored on the server. */
  async function uploadBatch(session: Session, signal: AbortSignal): Promise<boolean> {
    const batch = await readBatch(sessions, session);
    if (signal.aborted) return false;
    const wasOffline = isOffline();
    const status = await sendBatch(session.id, batch, signal);
    await updateProgress(session.id, (currentSession) => {
      if (signal.aborted) return null;
      if (status === 'ok') return completeBatch(currentSession, batch);
      if (status === 'rejected') return rejectUpload();
      return scheduleRetry(currentSession, platform.clock.getTimeMs(), wasOffline || isOffline());
    });
    return status === 'ok';
  }

  return async (sessionId, callerSignal) => {
    let session = findAllowedSession(sessionId);
    while (session && !callerSignal?.aborted) {
      const { signal, stopWatching } = watchForCancellation(session, callerSignal);
      try {
        if (!(await uploadBatch(session, signal))) return;
      } catch (error) {
        // Reading a session that was just deleted is no storage error.
        if (await sessions.findSession(sessionId)) throw error;
      } finally {
        stopWatching();
      }
      session = findAllowedSession(sessionId);
    }
  };
}
