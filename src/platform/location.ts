import * as Location from 'expo-location';

import type { CompassAccuracy, LocationPermission } from '../types/location';
import type { LocationProvider, Unsubscribe } from '../types/platform';
import { createEmitter } from '../utils/createEmitter';
import { convertLocation, NATIVE_ACCURACIES } from './locationConversion';

/** Android only; iOS chooses its own rate. */
const POSITION_INTERVAL_MS = 1000;

const COMPASS_ACCURACIES: Partial<Record<number, CompassAccuracy>> = {
  3: 'high',
  2: 'medium',
  1: 'low',
};

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  return {
    status: response.status,
    canAskAgain: response.canAskAgain,
    isApproximate: response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced',
  };
}

/** Gives an asynchronous native watch a synchronous `Unsubscribe`, valid also before it starts. */
function startWatch<Value>(
  startNativeWatch: (listener: (value: Value) => void) => Promise<Location.LocationSubscription>,
  listener: (value: Value) => void,
): Unsubscribe {
  let isStopped = false;

  async function startIfPermitted(): Promise<Location.LocationSubscription | null> {
    // Without the permission Android accepts a heading watch, and then rejects its removal.
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted || isStopped) return null;
    return startNativeWatch((value) => {
      if (!isStopped) listener(value);
    });
  }

  // A watch that cannot start delivers nothing, which callers show as having no fix.
  const pendingSubscription = startIfPermitted().catch(() => null);
  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

export function createLocationProvider(): LocationProvider {
  // Android allows one heading watch, so all listeners share it.
  const compassEmitter = createEmitter<CompassAccuracy>();
  let stopHeadingWatch: Unsubscribe | null = null;

  return {
    getForegroundPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
    requestForegroundPermission: () =>
      Location.requestForegroundPermissionsAsync().then(convertPermission),
    getBackgroundPermission: () => Location.getBackgroundPermissionsAsync().then(convertPermission),
    requestBackgroundPermission: () =>
      Location.requestBackgroundPermissionsAsync().then(convertPermission),
    hasServicesEnabled: Location.hasServicesEnabledAsync,

    watchPosition(accuracyMode, listener) {
      const options: Location.LocationOptions = {
        accuracy: NATIVE_ACCURACIES[accuracyMode],
        timeInterval: POSITION_INTERVAL_MS,
        // With the default distance, a stationary Android phone gets no fixes.
        distanceInterval: 0,
        // Android's dialog asks for network location, and declining it rejects the watch.
        mayShowUserSettingsDialog: false,
      };
      return startWatch<Location.LocationObject>(
        (nativeListener) => Location.watchPositionAsync(options, nativeListener),
        (location) => listener(convertLocation(location)),
      );
    },

    watchCompassAccuracy(listener) {
      const unsubscribe = compassEmitter.subscribe(listener);
      stopHeadingWatch ??= startWatch<Location.LocationHeadingObject>(
        Location.watchHeadingAsync,
        ({ accuracy }) => compassEmitter.emit(COMPASS_ACCURACIES[accuracy] ?? 'unreliable'),
      );
      return () => {
        unsubscribe();
        if (compassEmitter.getListenerCount() > 0) return;
        stopHeadingWatch?.();
        stopHeadingWatch = null;
      };
    },
  };
}
