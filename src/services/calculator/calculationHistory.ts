import { atom, type Atom } from 'jotai/vanilla';
import { z } from 'zod';

import { convertDateToDecimalYear } from '../../geomagnetism/decimalYear';
import { EDITION_NAMES } from '../../geomagnetism/editions';
import { computeModelField } from '../../geomagnetism/model';
import type { Calculation, CalculationInput } from '../../types/calculation';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CoreDependencies } from '../coreDependencies';

/** Each calculation is a record of its own, without an index, so a save or a delete is one write. */
const CALCULATION_KEY_PREFIX = 'calculation:';

const fieldElementsSchema = z.record(z.enum(['decl', 'incl', 'f', 'h', 'x', 'y', 'z']), z.number());

const calculationSchema: z.ZodType<Calculation> = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  edition: z.enum(EDITION_NAMES),
  lat: z.number(),
  lon: z.number(),
  altKm: z.number(),
  date: z.iso.date(),
  fieldElements: fieldElementsSchema,
  uncertainty: fieldElementsSchema,
  yearlyChange: fieldElementsSchema,
});

/** The methods that write reject when the store fails. */
export interface CalculationHistory {
  /** Newest first. Until `loadCalculations` resolves, it holds only what this process saved. */
  calculationsAtom: Atom<Calculation[]>;
  unreadableCountAtom: Atom<number>;
  /** Evaluates the model. Stores nothing. */
  createCalculation(input: CalculationInput): Calculation;
  /** Reads the records that are not in memory yet. Rejects when the store cannot list its keys. */
  loadCalculations(): Promise<void>;
  /** Saving a calculation again adds no second entry. */
  saveCalculation(calculation: Calculation): Promise<void>;
  deleteCalculation(calculationId: string): Promise<void>;
  deleteUnreadableCalculations(): Promise<void>;
  deleteAllCalculations(): Promise<void>;
}

function getCalculationKey(calculationId: string): string {
  return CALCULATION_KEY_PREFIX + calculationId;
}

export function createCalculationHistory({
  platform,
  store,
  records,
}: CoreDependencies): CalculationHistory {
  const calculationsByKeyAtom = atom<ReadonlyMap<string, Calculation>>(new Map());
  const unreadableKeysAtom = atom((get) =>
    get(records.unreadableKeysAtom).filter((key) => key.startsWith(CALCULATION_KEY_PREFIX)),
  );
  const enqueue = createSerialQueue();

  function cacheCalculations(entries: [string, Calculation][]): void {
    store.set(calculationsByKeyAtom, (cached) => new Map([...cached, ...entries]));
  }

  async function loadCalculations(): Promise<void> {
    const cached = store.get(calculationsByKeyAtom);
    const storedKeys = await records.listKeys(CALCULATION_KEY_PREFIX);
    const keys = storedKeys.filter((key) => !cached.has(key));
    const results = await Promise.all(
      keys.map((key) => records.readRecord(key, calculationSchema)),
    );
    cacheCalculations(
      results.flatMap((result, index) =>
        result.status === 'found' ? [[keys[index], result.value]] : [],
      ),
    );
  }

  async function saveCalculation(calculation: Calculation): Promise<void> {
    const key = getCalculationKey(calculation.id);
    await records.writeRecord(key, calculation);
    cacheCalculations([[key, calculation]]);
  }

  async function removeRecords(keys: string[]): Promise<void> {
    await records.removeRecords(keys);
    store.set(calculationsByKeyAtom, (cached) => {
      const remaining = new Map(cached);
      keys.forEach((key) => remaining.delete(key));
      return remaining;
    });
  }

  async function deleteAllCalculations(): Promise<void> {
    // Emptied first: after a removal that fails partway, the next load reads what remains.
    store.set(calculationsByKeyAtom, new Map());
    await records.removeRecords(await records.listKeys(CALCULATION_KEY_PREFIX));
  }

  return {
    calculationsAtom: atom((get) =>
      [...get(calculationsByKeyAtom).values()].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      ),
    ),
    unreadableCountAtom: atom((get) => get(unreadableKeysAtom).length),

    createCalculation: (input) => ({
      id: platform.generateId(),
      createdAt: new Date(platform.clock.getTimeMs()).toISOString(),
      ...input,
      ...computeModelField({ ...input, decimalYear: convertDateToDecimalYear(input.date) }),
    }),

    loadCalculations: () => enqueue(loadCalculations),
    saveCalculation: (calculation) => enqueue(() => saveCalculation(calculation)),
    deleteCalculation: (id) => enqueue(() => removeRecords([getCalculationKey(id)])),
    deleteUnreadableCalculations: () => enqueue(() => removeRecords(store.get(unreadableKeysAtom))),
    deleteAllCalculations: () => enqueue(deleteAllCalculations),
  };
}
