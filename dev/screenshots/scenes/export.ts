import type { Scene, SceneDriver } from '../scene';

async function openCreekTrail(driver: SceneDriver): Promise<void> {
  await driver.openTab('Data');
  await driver.pressControl(/^Creek trail/);
  await driver.waitForText('Export CSV');
}

/** From now on, the read of the session's fourth chunk never ends or returns invalid JSON. */
async function breakChunkRead(driver: SceneDriver, fault: 'pending' | 'corrupt'): Promise<void> {
  await driver.page.evaluate((selectedFault) => {
    const { memoryStore } = simulator;
    memoryStore.getItem = async (key) => {
      if (!key.endsWith('/chunk/3')) return memoryStore.entries.get(key) ?? null;
      return selectedFault === 'corrupt' ? '{' : new Promise(() => {});
    };
  }, fault);
}

const SURVEY = { data: 'survey' } as const;

export const SCENES: Scene[] = [
  {
    name: 'export-formats',
    scenario: SURVEY,
    async prepare(driver) {
      await openCreekTrail(driver);
      await driver.pressControl('More export formats');
    },
  },
  {
    name: 'export-progress',
    scenario: SURVEY,
    async prepare(driver) {
      await openCreekTrail(driver);
      await breakChunkRead(driver, 'pending');
      await driver.pressControl('Export CSV');
      await driver.waitForText('51%');
    },
  },
  {
    name: 'export-damaged',
    scenario: SURVEY,
    async prepare(driver) {
      await openCreekTrail(driver);
      await breakChunkRead(driver, 'corrupt');
      await driver.pressControl('Export CSV');
      await driver.waitForText('are not in the file');
    },
  },
  {
    name: 'export-failed',
    scenario: SURVEY,
    async prepare(driver) {
      await openCreekTrail(driver);
      await driver.page.evaluate(() => {
        simulator.platform.fileExporter.createFile = () => {
          throw new Error('Simulated full disk');
        };
      });
      await driver.pressControl('Export CSV');
      await driver.waitForText('could not be exported');
    },
  },
];
