import type { Scene } from '../scene';

const WELCOME_SCENES = [0, 1, 2].map((pageIndex): Scene => ({
  name: `welcome-${pageIndex + 1}`,
  scenario: { welcome: 'show' },
  async prepare(driver) {
    for (let index = 0; index < pageIndex; index++) await driver.pressControl('Next');
  },
}));

export const SCENES: Scene[] = [
  ...WELCOME_SCENES,
  {
    name: 'crash',
    async prepare(driver) {
      await driver.page.evaluate(() => {
        simulator.services.formatter.formatNumber = () => {
          throw new Error('Simulated render failure');
        };
      });
      await driver.waitForText('Something went wrong');
    },
  },
];
