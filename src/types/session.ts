import type { MeasuredField, Quality } from './geomagnetism';
import type { AccuracyMode } from './location';

export type SessionSource = 'foreground' | 'background';

export type ShareState = 'local' | 'queued' | 'uploaded' | 'failed';

export interface ShareProgress {
  state: ShareState;
  /** Readings with a lower sequence number need no further upload. */
  nextSequence: number;
  /** The upload stops before this sequence number. Null stands for the session's reading count. */
  endSequence: number | null;
  /** The reading count when auto-share was last turned on. It sends no earlier reading. */
  autoShareStartSequence: number;
  /** Readings below `nextSequence` that were withheld: cancelled, or older than auto-share. */
  skippedReadingCount: number;
  /** Readings below `nextSequence` that were left out because their chunk is unreadable. */
  unreadableReadingCount: number;
  failedAttemptCount: number;
  /** ISO time of the next retry, or null when an attempt is due at once. */
  nextAttemptAt: string | null;
  /** True when the phone had no network at the last failed attempt. */
  hasFailedOffline: boolean;
  /** True when auto-share, not the user, queued the upload. */
  isAutomatic: boolean;
}

export interface Session {
  id: string;
  name: string;
  /** ISO time. */
  startedAt: string;
  /** ISO time. Null while a foreground session records; the last reading of a background one. */
  endedAt: string | null;
  intervalSec: number;
  accuracyMode: AccuracyMode;
  source: SessionSource;
  readingCount: number;
  /** In nT. Null without readings. */
  meanF: number | null;
  share: ShareProgress;
}

/** The position fields are null without a usable fix, the model fields without any position. */
export interface NewReading extends MeasuredField {
  /** Unix time. */
  timeMs: number;
  lat: number | null;
  lon: number | null;
  altM: number | null;
  horizAccM: number | null;
  modelF: number | null;
  diffPct: number | null;
  quality: Quality;
}

export interface Reading extends NewReading {
  /** Zero-based index in the session. Unlike `timeMs`, it increases when the clock is set back. */
  sequence: number;
}

/** What the user sees as a "marker". */
export interface Waypoint {
  id: string;
  /** Unix time. */
  timeMs: number;
  lat: number | null;
  lon: number | null;
  /** Empty without a note. */
  note: string;
}
