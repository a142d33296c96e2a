import { createServices } from '../../../src/services/createServices';
import type { CalculationInput } from '../../../src/types/calculation';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';

const INPUT: CalculationInput = {
  edition: 'WMM2015',
  lat: 40,
  lon: -105,
  altKm: 0,
  date: '2017-01-01',
};
const DAMAGED_KEY = 'calculation:damaged';

function launchHistory(keyValueStore = new FakeKeyValueStore()) {
  const { calculations: history, store } = createServices(createFakePlatform(keyValueStore));
  return {
    history,
    keyValueStore,
    getCalculations: () => store.get(history.calculationsAtom),
    getUnreadableCount: () => store.get(history.unreadableCountAtom),
    async saveInput(createdAt = '2027-01-10T12:00:00.000Z') {
      const calculation = { ...history.createCalculation(INPUT), createdAt };
      await history.saveCalculation(calculation);
      return calculation;
    },
  };
}

async function loadAfterRestart(keyValueStore: FakeKeyValueStore) {
  const { history, getCalculations } = launchHistory(keyValueStore.clone());
  await history.loadCalculations();
  return getCalculations();
}

test('saved calculations load after a restart, newest first', async () => {
  const { keyValueStore, saveInput } = launchHistory();
  const middle = await saveInput('2027-01-09T12:00:00.000Z');
  const newest = await saveInput('2027-01-10T12:00:00.000Z');
  const oldest = await saveInput('2027-01-08T12:00:00.000Z');
  expect(await loadAfterRestart(keyValueStore)).toEqual([newest, middle, oldest]);
});

test('saving one calculation twice at once stores one entry', async () => {
  const { history, keyValueStore } = launchHistory();
  const calculation = history.createCalculation(INPUT);
  await Promise.all([history.saveCalculation(calculation), history.saveCalculation(calculation)]);
  expect(await loadAfterRestart(keyValueStore)).toEqual([calculation]);
});

test('a failed save rejects and lists nothing', async () => {
  const { keyValueStore, saveInput, getCalculations } = launchHistory();
  keyValueStore.isFull = true;
  await expect(saveInput()).rejects.toThrow();
  expect(getCalculations()).toEqual([]);
});

test('a deletion removes only that calculation', async () => {
  const { history, keyValueStore, saveInput } = launchHistory();
  const [deleted, kept] = [await saveInput(), await saveInput()];
  await history.deleteCalculation(deleted.id);
  expect(await loadAfterRestart(keyValueStore)).toEqual([kept]);
});

test('a failed deletion rejects and keeps the calculation listed', async () => {
  const { history, keyValueStore, saveInput, getCalculations } = launchHistory();
  const calculation = await saveInput();
  keyValueStore.failOneWriteAfter(0);
  await expect(history.deleteCalculation(calculation.id)).rejects.toThrow();
  expect(getCalculations()).toEqual([calculation]);
});

test('in a history of 500, a save and a deletion take one write each and no read', async () => {
  const earlierLaunch = launchHistory();
  for (let index = 0; index < 500; index++) await earlierLaunch.saveInput();
  const { history, keyValueStore, saveInput } = launchHistory(earlierLaunch.keyValueStore.clone());

  await history.deleteCalculation((await saveInput()).id);

  expect(keyValueStore).toMatchObject({ writeCount: 2, readKeys: [] });
});

test('loading again reads no record a second time', async () => {
  const earlierLaunch = launchHistory();
  await earlierLaunch.saveInput();
  const { history, keyValueStore } = launchHistory(earlierLaunch.keyValueStore.clone());
  await history.loadCalculations();
  await history.loadCalculations();
  expect(keyValueStore.readKeys).toHaveLength(1);
});

test('deleting all removes records that were never loaded or are unreadable', async () => {
  const { keyValueStore, saveInput } = launchHistory();
  await saveInput();
  await keyValueStore.setItem(DAMAGED_KEY, '{');
  await launchHistory(keyValueStore).history.deleteAllCalculations();
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('after deleting all fails partway, the next load lists exactly what remains', async () => {
  const { history, keyValueStore, saveInput, getCalculations } = launchHistory();
  await saveInput();
  const remaining = await saveInput();
  keyValueStore.failOneWriteAfter(1);
  await expect(history.deleteAllCalculations()).rejects.toThrow();
  await history.loadCalculations();
  expect(getCalculations()).toEqual([remaining]);
});

describe('with an unreadable record', () => {
  async function loadDamagedHistory() {
    const launch = launchHistory();
    const readable = await launch.saveInput();
    const incomplete = { ...readable, fieldElements: { decl: 8 } };
    const damagedText = JSON.stringify({ version: 1, data: incomplete });
    await launch.keyValueStore.setItem(DAMAGED_KEY, damagedText);
    await launch.history.loadCalculations();
    return { ...launch, readable, damagedText };
  }

  test('it is counted and the others are listed', async () => {
    const { getCalculations, getUnreadableCount, readable } = await loadDamagedHistory();
    expect([getUnreadableCount(), getCalculations()]).toEqual([1, [readable]]);
  });

  test('it stays in the store unchanged', async () => {
    const { keyValueStore, saveInput, damagedText } = await loadDamagedHistory();
    await saveInput();
    expect(await keyValueStore.getItem(DAMAGED_KEY)).toBe(damagedText);
  });

  test('deleting unreadable records keeps the others', async () => {
    const { history, keyValueStore, readable } = await loadDamagedHistory();
    await history.deleteUnreadableCalculations();
    expect(await keyValueStore.getAllKeys()).toEqual([`calculation:${readable.id}`]);
  });
});
