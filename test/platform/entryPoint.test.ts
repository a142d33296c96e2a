import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import '../../index';
import { createExpoPlatform } from '../../src/platform/createExpoPlatform';
import { GoogleMapView } from '../../src/platform/GoogleMapView';
import { createServices } from '../../src/services/createServices';
import { executeTask, locationState } from './mocks/expoLocation';
import { simulateFaceUpPhone } from './mocks/expoSensors';
import { taskExecutors } from './mocks/expoTaskManager';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-location', () => jest.requireActual('./mocks/expoLocation'));
jest.mock('expo-sensors', () => jest.requireActual('./mocks/expoSensors'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-task-manager', () => jest.requireActual('./mocks/expoTaskManager'));
jest.mock('react-native-maps', () => ({}));

describe('index.ts', () => {
  it('registers the app', () => {
    expect(registerRootComponent).toHaveBeenCalledTimes(1);
  });

  it('keeps the splash screen until the app hides it', () => {
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  it('stores a background reading in AsyncStorage without mounting a component', async () => {
    await createServices(createExpoPlatform()).settings.updateSettings({ backgroundOn: true });
    const [taskName] = taskExecutors.keys();
    locationState.task = { name: taskName, options: {} };
    simulateFaceUpPhone();

    await Promise.all([executeTask(), jest.advanceTimersByTimeAsync(3000)]);

    const { sessions } = createServices(createExpoPlatform());
    expect(await sessions.listSessions()).toMatchObject([
      { source: 'background', readingCount: 1, meanF: 52_000 },
    ]);
  });
});

describe('build settings', () => {
  const KEY_NAMES = ['EXPO_PUBLIC_ANDROID_MAPS_API_KEY', 'EXPO_PUBLIC_IOS_MAPS_API_KEY'];
  const [ownKeyName, otherKeyName] = Platform.OS === 'android' ? KEY_NAMES : KEY_NAMES.toReversed();
  const originalEnvironment = { ...process.env };

  function createPlatformWith(variables: Record<string, string>) {
    for (const name of [...KEY_NAMES, 'EXPO_PUBLIC_API_URL']) process.env[name] = '';
    Object.assign(process.env, variables);
    return createExpoPlatform();
  }

  afterAll(() => void (process.env = originalEnvironment));

  it("uses the Google map with this system's key", () => {
    expect(createPlatformWith({ [ownKeyName]: 'key' }).MapView).toBe(GoogleMapView);
  });

  it("has no native map with only the other system's key", () => {
    expect(createPlatformWith({ [otherKeyName]: 'key' }).MapView).toBeNull();
  });

  it('reports the backend as unavailable without an API address', async () => {
    expect(await createPlatformWith({}).backend.fetchKp()).toEqual({ status: 'unavailable' });
  });
});
