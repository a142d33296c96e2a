import { createRandom } from '../../../dev/simulation/random';
import {
  addDipoleField,
  computeWalkDurationSec,
  computeWalkerState,
  type GroundOffset,
} from '../../../dev/simulation/survey';
import { loadHeatMap } from '../../../src/services/analysis/heatMap';
import { computeSessionStatistics } from '../../../src/services/analysis/sessionStatistics';
import type { NewReading } from '../../../src/types/session';
import { normalizeSignedAngle } from '../../../src/utils/angles';
import { findExtremes } from '../../../src/utils/findExtremes';
import {
  computeDistanceM,
  containsPoint,
  createBoundsAround,
  getBoundsCenter,
  getLongitudeSpan,
} from '../../../src/utils/geo';
import { createTestReadings } from '../../support/sessionFixtures';
import { getPositionAt, seedSnapshot, TOTAL_FIELD } from './snapshotFixtures';

async function loadCells(readings: NewReading[]) {
  const { snapshot, sessionBounds } = await seedSnapshot(readings);
  return loadHeatMap(snapshot, { sessionBounds, area: sessionBounds }, TOTAL_FIELD);
}

describe('a back-and-forth survey over a 1,500 nT dipole, with 300 nT of noise and a 2,000 nT offset', () => {
  const PLAN = { lineLengthM: 48, lineSpacingM: 2, lineCount: 24 };
  const AMBIENT_FIELD = { x: 20_000, y: 0, z: 48_000 };
  const MODEL_F = 52_000;
  const DIPOLE = { northM: 29, eastM: 19, depthM: 8, peakNt: 1500 };
  const GPS_NOISE_M = 1;

  function computeDipoleAnomaly(offset: GroundOffset) {
    const { x, y, z } = addDipoleField(AMBIENT_FIELD, DIPOLE, offset);
    return Math.hypot(x, y, z) - MODEL_F;
  }

  // The inclined field moves the peak south of the dipole.
  const meridian = Array.from({ length: 480 }, (_, index) => ({ ...DIPOLE, northM: index / 10 }));
  const truePeak = findExtremes(meridian, computeDipoleAnomaly).max;
  const anomalyScale = 1500 / computeDipoleAnomaly(truePeak);

  async function runSurvey(seed: number) {
    const { nextGaussian } = createRandom(seed);
    const { snapshot, sessionBounds } = await seedSnapshot(
      createTestReadings(Math.floor(computeWalkDurationSec(PLAN)), (elapsedSec) => {
        const offset = computeWalkerState(PLAN, elapsedSec);
        return {
          ...getPositionAt(
            offset.northM + GPS_NOISE_M * nextGaussian(),
            offset.eastM + GPS_NOISE_M * nextGaussian(),
          ),
          f: MODEL_F + anomalyScale * computeDipoleAnomaly(offset) + 300 * nextGaussian() + 2000,
        };
      }),
    );
    const offsetNt = (await computeSessionStatistics(snapshot))!.anomalies!.medianOffsetNt;
    const areas = { sessionBounds, area: sessionBounds };
    const cells = await loadHeatMap(snapshot, areas, { kind: 'anomaly', offsetNt });
    return { offsetNt, strongestCell: findExtremes(cells, (cell) => Math.abs(cell.median)).max };
  }

  test.each([1, 2, 3, 4, 5])(
    'puts the strongest cell within one cell of the true peak (seed %i)',
    async (seed) => {
      const { strongestCell } = await runSurvey(seed);
      const distanceM = computeDistanceM(
        getBoundsCenter(strongestCell.bounds),
        getPositionAt(truePeak.northM, truePeak.eastM),
      );
      expect(strongestCell.sizeM).toBe(4);
      expect(distanceM).toBeLessThanOrEqual(strongestCell.sizeM);
    },
  );

  test('recovers the offset within 100 nT', async () => {
    expect(Math.abs((await runSurvey(1)).offsetNt - 2000)).toBeLessThan(100);
  });
});

test('gives a cell the median of its readings', async () => {
  const fValues = [52_000, 90_000, 52_100];
  const cells = await loadCells(createTestReadings(3, (index) => ({ f: fValues[index] })));
  expect(cells).toMatchObject([{ median: 52_100, readingCount: 3 }]);
});

test('makes cells no smaller than the GPS accuracy', async () => {
  const cells = await loadCells(createTestReadings(100, () => ({ horizAccM: 24.5 })));
  expect(new Set(cells.map((cell) => cell.sizeM))).toEqual(new Set([25]));
});

test("ignores a receiver's inaccurate first fixes in the cell size", async () => {
  const cells = await loadCells(
    createTestReadings(100, (index) => ({ horizAccM: index < 3 ? 65 : 4 })),
  );
  expect(cells[0].sizeM).toBe(4);
});

test('leaves the ground between two lines blank', async () => {
  const cells = await loadCells(
    createTestReadings(80, (index) => getPositionAt(index < 40 ? 0 : 42, index % 40)),
  );
  const isCovered = (northM: number) =>
    cells.some((cell) => containsPoint(cell.bounds, getPositionAt(northM, 10)));
  expect([1, 20, 42].map(isCovered)).toEqual([true, false, true]);
});

describe('a survey of 400 × 400 m', () => {
  const readings = createTestReadings(10_000, (index) =>
    getPositionAt(4 * Math.floor(index / 100), 4 * (index % 100)),
  );

  test('has between 200 and 300 cells', async () => {
    const { length } = await loadCells(readings);
    expect(length).toBeGreaterThan(200);
    expect(length).toBeLessThanOrEqual(300);
  });

  test('counts every reading once', async () => {
    const cells = await loadCells(readings);
    expect(cells.reduce((count, cell) => count + cell.readingCount, 0)).toBe(10_000);
  });

  test('has cells of the GPS accuracy in a zoomed area', async () => {
    const { snapshot, sessionBounds } = await seedSnapshot(readings);
    const area = createBoundsAround(getPositionAt(200, 200), 20);
    const [cell] = await loadHeatMap(snapshot, { sessionBounds, area }, TOTAL_FIELD);
    expect(cell.sizeM).toBe(4);
  });
});

test('keeps the cells of a track across the antimeridian narrow', async () => {
  const cells = await loadCells(
    createTestReadings(100, (index) => ({
      lat: 0,
      lon: normalizeSignedAngle(179.9995 + index * 1e-5),
    })),
  );
  expect(cells).toHaveLength(28);
  expect(Math.max(...cells.map((cell) => getLongitudeSpan(cell.bounds)))).toBeLessThan(1e-4);
});
