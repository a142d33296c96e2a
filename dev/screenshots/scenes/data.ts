import type { Scene, SceneDriver } from '../scene';

async function openSessionList(driver: SceneDriver): Promise<void> {
  await driver.openTab('Data');
  await driver.waitForText('Clear all data');
}

async function openClearDialog(driver: SceneDriver): Promise<void> {
  await openSessionList(driver);
  await driver.pressControl('Clear all data');
}

async function startRecording(driver: SceneDriver): Promise<void> {
  await driver.pressControl('Start');
  await driver.advanceTime(12_000);
}

/** Makes the record of "Schoolyard" and a chunk of "North pasture grid" unreadable. */
async function openDamagedList(driver: SceneDriver): Promise<void> {
  await driver.page.evaluate(async () => {
    const sessions = await simulator.services.sessions.listSessions();
    await simulator.memoryStore.setItem(`session/${sessions[3].id}`, '{');
    await simulator.memoryStore.setItem(`session-content/${sessions[0].id}/chunk/0`, '{');
    simulator.restartApp();
    await simulator.services.sessions.readChunk(sessions[0].id, 0);
  });
  await openSessionList(driver);
}

async function restartWithUnresponsiveStore(driver: SceneDriver, isError: boolean): Promise<void> {
  await driver.page.evaluate((shouldReject) => {
    simulator.memoryStore.getAllKeys = () =>
      shouldReject ? Promise.reject(new Error('Simulated read failure')) : new Promise(() => {});
    simulator.restartApp();
  }, isError);
  await driver.openTab('Data');
}

const SURVEY = { data: 'survey' } as const;

export const SCENES: Scene[] = [
  { name: 'data-empty', prepare: (driver) => driver.openTab('Data') },
  { name: 'data-sessions', scenario: SURVEY, prepare: openSessionList },
  { name: 'data-many', scenario: { data: 'many' }, prepare: openSessionList },
  { name: 'data-loading', prepare: (driver) => restartWithUnresponsiveStore(driver, false) },
  { name: 'data-load-failed', prepare: (driver) => restartWithUnresponsiveStore(driver, true) },
  {
    name: 'data-long-name',
    scenario: { data: 'large' },
    async prepare(driver) {
      await driver.page.evaluate(async () => {
        const { sessions } = simulator.services;
        const [{ id }] = await sessions.listSessions();
        const name = 'Upper valley reconnaissance, from the old railway bridge to the quarry gate';
        await sessions.renameSession(id, name);
      });
      await openSessionList(driver);
    },
  },
  {
    name: 'data-recording',
    scenario: SURVEY,
    prepare: (driver) => startRecording(driver).then(() => openSessionList(driver)),
  },
  { name: 'data-damaged', scenario: SURVEY, prepare: openDamagedList },
  {
    name: 'data-damaged-dialog',
    scenario: SURVEY,
    async prepare(driver) {
      await openDamagedList(driver);
      await driver.pressControl('Delete damaged recordings');
    },
  },
  { name: 'data-clear', scenario: SURVEY, prepare: openClearDialog },
  {
    name: 'data-clear-while-recording',
    prepare: (driver) => startRecording(driver).then(() => openClearDialog(driver)),
  },
  {
    name: 'data-clear-failed',
    scenario: SURVEY,
    async prepare(driver) {
      await openClearDialog(driver);
      await driver.page.evaluate(() => {
        simulator.memoryStore.multiRemove = () => Promise.reject(new Error('Simulated failure'));
      });
      await driver.pressControl('Clear data');
      await driver.waitForText('Some data could not be deleted');
    },
  },
];
