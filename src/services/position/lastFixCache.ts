import { atom, type Atom } from 'jotai/vanilla';
import { z } from 'zod';

import type { LocationFix } from '../../types/location';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CoreDependencies } from '../coreDependencies';
import { getFixAgeMs } from './fixRules';

const LAST_FIX_KEY = 'lastFix';

/** Fixes arrive every second, but the stored one only has to be good for the model. */
const WRITE_INTERVAL_MS = 60_000;

const fixSchema: z.ZodType<LocationFix> = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeMs: z.number(),
  altM: z.number().nullable(),
  horizAccM: z.number().nullable(),
});

export interface LastFixCache {
  lastFixAtom: Atom<LocationFix | null>;
  /** Reads the stored fix, unless this process already has one. */
  loadFix(): Promise<void>;
  setFix(fix: LocationFix): void;
  clearFix(): Promise<void>;
}

export function createLastFixCache({ store, records }: CoreDependencies): LastFixCache {
  const lastFixAtom = atom<LocationFix | null>(null);
  const enqueue = createSerialQueue();
  let lastWriteTimeMs = -Infinity;

  return {
    lastFixAtom,

    loadFix: () =>
      enqueue(async () => {
        if (store.get(lastFixAtom)) return;
        const result = await records.readRecord(LAST_FIX_KEY, fixSchema);
        if (result.status === 'found') store.set(lastFixAtom, (fix) => fix ?? result.value);
      }),

    setFix(fix) {
      store.set(lastFixAtom, fix);
      if (getFixAgeMs(fix, lastWriteTimeMs) < WRITE_INTERVAL_MS) return;
      lastWriteTimeMs = fix.timeMs;
      // The record is a cache: after a failure the fix stays in memory and the next interval retries.
      enqueue(() => records.writeRecord(LAST_FIX_KEY, fix)).catch(() => undefined);
    },

    clearFix: () =>
      enqueue(async () => {
        await records.removeRecords([LAST_FIX_KEY]);
        store.set(lastFixAtom, null);
        lastWriteTimeMs = -Infinity;
      }),
  };
}
