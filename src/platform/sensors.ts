import { Accelerometer, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Vector3 } from '../types/geomagnetism';
import type { AppLifecycle, Sensors, SensorSample, Unsubscribe } from '../types/platform';
import { createEmitter } from '../utils/createEmitter';

/** Android discards events until more than this has passed, so 50 ms would yield under 20 Hz. */
const UPDATE_INTERVAL_MS = 20;
/** The lowest value of the native 32-bit parameter, about 25 days. It discards no event. */
const UNTHROTTLED_INTERVAL_MS = -(2 ** 31);
const NANOTESLA_PER_MICROTESLA = 1000;
/** iOS reports the direction of gravity, and Android the opposing force. */
const ACCELERATION_SIGN = Platform.OS === 'ios' ? -1 : 1;

type NativeSensor = typeof Magnetometer | typeof Accelerometer;

interface NativeEvent extends Vector3 {
  /** Seconds since boot. */
  timestamp: number;
}

function scaleAxes({ x, y, z }: Vector3, factor: number): Vector3 {
  return { x: x * factor, y: y * factor, z: z * factor };
}

function watchSensor(sensor: NativeSensor, listener: (event: NativeEvent) => void): Unsubscribe {
  // Android measures the interval on the wall clock, from the last delivered event. After the clock
  // is set back it would discard every event until the clock catches up; one delivery resets that.
  let isThrottled = Platform.OS !== 'android';
  sensor.setUpdateInterval(isThrottled ? UPDATE_INTERVAL_MS : UNTHROTTLED_INTERVAL_MS);

  const subscription = sensor.addListener((event) => {
    if (!isThrottled) {
      sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
      isThrottled = true;
    }
    listener(event);
  });
  return () => subscription.remove();
}

/** Pairs each magnetometer event with the newest accelerometer event. */
function watchSamples(listener: (sample: SensorSample) => void): Unsubscribe {
  let acceleration: Vector3 | null = null;

  const stopAccelerometer = watchSensor(Accelerometer, (event) => {
    acceleration = scaleAxes(event, ACCELERATION_SIGN);
  });
  const stopMagnetometer = watchSensor(Magnetometer, (event) => {
    // iOS delivers zero vectors until it has calibrated the magnetometer.
    const isZeroVector = event.x === 0 && event.y === 0 && event.z === 0;
    if (isZeroVector || acceleration === null) return;
    listener({
      timestampMs: event.timestamp * 1000,
      magneticField: scaleAxes(event, NANOTESLA_PER_MICROTESLA),
      acceleration,
    });
  });

  return () => {
    stopAccelerometer();
    stopMagnetometer();
  };
}

async function checkAvailability(): Promise<boolean> {
  // On iOS, `Magnetometer` reports only whether device motion is available.
  const requiredSensors =
    Platform.OS === 'ios'
      ? [Accelerometer, Magnetometer, MagnetometerUncalibrated]
      : [Accelerometer, Magnetometer];
  const results = await Promise.all(requiredSensors.map((sensor) => sensor.isAvailableAsync()));
  return results.every(Boolean);
}

/**
 * The only owner of native sensor listeners; create one per process.
 *
 * Android unregisters a sensor when the activity pauses, and registers it only when the native
 * listener count goes from 0 to 1. So there is one native listener per sensor, and it is removed and
 * added again for a subscriber that starts in the background, and on each return to the foreground.
 */
export function createSensors(lifecycle: AppLifecycle): Sensors {
  const emitter = createEmitter<SensorSample>();
  let stopSamples: Unsubscribe | null = null;

  function restartSamples(): void {
    stopSamples?.();
    stopSamples = watchSamples(emitter.emit);
  }

  lifecycle.subscribe((isActive) => {
    if (isActive && stopSamples) restartSamples();
  });

  return {
    isAvailable: checkAvailability,

    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      // In the foreground a restart would only cost the other subscribers samples.
      if (!stopSamples || !lifecycle.isActive()) restartSamples();
      return () => {
        unsubscribe();
        if (emitter.getListenerCount() > 0) return;
        stopSamples?.();
        stopSamples = null;
      };
    },
  };
}
