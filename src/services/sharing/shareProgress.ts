import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { Session, ShareProgress } from '../../types/session';
import type { Settings } from '../settings/settingsSchema';

export const RETRY_DELAYS_MS = [1, 5, 30].map(minutesToMilliseconds);
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** Null leaves the progress as it is. */
export type ProgressChanges = Partial<ShareProgress> | null;

const NO_FAILURE = { failedAttemptCount: 0, nextAttemptAt: null, hasFailedOffline: false };

export function getSentReadingCount(share: ShareProgress): number {
  return share.nextSequence - share.skippedReadingCount - share.unreadableReadingCount;
}

export function isPending({ state }: ShareProgress): boolean {
  return state === 'queued' || state === 'failed';
}

/** True when another attempt follows without an action of the user. */
export function isAwaitingAttempt({ state, hasFailedOffline }: ShareProgress): boolean {
  return state === 'queued' || hasFailedOffline;
}

/** True when the server refused the readings, and false when the retries ran out. */
export function isRejected({ state, failedAttemptCount }: ShareProgress): boolean {
  return state === 'failed' && failedAttemptCount <= RETRY_DELAYS_MS.length;
}

/** Checked before and during every request. */
export function isUploadAllowed({ share }: Session, settings: Settings): boolean {
  return (
    share.state === 'queued' &&
    settings.hasSharingConsent &&
    (settings.autoShare || !share.isAutomatic)
  );
}

/** Zero when an attempt is due. */
export function getAttemptDelayMs({ nextAttemptAt }: ShareProgress, timeMs: number): number {
  const delayMs = nextAttemptAt === null ? 0 : Date.parse(nextAttemptAt) - timeMs;
  // A longer delay means that the clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(0, delayMs);
}

/** Covers the whole session. After omitted readings it restarts, since the server ignores duplicates. */
export function queueManualUpload({ share, readingCount }: Session): ProgressChanges {
  const sentReadingCount = getSentReadingCount(share);
  if (sentReadingCount === readingCount) return null;
  const hasOmittedReadings = sentReadingCount < share.nextSequence;
  return {
    ...NO_FAILURE,
    ...(hasOmittedReadings && {
      nextSequence: 0,
      skippedReadingCount: 0,
      unreadableReadingCount: 0,
    }),
    state: 'queued',
    isAutomatic: false,
  };
}

/** Covers the readings from the cursor on. It keeps the retry schedule of a queued upload. */
export function queueAutomaticUpload({ share, readingCount }: Session): ProgressChanges {
  if (share.state === 'queued' || isRejected(share) || share.nextSequence >= readingCount) {
    return null;
  }
  return { ...NO_FAILURE, state: 'queued', isAutomatic: true };
}

export function retryUpload(session: Session): ProgressChanges {
  if (!isPending(session.share)) return null;
  return session.share.isAutomatic
    ? { ...NO_FAILURE, state: 'queued' }
    : queueManualUpload(session);
}

/** Moves the cursor to the end, so that auto-share sends only readings recorded after now. */
export function skipUnsentReadings({ share, readingCount }: Session): ProgressChanges {
  if (share.nextSequence >= readingCount) return null;
  return {
    nextSequence: readingCount,
    skippedReadingCount: share.skippedReadingCount + readingCount - share.nextSequence,
  };
}

export function cancelUpload(session: Session): ProgressChanges {
  if (!isPending(session.share)) return null;
  return {
    ...NO_FAILURE,
    ...skipUnsentReadings(session),
    state: getSentReadingCount(session.share) > 0 ? 'uploaded' : 'local',
  };
}

export function completeBatch(
  { share, readingCount, endedAt }: Session,
  batch: { endSequence: number; unreadableReadingCount: number; isLast: boolean },
): ProgressChanges {
  // Readings that arrived during the last request go too, except while the recording continues:
  // that upload would never end.
  const isComplete = batch.endSequence >= readingCount || (batch.isLast && endedAt === null);
  return {
    ...NO_FAILURE,
    state: isComplete ? 'uploaded' : 'queued',
    nextSequence: batch.endSequence,
    unreadableReadingCount: share.unreadableReadingCount + batch.unreadableReadingCount,
  };
}

export function rejectUpload(): ProgressChanges {
  return { ...NO_FAILURE, state: 'failed' };
}

export function scheduleRetry(
  { share }: Session,
  timeMs: number,
  hasFailedOffline: boolean,
): ProgressChanges {
  // An attempt ahead of the schedule is not counted, so reconnections cannot exhaust the retries.
  if (getAttemptDelayMs(share, timeMs) > 0) return { hasFailedOffline };

  const delayMs = RETRY_DELAYS_MS.at(share.failedAttemptCount);
  return {
    hasFailedOffline,
    failedAttemptCount: share.failedAttemptCount + 1,
    state: delayMs === undefined ? 'failed' : 'queued',
    nextAttemptAt: delayMs === undefined ? null : new Date(timeMs + delayMs).toISOString(),
  };
}

/** Restores the retries that were spent without a network. A new connection may not route at once. */
export function resumeOfflineUpload({ share }: Session): ProgressChanges {
  return share.hasFailedOffline ? { ...NO_FAILURE, state: 'queued' } : null;
}
