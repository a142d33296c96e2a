import { z } from 'zod';

import type { Session } from '../../types/session';
import { F_COLUMN, readingRowSchema, TIME_COLUMN, type ReadingRow } from './readingRow';

export const sessionRecordSchema = z
  .object({
    /** Part of storage keys, whose separator is `/`. */
    id: z.string().regex(/^[^/]+$/),
    name: z.string(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    intervalSec: z.number().positive(),
    accuracyMode: z.enum(['high', 'balanced', 'low']),
    source: z.enum(['foreground', 'background']),
    share: z.object({
      state: z.enum(['local', 'queued', 'uploaded', 'failed']),
      nextSequence: z.int().nonnegative(),
      endSequence: z.int().nonnegative().nullable().default(null),
      autoShareStartSequence: z.int().nonnegative().default(0),
      skippedReadingCount: z.int().nonnegative(),
      unreadableReadingCount: z.int().nonnegative(),
      failedAttemptCount: z.int().nonnegative(),
      nextAttemptAt: z.iso.datetime().nullable(),
      hasFailedOffline: z.boolean(),
      isAutomatic: z.boolean(),
    }),
    readingCount: z.int().nonnegative(),
    /** In nT. */
    sumF: z.number(),
    /** The newest readings, not yet moved to a chunk. `readingCount` includes them. */
    pendingRows: z.array(readingRowSchema),
  })
  .refine((record) => record.pendingRows.length <= record.readingCount);

/** The stored form of a session. Writing it is the atomic commit of every change. */
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export type NewSession = Pick<
  Session,
  'id' | 'name' | 'startedAt' | 'intervalSec' | 'accuracyMode' | 'source'
>;

export function createSessionRecord(newSession: NewSession): SessionRecord {
  return sessionRecordSchema.parse({
    ...newSession,
    endedAt: newSession.source === 'background' ? newSession.startedAt : null,
    share: {
      state: 'local',
      nextSequence: 0,
      endSequence: null,
      autoShareStartSequence: 0,
      skippedReadingCount: 0,
      unreadableReadingCount: 0,
      failedAttemptCount: 0,
      nextAttemptAt: null,
      hasFailedOffline: false,
      isAutomatic: false,
    },
    readingCount: 0,
    sumF: 0,
    pendingRows: [],
  });
}

export function addPendingRows(record: SessionRecord, rows: ReadingRow[]): SessionRecord {
  const grownRecord = {
    ...record,
    readingCount: record.readingCount + rows.length,
    sumF: rows.reduce((sum, row) => sum + row[F_COLUMN], record.sumF),
    pendingRows: record.pendingRows.concat(rows),
  };
  return record.source === 'background' ? endAtLastReading(grownRecord) : grownRecord;
}

/** For a session that is still appended to, whose last reading is therefore always pending. */
export function endAtLastReading(record: SessionRecord): SessionRecord {
  const lastRow = record.pendingRows.at(-1);
  const endedAt = lastRow ? new Date(lastRow[TIME_COLUMN]).toISOString() : record.startedAt;
  return { ...record, endedAt };
}

export function convertToSession({ sumF, pendingRows, ...fields }: SessionRecord): Session {
  return { ...fields, meanF: fields.readingCount === 0 ? null : sumF / fields.readingCount };
}
