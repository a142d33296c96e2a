import type { KeyValueStore } from '../../src/types/platform';

/** An in-memory store. Every write passes through `writeEntry`, one key at a time. */
export class SimulatedKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** Rejects every write that adds or replaces a value. */
  isFull = false;

  /** `value` is null for a removal. */
  protected async writeEntry(key: string, value: string | null): Promise<void> {
    if (value === null) {
      this.entries.delete(key);
      return;
    }
    if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.entries.set(key, value);
  }

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.writeEntry(key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.writeEntry(key, null);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) await this.writeEntry(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.writeEntry(key, null);
  }
}
