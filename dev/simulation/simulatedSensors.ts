import { computeCurrentModelField } from '../../src/geomagnetism/currentModel';
import type { Vector3 } from '../../src/types/geomagnetism';
import type { Sensors, SensorSample } from '../../src/types/platform';
import type { Scenario } from '../scenario';
import { createIdealSample } from './attitude';
import { computePhoneState, GROUND_ALTITUDE_M } from './phoneState';
import { createRandom } from './random';
import type { SimulatedClock } from './SimulatedClock';
import { addDipoleField, type BuriedDipole } from './survey';

const SAMPLE_INTERVAL_MS = 20;
const MAGNETOMETER_NOISE_NT = 300;
const NOISY_MAGNETOMETER_NOISE_NT = 4000;
const ACCELEROMETER_NOISE_G = 0.004;
const MAGNETOMETER_BIAS_NT = 3000;
const INTERFERENCE_NT = 30_000;
const DIPOLE: BuriedDipole = { northM: 3, eastM: 36, depthM: 6, peakNt: 2400 };

/** The model's field plus a buried dipole, rotated into device axes, with sensor errors. */
export function createSimulatedSensors(scenario: Scenario, clock: SimulatedClock): Sensors {
  const random = createRandom(1);

  function addNoise({ x, y, z }: Vector3, standardDeviation: number): Vector3 {
    return {
      x: x + standardDeviation * random.nextGaussian(),
      y: y + standardDeviation * random.nextGaussian(),
      z: z + standardDeviation * random.nextGaussian(),
    };
  }

  function createSample(elapsedMs: number): SensorSample {
    const { groundOffset, coordinates, attitude } = computePhoneState(scenario, elapsedMs);
    const position = { ...coordinates, altM: GROUND_ALTITUDE_M };
    const { fieldElements } = computeCurrentModelField(position, clock.getTimeMs());
    const field = addDipoleField(fieldElements, DIPOLE, groundOffset);
    if (scenario.sensor === 'interference') field.z += INTERFERENCE_NT;

    const { magneticField, acceleration } = createIdealSample(elapsedMs, field, attitude);
    if (scenario.sensor === 'biased') magneticField.y += MAGNETOMETER_BIAS_NT;
    const noiseNt =
      scenario.sensor === 'noisy' ? NOISY_MAGNETOMETER_NOISE_NT : MAGNETOMETER_NOISE_NT;
    return {
      timestampMs: elapsedMs,
      magneticField: addNoise(magneticField, noiseNt),
      acceleration: addNoise(acceleration, ACCELEROMETER_NOISE_G),
    };
  }

  return {
    isAvailable: async () => scenario.sensor !== 'missing',
    subscribe: (listener) =>
      clock.subscribe(SAMPLE_INTERVAL_MS, (elapsedMs) => {
        const isDelivering = scenario.sensor !== 'missing' && scenario.sensor !== 'silent';
        if (isDelivering) listener(createSample(elapsedMs));
      }),
  };
}
