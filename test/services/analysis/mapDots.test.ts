import { createRandom } from '../../../dev/simulation/random';
import { loadMapDots } from '../../../src/services/analysis/mapDots';
import type { NewReading } from '../../../src/types/session';
import { normalizeSignedAngle } from '../../../src/utils/angles';
import { createBoundsAround } from '../../../src/utils/geo';
import { createTestReadings, NO_POSITION } from '../../support/sessionFixtures';
import { getPositionAt, seedSnapshot, TOTAL_FIELD } from './snapshotFixtures';

async function loadDots(readings: NewReading[]) {
  const { snapshot, sessionBounds } = await seedSnapshot(readings);
  return loadMapDots(snapshot, sessionBounds, TOTAL_FIELD);
}

/** A grid of 50 × 50 readings, 2 m apart, with 100 nT of noise. */
function createGridReadings(fBySequence: Record<number, number> = {}) {
  const { nextGaussian } = createRandom(1);
  return createTestReadings(2500, (index) => ({
    ...getPositionAt(2 * Math.floor(index / 50), 2 * (index % 50)),
    f: fBySequence[index] ?? 52_000 + 100 * nextGaussian(),
  }));
}

test('leaves readings without a position off the map', async () => {
  const dots = await loadDots(createTestReadings(4, (index) => (index === 1 ? NO_POSITION : {})));
  expect(dots.map((dot) => dot.reading.sequence)).toEqual([0, 2, 3]);
});

test('thins a dense survey to between 200 and 300 dots', async () => {
  const { length } = await loadDots(createGridReadings());
  expect(length).toBeGreaterThan(200);
  expect(length).toBeLessThanOrEqual(300);
});

test('keeps a minimum and a maximum that lie side by side', async () => {
  const dots = await loadDots(createGridReadings({ 1000: 45_000, 1001: 58_000 }));
  expect(dots.map((dot) => dot.value)).toEqual(expect.arrayContaining([45_000, 58_000]));
});

test('keeps an outlier that is not the strongest', async () => {
  const dots = await loadDots(createGridReadings({ 300: 58_000, 2100: 53_000 }));
  expect(dots.map((dot) => dot.value)).toContain(53_000);
});

test('spends no more dots on a long stop than on the rest of the track', async () => {
  const dots = await loadDots(
    createTestReadings(3000, (index) => getPositionAt(Math.max(0, index - 2000), 0)),
  );
  expect(dots.filter((dot) => dot.reading.sequence <= 2000).length).toBeLessThanOrEqual(3);
});

test('spreads dots on both sides of the antimeridian', async () => {
  const dots = await loadDots(
    createTestReadings(1000, (index) => ({
      lat: 0,
      lon: normalizeSignedAngle(179.995 + index * 1e-5),
    })),
  );
  const westernCount = dots.filter((dot) => dot.reading.lon < 0).length;
  expect(westernCount / dots.length).toBeCloseTo(0.5, 1);
  expect(dots.length).toBeGreaterThan(90);
});

describe('a large session', () => {
  const seedLargeSnapshot = () =>
    seedSnapshot(createTestReadings(20_000, (index) => getPositionAt(index, 0)));

  test('loads no chunk for the whole map', async () => {
    const { snapshot, sessionBounds, listChunkReads } = await seedLargeSnapshot();
    expect(await listChunkReads(() => loadMapDots(snapshot, sessionBounds, TOTAL_FIELD))).toEqual(
      [],
    );
  });

  test('loads only the chunks in a zoomed area', async () => {
    const { snapshot, listChunkReads } = await seedLargeSnapshot();
    const area = createBoundsAround(getPositionAt(7500, 0), 100);
    expect(await listChunkReads(() => loadMapDots(snapshot, area, TOTAL_FIELD))).toEqual([7]);
  });
});
