/**
 * Replaces expo-sensors, following its SensorProxy.kt, SensorSubscription.kt and Swift modules:
 *
 *     jest.mock('expo-sensors', () => jest.requireActual('./mocks/expoSensors'));
 *     beforeEach(resetSensors);
 */
import { Platform } from 'react-native';

import type { Vector3 } from '../../../src/types/geomagnetism';

const IS_ANDROID = Platform.OS === 'android';
const ANDROID_HARDWARE_INTERVAL_MS = 5;
const DEFAULT_UPDATE_INTERVAL_MS = 100;
const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

export const IOS_CALIBRATION_MS = 200;

type Listener = (event: Vector3 & { timestamp: number }) => void;

class MockSensor {
  isAvailable = true;
  /** Emitted periodically while the sensor is registered. With null, only `emitEvent` emits. */
  value: Vector3 | null = null;
  /** False while the operating system withholds events from a registered sensor. */
  isDeliveryAllowed = true;
  private readonly listeners = new Set<Listener>();
  private readonly calibrationMs: number;
  private updateIntervalMs = DEFAULT_UPDATE_INTERVAL_MS;
  private lastDeliveryTimeMs = 0;
  private isObserving = false;
  private timer: ReturnType<typeof setInterval> | null = null;

  constructor(calibrationMs = 0) {
    this.calibrationMs = calibrationMs;
  }

  get isRegistered() {
    return this.timer !== null;
  }

  async isAvailableAsync() {
    return this.isAvailable;
  }

  getListenerCount() {
    return this.listeners.size;
  }

  setUpdateInterval(intervalMs: number) {
    this.updateIntervalMs = intervalMs;
  }

  /** Native code is called only when the listener count goes from 0 to 1 or from 1 to 0. */
  addListener(listener: Listener) {
    this.listeners.add(listener);
    if (this.listeners.size === 1) {
      this.isObserving = true;
      this.register();
    }
    return {
      remove: () => {
        if (this.listeners.delete(listener) && this.listeners.size === 0) this.stopObserving();
      },
    };
  }

  /** One hardware event, in the operating system's units. Android throttles on `Date.now()`. */
  emitEvent(value: Vector3, timestampSec = performance.now() / 1000) {
    if (!this.isRegistered || !this.isDeliveryAllowed) return;
    if (IS_ANDROID && Date.now() - this.lastDeliveryTimeMs <= this.updateIntervalMs) return;
    this.lastDeliveryTimeMs = Date.now();
    [...this.listeners].forEach((listener) => listener({ ...value, timestamp: timestampSec }));
  }

  pause() {
    this.unregister();
  }

  resume() {
    if (this.isObserving) this.register();
  }

  stopObserving() {
    this.isObserving = false;
    this.unregister();
  }

  /** Discards the state that lives in the process. */
  endProcess() {
    this.stopObserving();
    this.listeners.clear();
    this.updateIntervalMs = DEFAULT_UPDATE_INTERVAL_MS;
    this.lastDeliveryTimeMs = 0;
  }

  private register() {
    const registrationTimeMs = performance.now();
    this.timer ??= setInterval(
      () => {
        const isCalibrated = performance.now() - registrationTimeMs > this.calibrationMs;
        if (this.value && this.isAvailable) this.emitEvent(isCalibrated ? this.value : ZERO_VECTOR);
      },
      IS_ANDROID ? ANDROID_HARDWARE_INTERVAL_MS : this.updateIntervalMs,
    );
  }

  private unregister() {
    if (this.timer !== null) clearInterval(this.timer);
    this.timer = null;
  }
}

/** In g. */
export const Accelerometer = new MockSensor();
/** In µT. */
export const Magnetometer = new MockSensor(IS_ANDROID ? 0 : IOS_CALIBRATION_MS);
export const MagnetometerUncalibrated = new MockSensor();

export const ALL_SENSORS = [Accelerometer, Magnetometer, MagnetometerUncalibrated];

export function resetSensors() {
  for (const sensor of ALL_SENSORS) {
    sensor.endProcess();
    sensor.value = null;
    sensor.isAvailable = true;
    sensor.isDeliveryAllowed = true;
  }
}

/** A phone at rest face up, in a field with Z 48,000 nT, H 20,000 nT and F 52,000 nT. */
export function simulateFaceUpPhone() {
  Accelerometer.value = { x: 0, y: 0, z: IS_ANDROID ? 1 : -1 };
  Magnetometer.value = { x: 0, y: 20, z: -48 };
}

/** The screen locks or the user leaves the app. iOS has no such hook. */
export function pauseActivity() {
  if (IS_ANDROID) ALL_SENSORS.forEach((sensor) => sensor.pause());
}

export function resumeActivity() {
  if (IS_ANDROID) ALL_SENSORS.forEach((sensor) => sensor.resume());
}

/** The listeners stay, and a later resume does not register their sensors again. */
export function destroyActivity() {
  if (IS_ANDROID) ALL_SENSORS.forEach((sensor) => sensor.stopObserving());
}
