import type { Atom } from 'jotai/vanilla';
import { z } from 'zod';

import type { NewReading, Reading, Session, ShareProgress, Waypoint } from '../../types/session';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import type { CoreDependencies } from '../coreDependencies';
import {
  countChunks,
  countReadingsInChunk,
  createChunkStore,
  READINGS_PER_CHUNK,
} from './chunkStore';
import type { ChunkSummary } from './chunkSummary';
import { encodeReading } from './readingRow';
import { createSessionIndex, type SessionDamage } from './sessionIndex';
import { getSessionKey } from './sessionKeys';
import {
  addPendingRows,
  createSessionRecord,
  endAtLastReading,
  sessionRecordSchema,
  type NewSession,
  type SessionRecord,
} from './sessionRecord';
import { createWaypointStore } from './waypointStore';

export type { ChunkSummary, NewSession };

export const MAX_READING_COUNT = 200_000;
export const MAX_SESSION_NAME_LENGTH = 100;
export const MAX_WAYPOINT_NOTE_LENGTH = 500;

/** Balances rewriting the pending rows at every append against rewriting the chunk at a flush. */
const MAX_PENDING_ROW_COUNT = 25;

const sessionNameSchema = z.string().trim().min(1).max(MAX_SESSION_NAME_LENGTH);
const waypointNoteSchema = z.string().max(MAX_WAYPOINT_NOTE_LENGTH);

/** Every method waits for the first load by itself, so the headless task can call any of them. */
export interface SessionRepository {
  /** Newest first. Null until loaded. */
  sessionsAtom: Atom<Session[] | null>;
  damageAtom: Atom<SessionDamage>;
  listSessions(): Promise<Session[]>;
  findSession(sessionId: string): Promise<Session | null>;
  /** Rejects when a record with the ID exists, even an unreadable one. */
  createSession(newSession: NewSession): Promise<Session>;
  /**
   * Resolves once the reading is durable. Rejects, and stores nothing, for a full store, a deleted
   * session, a value that is not finite or more than `MAX_READING_COUNT` readings.
   */
  appendReading(sessionId: string, reading: NewReading): Promise<Session>;
  /** Like `appendReading`. After a failed write, the first part of the batch may be stored. */
  appendReadings(sessionId: string, readings: NewReading[]): Promise<Session>;
  /** Rejects when a write fails, but the session is listed as closed even then. */
  closeSession(sessionId: string, endedAtMs: number): Promise<void>;
  /**
   * The recovery at launch. Finishes interrupted deletions, and closes, at its last reading, each
   * foreground session that an earlier process left open.
   */
  closeInterruptedSessions(): Promise<Session[]>;
  /** Trims `name`. Rejects one that is then empty or over `MAX_SESSION_NAME_LENGTH`. */
  renameSession(sessionId: string, name: string): Promise<void>;
  /** Does nothing when the session is deleted. */
  updateShareProgress(sessionId: string, changes: Partial<ShareProgress>): Promise<void>;
  /** Only removes keys, so it works in a full store. */
  deleteSession(sessionId: string): Promise<void>;
  deleteUnreadableSessions(): Promise<void>;
  /** Also deletes unreadable sessions. */
  deleteAllSessions(): Promise<void>;
  /**
   * Loads only the last chunk, and any whose stored summary is unreadable. Covers every reading,
   * also of a session that still records, except an unreadable chunk without a stored summary.
   */
  readChunkSummaries(sessionId: string): Promise<ChunkSummary[]>;
  /** Null when the chunk is unreadable. */
  readChunk(sessionId: string, chunkIndex: number): Promise<Reading[] | null>;
  /**
   * Calls `onChunk` for each readable chunk, and yields to the UI between chunks.
   * Omits readings appended after the call. Stops early on abort. Rejects when the session is
   * deleted meanwhile.
   */
  streamReadings(
    sessionId: string,
    onChunk: (readings: Reading[]) => void | Promise<void>,
    options?: { signal?: AbortSignal },
  ): Promise<{ unreadableReadingCount: number }>;
  /** Oldest first. */
  listWaypoints(sessionId: string): Promise<Waypoint[]>;
  /** Adds the waypoint, or replaces the one with its ID. Rejects for a deleted session. */
  saveWaypoint(sessionId: string, waypoint: Waypoint): Promise<void>;
  deleteWaypoint(sessionId: string, waypointId: string): Promise<void>;
}

export function createSessionRepository(dependencies: CoreDependencies): SessionRepository {
  const { records } = dependencies;
  const index = createSessionIndex(dependencies);
  const chunks = createChunkStore(records);
  const waypoints = createWaypointStore(records);
  const enqueue = createSerialQueue();
  const sessionIdsOfThisProcess = new Set<string>();

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return enqueue(() => index.listSessions().then(write));
  }

  async function requireSession(sessionId: string): Promise<Session> {
    const session = await index.findSession(sessionId);
    if (!session) throw new Error(`Session does not exist: sessionId=${sessionId}`);
    return session;
  }

  function appendReadings(sessionId: string, readings: NewReading[]): Promise<Session> {
    return enqueueWrite(async () => {
      let record = await index.readRecord(sessionId);
      if (record.readingCount + readings.length > MAX_READING_COUNT) {
        throw new RangeError(
          `Session exceeds ${MAX_READING_COUNT} readings: sessionId=${sessionId}`,
        );
      }
      const rows = readings.map(encodeReading);
      while (rows.length > 0) {
        const offsetInChunk = record.readingCount % READINGS_PER_CHUNK;
        if (offsetInChunk === 0 || record.pendingRows.length >= MAX_PENDING_ROW_COUNT) {
          record = await chunks.flushPendingRows(record);
        }
        record = addPendingRows(record, rows.splice(0, READINGS_PER_CHUNK - offsetInChunk));
        await index.writeRecord(record);
      }
      return requireSession(sessionId);
    });
  }

  /** Content goes last: if the process dies in between, the next launch removes the orphans. */
  function enqueueDeletion(removeRecords: () => Promise<void>): Promise<void> {
    return enqueueWrite(() => removeRecords().then(index.removeOrphanedContent));
  }

  async function writeClosedRecord(record: SessionRecord): Promise<Session> {
    // Published first: the session has ended even if a full store rejects the write.
    index.publishRecord(record);
    await index.writeRecord(record);
    return index.writeRecord(await chunks.flushPendingRows(record));
  }

  return {
    sessionsAtom: index.sessionsAtom,
    damageAtom: index.damageAtom,
    listSessions: index.listSessions,
    findSession: index.findSession,
    listWaypoints: waypoints.listWaypoints,
    appendReadings,

    appendReading: (sessionId, reading) => appendReadings(sessionId, [reading]),

    createSession: (newSession) =>
      enqueueWrite(async () => {
        const key = getSessionKey(newSession.id);
        const { status } = await records.readRecord(key, sessionRecordSchema);
        if (status !== 'missing') throw new Error(`Session exists: sessionId=${newSession.id}`);
        sessionIdsOfThisProcess.add(newSession.id);
        return index.writeRecord(createSessionRecord(newSession));
      }),

    closeSession: (sessionId, endedAtMs) =>
      enqueueWrite(async () => {
        const record = await index.readRecord(sessionId);
        await writeClosedRecord({ ...record, endedAt: new Date(endedAtMs).toISOString() });
      }),

    closeInterruptedSessions: () =>
      enqueueWrite(async () => {
        await index.removeOrphanedContent();
        const closedSessions: Session[] = [];
        for (const { id, endedAt } of await index.listSessions()) {
          if (endedAt !== null || sessionIdsOfThisProcess.has(id)) continue;
          closedSessions.push(
            await writeClosedRecord(endAtLastReading(await index.readRecord(id))),
          );
        }
        return closedSessions;
      }),

    renameSession: (sessionId, name) =>
      enqueueWrite(async () => {
        const validName = sessionNameSchema.parse(name);
        await index.writeRecord({ ...(await index.readRecord(sessionId)), name: validName });
      }),

    updateShareProgress: (sessionId, changes) =>
      enqueueWrite(async () => {
        if (!(await index.findSession(sessionId))) return;
        const record = await index.readRecord(sessionId);
        const share = sessionRecordSchema.shape.share.parse({ ...record.share, ...changes });
        await index.writeRecord({ ...record, share });
      }),

    deleteSession: (sessionId) => enqueueDeletion(() => index.removeRecord(sessionId)),
    deleteUnreadableSessions: () => enqueueDeletion(index.removeUnreadableRecords),
    deleteAllSessions: () => enqueueDeletion(index.removeAllRecords),

    readChunkSummaries: async (sessionId) =>
      chunks.readSummaries(await index.readRecord(sessionId)),

    readChunk: async (sessionId, chunkIndex) =>
      chunks.readChunk(await index.readRecord(sessionId), chunkIndex),

    async streamReadings(sessionId, onChunk, { signal } = {}) {
      const record = await index.readRecord(sessionId);
      const { readingCount } = record;
      let unreadableReadingCount = 0;
      for (let chunkIndex = 0; chunkIndex < countChunks(readingCount); chunkIndex++) {
        if (chunkIndex > 0) await yieldToEventLoop();
        if (signal?.aborted) break;
        const readings = await chunks.readChunk(record, chunkIndex);
        if (signal?.aborted) break;
        await requireSession(sessionId);

        if (readings) await onChunk(readings);
        else unreadableReadingCount += countReadingsInChunk(readingCount, chunkIndex);
      }
      return { unreadableReadingCount };
    },

    saveWaypoint: (sessionId, waypoint) =>
      enqueueWrite(async () => {
        waypointNoteSchema.parse(waypoint.note);
        await requireSession(sessionId);
        await waypoints.writeWaypoint(sessionId, waypoint);
      }),

    deleteWaypoint: (sessionId, waypointId) =>
      enqueueWrite(() => waypoints.removeWaypoint(sessionId, waypointId)),
  };
}
