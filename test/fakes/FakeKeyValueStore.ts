import { SimulatedKeyValueStore } from '../../dev/simulation/SimulatedKeyValueStore';

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_DATABASE_BYTES = 512 * 1024 * 1024;

/** Has Android's size limits and iOS's non-atomic multi-key writes, and can fail at any write. */
export class FakeKeyValueStore extends SimulatedKeyValueStore {
  readonly readKeys: string[] = [];
  writeCount = 0;
  private storedBytes = 0;
  private fault: { firstWriteIndex: number; lastWriteIndex: number } | null = null;

  /** Rejects one write, after `successfulWriteCount` more have succeeded. */
  failOneWriteAfter(successfulWriteCount: number) {
    const firstWriteIndex = this.writeCount + successfulWriteCount;
    this.fault = { firstWriteIndex, lastWriteIndex: firstWriteIndex };
  }

  /** Rejects every write after `successfulWriteCount` more, as if the process had died. */
  stopWritesAfter(successfulWriteCount: number) {
    const firstWriteIndex = this.writeCount + successfulWriteCount;
    this.fault = { firstWriteIndex, lastWriteIndex: Infinity };
  }

  /** Returns a store with the same entries and no fault, as the next process finds it. */
  clone() {
    const store = new FakeKeyValueStore();
    this.entries.forEach((value, key) => store.entries.set(key, value));
    store.storedBytes = this.storedBytes;
    return store;
  }

  override async getItem(key: string) {
    this.readKeys.push(key);
    const value = await super.getItem(key);
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READABLE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  protected override async writeEntry(key: string, value: string | null) {
    const writeIndex = this.writeCount++;
    const { fault } = this;
    if (fault && writeIndex >= fault.firstWriteIndex && writeIndex <= fault.lastWriteIndex) {
      throw new Error(`Injected failure: writeIndex=${writeIndex}, key=${key}`);
    }
    const addedBytes = (value?.length ?? 0) - (this.entries.get(key)?.length ?? 0);
    if (this.storedBytes + addedBytes > ANDROID_MAX_DATABASE_BYTES) {
      throw new Error(`Database size limit exceeded: key=${key}`);
    }
    await super.writeEntry(key, value);
    this.storedBytes += addedBytes;
  }
}
