import { getChunkKey } from '../../../src/services/sessions/sessionKeys';
import type { Scene, SceneDriver } from '../scene';

/** Long enough to fill the trace, and to walk over the simulated dipole. */
const FULL_TRACE_MS = 62_000;

function waitForValues(driver: SceneDriver): Promise<void> {
  return driver.advanceTime(12_000);
}

async function startRecording(driver: SceneDriver, durationMs = 12_000): Promise<void> {
  await driver.pressControl('Start');
  await driver.waitForText('Stop');
  await driver.advanceTime(durationMs);
}

async function addMarker(driver: SceneDriver): Promise<void> {
  await startRecording(driver);
  await driver.pressControl('Marker');
}

async function openNoPositionDialog(driver: SceneDriver): Promise<void> {
  await waitForValues(driver);
  await driver.pressControl('Start');
}

async function fillStore({ page }: SceneDriver): Promise<void> {
  await page.evaluate(() => void (simulator.memoryStore.isFull = true));
}

async function corruptActiveSession({ page }: SceneDriver): Promise<void> {
  const sessionId = await page.evaluate(() => {
    const { store, recorder } = simulator.services;
    return store.get(recorder.activeSessionIdAtom);
  });
  if (!sessionId) throw new Error('No active session');
  await page.evaluate((key) => simulator.memoryStore.setItem(key, '{'), getChunkKey(sessionId, 0));
}

/** Runs in the page. Fills the active session to five readings below the cap. */
async function fillActiveSession(): Promise<void> {
  const { store, recorder, sessions } = simulator.services;
  const session = store.get(recorder.activeSessionAtom);
  const reading = session && (await sessions.readChunk(session.id, 0))?.[0];
  if (!session || !reading) throw new Error('No active session with a reading');
  await sessions.appendReadings(session.id, Array(199_995 - session.readingCount).fill(reading));
}

export const SCENES: Scene[] = [
  { name: 'record-ready', prepare: waitForValues },
  { name: 'record-recording', prepare: (driver) => startRecording(driver, FULL_TRACE_MS) },
  { name: 'record-marker-toast', prepare: addMarker },
  {
    name: 'record-marker-note',
    async prepare(driver) {
      await addMarker(driver);
      await driver.pressControl('Add note');
      await driver.fillField('Note', 'Old well cover');
    },
  },
  { name: 'record-interference', scenario: { sensor: 'interference' }, prepare: waitForValues },
  { name: 'record-no-sensor', scenario: { sensor: 'missing' } },
  {
    name: 'record-silent-sensor',
    scenario: { sensor: 'silent' },
    prepare: (driver) => driver.waitForText('No data from the sensor'),
  },
  {
    name: 'record-permission-needed',
    scenario: { permission: 'undetermined' },
    prepare: waitForValues,
  },
  { name: 'record-denied', scenario: { permission: 'denied' }, prepare: waitForValues },
  {
    name: 'record-denied-dialog',
    scenario: { permission: 'denied' },
    prepare: openNoPositionDialog,
  },
  { name: 'record-approximate', scenario: { permission: 'approximate' }, prepare: waitForValues },
  { name: 'record-services-off', scenario: { location: 'servicesOff' }, prepare: waitForValues },
  { name: 'record-no-fix', scenario: { location: 'noFix' }, prepare: waitForValues },
  { name: 'record-weak-fix', scenario: { location: 'inaccurate' }, prepare: waitForValues },
  {
    name: 'record-last-known-position',
    async prepare(driver) {
      await driver.waitForText('GPS fix');
      await waitForValues(driver);
      await driver.updateScenario({ location: 'noFix' });
      await driver.page.evaluate(() => simulator.clock.skipTime(12 * 60_000));
      await waitForValues(driver);
      await driver.waitForText('12 min ago');
    },
  },
  {
    name: 'record-expired-model',
    scenario: { time: '2031-03-01T12:00:00Z' },
    prepare: waitForValues,
  },
  {
    name: 'record-nothing-recorded',
    scenario: { sensor: 'silent' },
    async prepare(driver) {
      await startRecording(driver, 1000);
      await driver.pressControl('Stop');
    },
  },
  {
    name: 'record-interrupted',
    async prepare(driver) {
      await startRecording(driver);
      await driver.page.evaluate(() => simulator.restartApp());
      await driver.waitForText('was interrupted');
      await waitForValues(driver);
    },
  },
  {
    name: 'record-storage-full',
    async prepare(driver) {
      await startRecording(driver);
      await fillStore(driver);
      await driver.waitForText('storage is full');
    },
  },
  {
    name: 'record-storage-full-at-start',
    async prepare(driver) {
      await waitForValues(driver);
      await fillStore(driver);
      await driver.pressControl('Start');
    },
  },
  {
    name: 'record-damaged',
    async prepare(driver) {
      await startRecording(driver, 30_000);
      await corruptActiveSession(driver);
      await driver.advanceTime(30_000);
      await driver.waitForText('part of it is damaged');
    },
  },
  {
    name: 'record-reading-limit',
    async prepare(driver) {
      await startRecording(driver);
      await driver.page.evaluate(fillActiveSession);
      await waitForValues(driver);
      await driver.waitForText('200,000 readings');
    },
  },
];
