import type { Scenario } from '../../scenario';
import type { Scene, SceneDriver } from '../scene';

const MINUTE_MS = 60_000;

/** Opens the Compass tab and waits for `expectedText`, after the optional `prepare` step. */
function createScene(
  name: string,
  scenario: Partial<Scenario>,
  expectedText: string | RegExp,
  prepare?: (driver: SceneDriver) => Promise<void>,
): Scene {
  return {
    name: `compass-${name}`,
    scenario: { motion: 'level', ...scenario },
    async prepare(driver) {
      await driver.openTab('Compass');
      await prepare?.(driver);
      await driver.scrollToText(expectedText, 'nearest');
    },
  };
}

async function loseFix(driver: SceneDriver): Promise<void> {
  await driver.waitForText('True north');
  await driver.updateScenario({ location: 'noFix' });
  await driver.advanceTime(12 * MINUTE_MS);
}

async function goOffline(driver: SceneDriver): Promise<void> {
  await driver.waitForText('Kp 3 · Quiet');
  await driver.updateScenario({ network: 'offline' });
}

export const SCENES: Scene[] = [
  createScene('level', {}, 'True north'),
  createScene('tilted', { motion: 'tilted', compassAccuracy: 'medium' }, 'Medium'),
  createScene('upright', { motion: 'upright' }, 'Following the camera'),
  createScene('face-down', { motion: 'faceDown' }, 'Hold the phone level'),
  createScene('low-accuracy', { compassAccuracy: 'low' }, 'Check the sensor'),
  createScene('unreliable', { compassAccuracy: 'unreliable' }, 'Check the sensor'),
  createScene('interference', { sensor: 'interference' }, 'Check the sensor'),
  createScene('silent-sensor', { sensor: 'silent' }, 'Check the sensor'),
  createScene('no-sensor', { sensor: 'missing' }, 'Sensor not available'),
  createScene('permission-needed', { permission: 'undetermined' }, /^Allow location$/),
  createScene('permission-denied', { permission: 'denied' }, 'Open system settings'),
  createScene('services-off', { location: 'servicesOff' }, 'Location is turned off'),
  createScene('no-fix', { location: 'noFix' }, 'Waiting for a GPS fix'),
  createScene('old-position', {}, 'Declination is for your position', loseFix),
  createScene('polar', { location: 'polar' }, 'Do not steer by the compass'),
  createScene('expired-model', { time: '2031-03-01T12:40:00Z' }, 'Declination is an estimate'),
  createScene('kp-active', { kp: 4 }, 'Kp 4 · Active'),
  createScene('kp-storm', { kp: 7 }, 'Kp 7 · Storm'),
  createScene('kp-loading', { backend: 'pending' }, 'Getting the latest value'),
  createScene('kp-never-fetched', { network: 'offline' }, 'Retry'),
  createScene('kp-stale', {}, 'Retry', goOffline),
];
