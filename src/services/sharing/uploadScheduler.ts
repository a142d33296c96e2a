import { atom, type Atom } from 'jotai/vanilla';

import type { Unsubscribe } from '../../types/platform';
import type { Session, ShareProgress } from '../../types/session';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { ProgressUpdater } from './progressUpdater';
import { createSessionUploader } from './sessionUploader';
import {
  getAttemptDelayMs,
  isUploadAllowed,
  resumeOfflineUpload,
  RETRY_DELAYS_MS,
} from './shareProgress';
import type { SharingDependencies } from './sharingDependencies';

const STORAGE_RETRY_DELAY_MS = RETRY_DELAYS_MS[0];

export interface UploadScheduler {
  /** The session that is being sent now. Null for an attempt without a network. */
  uploadingSessionIdAtom: Atom<string | null>;
  /** True when the last pass over the queue could not read or save its progress. */
  hasStorageErrorAtom: Atom<boolean>;
  /** Resumes the persisted queue, and watches connectivity and retry times. */
  start(): Unsubscribe;
  /**
   * Attempts every due upload, and resolves when they are done or `signal` aborts. Works headless,
   * without `start`. Never rejects.
   */
  runDueUploads(signal?: AbortSignal): Promise<void>;
  /** Attempts the due uploads without waiting for them. Does nothing before `start`. */
  requestRun(): void;
  reportStorageError(): void;
}

/** Decides when to upload. The queue itself is the `share` field of the stored sessions. */
export function createUploadScheduler(
  dependencies: SharingDependencies,
  updateProgress: ProgressUpdater,
): UploadScheduler {
  const { platform, store, settings, sessions } = dependencies;
  const uploadingSessionIdAtom = atom<string | null>(null);
  const hasStorageErrorAtom = atom(false);
  const enqueueRun = createSerialQueue();
  /** Undefined until the first report, which only a started scheduler receives. */
  let isConnected: boolean | undefined;
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const isOffline = (): boolean => isConnected === false;
  const uploadSession = createSessionUploader(dependencies, updateProgress, isOffline);

  const getDelayMs = (share: ShareProgress): number =>
    getAttemptDelayMs(share, platform.clock.getTimeMs());
  const isDue = (share: ShareProgress): boolean => getDelayMs(share) === 0;

  function reportStorageError(): void {
    store.set(hasStorageErrorAtom, true);
  }

  /** Oldest first. */
  function getQueuedSessions(): Session[] {
    const currentSettings = store.get(settings.settingsAtom);
    const allSessions = store.get(sessions.sessionsAtom) ?? [];
    return allSessions.filter((session) => isUploadAllowed(session, currentSettings)).reverse();
  }

  function scheduleNextRun(): void {
    clearTimeout(retryTimer);
    const delaysMs = store.get(hasStorageErrorAtom)
      ? [STORAGE_RETRY_DELAY_MS]
      : getQueuedSessions().map(({ share }) => getDelayMs(share));
    if (!isStarted || delaysMs.length === 0) return;
    retryTimer = setTimeout(requestRun, Math.min(...delaysMs));
  }

  async function uploadSessions(
    isSelected: (share: ShareProgress) => boolean,
    signal?: AbortSignal,
  ): Promise<void> {
    await settings.loadSettings();
    // One session's storage error must not block the others.
    let hasStorageError = false;
    const recordStorageError = (): void => void (hasStorageError = true);

    for (const { id, share } of await sessions.listSessions()) {
      if (isConnected && share.hasFailedOffline) {
        await updateProgress(id, resumeOfflineUpload).catch(recordStorageError);
      }
    }
    for (const { id } of getQueuedSessions().filter(({ share }) => isSelected(share))) {
      store.set(uploadingSessionIdAtom, isOffline() ? null : id);
      await uploadSession(id, signal).catch(recordStorageError);
    }
    store.set(hasStorageErrorAtom, hasStorageError);
  }

  /** Runs are serialized, so the foreground and the background task never send the same batch. */
  function run(isSelected: (share: ShareProgress) => boolean, signal?: AbortSignal): Promise<void> {
    return enqueueRun(async () => {
      await uploadSessions(isSelected, signal).catch(reportStorageError);
      store.set(uploadingSessionIdAtom, null);
      scheduleNextRun();
    });
  }

  function requestRun(): void {
    if (isStarted) void run(isDue);
  }

  function handleConnectivity(isNowConnected: boolean): void {
    const wasOffline = isOffline();
    isConnected = isNowConnected;
    if (isNowConnected) void run((share) => wasOffline || isDue(share));
  }

  return {
    uploadingSessionIdAtom,
    hasStorageErrorAtom,
    requestRun,
    reportStorageError,

    start() {
      isStarted = true;
      const stopWatchingConnectivity = platform.connectivity.subscribe(handleConnectivity);
      // Timers do not run while the app is suspended.
      const stopWatchingLifecycle = platform.lifecycle.subscribe(
        (isActive) => isActive && requestRun(),
      );
      requestRun();
      return () => {
        isStarted = false;
        isConnected = undefined;
        clearTimeout(retryTimer);
        stopWatchingConnectivity();
        stopWatchingLifecycle();
      };
    },

    runDueUploads: (signal) =>
      new Promise((resolve) => {
        if (signal?.aborted) return resolve();
        // The run may be waiting for a long foreground upload, which the signal does not stop.
        signal?.addEventListener('abort', () => resolve());
        void run(isDue, signal).then(resolve);
      }),
  };
}
