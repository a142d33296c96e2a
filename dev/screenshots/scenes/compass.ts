import type { Scenario } from '../../scenario';
import type { Scene, SceneDriver } from '../scene';

const MINUTE_MS = 60_000;

type Step = (driver: SceneDriver) => Promise<void>;

function createScene(name: string, scenario: Partial<Scenario>, ...steps: Step[]): Scene {
  return {
    name: `compass-${name}`,
    scenario: { motion: 'level', ...scenario },
    async prepare(driver) {
      await driver.openTab('Compass');
      for (const runStep of steps) await runStep(driver);
    },
  };
}

function waitForText(text: string): Step {
  return (driver) => driver.waitForText(text);
}

function scrollToText(text: string): Step {
  return (driver) => driver.scrollToText(text, 'center');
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
  createScene('level', {}, waitForText('True north')),
  createScene('tilted', { motion: 'tilted', compassAccuracy: 'medium' }, waitForText('Medium')),
  createScene('upright', { motion: 'upright' }, waitForText('Following the camera')),
  createScene('face-down', { motion: 'faceDown' }, waitForText('Hold the phone level')),
  createScene('dial-warning', { compassAccuracy: 'low' }, waitForText('Heading may be wrong')),
  createScene('low-accuracy', { compassAccuracy: 'low' }, scrollToText('Check the sensor')),
  createScene('unreliable', { compassAccuracy: 'unreliable' }, scrollToText('Check the sensor')),
  createScene('interference', { sensor: 'interference' }, scrollToText('Check the sensor')),
  createScene('silent-sensor', { sensor: 'silent' }, scrollToText('Check the sensor')),
  createScene('no-sensor', { sensor: 'missing' }, waitForText('Sensor not available')),
  createScene('permission-needed', { permission: 'undetermined' }, scrollToText('Allow location')),
  createScene('permission-denied', { permission: 'denied' }, scrollToText('Open system settings')),
  createScene('services-off', { location: 'servicesOff' }, scrollToText('Location is turned off')),
  createScene('no-fix', { location: 'noFix' }, scrollToText('Waiting for a GPS fix')),
  createScene('old-position', {}, loseFix, scrollToText('Declination is for your position')),
  createScene('polar', { location: 'polar' }, scrollToText('Do not steer by the compass')),
  createScene(
    'expired-model',
    { time: '2031-03-01T12:40:00Z' },
    scrollToText('Declination is an estimate'),
  ),
  createScene('kp-active', { kp: 4 }, scrollToText('Kp 4 · Active')),
  createScene('kp-storm', { kp: 7 }, scrollToText('Kp 7 · Storm')),
  createScene('kp-loading', { backend: 'pending' }, scrollToText('Getting the latest value')),
  createScene('kp-never-fetched', { network: 'offline' }, scrollToText('Retry')),
  createScene('kp-stale', {}, goOffline, scrollToText('Retry')),
];
