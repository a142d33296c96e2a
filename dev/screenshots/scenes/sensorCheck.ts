import { RESTING_DURATION_MS } from '../../../src/services/sensor-check/sensorCheck';
import type { Scenario } from '../../scenario';
import type { Scene, SceneDriver } from '../scene';

async function runCheck(
  driver: SceneDriver,
  turningMotion: Scenario['motion'],
  turningDurationMs: number,
): Promise<void> {
  await driver.pressControl('Sensor check');
  await driver.pressControl('Start check');
  await driver.advanceTime(RESTING_DURATION_MS);
  await driver.updateScenario({ motion: turningMotion });
  await driver.advanceTime(turningDurationMs);
}

function createResultScene(
  name: string,
  sensor: Scenario['sensor'],
  turningMotion: Scenario['motion'],
): Scene {
  return {
    name,
    scenario: { sensor, motion: 'level' },
    prepare: (driver) => runCheck(driver, turningMotion, 16_000),
  };
}

export const SCENES: Scene[] = [
  { name: 'sensor-check-ready', prepare: (driver) => driver.pressControl('Sensor check') },
  {
    name: 'sensor-check-resting',
    scenario: { motion: 'level' },
    async prepare(driver) {
      await driver.pressControl('Sensor check');
      await driver.pressControl('Start check');
    },
  },
  {
    name: 'sensor-check-turning',
    scenario: { motion: 'level' },
    prepare: (driver) => runCheck(driver, 'tumbling', 2000),
  },
  createResultScene('sensor-check-passed', 'clean', 'tumbling'),
  createResultScene('sensor-check-biased', 'biased', 'tumbling'),
  createResultScene('sensor-check-noisy', 'noisy', 'tumbling'),
  createResultScene('sensor-check-incomplete', 'clean', 'upright'),
  {
    name: 'sensor-check-interrupted',
    async prepare(driver) {
      await runCheck(driver, 'level', 0);
      await driver.updateScenario({ appState: 'background' });
      await driver.updateScenario({ appState: 'active' });
      await driver.waitForText('The check was interrupted');
    },
  },
  {
    name: 'sensor-check-no-data',
    scenario: { sensor: 'silent' },
    async prepare(driver) {
      await runCheck(driver, 'level', 0);
      await driver.waitForText('then start the check again');
    },
  },
];
