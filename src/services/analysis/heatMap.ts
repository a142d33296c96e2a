import { MAX_MAP_OVERLAY_COUNT } from '../../constants/map';
import type { MapBounds } from '../../types/map';
import { createBoundsAround, mergeBounds } from '../../utils/geo';
import { hasPosition } from '../../utils/hasPosition';
import { clamp } from '../../utils/numbers';
import { computeMedian, computeQuantile } from '../../utils/statistics';
import { getQuantityValue, type Quantity } from './anomaly';
import {
  createAreaFilter,
  createPlaneProjection,
  getCellCenter,
  getCellKey,
  type PlanePoint,
  type PlaneProjection,
} from './mapGeometry';
import {
  loadReadingsInView,
  streamReadingsInView,
  WHOLE_SESSION,
  type SessionSnapshot,
  type TaskOptions,
} from './sessionSnapshot';

/** Ignores the few inaccurate fixes that a receiver gives while it starts. */
const ACCURACY_QUANTILE = 0.9;
/** Leaves the other cells for the edges of the area, which cut through cells. */
const INNER_CELL_COUNT = 0.85 * MAX_MAP_OVERLAY_COUNT;
/** Keeps the cells along a narrow track large enough to see. */
const MAX_CELLS_PER_SIDE = 40;

export interface HeatMapCell {
  id: string;
  bounds: MapBounds;
  sizeM: number;
  /** In nT. */
  median: number;
  readingCount: number;
}

interface Grid {
  cellSizeM: number;
  bins: Map<number, { center: PlanePoint; values: number[] }>;
}

/** Cells smaller than this would show the position error as detail. */
async function loadAccuracyM(snapshot: SessionSnapshot, signal?: AbortSignal): Promise<number> {
  // A short session has too few representative readings to outnumber its first fix.
  const { readings } = await loadReadingsInView(snapshot, WHOLE_SESSION, { signal });
  const accuracies = readings.flatMap((reading) => reading.horizAccM ?? []);
  return accuracies.length === 0 ? 0 : computeQuantile(accuracies, ACCURACY_QUANTILE);
}

/** The smallest allowed size that doubles into the size at which cells can fill `area`. */
function computeInitialCellSizeM(area: MapBounds, accuracyM: number): number {
  const { widthM, heightM } = createPlaneProjection(area);
  const minCellSizeM = Math.max(1, accuracyM, Math.max(widthM, heightM) / MAX_CELLS_PER_SIDE);
  let cellSizeM = Math.sqrt((widthM * heightM) / INNER_CELL_COUNT);
  while (cellSizeM >= 2 * minCellSizeM) cellSizeM /= 2;
  return Math.ceil(Math.max(minCellSizeM, cellSizeM));
}

/** Includes the whole of the cells that the edges of `area` cut through. */
function addCellMargin(area: MapBounds, cellSizeM: number): MapBounds {
  const southwest = createBoundsAround({ lat: area.minLat, lon: area.minLon }, cellSizeM);
  const northeast = createBoundsAround({ lat: area.maxLat, lon: area.maxLon }, cellSizeM);
  return mergeBounds([southwest, area, northeast]) ?? area;
}

function getBinValues({ bins, cellSizeM }: Grid, point: PlanePoint): number[] {
  const key = getCellKey(point, cellSizeM);
  const bin = bins.get(key) ?? { center: getCellCenter(point, cellSizeM), values: [] };
  bins.set(key, bin);
  return bin.values;
}

/** Merges each 2 × 2 block of cells. */
function coarsenGrid(grid: Grid): Grid {
  const coarserGrid: Grid = { cellSizeM: 2 * grid.cellSizeM, bins: new Map() };
  for (const { center, values } of grid.bins.values()) {
    const mergedValues = getBinValues(coarserGrid, center);
    values.forEach((value) => mergedValues.push(value));
  }
  return coarserGrid;
}

function getCellBounds(
  { eastM, northM }: PlanePoint,
  cellSizeM: number,
  { unproject }: PlaneProjection,
): MapBounds {
  const southwest = unproject({ eastM: eastM - cellSizeM / 2, northM: northM - cellSizeM / 2 });
  const northeast = unproject({ eastM: eastM + cellSizeM / 2, northM: northM + cellSizeM / 2 });
  return {
    minLat: southwest.lat,
    minLon: southwest.lon,
    maxLat: clamp(northeast.lat, -90, 90),
    maxLon: northeast.lon,
  };
}

/**
 * Streams the chunks in `area` into at most `MAX_MAP_OVERLAY_COUNT` cells, each with a
 * reading. The grid is anchored to `sessionBounds`, so its cells stay in position during a pan.
 */
export async function loadHeatMap(
  snapshot: SessionSnapshot,
  { sessionBounds, area }: { sessionBounds: MapBounds; area: MapBounds },
  quantity: Quantity,
  options?: TaskOptions,
): Promise<HeatMapCell[]> {
  const projection = createPlaneProjection(sessionBounds);
  const accuracyM = await loadAccuracyM(snapshot, options?.signal);
  const initialCellSizeM = computeInitialCellSizeM(area, accuracyM);
  let grid: Grid = { cellSizeM: initialCellSizeM, bins: new Map() };

  await streamReadingsInView(
    snapshot,
    createAreaFilter(addCellMargin(area, initialCellSizeM)),
    (reading) => {
      const value = getQuantityValue(reading, quantity);
      if (value === null || !hasPosition(reading)) return;
      getBinValues(grid, projection.project(reading)).push(value);
      while (grid.bins.size > MAX_MAP_OVERLAY_COUNT) grid = coarsenGrid(grid);
    },
    options,
  );

  const { cellSizeM, bins } = grid;
  return [...bins].map(([key, { center, values }]) => ({
    id: `${cellSizeM}:${key}`,
    bounds: getCellBounds(center, cellSizeM, projection),
    sizeM: cellSizeM,
    median: computeMedian(values),
    readingCount: values.length,
  }));
}
