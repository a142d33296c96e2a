import { createLocationProvider } from '../../src/platform/location';
import {
  Accuracy,
  createLocation,
  emitHeadingAccuracy,
  emitPosition,
  locationState,
  resetLocation,
} from './mocks/expoLocation';

jest.mock('expo-location', () => jest.requireActual('./mocks/expoLocation'));

beforeEach(resetLocation);

const settlePromises = () => jest.advanceTimersByTimeAsync(0);

async function watchPosition(accuracyMode: 'high' | 'balanced' | 'low' = 'high') {
  const listener = jest.fn();
  const unsubscribe = createLocationProvider().watchPosition(accuracyMode, listener);
  await settlePromises();
  return { listener, unsubscribe };
}

async function watchCompassAccuracy(provider = createLocationProvider()) {
  const listener = jest.fn();
  const unsubscribe = provider.watchCompassAccuracy(listener);
  await settlePromises();
  return { listener, unsubscribe };
}

describe('permissions', () => {
  it('reports a precise grant', async () => {
    expect(await createLocationProvider().getForegroundPermission()).toEqual({
      status: 'granted',
      canAskAgain: true,
      isApproximate: false,
    });
  });

  it('reports an approximate grant as granted and approximate', async () => {
    locationState.isApproximate = true;
    expect(await createLocationProvider().getForegroundPermission()).toMatchObject({
      status: 'granted',
      isApproximate: true,
    });
  });

  it('reports a background denial apart from a foreground grant', async () => {
    locationState.backgroundStatus = 'denied';
    expect(await createLocationProvider().getBackgroundPermission()).toMatchObject({
      status: 'denied',
      canAskAgain: false,
    });
  });

  it('requests only the foreground permission when asked for that', async () => {
    locationState.foregroundStatus = locationState.backgroundStatus = 'undetermined';
    await createLocationProvider().requestForegroundPermission();
    expect(locationState).toMatchObject({
      foregroundStatus: 'granted',
      backgroundStatus: 'undetermined',
    });
  });
});

describe('position', () => {
  it('delivers fixes from a stationary phone', async () => {
    const { listener } = await watchPosition();
    emitPosition();
    expect(listener.mock.calls).toEqual([
      [{ timeMs: Date.now(), lat: 40, lon: -105, altM: 274, horizAccM: 4 }],
    ]);
  });

  it.each([0, -1, null])('has no altitude when its accuracy is %s', async (altitudeAccuracy) => {
    const { listener } = await watchPosition();
    emitPosition(createLocation({ altitude: 0, altitudeAccuracy }));
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ altM: null }));
  });

  it.each([0, -1, null])('has no horizontal accuracy when it is %s', async (accuracy) => {
    const { listener } = await watchPosition();
    emitPosition(createLocation({ accuracy }));
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ horizAccM: null }));
  });

  it.each([
    ['high', Accuracy.High],
    ['balanced', Accuracy.Balanced],
    ['low', Accuracy.Low],
  ] as const)('requests the %s accuracy without a system dialog', async (mode, accuracy) => {
    await watchPosition(mode);
    expect([...locationState.positionWatches.values()]).toMatchObject([
      { accuracy, mayShowUserSettingsDialog: false },
    ]);
  });

  it('removes the native watch on unsubscription', async () => {
    (await watchPosition()).unsubscribe();
    await settlePromises();
    expect(locationState.positionWatches.size).toBe(0);
  });

  it('leaves no native watch when unsubscribed before the watch started', async () => {
    createLocationProvider().watchPosition('high', jest.fn())();
    await settlePromises();
    expect(locationState.positionWatches.size).toBe(0);
  });

  it('delivers no fix between the unsubscription and the native removal', async () => {
    const { listener, unsubscribe } = await watchPosition();
    unsubscribe();
    emitPosition();
    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers nothing without the permission', async () => {
    locationState.foregroundStatus = 'denied';
    const { listener } = await watchPosition();
    emitPosition();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('compass accuracy', () => {
  it.each([
    [3, 'high'],
    [2, 'medium'],
    [1, 'low'],
    [0, 'unreliable'],
    [-1, 'unreliable'],
  ])('reports the native value %i as %s', async (nativeAccuracy, expectedAccuracy) => {
    const { listener } = await watchCompassAccuracy();
    emitHeadingAccuracy(nativeAccuracy);
    expect(listener.mock.calls).toEqual([[expectedAccuracy]]);
  });

  it('keeps delivering to one listener when another comes and goes', async () => {
    const provider = createLocationProvider();
    const { listener } = await watchCompassAccuracy(provider);
    (await watchCompassAccuracy(provider)).unsubscribe();
    await settlePromises();
    emitHeadingAccuracy(3);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native watch with the last listener', async () => {
    (await watchCompassAccuracy()).unsubscribe();
    await settlePromises();
    expect(locationState.headingListeners.size).toBe(0);
  });

  it('starts no native watch without the permission', async () => {
    locationState.foregroundStatus = 'denied';
    await watchCompassAccuracy();
    expect(locationState.headingListeners.size).toBe(0);
  });
});
