import { isValidMagneticField } from '../../geomagnetism/rotation';
import {
  assessSensor,
  MIN_REGION_SAMPLE_COUNT,
  type SensorAssessment,
} from '../../geomagnetism/sensorAssessment';
import {
  computeSphereDirection,
  findRegionIndex,
  SPHERE_REGIONS,
  type SphereDirection,
} from '../../geomagnetism/sphereRegions';
import { computeMagnitude } from '../../geomagnetism/vector';
import type { Sensors, SensorSample, Unsubscribe } from '../../types/platform';
import { createWatchdog } from '../../utils/createWatchdog';
import { createFieldSampler, SENSOR_TIMEOUT_MS } from '../recording/fieldSampler';

export const RESTING_DURATION_MS = 6000;
export const CHECK_DURATION_MS = 20_000;

/** Half the shortest recording interval: twice the values, and no understated noise. */
const INTERVAL_MS = 500;
const SAMPLES_PER_UPDATE = 4;

export interface SensorCheckProgress {
  phase: 'resting' | 'turning';
  elapsedMs: number;
  /** For each of `SPHERE_REGIONS`, the fraction of the required samples, from 0 to 1. */
  regionCoverage: number[];
  /** Where the field points now. */
  direction: SphereDirection;
}

export type SensorCheckUpdate =
  SensorCheckProgress | { phase: 'finished'; assessment: SensorAssessment } | { phase: 'noData' };

/** Stops by itself after reporting `finished` or `noData`. Returns a function that cancels it. */
export function runSensorCheck(
  sensors: Sensors,
  listener: (update: SensorCheckUpdate) => void,
): Unsubscribe {
  const sampler = createFieldSampler(INTERVAL_MS);
  const restingValues: number[] = [];
  const valuesByRegion = SPHERE_REGIONS.map((): number[] => []);
  let sampleCount = 0;
  // Counts intervals with data, so a gap in the samples extends the check.
  let elapsedMs = 0;

  const watchdog = createWatchdog(SENSOR_TIMEOUT_MS, () => finishCheck({ phase: 'noData' }));
  const stopSamples = sensors.subscribe(handleSample);

  function stopCheck(): void {
    watchdog.stop();
    stopSamples();
  }

  function finishCheck(update: SensorCheckUpdate): void {
    stopCheck();
    listener(update);
  }

  function reportProgress(direction: SphereDirection): void {
    listener({
      phase: elapsedMs < RESTING_DURATION_MS ? 'resting' : 'turning',
      elapsedMs,
      regionCoverage: valuesByRegion.map(({ length }) =>
        Math.min(1, length / MIN_REGION_SAMPLE_COUNT),
      ),
      direction,
    });
  }

  function handleSample(sample: SensorSample): void {
    if (!isValidMagneticField(sample.magneticField)) return;
    const direction = computeSphereDirection(sample.magneticField);
    valuesByRegion[findRegionIndex(direction)].push(computeMagnitude(sample.magneticField));

    const field = sampler.addSample(sample);
    if (field) {
      watchdog.reset();
      if (elapsedMs < RESTING_DURATION_MS) restingValues.push(field.f);
      elapsedMs += INTERVAL_MS;
    }

    if (elapsedMs >= CHECK_DURATION_MS) {
      finishCheck({ phase: 'finished', assessment: assessSensor(restingValues, valuesByRegion) });
    } else if (sampleCount++ % SAMPLES_PER_UPDATE === 0) {
      reportProgress(direction);
    }
  }

  return stopCheck;
}
