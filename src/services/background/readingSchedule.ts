import { atom, type Atom } from 'jotai/vanilla';
import { z } from 'zod';

import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CoreDependencies } from '../coreDependencies';

export const SCHEDULE_KEY = 'backgroundSchedule';

/** Unix times. */
const scheduleSchema = z.object({
  /** The next reading is due one interval after this. Null before the first reading. */
  intervalStartMs: z.number().nullable(),
  /** The last reading, or the user's last change of the toggle or the interval. */
  waitStartMs: z.number(),
  /** How long the last reading was waited for. */
  lastWaitDurationMs: z.number(),
});

export type Schedule = z.infer<typeof scheduleSchema>;

/** Persisted, because the process can end between any two fixes. */
export interface ReadingSchedule {
  /** Null until loaded, and until background reporting is first turned on. */
  scheduleAtom: Atom<Schedule | null>;
  loadSchedule(): Promise<void>;
  isReadingDue(timeMs: number, intervalMs: number): Promise<boolean>;
  /** Call it before storing the reading, so that a crash between the two cannot add a second one. */
  startInterval(timeMs: number): Promise<void>;
  /** Forgets earlier delays. It does not make a reading due. */
  restartWait(timeMs: number): Promise<void>;
}

export function createReadingSchedule({ store, records }: CoreDependencies): ReadingSchedule {
  const scheduleAtom = atom<Schedule | null>(null);
  const enqueue = createSerialQueue();

  async function readSchedule(): Promise<Schedule | 'missing' | 'unreadable'> {
    const result = await records.readRecord(SCHEDULE_KEY, scheduleSchema);
    if (result.status !== 'found') return result.status;
    store.set(scheduleAtom, result.value);
    return result.value;
  }

  async function writeSchedule(schedule: Schedule): Promise<void> {
    await records.writeRecord(SCHEDULE_KEY, schedule);
    store.set(scheduleAtom, schedule);
  }

  return {
    scheduleAtom,

    loadSchedule: () => enqueue(async () => void (await readSchedule())),

    isReadingDue: (timeMs, intervalMs) =>
      enqueue(async () => {
        const schedule = await readSchedule();
        if (schedule === 'missing') return true;
        if (schedule !== 'unreadable') {
          const elapsedMs = timeMs - (schedule.intervalStartMs ?? -Infinity);
          if (elapsedMs >= 0) return elapsedMs >= intervalMs;
        }
        // With the record lost or the clock set back, the time since the last reading is unknown.
        // One interval from now is safe, and does not wait for the clock to catch up.
        await writeSchedule({
          intervalStartMs: timeMs,
          waitStartMs: timeMs,
          lastWaitDurationMs: 0,
        });
        return false;
      }),

    startInterval: (timeMs) =>
      enqueue(() =>
        writeSchedule({
          intervalStartMs: timeMs,
          waitStartMs: timeMs,
          lastWaitDurationMs: timeMs - (store.get(scheduleAtom)?.waitStartMs ?? timeMs),
        }),
      ),

    restartWait: (timeMs) =>
      enqueue(async () => {
        await readSchedule();
        await writeSchedule({
          intervalStartMs: store.get(scheduleAtom)?.intervalStartMs ?? null,
          waitStartMs: timeMs,
          lastWaitDurationMs: 0,
        });
      }),
  };
}
