import { atom, type Atom } from 'jotai/vanilla';
import { z } from 'zod';

import type { KeyValueStore } from '../../types/platform';
import type { AtomStore } from '../../types/state';

export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export type RecordResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

/** Versioned, validated JSON records on top of the key-value store. */
export interface RecordStore {
  /** Keys whose last read failed. Such a record stays in the store unchanged. */
  unreadableKeysAtom: Atom<string[]>;
  /** Never rejects: a store error, invalid JSON and an unknown version are all `unreadable`. */
  readRecord<Value>(key: string, schema: z.ZodType<Value>): Promise<RecordResult<Value>>;
  /** Pads the JSON with trailing spaces to `minLength` characters. */
  writeRecord(key: string, value: unknown, options?: { minLength: number }): Promise<void>;
  removeRecords(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export function createRecordStore(keyValueStore: KeyValueStore, store: AtomStore): RecordStore {
  const unreadableKeysAtom = atom<string[]>([]);

  function markUnreadable(key: string): void {
    store.set(unreadableKeysAtom, (keys) => (keys.includes(key) ? keys : [...keys, key]));
  }

  function clearUnreadable(key: string): void {
    store.set(unreadableKeysAtom, (keys) =>
      keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : keys,
    );
  }

  return {
    unreadableKeysAtom,

    async readRecord(key, schema) {
      try {
        const text = await keyValueStore.getItem(key);
        if (text === null) {
          clearUnreadable(key);
          return { status: 'missing' };
        }
        const value = schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
        clearUnreadable(key);
        return { status: 'found', value };
      } catch {
        markUnreadable(key);
        return { status: 'unreadable' };
      }
    },

    async writeRecord(key, value, { minLength } = { minLength: 0 }) {
      const text = JSON.stringify({ version: FORMAT_VERSION, data: value });
      await keyValueStore.setItem(key, text.padEnd(minLength));
      clearUnreadable(key);
    },

    async removeRecords(keys) {
      // AsyncStorage rejects an empty key list.
      if (keys.length === 0) return;
      await keyValueStore.multiRemove(keys);
      keys.forEach(clearUnreadable);
    },

    async listKeys(prefix) {
      const keys = await keyValueStore.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
}
