import { atom, type Atom } from 'jotai/vanilla';

import type { Session } from '../../types/session';
import type { CoreDependencies } from '../coreDependencies';
import {
  CONTENT_KEY_PREFIX,
  extractSessionId,
  getSessionKey,
  SESSION_KEY_PREFIX,
} from './sessionKeys';
import { convertToSession, sessionRecordSchema, type SessionRecord } from './sessionRecord';

/**
 * iOS stores a value of up to 1,024 characters in a manifest, and a longer one in its own file. When
 * a value shrinks to that limit, the file is deleted before the manifest is written, so a process
 * that dies in between loses the value. A session record shrinks at every flush.
 */
const MIN_RECORD_LENGTH = 1025;

export interface SessionDamage {
  /** Sessions that cannot be listed, because their record is unreadable. */
  unreadableSessionCount: number;
  /** Sessions in which a read has met an unreadable chunk, summary page or waypoint. */
  damagedSessionIds: Set<string>;
}

/** The session records, and the list of them in memory. The caller serializes the writes. */
export interface SessionIndex {
  sessionsAtom: Atom<Session[] | null>;
  damageAtom: Atom<SessionDamage>;
  /** Reads the records on the first call of a process, and again after a failure. */
  listSessions(): Promise<Session[]>;
  findSession(sessionId: string): Promise<Session | null>;
  /** Rejects when the record is deleted or unreadable. */
  readRecord(sessionId: string): Promise<SessionRecord>;
  writeRecord(record: SessionRecord): Promise<Session>;
  /** Updates the list without a write. */
  publishRecord(record: SessionRecord): Session;
  removeRecord(sessionId: string): Promise<void>;
  removeUnreadableRecords(): Promise<void>;
  removeAllRecords(): Promise<void>;
  /** Removes the content of every session that has no record, readable or not. */
  removeOrphanedContent(): Promise<void>;
}

function sortNewestFirst(sessions: Session[]): Session[] {
  return sessions.sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

function filterKeys(keys: string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix));
}

function describeDamage(unreadableKeys: string[]): SessionDamage {
  return {
    unreadableSessionCount: filterKeys(unreadableKeys, SESSION_KEY_PREFIX).length,
    damagedSessionIds: new Set(
      filterKeys(unreadableKeys, CONTENT_KEY_PREFIX).map(extractSessionId),
    ),
  };
}

export function createSessionIndex({ store, records }: CoreDependencies): SessionIndex {
  const sessionsAtom = atom<Session[] | null>(null);
  const getSessions = (): Session[] => store.get(sessionsAtom) ?? [];
  let initialLoad: Promise<void> | undefined;

  async function loadSessions(): Promise<void> {
    const keys = await records.listKeys(SESSION_KEY_PREFIX);
    const results = await Promise.all(
      keys.map((key) => records.readRecord(key, sessionRecordSchema)),
    );
    const sessions = results.flatMap((result) =>
      result.status === 'found' ? [convertToSession(result.value)] : [],
    );
    store.set(sessionsAtom, sortNewestFirst(sessions));
  }

  async function listSessions(): Promise<Session[]> {
    initialLoad ??= loadSessions().catch((error: unknown) => {
      initialLoad = undefined;
      throw error;
    });
    await initialLoad;
    return getSessions();
  }

  async function findSession(sessionId: string): Promise<Session | null> {
    return (await listSessions()).find(({ id }) => id === sessionId) ?? null;
  }

  function publishRecord(record: SessionRecord): Session {
    const session = convertToSession(record);
    const sessions = [...getSessions()];
    const index = sessions.findIndex(({ id }) => id === session.id);
    if (index >= 0) sessions[index] = session;
    store.set(sessionsAtom, index >= 0 ? sessions : sortNewestFirst([session, ...sessions]));
    return session;
  }

  async function removeRecords(keys: string[]): Promise<void> {
    try {
      await records.removeRecords(keys);
    } finally {
      // The removal is not atomic, so some records may remain after a failure.
      await loadSessions();
    }
  }

  return {
    sessionsAtom,
    damageAtom: atom((get) => describeDamage(get(records.unreadableKeysAtom))),
    listSessions,
    findSession,
    publishRecord,

    async readRecord(sessionId) {
      const listedSession = await findSession(sessionId);
      const result = await records.readRecord(getSessionKey(sessionId), sessionRecordSchema);
      if (result.status !== 'found') {
        throw new Error(`Session record is ${result.status}: sessionId=${sessionId}`);
      }
      // A session that was closed while the store was full has its end time in the list only.
      return { ...result.value, endedAt: result.value.endedAt ?? listedSession?.endedAt ?? null };
    },

    async writeRecord(record) {
      await records.writeRecord(getSessionKey(record.id), record, { minLength: MIN_RECORD_LENGTH });
      return publishRecord(record);
    },

    async removeRecord(sessionId) {
      await records.removeRecords([getSessionKey(sessionId)]);
      store.set(
        sessionsAtom,
        getSessions().filter(({ id }) => id !== sessionId),
      );
    },

    async removeUnreadableRecords() {
      // Read again first, so that a transient read error does not cost a session.
      await loadSessions();
      await removeRecords(filterKeys(store.get(records.unreadableKeysAtom), SESSION_KEY_PREFIX));
    },

    removeAllRecords: async () => removeRecords(await records.listKeys(SESSION_KEY_PREFIX)),

    async removeOrphanedContent() {
      const contentKeys = await records.listKeys(CONTENT_KEY_PREFIX);
      const sessionKeys = await records.listKeys(SESSION_KEY_PREFIX);
      const sessionIds = new Set(sessionKeys.map(extractSessionId));
      await records.removeRecords(
        contentKeys.filter((key) => !sessionIds.has(extractSessionId(key))),
      );
    },
  };
}
