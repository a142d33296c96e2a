import type { ComponentType } from 'react';

import type { BackendClient } from './backend';
import type { Vector3 } from './geomagnetism';
import type { AccuracyMode, CompassAccuracy, LocationFix, LocationPermission } from './location';
import type { MapViewProps } from './map';
import type { Theme } from './theme';

export type Unsubscribe = () => void;

/** Device axes: x to the right, y toward the top edge, z out of the screen. */
export interface SensorSample {
  /** A monotonic clock with an arbitrary origin; not Unix time. */
  timestampMs: number;
  /** In nT. */
  magneticField: Vector3;
  /** In g, with z = +1 for a phone at rest face up, on every operating system. */
  acceleration: Vector3;
}

export interface Sensors {
  isAvailable(): Promise<boolean>;
  /** Delivers about 50 samples a second to each of any number of listeners. */
  subscribe(listener: (sample: SensorSample) => void): Unsubscribe;
}

export interface LocationProvider {
  getForegroundPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  getBackgroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Requires the foreground permission. Delivers no fix when the watch cannot start. */
  watchPosition(accuracyMode: AccuracyMode, listener: (fix: LocationFix) => void): Unsubscribe;
  /** Requires the foreground permission. May never call `listener`. */
  watchCompassAccuracy(listener: (accuracy: CompassAccuracy) => void): Unsubscribe;
}

export interface BackgroundTaskOptions {
  /** The requested time between fixes. They can arrive far more often. */
  intervalMs: number;
  accuracyMode: AccuracyMode;
  notificationTitle: string;
  notificationBody: string;
}

export interface BackgroundTask {
  /** Call once, at module scope of the entry point. `handler` receives the newest fix. */
  define(handler: (fix: LocationFix) => Promise<void>): void;
  /** Starts location updates, or replaces their options. Rejects on Android unless the app is active. */
  start(options: BackgroundTaskOptions): Promise<void>;
  /** Does nothing when the task is not started. */
  stop(): Promise<void>;
}

/** The subset of AsyncStorage in use. `multiSet` and `multiRemove` are not atomic on iOS. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface FileType {
  mimeType: string;
  /** Apple's uniform type identifier. */
  uti: string;
}

export interface ExportFile {
  /** Appends UTF-8 text synchronously. */
  append(text: string): void;
  /** Opens the share sheet. Resolves identically on success and on cancellation. */
  share(fileType: FileType): Promise<void>;
}

export interface FileExporter {
  createFile(fileName: string): ExportFile;
  deleteAllFiles(): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state soon after subscription, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Unix time. The user or the network can move it in either direction. */
  getTimeMs(): number;
}

export interface Device {
  /** A BCP 47 tag for numbers and dates. */
  locale: string;
  /** Null when the operating system has no preference. */
  uses24HourClock: boolean | null;
  playHaptic(strength: 'light' | 'medium'): void;
  setKeepAwake(isEnabled: boolean): void;
  openSystemSettings(): void;
}

/** Open while mounted. Dates are `yyyy-MM-dd` calendar dates without a time zone. */
export interface DatePickerProps {
  date: string;
  minimumDate: string;
  maximumDate: string;
  theme: Theme;
  /** An `inline` picker calls this on every change, also of only the month or the year. */
  onSelect: (date: string) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** `inline` needs a container from the caller; `dialog` opens a system window of its own. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}

/** Every capability that differs between a phone, the simulator and a test. */
export interface Platform {
  sensors: Sensors;
  location: LocationProvider;
  backgroundTask: BackgroundTask;
  keyValueStore: KeyValueStore;
  fileExporter: FileExporter;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  device: Device;
  /** Returns a random UUID. */
  generateId(): string;
  backend: BackendClient;
  /** Null in a build without a map key. */
  MapView: ComponentType<MapViewProps> | null;
  datePicker: DatePicker;
}
