import { createRandom } from '../../dev/simulation/random';
import {
  CHECK_DURATION_MS,
  RESTING_DURATION_MS,
} from '../../src/services/sensor-check/sensorCheck';
import type { Vector3 } from '../../src/types/geomagnetism';
import type { FakeSensors } from '../fakes/FakeSensors';

const STEP_MS = 100;

/** Degrees a second. */
const TURN_RATES = {
  tumbling: { heading: 113, pitch: 71, roll: 43 },
  rolling: { heading: 0, pitch: 0, roll: 43 },
  none: { heading: 0, pitch: 0, roll: 0 },
};

interface SensorErrors {
  /** The standard deviation on each axis. */
  noiseNt: number;
  /** In nT and device axes. */
  bias?: Vector3;
  seed?: number;
}

export function simulateSensorErrors(
  sensors: FakeSensors,
  { noiseNt, bias = { x: 0, y: 0, z: 0 }, seed = 1 }: SensorErrors,
) {
  const { nextGaussian } = createRandom(seed);
  sensors.transformSample = (sample) => {
    const [x, y, z] = (['x', 'y', 'z'] as const).map(
      (axis) => sample.magneticField[axis] + bias[axis] + noiseNt * nextGaussian(),
    );
    return { ...sample, magneticField: { x, y, z } };
  };
}

/** Moves the phone as the instructions of a started check ask: at rest, then turning. */
export async function performSensorCheck(
  sensors: FakeSensors,
  advanceTime: (durationMs: number) => unknown,
  motion: keyof typeof TURN_RATES = 'tumbling',
) {
  const { heading, pitch, roll } = TURN_RATES[motion];
  await advanceTime(RESTING_DURATION_MS + STEP_MS);
  for (let turnedMs = 0; turnedMs < CHECK_DURATION_MS - RESTING_DURATION_MS; turnedMs += STEP_MS) {
    const seconds = turnedMs / 1000;
    sensors.attitude = { heading: heading * seconds, pitch: pitch * seconds, roll: roll * seconds };
    await advanceTime(STEP_MS);
  }
}
