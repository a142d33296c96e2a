import { createRandom } from '../../../dev/simulation/random';
import { computeWalkerState, type GroundOffset } from '../../../dev/simulation/survey';
import {
  computeSessionStatistics,
  findStrongestAnomaly,
} from '../../../src/services/analysis/sessionStatistics';
import type { NewReading } from '../../../src/types/session';
import { normalizeSignedAngle } from '../../../src/utils/angles';
import {
  createTestReading,
  createTestReadings,
  NO_POSITION,
  SESSION_START_MS,
} from '../../support/sessionFixtures';
import { getPositionAt, seedSnapshot } from './snapshotFixtures';

async function computeStatistics(readings: NewReading[]) {
  const { snapshot } = await seedSnapshot(readings);
  return (await computeSessionStatistics(snapshot))!;
}

const createReadingsWithF = (fValues: number[]) =>
  createTestReadings(fValues.length, (index) => ({ f: fValues[index] }));

test('gives the minimum, maximum and standard deviation of F', async () => {
  expect(
    await computeStatistics(createReadingsWithF([51_900, 52_100, 51_900, 52_100])),
  ).toMatchObject({ minF: 51_900, maxF: 52_100, standardDeviationF: 100 });
});

test('gives the share of each quality', async () => {
  const qualities = ['good', 'good', 'good', 'poor'] as const;
  const { qualityShares } = await computeStatistics(
    createTestReadings(4, (index) => ({ quality: qualities[index] })),
  );
  expect(qualityShares).toEqual({ good: 0.75, fair: 0, poor: 0.25 });
});

test('has no anomalies or distance without positions', async () => {
  const readings = createTestReadings(3, () => ({ ...NO_POSITION, modelF: null }));
  expect(await computeStatistics(readings)).toMatchObject({ anomalies: null, distanceM: null });
});

test('leaves out readings that are appended after the snapshot', async () => {
  const { services, snapshot } = await seedSnapshot(createTestReadings(3));
  await services.sessions.appendReading(snapshot.sessionId, createTestReading({ f: 60_000 }));
  expect((await computeSessionStatistics(snapshot))?.maxF).toBe(52_000);
});

describe('the strongest anomaly', () => {
  // Model F is 52,000 nT, so the median offset is 2,000 nT.
  const readings = createReadingsWithF([54_000, 54_400, 54_000, 53_100, 54_000]);

  test('is the furthest from the median offset, also when negative', async () => {
    const anomalies = (await computeStatistics(readings)).anomalies!;
    expect(findStrongestAnomaly(anomalies, anomalies.medianOffsetNt)).toMatchObject({
      anomalyNt: -900,
      reading: { sequence: 3 },
    });
  });

  test('is the furthest from the model when the offset is kept', async () => {
    const anomalies = (await computeStatistics(readings)).anomalies!;
    expect(findStrongestAnomaly(anomalies, 0).anomalyNt).toBe(2400);
  });
});

describe('streaming', () => {
  test('reports progress after each chunk', async () => {
    const { snapshot } = await seedSnapshot(createTestReadings(4000));
    const fractions: number[] = [];
    await computeSessionStatistics(snapshot, { onProgress: (value) => fractions.push(value) });
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('loads no further chunk after an abort', async () => {
    const { snapshot, listChunkReads } = await seedSnapshot(createTestReadings(4000));
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const chunkIndexes = await listChunkReads(() =>
      expect(computeSessionStatistics(snapshot, options)).rejects.toThrow('aborted'),
    );

    expect(chunkIndexes).toEqual([0]);
  });
});

describe('the distance walked', () => {
  /** An accuracy of 4 m is the radius that holds 68% of fixes: 2.65 m on each axis. */
  const JITTER_M = 2.65;

  async function measureDistanceM(
    getOffset: (elapsedSec: number) => GroundOffset,
    { readingCount, intervalSec, jitterM }: Record<string, number>,
  ) {
    const { nextGaussian } = createRandom(7);
    const readings = createTestReadings(readingCount, (index) => {
      const { northM, eastM } = getOffset(index * intervalSec);
      return {
        timeMs: SESSION_START_MS + index * intervalSec * 1000,
        ...getPositionAt(northM + jitterM * nextGaussian(), eastM + jitterM * nextGaussian()),
      };
    });
    return (await computeStatistics(readings)).distanceM!;
  }

  test.each([1, 10])('is 0 for an hour of GPS jitter at a %i s interval', async (intervalSec) => {
    const walk = { readingCount: 3600 / intervalSec, intervalSec, jitterM: JITTER_M };
    expect(await measureDistanceM(() => ({ northM: 0, eastM: 0 }), walk)).toBe(0);
  });

  test('is within 10% for a straight walk with GPS jitter', async () => {
    const walk = { readingCount: 1000, intervalSec: 1, jitterM: JITTER_M };
    const distanceM = await measureDistanceM((time) => ({ northM: 1.2 * time, eastM: 0 }), walk);
    expect(Math.abs(distanceM / 1200 - 1)).toBeLessThan(0.1);
  });

  test('is within 10% for a back-and-forth survey', async () => {
    const plan = { lineLengthM: 48, lineSpacingM: 2, lineCount: 24 };
    const walk = { readingCount: 1000, intervalSec: 1, jitterM: 1 };
    const distanceM = await measureDistanceM((time) => computeWalkerState(plan, time), walk);
    expect(Math.abs(distanceM / 1200 - 1)).toBeLessThan(0.1);
  });

  test('takes the short way across the antimeridian', async () => {
    const { distanceM } = await computeStatistics(
      createTestReadings(1000, (index) => ({
        lat: 0,
        lon: normalizeSignedAngle(179.99502 + index * 1e-5),
      })),
    );
    expect(Math.abs(distanceM! - 1111)).toBeLessThan(15);
  });
});
