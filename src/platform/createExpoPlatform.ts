import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';
import { Platform as NativePlatform } from 'react-native';

import { createBackendClient } from '../services/backend/backendClient';
import type { Platform } from '../types/platform';
import { createBackgroundTask } from './backgroundTask';
import { createConnectivity } from './connectivity';
import { createDatePicker } from './datePicker';
import { createDevice } from './device';
import { createFileExporter } from './fileExporter';
import { GoogleMapView } from './GoogleMapView';
import { createKeyValueStore } from './keyValueStore';
import { createLifecycle } from './lifecycle';
import { createLocationProvider } from './location';
import { createSensors } from './sensors';

/** Call once per process. Expo inlines the `EXPO_PUBLIC_` variables when it bundles. */
export function createExpoPlatform(): Platform {
  const lifecycle = createLifecycle();
  const mapApiKey =
    NativePlatform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_IOS_MAPS_API_KEY
      : process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY;

  return {
    sensors: createSensors(lifecycle),
    location: createLocationProvider(),
    backgroundTask: createBackgroundTask(),
    keyValueStore: createKeyValueStore(),
    fileExporter: createFileExporter(),
    connectivity: createConnectivity(),
    lifecycle,
    clock: { getTimeMs: () => Date.now() },
    device: createDevice(),
    generateId: randomUUID,
    backend: createBackendClient(createHttpClient({ baseURL: process.env.EXPO_PUBLIC_API_URL })),
    // Mounting the native map without a key crashes the app.
    MapView: mapApiKey ? GoogleMapView : null,
    datePicker: createDatePicker(),
  };
}
