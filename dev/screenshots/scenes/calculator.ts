import type { CalculationInput } from '../../../src/types/calculation';
import type { Scene, SceneDriver } from '../scene';

const BOULDER = { Latitude: '40.0', Longitude: '-105.0', Altitude: '0', Date: '2017-01-01' };

const SAVED_INPUTS: CalculationInput[] = [
  { edition: 'WMM2025', lat: 44.6488, lon: -63.5752, altKm: 0, date: '2027-01-10' },
  { edition: 'WMM2015', lat: 40.015, lon: -105.2705, altKm: 1.655, date: '2017-01-01' },
  { edition: 'WMM2025', lat: -41.2866, lon: 174.7756, altKm: 10.7, date: '2027-03-15' },
  { edition: 'WMM2020', lat: 82.5018, lon: -62.3481, altKm: 0, date: '2022-07-04' },
];

async function computeField(driver: SceneDriver, changes: Partial<typeof BOULDER>): Promise<void> {
  await driver.openTab('Calculator');
  for (const [label, text] of Object.entries({ ...BOULDER, ...changes })) {
    await driver.fillField(label, text);
  }
  await driver.pressControl('Compute');
}

async function pressOnForm(driver: SceneDriver, name: string): Promise<void> {
  await driver.openTab('Calculator');
  await driver.pressControl(name);
}

/** Saves the inputs ten hours apart, so that they span two days. */
async function openSavedHistory(driver: SceneDriver, inputs = SAVED_INPUTS): Promise<void> {
  await driver.page.evaluate(async (calculationInputs) => {
    const { calculations } = simulator.services;
    for (const [index, input] of calculationInputs.entries()) {
      const createdAt = new Date(simulator.clock.getTimeMs() - index * 36_000_000).toISOString();
      await calculations.saveCalculation({ ...calculations.createCalculation(input), createdAt });
    }
  }, inputs);
  await pressOnForm(driver, 'History');
}

async function openUnreadableHistory(driver: SceneDriver): Promise<void> {
  await driver.page.evaluate(() => simulator.memoryStore.setItem('calculation:damaged', '{'));
  await openSavedHistory(driver);
}

export const SCENES: Scene[] = [
  { name: 'calculator', prepare: (driver) => driver.openTab('Calculator') },
  { name: 'calculator-result', prepare: (driver) => computeField(driver, {}) },
  {
    name: 'calculator-result-with-form',
    async prepare(driver) {
      await computeField(driver, {});
      await driver.scrollToText('Date (2014–2019)', 'center');
    },
  },
  {
    name: 'calculator-converter',
    async prepare(driver) {
      await computeField(driver, { Latitude: '44.65', Longitude: '-63.57' });
      await driver.fillField('Magnetic bearing', '100');
      await driver.scrollToText('Convert a bearing');
    },
  },
  {
    name: 'calculator-converter-error',
    async prepare(driver) {
      await computeField(driver, {});
      await driver.fillField('True bearing', '400');
      // The browser ignores `selectionColor` and would draw the selection in blue.
      await driver.page.getByLabel('True bearing').blur();
      await driver.scrollToText('Convert a bearing');
    },
  },
  {
    name: 'calculator-pole-2014',
    prepare: (driver) => computeField(driver, { Latitude: '90', Date: '2014-06-01' }),
  },
  {
    name: 'calculator-packed-pair',
    async prepare(driver) {
      await pressOnForm(driver, 'Today');
      await driver.fillField('Latitude', '403823N 0734643W');
      await driver.pressControl('Compute');
    },
  },
  {
    name: 'calculator-stale',
    async prepare(driver) {
      await computeField(driver, {});
      await driver.pressControl('North. Switch to south');
      await driver.scrollToText('Tap Compute for the new result', 'center');
    },
  },
  {
    name: 'calculator-errors',
    prepare: (driver) =>
      computeField(driver, {
        Latitude: "12°61'",
        Longitude: '105 N',
        Altitude: '1,000',
        Date: '01/05/2017',
      }),
  },
  {
    name: 'calculator-other-edition',
    prepare: (driver) => computeField(driver, { Date: '2021-05-01' }),
  },
  {
    name: 'calculator-no-edition',
    prepare: (driver) => computeField(driver, { Date: '1999-05-01' }),
  },
  { name: 'calculator-date-picker', prepare: (driver) => pressOnForm(driver, 'Open calendar') },
  {
    name: 'calculator-located',
    async prepare(driver) {
      await pressOnForm(driver, 'Today');
      await driver.pressControl('Locate me');
      await driver.page.getByRole('button', { name: 'West. Switch to east' }).waitFor();
    },
  },
  {
    name: 'calculator-locating',
    scenario: { location: 'noFix' },
    prepare: (driver) => pressOnForm(driver, 'Locate me'),
  },
  {
    name: 'calculator-locate-timeout',
    scenario: { location: 'noFix' },
    async prepare(driver) {
      await pressOnForm(driver, 'Locate me');
      await driver.page.getByText('Try again under open sky').waitFor({ timeout: 60_000 });
    },
  },
  {
    name: 'calculator-locate-denied',
    scenario: { permission: 'denied' },
    prepare: (driver) => pressOnForm(driver, 'Locate me'),
  },
  {
    name: 'calculator-locate-services-off',
    scenario: { location: 'servicesOff' },
    prepare: (driver) => pressOnForm(driver, 'Locate me'),
  },
  {
    name: 'calculator-saved',
    async prepare(driver) {
      await computeField(driver, {});
      await driver.pressControl('Save to History');
    },
  },
  {
    name: 'calculator-save-failed',
    async prepare(driver) {
      await computeField(driver, {});
      await driver.page.evaluate(() => (simulator.memoryStore.isFull = true));
      await driver.pressControl('Save to History');
    },
  },
  { name: 'history', prepare: (driver) => openSavedHistory(driver) },
  { name: 'history-empty', prepare: (driver) => openSavedHistory(driver, []) },
  {
    name: 'history-many',
    prepare: (driver) => openSavedHistory(driver, Array(250).fill(SAVED_INPUTS).flat()),
  },
  {
    name: 'history-reopened',
    async prepare(driver) {
      await openSavedHistory(driver);
      await driver.pressControl(/15\sMar\s2027/);
    },
  },
  {
    name: 'history-delete',
    async prepare(driver) {
      await openSavedHistory(driver);
      await driver.pressControl(/^Delete calculation at 44/);
    },
  },
  { name: 'history-unreadable', prepare: openUnreadableHistory },
  {
    name: 'history-unreadable-delete',
    async prepare(driver) {
      await openUnreadableHistory(driver);
      await driver.pressControl('Delete damaged calculations');
    },
  },
  {
    name: 'history-load-failed',
    async prepare(driver) {
      await driver.page.evaluate(() => {
        simulator.memoryStore.getAllKeys = () => Promise.reject(new Error('Simulated failure'));
      });
      await pressOnForm(driver, 'History');
    },
  },
];
