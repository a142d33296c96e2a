import type { Scene, SceneDriver } from '../scene';

const STALL_DURATION_MS = 3 * 3_600_000;

async function openSection(driver: SceneDriver): Promise<void> {
  await driver.pressControl('Settings');
  await driver.scrollToText('Contribute');
}

async function pressToggle(driver: SceneDriver): Promise<void> {
  await openSection(driver);
  await driver.pressControl('Background reporting', 'switch');
}

async function turnOn(driver: SceneDriver): Promise<void> {
  await pressToggle(driver);
  await driver.pressControl('Continue');
}

async function takeFirstReading(driver: SceneDriver): Promise<void> {
  await turnOn(driver);
  await driver.waitForText('Last reading');
}

async function restartAfterStall(driver: SceneDriver): Promise<void> {
  await driver.page.evaluate((durationMs) => {
    simulator.clock.skipTime(durationMs);
    simulator.restartApp();
  }, STALL_DURATION_MS);
}

export const SCENES: Scene[] = [
  { name: 'background-off', prepare: openSection },
  { name: 'background-no-sensor', scenario: { sensor: 'missing' }, prepare: openSection },
  { name: 'background-explanation', prepare: pressToggle },
  { name: 'background-denied', scenario: { backgroundPermission: 'denied' }, prepare: turnOn },
  {
    name: 'background-needs-services',
    scenario: { location: 'servicesOff' },
    prepare: pressToggle,
  },
  { name: 'background-waiting', scenario: { location: 'noFix' }, prepare: turnOn },
  { name: 'background-on', prepare: takeFirstReading },
  {
    name: 'background-approximate',
    scenario: { permission: 'approximate' },
    prepare: takeFirstReading,
  },
  {
    name: 'background-stalled',
    async prepare(driver) {
      await takeFirstReading(driver);
      await driver.updateScenario({ location: 'noFix' });
      await restartAfterStall(driver);
      await openSection(driver);
    },
  },
  {
    name: 'background-interrupted',
    async prepare(driver) {
      await takeFirstReading(driver);
      await restartAfterStall(driver);
      await openSection(driver);
      await driver.waitForText('Readings stopped for a while');
    },
  },
  {
    name: 'background-services-off',
    async prepare(driver) {
      await takeFirstReading(driver);
      await driver.updateScenario({ location: 'servicesOff' });
      await restartAfterStall(driver);
      await openSection(driver);
    },
  },
  {
    name: 'background-start-failed',
    async prepare(driver) {
      await driver.page.evaluate(() => {
        const { backgroundTask } = simulator.platform;
        backgroundTask.start = () => Promise.reject(new Error('Simulated start failure'));
      });
      await turnOn(driver);
    },
  },
  {
    name: 'background-save-failed',
    async prepare(driver) {
      await turnOn(driver);
      await driver.waitForText('Waiting for the next reading');
      await driver.page.evaluate(() => (simulator.memoryStore.isFull = true));
      await driver.waitForText('Readings could not be saved');
    },
  },
  {
    name: 'background-revoked',
    async prepare(driver) {
      await turnOn(driver);
      await driver.updateScenario({ backgroundPermission: 'denied' });
      await driver.page.evaluate(() => simulator.restartApp());
      await driver.waitForText('Background reporting is off');
    },
  },
];
