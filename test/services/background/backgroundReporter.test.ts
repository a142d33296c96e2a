import { minutesToMilliseconds } from 'date-fns';

import { findBackgroundProblem } from '../../../src/services/background/backgroundProblem';
import { FIX_INTERVAL_MARGIN_MS } from '../../../src/services/background/taskController';
import { createServices, type Services } from '../../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { DENIED, GRANTED } from '../../fakes/FakeLocationProvider';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

const settlePromises = () => jest.advanceTimersByTimeAsync(0);

/** Launches the app on a phone where an earlier launch turned reporting on. */
async function launchWithReportingOn(changePhone?: (platform: FakePlatform) => unknown) {
  const platform = createFakePlatform();
  await createServices(platform).background.turnOn();
  changePhone?.(platform);
  const services = createServices(platform);
  services.background.start();
  await settlePromises();
  return { platform, services };
}

async function takeReading({ background }: Services) {
  const fix = { lat: 40, lon: -105, altM: 274, horizAccM: 4, timeMs: Date.now() };
  await Promise.all([background.handleFix(fix), jest.runAllTimersAsync()]);
}

function findProblem({ store, background }: Services) {
  return findBackgroundProblem(store.get(background.stateAtom), Date.now());
}

describe('the task', () => {
  it('restarts at launch, asking for fixes slightly less often than the interval', async () => {
    const { platform } = await launchWithReportingOn();
    expect(platform.backgroundTask.options).toMatchObject({
      intervalMs: minutesToMilliseconds(15) + FIX_INTERVAL_MARGIN_MS,
      accuracyMode: 'high',
    });
  });

  it('follows a change of the interval', async () => {
    const { platform, services } = await launchWithReportingOn();
    await services.background.setIntervalMin(5);
    await settlePromises();
    expect(platform.backgroundTask.options).toMatchObject({
      intervalMs: minutesToMilliseconds(5) + FIX_INTERVAL_MARGIN_MS,
      notificationBody: expect.stringContaining('every 5 min'),
    });
  });

  it('follows a change of the location accuracy', async () => {
    const { platform, services } = await launchWithReportingOn();
    await services.settings.updateSettings({ accuracyMode: 'low' });
    await settlePromises();
    expect(platform.backgroundTask.options?.accuracyMode).toBe('low');
  });

  it('does not restart for an unrelated setting', async () => {
    const { platform, services } = await launchWithReportingOn();
    const startTask = jest.spyOn(platform.backgroundTask, 'start');
    await services.settings.updateSettings({ themePreference: 'dark' });
    await settlePromises();
    expect(startTask).not.toHaveBeenCalled();
  });

  it('does not start while the app is in the background', async () => {
    const { platform } = await launchWithReportingOn(({ lifecycle }) => lifecycle.setActive(false));
    expect(platform.backgroundTask.options).toBeNull();
  });

  it('starts when the app becomes active', async () => {
    const { platform } = await launchWithReportingOn(({ lifecycle }) => lifecycle.setActive(false));
    platform.lifecycle.setActive(true);
    await settlePromises();
    expect(platform.backgroundTask.options).not.toBeNull();
  });

  it('stops when the app returns to find the permission revoked', async () => {
    const { platform } = await launchWithReportingOn();
    platform.location.backgroundPermission = DENIED;
    platform.lifecycle.setActive(true);
    await settlePromises();
    expect(platform.backgroundTask.options).toBeNull();
  });
});

it('turns on with a permission that is granted in the system settings', async () => {
  const platform = createFakePlatform();
  platform.location.backgroundResponse = DENIED;
  platform.lifecycle.setActive(false);
  const result = createServices(platform).background.turnOn();
  await settlePromises();
  platform.location.backgroundPermission = GRANTED;
  platform.lifecycle.setActive(true);
  expect(await result).toBe('granted');
});

it('stays on when iOS reports a denial only because location services are off', async () => {
  const { services } = await launchWithReportingOn(({ location }) => {
    location.areServicesEnabled = false;
    location.backgroundPermission = DENIED;
  });
  expect((await services.settings.loadSettings()).backgroundOn).toBe(true);
});

describe('problems', () => {
  it.each([
    [35, null],
    [36, 'stalled'],
  ])('%i min without a reading is %s', async (waitMin, expectedProblem) => {
    const { services } = await launchWithReportingOn();
    jest.advanceTimersByTime(minutesToMilliseconds(waitMin));
    expect(findProblem(services)).toBe(expectedProblem);
  });

  it('reports a stall that the last reading ended', async () => {
    const { services } = await launchWithReportingOn();
    jest.advanceTimersByTime(minutesToMilliseconds(120));
    await takeReading(services);
    expect(findProblem(services)).toBe('interrupted');
  });

  it('forgets a stall once a reading arrives on time', async () => {
    const { services } = await launchWithReportingOn();
    for (const waitMin of [120, 15]) {
      jest.advanceTimersByTime(minutesToMilliseconds(waitMin));
      await takeReading(services);
    }
    expect(findProblem(services)).toBeNull();
  });

  it('reports no stall right after the interval is shortened', async () => {
    const { services } = await launchWithReportingOn();
    jest.advanceTimersByTime(minutesToMilliseconds(30));
    await services.background.setIntervalMin(5);
    expect(findProblem(services)).toBeNull();
  });

  it('reports a full store', async () => {
    const { platform, services } = await launchWithReportingOn();
    platform.keyValueStore.isFull = true;
    await takeReading(services);
    expect(findProblem(services)).toBe('saveFailed');
  });

  it('reports location services that are off', async () => {
    const { services } = await launchWithReportingOn(({ location }) => {
      location.areServicesEnabled = false;
    });
    expect(findProblem(services)).toBe('servicesOff');
  });

  it('reports a task that fails to start', async () => {
    const { services } = await launchWithReportingOn(({ backgroundTask }) =>
      jest.spyOn(backgroundTask, 'start').mockRejectedValue(new Error('Not allowed')),
    );
    expect(findProblem(services)).toBe('startFailed');
  });

  it('reports an approximate location', async () => {
    const { services } = await launchWithReportingOn(({ location }) => {
      location.foregroundPermission = { ...GRANTED, isApproximate: true };
    });
    expect(findProblem(services)).toBe('approximate');
  });
});
