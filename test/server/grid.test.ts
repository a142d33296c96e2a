import { MAX_CROWD_POINT_COUNT, type CrowdQuery } from '@isogon/contract';
import * as fc from 'fast-check';

import { computeCellCenter, selectCells, UNITS_PER_DEGREE } from '../../server/src/crowd/grid';
import { normalizeSignedAngle } from '../../src/utils/angles';
import { getBoundsCenter } from '../../src/utils/geo';

const SPANS = [0, 0.003, 0.3, 7, 100, 179, 359.999];

const boundsArbitrary = fc
  .record({
    minLat: fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000),
    minLon: fc.integer({ min: -180_000, max: 179_999 }).map((value) => value / 1000),
    latSpan: fc.constantFrom(...SPANS),
    lonSpan: fc.constantFrom(...SPANS),
  })
  .map(({ minLat, minLon, latSpan, lonSpan }) => ({
    minLat,
    minLon,
    maxLat: Math.min(90, minLat + latSpan),
    maxLon: normalizeSignedAngle(minLon + lonSpan),
  }));

function assertForAnyBounds(predicate: (bounds: CrowdQuery) => boolean) {
  fc.assert(fc.property(boundsArbitrary, predicate), { seed: 1, numRuns: 500 });
}

it('selects no more cells than a response holds', () => {
  assertForAnyBounds((bounds) => selectCells(bounds).cellIndexes.length <= MAX_CROWD_POINT_COUNT);
});

it('selects no cell twice', () => {
  assertForAnyBounds((bounds) => {
    const { cellIndexes } = selectCells(bounds);
    return new Set(cellIndexes).size === cellIndexes.length;
  });
});

it('covers the center and the corners of the area', () => {
  assertForAnyBounds((bounds) => {
    const { cellSize, cellIndexes } = selectCells(bounds);
    const centers = cellIndexes.map((cellIndex) => computeCellCenter(cellSize, cellIndex));
    const maxOffset = cellSize / UNITS_PER_DEGREE / 2 + 1e-9;
    return [
      getBoundsCenter(bounds),
      { lat: bounds.minLat, lon: bounds.minLon },
      { lat: bounds.maxLat, lon: bounds.maxLon },
    ].every(({ lat, lon }) =>
      centers.some(
        (center) =>
          Math.abs(center.lat - lat) <= maxOffset && Math.abs(center.lon - lon) <= maxOffset,
      ),
    );
  });
});
