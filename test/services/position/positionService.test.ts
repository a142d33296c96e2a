import { createServices } from '../../../src/services/createServices';
import {
  ACCESS_POLL_INTERVAL_MS,
  LOCATE_TIMEOUT_MS,
} from '../../../src/services/position/positionService';
import type { LocationFix } from '../../../src/types/location';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { DENIED, GRANTED, UNDETERMINED } from '../../fakes/FakeLocationProvider';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterEach(() => jest.clearAllTimers());

function setUpPosition(platform = createFakePlatform()) {
  const { position, store } = createServices(platform);
  const getLastFix = () => store.get(position.lastFixAtom);
  return { platform, location: platform.location, position, getLastFix };
}

async function watchFor(durationMs: number, platform = createFakePlatform()) {
  const context = setUpPosition(platform);
  context.position.watchPosition('high');
  await jest.advanceTimersByTimeAsync(durationMs);
  return context;
}

function restartWithoutGps({ keyValueStore }: ReturnType<typeof createFakePlatform>) {
  const platform = createFakePlatform(keyValueStore.clone());
  platform.location.position = null;
  return watchFor(0, platform);
}

describe('watchPosition', () => {
  test('subscribers share one watch in the most accurate mode', async () => {
    const { position, location } = setUpPosition();
    position.watchPosition('low');
    position.watchPosition('high');
    await jest.advanceTimersByTimeAsync(0);

    expect(location.watchedAccuracyModes).toEqual(['high']);
  });

  test('the watch falls back to the mode of the remaining subscriber', async () => {
    const { position, location } = setUpPosition();
    position.watchPosition('low');
    const unsubscribe = position.watchPosition('high');
    await jest.advanceTimersByTimeAsync(0);
    unsubscribe();

    expect(location.watchedAccuracyModes).toEqual(['low']);
  });

  test('unsubscribing before the permission is read leaves nothing running', async () => {
    setUpPosition().position.watchPosition('high')();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('never shows the permission prompt', async () => {
    const platform = createFakePlatform();
    platform.location.foregroundPermission = UNDETERMINED;
    await watchFor(10_000, platform);

    expect(platform.location.permissionRequestCount).toBe(0);
  });

  test('starts when the user returns from granting the permission in system settings', async () => {
    const platform = createFakePlatform();
    platform.location.foregroundPermission = DENIED;
    const { getLastFix } = await watchFor(0, platform);

    platform.location.foregroundPermission = GRANTED;
    platform.lifecycle.setActive(true);
    await jest.advanceTimersByTimeAsync(1);

    expect(getLastFix()).toMatchObject({ lat: 40, lon: -105 });
  });

  test('starts when location services are switched on without leaving the app', async () => {
    const platform = createFakePlatform();
    platform.location.areServicesEnabled = false;
    const { getLastFix } = await watchFor(0, platform);

    platform.location.areServicesEnabled = true;
    await jest.advanceTimersByTimeAsync(ACCESS_POLL_INTERVAL_MS + 1);

    expect(getLastFix()).toMatchObject({ lat: 40, lon: -105 });
  });
});

describe('the time of a fix', () => {
  async function deliverFixes(timeOffsetsMs: number[]) {
    const platform = createFakePlatform();
    const watchPosition = jest.spyOn(platform.location, 'watchPosition').mockReturnValue(() => {});
    const { getLastFix } = await watchFor(0, platform);
    const [, deliverFix] = watchPosition.mock.calls[0];
    for (const offsetMs of timeOffsetsMs) {
      deliverFix({ ...platform.location.position, timeMs: Date.now() + offsetMs } as LocationFix);
    }
    return getLastFix()!.timeMs - Date.now();
  }

  test('a cached first fix keeps its age', async () => {
    expect(await deliverFixes([-90 * MINUTE_MS])).toBe(-90 * MINUTE_MS);
  });

  test('a repeated cached fix keeps its age', async () => {
    expect(await deliverFixes([-90 * MINUTE_MS, -90 * MINUTE_MS])).toBe(-90 * MINUTE_MS);
  });

  test('live fixes are current on a phone whose clock is fast', async () => {
    expect(await deliverFixes([-5 * MINUTE_MS, -5 * MINUTE_MS + 1000])).toBe(0);
  });

  test('a fix is current on a phone whose clock is slow', async () => {
    expect(await deliverFixes([5 * MINUTE_MS])).toBe(0);
  });
});

describe('the last known fix', () => {
  test('survives a restart', async () => {
    const { platform } = await watchFor(1000);

    expect((await restartWithoutGps(platform)).getLastFix()).toMatchObject({ lat: 40, lon: -105 });
  });

  test('is written once a minute', async () => {
    const { platform } = await watchFor(5 * MINUTE_MS - 1);

    expect(platform.keyValueStore.writeCount).toBe(5);
  });

  test('stays available when the store is full', async () => {
    const platform = createFakePlatform();
    platform.keyValueStore.isFull = true;

    expect((await watchFor(1000, platform)).getLastFix()).toMatchObject({ lat: 40 });
  });

  test('is gone from memory and from the store once cleared', async () => {
    const { platform, position, getLastFix } = await watchFor(1000);
    await position.clearLastFix();

    expect(getLastFix()).toBeNull();
    expect((await restartWithoutGps(platform)).getLastFix()).toBeNull();
  });
});

describe('locate', () => {
  async function locate(platform: ReturnType<typeof createFakePlatform>) {
    const result = setUpPosition(platform).position.locate();
    await jest.advanceTimersByTimeAsync(LOCATE_TIMEOUT_MS);
    return result;
  }

  test('asks for the permission and returns a fix', async () => {
    const platform = createFakePlatform();
    platform.location.foregroundPermission = UNDETERMINED;

    expect(await locate(platform)).toMatchObject({ status: 'located', fix: { lat: 40 } });
  });

  test('releases the GPS afterwards', async () => {
    const platform = createFakePlatform();
    await locate(platform);

    expect(platform.location.watchedAccuracyModes).toEqual([]);
  });

  test('reports a denial', async () => {
    const platform = createFakePlatform();
    platform.location.foregroundPermission = DENIED;

    expect(await locate(platform)).toEqual({ status: 'denied', canAskAgain: false });
  });

  test('reports that location services are off', async () => {
    const platform = createFakePlatform();
    platform.location.areServicesEnabled = false;

    expect(await locate(platform)).toEqual({ status: 'servicesOff' });
  });

  test('times out rather than return an old stored fix', async () => {
    const { platform: earlierPlatform } = await watchFor(1000);
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    const platform = createFakePlatform(earlierPlatform.keyValueStore);
    platform.location.position = null;

    expect(await locate(platform)).toEqual({ status: 'timeout' });
  });
});
