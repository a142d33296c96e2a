/**
 * Feeds a recorded phone trace into the expo-sensors mock. The test file must install that mock:
 *
 *     jest.mock('expo-sensors', () => jest.requireActual('../platform/mocks/expoSensors'));
 */
import { Platform } from 'react-native';

import { Accelerometer, Magnetometer } from '../platform/mocks/expoSensors';
import { readReferenceCsv } from './referenceData';

const STANDARD_GRAVITY_MPS2 = 9.80665;

/** The values keep the operating system's signs, so each preset replays the trace of its own. */
const TRACE_FORMAT =
  Platform.OS === 'android'
    ? { fileName: 'android-nexus5-texting.csv', unit: 'mps2', unitsPerG: STANDARD_GRAVITY_MPS2 }
    : { fileName: 'ios-iphone5-texting.csv', unit: 'g', unitsPerG: 1 };

/** Advances Jest's timers through the trace, and calls `onRow` after each row's sensor events. */
export async function replayTrace(onRow?: (row: Record<string, number>) => void) {
  const { fileName, unit, unitsPerG } = TRACE_FORMAT;
  let replayedMs = 0;

  for (const row of readReferenceCsv(`traces/${fileName}`)) {
    const rowTimeMs = Math.round(row.t_s * 1000);
    await jest.advanceTimersByTimeAsync(rowTimeMs - replayedMs);
    replayedMs = rowTimeMs;

    const [x, y, z] = ['x', 'y', 'z'].map((axis) => row[`accel_${axis}_${unit}`] / unitsPerG);
    Accelerometer.emitEvent({ x, y, z }, row.t_s);
    Magnetometer.emitEvent({ x: row.mag_x_ut, y: row.mag_y_ut, z: row.mag_z_ut }, row.t_s);
    onRow?.(row);
  }
}
