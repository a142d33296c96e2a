import type { Scene, SceneDriver } from '../scene';

async function openSettingsPage(driver: SceneDriver, name: string): Promise<void> {
  await driver.pressControl('Settings');
  await driver.pressControl(name);
}

export const SCENES: Scene[] = [
  { name: 'settings', prepare: (driver) => driver.pressControl('Settings') },
  {
    name: 'settings-end',
    async prepare(driver) {
      await driver.pressControl('Settings');
      await driver.scrollToText('Clear stored data');
    },
  },
  {
    name: 'settings-while-recording',
    async prepare(driver) {
      await driver.pressControl('Start');
      await driver.pressControl('Settings');
      await driver.pressControl('Low', 'radio');
    },
  },
  {
    name: 'settings-unreadable',
    async prepare(driver) {
      await driver.page.evaluate(async () => {
        await simulator.memoryStore.setItem('settings', '{');
        simulator.restartApp();
      });
      await driver.pressControl('Review');
    },
  },
  {
    name: 'settings-save-failed',
    async prepare(driver) {
      await driver.pressControl('Settings');
      await driver.page.evaluate(() => (simulator.memoryStore.isFull = true));
      await driver.pressControl('Low', 'radio');
    },
  },
  { name: 'appearance', prepare: (driver) => openSettingsPage(driver, 'Appearance') },
  { name: 'about', prepare: (driver) => openSettingsPage(driver, 'About Isogon') },
  {
    name: 'about-end',
    async prepare(driver) {
      await openSettingsPage(driver, 'About Isogon');
      await driver.scrollToText('What leaves your phone');
    },
  },
];
