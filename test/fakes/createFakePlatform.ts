import { randomUUID } from 'node:crypto';

import { createBackendClient } from '../../src/services/backend/backendClient';
import type { LocationFix } from '../../src/types/location';
import type { MapViewProps } from '../../src/types/map';
import type { BackgroundTaskOptions, DatePickerProps, Platform } from '../../src/types/platform';
import { createEmitter } from '../../src/utils/createEmitter';
import { FakeBackendServer } from './FakeBackendServer';
import { FakeFileExporter } from './FakeFileExporter';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeSensors } from './FakeSensors';
import { createPropsRecorder } from './createPropsRecorder';

function createFakeConnectivity() {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(value: boolean) {
      isConnected = value;
      emitter.emit(value);
    },
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
  };
}

function createFakeLifecycle() {
  const emitter = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    setActive(value: boolean) {
      isActive = value;
      emitter.emit(value);
    },
    subscribe: emitter.subscribe,
  };
}

function createFakeBackgroundTask() {
  const task = {
    /** Null while stopped. */
    options: null as BackgroundTaskOptions | null,
    handler: null as ((fix: LocationFix) => Promise<void>) | null,
    define(handler: (fix: LocationFix) => Promise<void>) {
      task.handler = handler;
    },
    async start(options: BackgroundTaskOptions) {
      task.options = options;
    },
    async stop() {
      task.options = null;
    },
  };
  return task;
}

function createFakeDevice() {
  const device = {
    locale: 'en-GB',
    uses24HourClock: true,
    playedHaptics: [] as string[],
    isKeptAwake: false,
    systemSettingsOpenCount: 0,
    playHaptic: (strength: string) => void device.playedHaptics.push(strength),
    setKeepAwake: (isEnabled: boolean) => void (device.isKeptAwake = isEnabled),
    openSystemSettings: () => void device.systemSettingsOpenCount++,
  };
  return device;
}

/** Pass an earlier platform's `keyValueStore` to simulate a restart. */
export function createFakePlatform(keyValueStore = new FakeKeyValueStore()) {
  // `jest.setSystemTime` moves this clock.
  const clock = { getTimeMs: () => Date.now() };
  const connectivity = createFakeConnectivity();
  const backendServer = new FakeBackendServer(connectivity.isConnected);
  const map = createPropsRecorder<MapViewProps>();
  const datePicker = createPropsRecorder<DatePickerProps>();

  const platform = {
    sensors: new FakeSensors(),
    location: new FakeLocationProvider(clock),
    backgroundTask: createFakeBackgroundTask(),
    keyValueStore,
    fileExporter: new FakeFileExporter(),
    connectivity,
    lifecycle: createFakeLifecycle(),
    clock,
    device: createFakeDevice(),
    generateId: (): string => randomUUID(),
    backend: createBackendClient(backendServer.httpClient),
    MapView: map.Component as Platform['MapView'],
    datePicker: { presentation: 'dialog' as const, ...datePicker },
  } satisfies Platform;

  return { ...platform, backendServer, getMapProps: map.getProps };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
