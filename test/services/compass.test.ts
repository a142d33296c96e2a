import type { Attitude } from '../../dev/simulation/attitude';
import { createServices } from '../../src/services/createServices';
import { SENSOR_TIMEOUT_MS } from '../../src/services/recording/fieldSampler';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { UNDETERMINED } from '../fakes/FakeLocationProvider';

const MINUTE_MS = 60_000;
/** Long enough for every filter to settle. */
const SETTLE_DURATION_MS = 4000;

let platform: FakePlatform;

beforeEach(() => {
  // On this date the model has D +8.35° and F 52,245 nT at the fake position.
  jest.useFakeTimers({ now: new Date('2017-01-01T12:00:00Z') });
  platform = createFakePlatform();
});

afterEach(() => {
  jest.clearAllTimers();
});

async function startCompass() {
  const { compass, position, store } = createServices(platform);
  const stop = compass.start();
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return { stop, position, getState: () => store.get(compass.stateAtom) };
}

function setAttitude(attitude: Partial<Attitude>) {
  platform.sensors.attitude = { heading: 0, pitch: 0, roll: 0, ...attitude };
}

async function holdPitches(pitches: number[]) {
  for (const pitch of pitches) {
    setAttitude({ pitch });
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  }
}

function setPosition(lat: number, lon: number) {
  platform.location.position = { lat, lon, altM: 0, horizAccM: 4 };
}

async function loseFixFor(durationMs: number) {
  platform.location.position = null;
  jest.setSystemTime(Date.now() + durationMs);
  await jest.advanceTimersByTimeAsync(1000);
}

describe('heading', () => {
  it('adds an east declination across north', async () => {
    setAttitude({ heading: 355 });

    const { getState } = await startCompass();

    expect(getState()).toMatchObject({ magneticHeading: 355, declination: 8.3, heading: 3 });
  });

  it('shows a true heading of 359.6° as 0°', async () => {
    setAttitude({ heading: 359.6 - 8.35 });

    const { getState } = await startCompass();

    expect(getState().heading).toBe(0);
  });

  it('subtracts a west declination', async () => {
    setPosition(44.65, -63.57);
    setAttitude({ heading: 100 });

    const { getState } = await startCompass();

    expect(getState().dialHeading).toBeCloseTo(82.5, 1);
  });

  it('is magnetic without a position', async () => {
    platform.location.position = null;
    setAttitude({ heading: 100 });

    const { getState } = await startCompass();

    expect(getState()).toMatchObject({ heading: 100, declination: null });
  });

  it('is withdrawn when the sensor stops', async () => {
    const { getState } = await startCompass();

    platform.sensors.isSuspended = true;
    await jest.advanceTimersByTimeAsync(SENSOR_TIMEOUT_MS + 200);

    expect(getState()).toMatchObject({ heading: null, accuracy: null, isSensorSilent: true });
  });

  it('returns when the sensor resumes', async () => {
    platform.sensors.isSuspended = true;
    const { getState } = await startCompass();

    platform.sensors.isSuspended = false;
    await jest.advanceTimersByTimeAsync(200);

    expect(getState()).toMatchObject({ heading: 8, isSensorSilent: false });
  });
});

describe('declination', () => {
  it('has no age while the position is current', async () => {
    const { getState } = await startCompass();

    expect(getState().positionAgeMs).toBeNull();
  });

  it('comes from the last position, with its age', async () => {
    const { getState } = await startCompass();

    await loseFixFor(59 * MINUTE_MS);

    expect(getState()).toMatchObject({ declination: 8.3, positionAgeMs: 59 * MINUTE_MS });
  });

  it('is withdrawn when the position is over an hour old', async () => {
    const { getState } = await startCompass();

    await loseFixFor(61 * MINUTE_MS);

    expect(getState()).toMatchObject({ declination: null, positionAgeMs: null });
  });

  it.each([
    [90, true],
    [-90, false],
  ])('at latitude %d is unreliable: %s', async (lat, isUnreliable) => {
    setPosition(lat, 0);

    const { getState } = await startCompass();

    expect(getState().isDeclinationUnreliable).toBe(isUnreliable);
  });
});

describe('level', () => {
  it.each([
    [{ pitch: 2 }, true],
    [{ roll: -2 }, true],
    [{ pitch: 2.1 }, false],
    [{ pitch: 1.8, roll: 1.8 }, false],
    [{ roll: 180 }, false],
  ])('at %j is level: %s', async (attitude, isLevel) => {
    setAttitude(attitude);

    const { getState } = await startCompass();

    expect(getState().isLevel).toBe(isLevel);
  });

  it.each([
    ['none for a phone that was level from the start', [0], []],
    ['one when the phone becomes level', [10, 0, 1], ['light']],
    ['one for a hand that shakes at the limit', [10, 1.8, 2.3, 1.8, 2.3, 1.8], ['light']],
    ['another after a clear tilt', [10, 0, 10, 0], ['light', 'light']],
  ])('haptics: %s', async (_name, pitches, expectedHaptics) => {
    await startCompass();

    await holdPitches(pitches);

    expect(platform.device.playedHaptics).toEqual(expectedHaptics);
  });
});

describe('accuracy', () => {
  it.each(['high', 'medium', 'low', 'unreliable', null] as const)(
    "is the system's %s in a plausible field",
    async (accuracy) => {
      platform.location.compassAccuracy = accuracy;

      const { getState } = await startCompass();

      expect(getState()).toMatchObject({ accuracy, hasInterference: false });
    },
  );

  it.each([
    ['high', 'low'],
    [null, 'low'],
    ['unreliable', 'unreliable'],
  ] as const)("turns the system's %s into %s at 80,000 nT", async (systemAccuracy, accuracy) => {
    platform.location.compassAccuracy = systemAccuracy;
    platform.sensors.field = { x: 48_000, y: 0, z: 64_000 };

    const { getState } = await startCompass();

    expect(getState()).toMatchObject({ accuracy, hasInterference: true });
  });

  it('is not watched without the location permission', async () => {
    platform.location.foregroundPermission = UNDETERMINED;

    await startCompass();

    expect(platform.location.compassWatchCount).toBe(0);
  });

  it('arrives once the permission is granted', async () => {
    platform.location.foregroundPermission = UNDETERMINED;
    const { getState, position } = await startCompass();

    await position.requestAccess();
    await jest.advanceTimersByTimeAsync(200);

    expect(getState().accuracy).toBe('high');
  });
});

it('leaves no subscription or timer behind when stopped', async () => {
  const { stop } = await startCompass();

  stop();

  // Every subscription of the fake phone is a timer.
  expect(jest.getTimerCount()).toBe(0);
});
