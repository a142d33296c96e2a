import type { Session } from '../../types/session';
import { createProgressUpdater } from './progressUpdater';
import {
  cancelUpload,
  isPending,
  markAutoShareStart,
  queueAutomaticUpload,
  queueManualUpload,
  retryUpload,
} from './shareProgress';
import type { SharingDependencies } from './sharingDependencies';
import { createUploadScheduler, type UploadScheduler } from './uploadScheduler';

/** Unless noted, a method resolves once its change is stored, and rejects when that fails. */
export interface SharingService extends Omit<UploadScheduler, 'requestRun' | 'reportStorageError'> {
  /** Queues every reading that the session has now. Rejects without the sharing consent. */
  shareSession(sessionId: string): Promise<void>;
  /** Attempts a queued or failed upload now, with a new set of retries. */
  retryShare(sessionId: string): Promise<void>;
  cancelShare(sessionId: string): Promise<void>;
  /** Also records the sharing consent, so call it only from the consent dialog. */
  enableAutoShare(): Promise<void>;
  disableAutoShare(): Promise<void>;
  /**
   * With auto-share on, queues what the session gained since auto-share was turned on. Call it at
   * Stop and after each background reading. Never rejects.
   */
  queueAutomaticShare(sessionId: string): Promise<void>;
}

function canGrow({ source, endedAt }: Session): boolean {
  return source === 'background' || endedAt === null;
}

export function createSharingService(dependencies: SharingDependencies): SharingService {
  const { settings, sessions } = dependencies;
  const updateProgress = createProgressUpdater(sessions);
  const { requestRun, reportStorageError, ...scheduler } = createUploadScheduler(
    dependencies,
    updateProgress,
  );

  async function cancelAutomaticUploads(): Promise<void> {
    for (const { id, share } of await sessions.listSessions()) {
      if (share.isAutomatic && isPending(share)) await updateProgress(id, cancelUpload);
    }
  }

  return {
    ...scheduler,

    start() {
      // Finishes a `disableAutoShare` that the last process left half done. Unreadable settings
      // have no consent, and say nothing about auto-share.
      void settings
        .loadSettings()
        .then(async ({ autoShare, hasSharingConsent }) => {
          if (hasSharingConsent && !autoShare) await cancelAutomaticUploads();
        })
        .catch(reportStorageError);
      return scheduler.start();
    },

    async shareSession(sessionId) {
      if (!(await settings.loadSettings()).hasSharingConsent) {
        throw new Error(`Sharing requires hasSharingConsent: sessionId=${sessionId}`);
      }
      await updateProgress(sessionId, queueManualUpload);
      requestRun();
    },

    async retryShare(sessionId) {
      await updateProgress(sessionId, retryUpload);
      requestRun();
    },

    cancelShare: (sessionId) => updateProgress(sessionId, cancelUpload),

    async enableAutoShare() {
      if ((await settings.loadSettings()).autoShare) return;
      await cancelAutomaticUploads();
      // The boundaries are stored before the setting, so no failure in between exposes earlier readings.
      for (const { id } of (await sessions.listSessions()).filter(canGrow)) {
        await updateProgress(id, markAutoShareStart);
      }
      await settings.updateSettings({ autoShare: true, hasSharingConsent: true });
    },

    async disableAutoShare() {
      await settings.updateSettings({ autoShare: false });
      await cancelAutomaticUploads();
    },

    async queueAutomaticShare(sessionId) {
      const { autoShare, hasSharingConsent } = await settings.loadSettings();
      if (!autoShare || !hasSharingConsent) return;
      await updateProgress(sessionId, queueAutomaticUpload).then(requestRun, reportStorageError);
    },
  };
}
