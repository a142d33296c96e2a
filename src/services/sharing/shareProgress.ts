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

export function getEndSequence({ share, readingCount }: Session): number {
  return share.endSequence ?? readingCount;
}

export function isPending({ state }: ShareProgress): boolean {
  return state === 'queued' || state === 'failed';
}

/** True when another attempt follows without an action of the user. */
function isAwaitingAttempt({ state, hasFailedOffline }: ShareProgress): boolean {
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

/**
 * Covers the readings stored now; later ones need another consent. After omitted readings it
 * restarts from the first, since the server ignores duplicates.
 */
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
    endSequence: readingCount,
    isAutomatic: false,
  };
}

/** Moves the cursor to `sequence`, and counts the readings before it as withheld. */
function skipToSequence(share: ShareProgress, sequence: number): ProgressChanges {
  return {
    nextSequence: sequence,
    skippedReadingCount: share.skippedReadingCount + sequence - share.nextSequence,
  };
}

export function markAutoShareStart({ share, readingCount }: Session): ProgressChanges {
  return share.autoShareStartSequence < readingCount
    ? { autoShareStartSequence: readingCount }
    : null;
}

/** Covers the readings since auto-share was turned on. A waiting upload keeps its retry schedule. */
export function queueAutomaticUpload(session: Session): ProgressChanges {
  const { share, readingCount } = session;
  const startSequence = Math.max(share.nextSequence, share.autoShareStartSequence);
  if (isRejected(share) || startSequence >= readingCount) return null;

  const changes = { state: 'queued', endSequence: readingCount } as const;
  if (isAwaitingAttempt(share)) {
    // Extending a manual upload that ends earlier would send the readings in between.
    return getEndSequence(session) < startSequence ? null : changes;
  }
  return { ...NO_FAILURE, ...skipToSequence(share, startSequence), ...changes, isAutomatic: true };
}

export function retryUpload(session: Session): ProgressChanges {
  if (!isPending(session.share)) return null;
  return session.share.isAutomatic
    ? { ...NO_FAILURE, state: 'queued' }
    : queueManualUpload(session);
}

/** Skips the unsent readings, so that a later automatic upload does not send them. */
export function cancelUpload(session: Session): ProgressChanges {
  if (!isPending(session.share)) return null;
  return {
    ...NO_FAILURE,
    ...skipToSequence(session.share, session.readingCount),
    state: getSentReadingCount(session.share) > 0 ? 'uploaded' : 'local',
  };
}

export function completeBatch(
  session: Session,
  batch: { endSequence: number; unreadableReadingCount: number },
): ProgressChanges {
  return {
    ...NO_FAILURE,
    state: batch.endSequence >= getEndSequence(session) ? 'uploaded' : 'queued',
    nextSequence: batch.endSequence,
    unreadableReadingCount: session.share.unreadableReadingCount + batch.unreadableReadingCount,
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
