import { createServices } from '../../src/services/createServices';
import { classifyKp, isKpOutdated } from '../../src/services/space-weather/kp';
import {
  KP_REFRESH_INTERVAL_MS,
  SPACE_WEATHER_KEY,
} from '../../src/services/space-weather/spaceWeatherService';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';

const FIRST_VALUE = {
  kp: 3,
  issuedAt: '2027-01-10T09:00:00Z',
  fetchedAt: '2027-01-10T12:00:00.000Z',
};

let platform: FakePlatform;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(FIRST_VALUE.fetchedAt) });
  platform = createFakePlatform();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Each call is a new launch on the same storage. */
function launchService() {
  const { spaceWeather, store } = createServices(platform);
  return { ...spaceWeather, getState: () => store.get(spaceWeather.stateAtom) };
}

async function launchAndRefresh() {
  const service = launchService();
  await service.refreshKp();
  return service.getState();
}

describe('refreshKp', () => {
  it('keeps the value with the time of the request', async () => {
    expect(await launchAndRefresh()).toEqual({
      spaceWeather: FIRST_VALUE,
      hasLastRequestFailed: false,
      isRefreshing: false,
    });
  });

  it.each([
    [0, 0],
    [4.67, 5],
  ])('keeps Kp %d as %d', async (kp, expectedKp) => {
    platform.backendServer.kp.kp = kp;

    expect((await launchAndRefresh()).spaceWeather?.kp).toBe(expectedKp);
  });

  it.each([404, 503])('falls back to the stored value after status %d', async (statusCode) => {
    await launchAndRefresh();
    platform.backendServer.behavior = statusCode;

    expect(await launchAndRefresh()).toMatchObject({
      spaceWeather: FIRST_VALUE,
      hasLastRequestFailed: true,
    });
  });

  it.each([
    [7999, false],
    [8000, true],
  ])('after %d ms without an answer has failed: %s', async (durationMs, hasFailed) => {
    platform.backendServer.behavior = 'timeout';
    const service = launchService();

    void service.refreshKp();
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(service.getState().hasLastRequestFailed).toBe(hasFailed);
  });

  it.each([
    ['a login page', '<html>Sign in to use this Wi-Fi</html>'],
    ['an empty object', {}],
    ['a null Kp', { kp: null, issuedAt: FIRST_VALUE.issuedAt }],
    ['a Kp above 9', { kp: 10, issuedAt: FIRST_VALUE.issuedAt }],
    ['an invalid time', { kp: 5, issuedAt: 'yesterday' }],
  ])('never replaces the stored value with %s', async (_name, responseBody) => {
    await launchAndRefresh();
    platform.backendServer.responseBodyOverride = responseBody;
    await launchAndRefresh();
    platform.connectivity.setConnected(false);

    expect((await launchAndRefresh()).spaceWeather).toEqual(FIRST_VALUE);
  });

  it('replaces a corrupt stored value', async () => {
    await platform.keyValueStore.setItem(SPACE_WEATHER_KEY, '{"version":1,"da');
    await launchAndRefresh();
    platform.connectivity.setConnected(false);

    expect((await launchAndRefresh()).spaceWeather).toEqual(FIRST_VALUE);
  });

  it('gives the value when storage is full', async () => {
    platform.keyValueStore.isFull = true;

    expect((await launchAndRefresh()).spaceWeather).toEqual(FIRST_VALUE);
  });

  it('sends one request for concurrent calls', async () => {
    const { refreshKp } = launchService();

    await Promise.all([refreshKp(), refreshKp()]);

    expect(platform.backendServer.requests).toHaveLength(1);
  });
});

describe('watchKp', () => {
  async function startWatch() {
    const { watchKp, getState } = launchService();
    const stopWatch = watchKp();
    await jest.advanceTimersByTimeAsync(0);
    return { stopWatch, getState };
  }

  it('picks up a new value', async () => {
    const { getState } = await startWatch();

    platform.backendServer.kp.kp = 6;
    await jest.advanceTimersByTimeAsync(KP_REFRESH_INTERVAL_MS);

    expect(getState().spaceWeather?.kp).toBe(6);
  });

  it('refreshes as soon as the network returns', async () => {
    platform.connectivity.setConnected(false);
    const { getState } = await startWatch();

    platform.connectivity.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ spaceWeather: FIRST_VALUE, hasLastRequestFailed: false });
  });

  it('sends no request after it is stopped', async () => {
    const { stopWatch } = await startWatch();

    stopWatch();
    platform.connectivity.setConnected(true);
    await jest.advanceTimersByTimeAsync(KP_REFRESH_INTERVAL_MS);

    expect(platform.backendServer.requests).toHaveLength(1);
  });
});

it.each([
  [0, 'quiet'],
  [3, 'quiet'],
  [4, 'active'],
  [5, 'storm'],
  [9, 'storm'],
])('classifies Kp %d as %s', (kp, expectedLevel) => {
  expect(classifyKp(kp)).toBe(expectedLevel);
});

it.each([
  ['2027-01-10T18:00:00Z', false],
  ['2027-01-10T18:00:01Z', true],
])('reports at %s that the value of 09:00 is outdated: %s', (time, isOutdated) => {
  expect(isKpOutdated(FIRST_VALUE.issuedAt, Date.parse(time))).toBe(isOutdated);
});
