import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import { JOB_DEADLINE_MS } from '../../../src/services/background/backgroundJob';
import { BURST_TIMEOUT_MS } from '../../../src/services/background/measureBurst';
import { SCHEDULE_KEY } from '../../../src/services/background/readingSchedule';
import { clearStoredData } from '../../../src/services/clearStoredData';
import { createServices } from '../../../src/services/createServices';
import { getChunkKey } from '../../../src/services/sessions/sessionKeys';
import type { LocationFix } from '../../../src/types/location';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { createTestReading } from '../../support/sessionFixtures';
import { FAULT_KINDS, readAllReadings } from '../../support/storageFaults';

const START_MS = new Date(2027, 0, 10, 12).getTime();
const INTERVAL_MS = minutesToMilliseconds(15);

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

async function createReportingPlatform() {
  const platform = createFakePlatform();
  await createServices(platform).settings.updateSettings({ backgroundOn: true });
  return platform;
}

function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { lat: 40, lon: -105, altM: 274, horizAccM: 4, timeMs: Date.now(), ...overrides };
}

/** Runs the job in a new process, `elapsedMs` after the start of the test. */
async function runJobAt(platform: FakePlatform, elapsedMs: number, fix?: Partial<LocationFix>) {
  jest.setSystemTime(START_MS + elapsedMs);
  const services = createServices(platform);
  await Promise.all([services.background.handleFix(createFix(fix)), jest.runAllTimersAsync()]);
  return services;
}

function listSessions(platform: FakePlatform) {
  return createServices(platform).sessions.listSessions();
}

async function countReadings(platform: FakePlatform) {
  return (await listSessions(platform)).reduce((sum, { readingCount }) => sum + readingCount, 0);
}

async function takeOneReading(fix?: Partial<LocationFix>) {
  const platform = await createReportingPlatform();
  const services = await runJobAt(platform, 0, fix);
  const [session] = await listSessions(platform);
  const [reading] = await readAllReadings(services, session.id);
  return { platform, services, session, reading };
}

describe('a reading', () => {
  it('has the measured field, the position and a quality', async () => {
    expect((await takeOneReading()).reading).toMatchObject({
      timeMs: START_MS,
      lat: 40,
      lon: -105,
      z: 48_000,
      h: 20_000,
      f: 52_000,
      quality: 'good',
    });
  });

  it('has no position when the fix is too inaccurate', async () => {
    expect((await takeOneReading({ horizAccM: 101 })).reading).toMatchObject({
      lat: null,
      quality: 'good',
    });
  });

  it('releases the sensors', async () => {
    expect((await takeOneReading()).platform.sensors.listenerCount).toBe(0);
  });

  it('is not stored when the burst has no samples', async () => {
    const platform = await createReportingPlatform();
    platform.sensors.isSuspended = true;
    const { writeCount } = platform.keyValueStore;
    await runJobAt(platform, 0);
    expect(platform.keyValueStore.writeCount).toBe(writeCount);
  });

  it('is taken at the next fix after a burst without samples', async () => {
    const platform = await createReportingPlatform();
    platform.sensors.isSuspended = true;
    await runJobAt(platform, 0);
    platform.sensors.isSuspended = false;
    await runJobAt(platform, BURST_TIMEOUT_MS);
    expect(await countReadings(platform)).toBe(1);
  });

  it('is not stored when reporting is turned off during the burst', async () => {
    const platform = await createReportingPlatform();
    const { background, settings } = createServices(platform);
    const job = background.handleFix(createFix());
    await jest.advanceTimersByTimeAsync(1000);
    await settings.updateSettings({ backgroundOn: false });
    await Promise.all([job, jest.runAllTimersAsync()]);
    expect(await countReadings(platform)).toBe(0);
  });
});

describe('the daily session', () => {
  it('has the background source and interval, and the day in its name', async () => {
    expect((await takeOneReading()).session).toMatchObject({
      name: 'Background, 10 Jan',
      source: 'background',
      intervalSec: 900,
    });
  });

  it('changes at local midnight', async () => {
    const { platform } = await takeOneReading();
    await runJobAt(platform, hoursToMilliseconds(12) - INTERVAL_MS);
    await runJobAt(platform, hoursToMilliseconds(12));
    expect(await listSessions(platform)).toMatchObject([{ readingCount: 1 }, { readingCount: 2 }]);
  });

  it('is continued by one new session after its chunk is corrupted', async () => {
    const { platform, services, session } = await takeOneReading();
    for (let index = 0; index < 30; index++) {
      await services.sessions.appendReading(session.id, createTestReading());
    }
    await platform.keyValueStore.setItem(getChunkKey(session.id, 0), '{');
    await runJobAt(platform, INTERVAL_MS);
    await runJobAt(platform, 2 * INTERVAL_MS);
    expect(await listSessions(platform)).toMatchObject([{ readingCount: 2 }, { id: session.id }]);
  });

  it('is a new one, with a new ID, after stored data is cleared', async () => {
    const { platform, services, session } = await takeOneReading();
    await clearStoredData(services);
    await runJobAt(platform, INTERVAL_MS);
    expect(await listSessions(platform)).toMatchObject([
      { id: expect.not.stringContaining(session.id), readingCount: 1 },
    ]);
  });
});

describe('the interval', () => {
  it.each([
    [INTERVAL_MS - 1, 1],
    [INTERVAL_MS, 2],
  ])('a fix %i ms after a reading makes %i in total', async (elapsedMs, expectedCount) => {
    const { platform } = await takeOneReading();
    await runJobAt(platform, elapsedMs);
    expect(await countReadings(platform)).toBe(expectedCount);
  });

  it('holds for concurrent fixes', async () => {
    const platform = await createReportingPlatform();
    const { background } = createServices(platform);
    const jobs = [1, 2, 3].map(() => background.handleFix(createFix()));
    await Promise.all([...jobs, jest.runAllTimersAsync()]);
    expect(await countReadings(platform)).toBe(1);
  });

  it('holds when reporting is turned on again', async () => {
    const { platform, services } = await takeOneReading();
    await services.background.turnOn();
    await runJobAt(platform, 60_000);
    expect(await countReadings(platform)).toBe(1);
  });

  it.each([
    [INTERVAL_MS - 1, 1],
    [INTERVAL_MS, 2],
  ])(
    'a fix %i ms after the clock is set back a year makes %i',
    async (elapsedMs, expectedCount) => {
      const { platform } = await takeOneReading();
      const clockChangeMs = -hoursToMilliseconds(365 * 24);
      await runJobAt(platform, clockChangeMs);
      await runJobAt(platform, clockChangeMs + elapsedMs);
      expect(await countReadings(platform)).toBe(expectedCount);
    },
  );

  it('starts again when its record is corrupt', async () => {
    const { platform } = await takeOneReading();
    await platform.keyValueStore.setItem(SCHEDULE_KEY, '{');
    await runJobAt(platform, 60_000);
    await runJobAt(platform, 60_000 + INTERVAL_MS);
    expect(await countReadings(platform)).toBe(2);
  });

  it.each(FAULT_KINDS)('holds after %s at any write', async (faultKind) => {
    const { writeCount } = (await takeOneReading()).platform.keyValueStore;
    for (let successfulWriteCount = 0; successfulWriteCount < writeCount; successfulWriteCount++) {
      const platform = await createReportingPlatform();
      platform.keyValueStore[faultKind](successfulWriteCount);
      await runJobAt(platform, 0);

      const restartedPlatform = createFakePlatform(platform.keyValueStore.clone());
      await runJobAt(restartedPlatform, 60_000);
      expect(await countReadings(restartedPlatform)).toBeLessThanOrEqual(1);
    }
  });
});

describe('uploads', () => {
  async function createSharingPlatform() {
    const platform = await createReportingPlatform();
    await createServices(platform).sharing.enableAutoShare();
    return platform;
  }

  const countSharedReadings = ({ backendServer }: FakePlatform) =>
    backendServer.acceptedShares.map(({ readings }) => readings.length);

  it('sends nothing with auto-share off', async () => {
    expect((await takeOneReading()).platform.backendServer.requests).toEqual([]);
  });

  it('sends each new reading once with auto-share on', async () => {
    const platform = await createSharingPlatform();
    await runJobAt(platform, 0);
    await runJobAt(platform, INTERVAL_MS);
    expect(countSharedReadings(platform)).toEqual([1, 1]);
  });

  it('runs a due retry at a fix that takes no reading', async () => {
    const platform = await createSharingPlatform();
    platform.backendServer.behavior = 503;
    await runJobAt(platform, 0);
    platform.backendServer.behavior = 200;
    await runJobAt(platform, minutesToMilliseconds(2));
    expect(countSharedReadings(platform)).toEqual([1]);
  });

  it('ends the job at its deadline when the server does not answer', async () => {
    const platform = await createSharingPlatform();
    platform.backendServer.behavior = 'timeout';
    const onFinish = jest.fn();
    void createServices(platform).background.handleFix(createFix()).then(onFinish);
    await jest.advanceTimersByTimeAsync(JOB_DEADLINE_MS);
    expect(onFinish).toHaveBeenCalled();
  });
});

it('stops a task that outlived its setting', async () => {
  const platform = createFakePlatform();
  const stopTask = jest.spyOn(platform.backgroundTask, 'stop');
  await runJobAt(platform, 0);
  expect(stopTask).toHaveBeenCalledTimes(1);
});
