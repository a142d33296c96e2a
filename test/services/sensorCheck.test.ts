import { createRandom } from '../../dev/simulation/random';
import type { SensorAssessment } from '../../src/geomagnetism/sensorAssessment';
import { computeSphereDirection, findRegionIndex } from '../../src/geomagnetism/sphereRegions';
import { SENSOR_TIMEOUT_MS } from '../../src/services/recording/fieldSampler';
import {
  runSensorCheck,
  type SensorCheckUpdate,
} from '../../src/services/sensor-check/sensorCheck';
import { FakeSensors } from '../fakes/FakeSensors';
import { performSensorCheck, simulateSensorErrors } from '../support/sensorCheckMotion';

beforeEach(() => jest.useFakeTimers());

function startCheck(sensors: FakeSensors) {
  const updates: SensorCheckUpdate[] = [];
  runSensorCheck(sensors, (update) => updates.push(update));
  return updates;
}

async function assessPhone(
  errors: Parameters<typeof simulateSensorErrors>[1],
  motion?: Parameters<typeof performSensorCheck>[2],
) {
  const sensors = new FakeSensors();
  simulateSensorErrors(sensors, errors);
  const updates = startCheck(sensors);
  await performSensorCheck(sensors, jest.advanceTimersByTime, motion);
  return (updates.at(-1) as { assessment: SensorAssessment }).assessment;
}

test.each([1, 2, 3, 4, 5])('a clean phone with 600 nT of noise passes, seed %i', async (seed) => {
  expect((await assessPhone({ noiseNt: 600, seed })).verdict).toBe('passed');
});

test.each([
  { x: 3000, y: 0, z: 0 },
  { x: 0, y: -3000, z: 0 },
  { x: 0, y: 0, z: 3000 },
  { x: 1732, y: 1732, z: -1732 },
  { x: 0, y: 1000, z: 0 },
])('a bias of %j nT fails on the variation alone', async (bias) => {
  expect(await assessPhone({ noiseNt: 300, bias })).toMatchObject({
    verdict: 'failed',
    noise: { outcome: 'passed' },
    variation: { outcome: 'failed' },
  });
});

test('the variation approaches twice the bias', async () => {
  const { variation } = await assessPhone({ noiseNt: 300, bias: { x: 0, y: 0, z: 3000 } });

  expect(variation.valueNt).toBeGreaterThan(5000);
  expect(variation.valueNt).toBeLessThan(6200);
});

test('a noisy phone fails on the noise', async () => {
  expect(await assessPhone({ noiseNt: 5000 })).toMatchObject({
    verdict: 'failed',
    noise: { outcome: 'failed' },
  });
});

test('a biased phone that is never turned gets no verdict', async () => {
  const bias = { x: 3000, y: 0, z: 0 };

  expect(await assessPhone({ noiseNt: 300, bias }, 'none')).toMatchObject({
    verdict: 'incomplete',
    variation: { outcome: 'unknown' },
  });
});

test('a bias that shows within a few directions fails despite the low coverage', async () => {
  const assessment = await assessPhone({ noiseNt: 300, bias: { x: 3000, y: 0, z: 0 } }, 'rolling');

  expect(assessment.coveredRegionCount).toBeLessThan(10);
  expect(assessment.verdict).toBe('failed');
});

test('the check releases the sensors after 20 s', () => {
  const sensors = new FakeSensors();
  startCheck(sensors);

  jest.advanceTimersByTime(19_900);
  expect(sensors.listenerCount).toBe(1);
  jest.advanceTimersByTime(200);
  expect(sensors.listenerCount).toBe(0);
});

test('a sensor that delivers only NaN ends the check without a result', () => {
  const sensors = new FakeSensors();
  sensors.field = { x: NaN, y: NaN, z: NaN };
  const updates = startCheck(sensors);
  jest.advanceTimersByTime(SENSOR_TIMEOUT_MS);

  expect(updates).toEqual([{ phase: 'noData' }]);
});

test('the twelve regions divide random directions equally', () => {
  const { nextGaussian } = createRandom(1);
  const counts: number[] = Array(12).fill(0);
  for (let index = 0; index < 24_000; index++) {
    const vector = { x: nextGaussian(), y: nextGaussian(), z: nextGaussian() };
    counts[findRegionIndex(computeSphereDirection(vector))]++;
  }

  // 150 is 3.5 standard deviations of a count.
  expect(counts.filter((count) => Math.abs(count - 2000) > 150)).toEqual([]);
});
