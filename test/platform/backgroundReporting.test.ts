/** The real services on the real sensor, location, task and lifecycle adapters, over native mocks. */
import { setImmediate as settlePromises } from 'node:timers/promises';

import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { Platform, type AppStateStatus } from 'react-native';

import { createBackgroundTask } from '../../src/platform/backgroundTask';
import { createLifecycle } from '../../src/platform/lifecycle';
import { createLocationProvider } from '../../src/platform/location';
import { createSensors } from '../../src/platform/sensors';
import { createServices, type Services } from '../../src/services/createServices';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { readAllReadings } from '../support/storageFaults';
import { mockAppState } from './mocks/appState';
import {
  executeTask,
  getTaskIntervalMs,
  locationState,
  resetLocation,
  restoreTaskInNewProcess,
} from './mocks/expoLocation';
import {
  ALL_SENSORS,
  pauseActivity,
  resetSensors,
  resumeActivity,
  simulateFaceUpPhone,
} from './mocks/expoSensors';

jest.mock('expo-location', () => jest.requireActual('./mocks/expoLocation'));
jest.mock('expo-sensors', () => jest.requireActual('./mocks/expoSensors'));
jest.mock('expo-task-manager', () => jest.requireActual('./mocks/expoTaskManager'));

const IS_ANDROID = Platform.OS === 'android';
const LOCAL_MIDNIGHT_MS = new Date(2027, 0, 11).getTime();
const READING_INTERVAL_MS = minutesToMilliseconds(15);
/** Without a `timeInterval`, phones deliver every 1 to 3 s. This rate keeps two days quick. */
const UNTHROTTLED_FIX_INTERVAL_MS = 60_000;
const TIME_STEP_MS = 500;

/** Much faster than Jest's asynchronous advance, which yields after each sensor event. */
async function advanceInSteps(shouldContinue: () => boolean) {
  await settlePromises();
  while (shouldContinue()) {
    jest.advanceTimersByTime(TIME_STEP_MS);
    await settlePromises();
  }
}

function advanceTime(durationMs: number) {
  const endMs = performance.now() + durationMs;
  return advanceInSteps(() => performance.now() < endMs);
}

class MockPhone {
  services!: Services;
  private readonly keyValueStore = new FakeKeyValueStore();
  private setAppState!: (state: AppStateStatus) => void;

  /** Evaluates what index.ts does. Only the key-value store and the task registration survive. */
  startProcess() {
    ALL_SENSORS.forEach((sensor) => sensor.endProcess());
    restoreTaskInNewProcess();
    this.setAppState = mockAppState('background');
    const lifecycle = createLifecycle();
    this.services = createServices({
      ...createFakePlatform(this.keyValueStore),
      lifecycle,
      sensors: createSensors(lifecycle),
      location: createLocationProvider(),
      backgroundTask: createBackgroundTask(),
    });
    this.services.platform.backgroundTask.define(this.services.background.handleFix);
  }

  /** Android restores the task but cannot start its foreground service, and so gets no samples. */
  reboot() {
    this.startProcess();
    locationState.isForegroundServiceRunning = false;
    this.lockScreen();
  }

  async launchApp() {
    this.services.background.start();
    await this.unlockScreen();
  }

  async unlockScreen() {
    ALL_SENSORS.forEach((sensor) => (sensor.isDeliveryAllowed = true));
    resumeActivity();
    this.setAppState('active');
    await settlePromises();
  }

  lockScreen() {
    const isDeliveryAllowed = !IS_ANDROID || locationState.isForegroundServiceRunning;
    ALL_SENSORS.forEach((sensor) => (sensor.isDeliveryAllowed = isDeliveryAllowed));
    pauseActivity();
    this.setAppState('background');
  }

  /** Executes the task twice at once, as a batch of queued callbacks does. */
  async deliverFix() {
    let isFinished = false;
    const execution = Promise.all([executeTask(), executeTask()]).finally(
      () => (isFinished = true),
    );
    await advanceInSteps(() => !isFinished);
    await execution;
  }

  async runForHours(hourCount: number) {
    const endMs = performance.now() + hoursToMilliseconds(hourCount);
    while (performance.now() < endMs) {
      const nextFixMs = performance.now() + (getTaskIntervalMs() ?? UNTHROTTLED_FIX_INTERVAL_MS);
      await this.deliverFix();
      jest.advanceTimersByTime(Math.min(nextFixMs, endMs) - performance.now());
    }
  }

  /** Oldest first, as a new process finds them. */
  async listStoredSessions(source: 'foreground' | 'background' = 'background') {
    const services = createServices(createFakePlatform(this.keyValueStore));
    const storedSessions = (await services.sessions.listSessions()).filter(
      (session) => session.source === source,
    );
    return Promise.all(
      storedSessions.reverse().map(async ({ id, startedAt }) => ({
        dayOfMonth: new Date(startedAt).getDate(),
        readings: await readAllReadings(services, id),
      })),
    );
  }

  async countReadingsByDay() {
    const storedSessions = await this.listStoredSessions();
    return storedSessions.map(({ dayOfMonth, readings }) => [dayOfMonth, readings.length]);
  }
}

async function createReportingPhone() {
  jest.setSystemTime(LOCAL_MIDNIGHT_MS);
  resetLocation();
  resetSensors();
  simulateFaceUpPhone();
  const phone = new MockPhone();
  phone.startProcess();
  await phone.launchApp();
  await phone.services.background.turnOn();
  await settlePromises();
  return phone;
}

describe('48 hours at a 15 min interval', () => {
  it('fills two daily sessions behind a locked screen', async () => {
    const phone = await createReportingPhone();
    phone.lockScreen();
    await phone.runForHours(48);

    // Android is asked for a fix every 15 min 15 s.
    expect(await phone.countReadingsByDay()).toEqual([
      [11, IS_ANDROID ? 95 : 96],
      [12, IS_ANDROID ? 94 : 96],
    ]);
  });

  it('keeps the interval when the process restarts every 6 min and loses timeInterval', async () => {
    const phone = await createReportingPhone();
    phone.lockScreen();
    for (let restartIndex = 0; restartIndex < 480; restartIndex++) {
      phone.startProcess();
      await phone.runForHours(0.1);
    }

    expect(await phone.countReadingsByDay()).toEqual([
      [11, 96],
      [12, 96],
    ]);
  });

  it('follows the local day across clock changes and restarts', async () => {
    const phone = await createReportingPhone();
    phone.lockScreen();
    for (const clockChangeHours of [0, -3, 0, 3]) {
      jest.setSystemTime(Date.now() + hoursToMilliseconds(clockChangeHours));
      phone.startProcess();
      await phone.runForHours(12);
    }

    // The first day lasts 27 hours and skips one reading when the clock is set back; the second, 21.
    expect(await phone.countReadingsByDay()).toEqual([
      [11, 27 * 4 - 1],
      [12, 21 * 4],
    ]);
  });
});

it('stores Z 48,000, H 20,000 and F 52,000 nT for a face-up phone in (0, 20, −48) µT', async () => {
  const phone = await createReportingPhone();
  await phone.deliverFix();

  const [{ readings }] = await phone.listStoredSessions();
  expect(readings).toMatchObject([{ z: 48_000, h: 20_000, f: 52_000, lat: 40, lon: -105 }]);
});

it('takes a reading one interval after the clock is set back within a process', async () => {
  const phone = await createReportingPhone();
  await phone.deliverFix();
  jest.setSystemTime(Date.now() - hoursToMilliseconds(3));
  await phone.deliverFix();
  jest.advanceTimersByTime(READING_INTERVAL_MS);
  await phone.deliverFix();

  expect(await phone.countReadingsByDay()).toEqual([
    [10, 1],
    [11, 1],
  ]);
});

describe('after a reboot', () => {
  it('stores nothing on Android, and continues on iOS', async () => {
    const phone = await createReportingPhone();
    phone.reboot();
    await phone.runForHours(0.5);

    expect(await phone.countReadingsByDay()).toEqual(IS_ANDROID ? [] : [[11, 2]]);
  });

  it('takes readings behind a locked screen once the app has been opened', async () => {
    const phone = await createReportingPhone();
    phone.reboot();
    await phone.launchApp();
    phone.lockScreen();
    await phone.runForHours(0.5);

    expect(await phone.countReadingsByDay()).toEqual([[11, 2]]);
  });
});

describe('beside a foreground recording', () => {
  async function createRecordingPhone() {
    const phone = await createReportingPhone();
    await phone.services.recorder.startRecording();
    await advanceTime(3000);
    return phone;
  }

  it('leaves the recording with one reading a second', async () => {
    const phone = await createRecordingPhone();
    await Promise.all([executeTask(), advanceTime(7500)]);
    await phone.services.recorder.stopRecording();

    const [{ readings }] = await phone.listStoredSessions('foreground');
    expect(readings.map(({ f }) => f)).toEqual(Array(10).fill(52_000));
  });

  it('gets samples behind a locked screen', async () => {
    const phone = await createRecordingPhone();
    phone.lockScreen();
    await phone.deliverFix();

    expect(await phone.countReadingsByDay()).toEqual([[11, 1]]);
  });

  it('lets the recording continue after the screen is unlocked', async () => {
    const phone = await createRecordingPhone();
    phone.lockScreen();
    await phone.deliverFix();
    await phone.unlockScreen();
    const unlockTimeMs = Date.now();
    await advanceTime(5500);

    const [{ readings }] = await phone.listStoredSessions('foreground');
    expect(readings.filter(({ timeMs }) => timeMs > unlockTimeMs)).toHaveLength(5);
  });
});
