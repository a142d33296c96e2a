import { MAX_MAP_OVERLAY_COUNT } from '../../constants/map';
import type { Coordinates } from '../../types/location';
import type { MapBounds } from '../../types/map';
import type { Reading } from '../../types/session';
import { findExtremes } from '../../utils/findExtremes';
import { hasPosition } from '../../utils/hasPosition';
import { computeMedian } from '../../utils/statistics';
import { getQuantityValue, type Quantity } from './anomaly';
import {
  createAreaFilter,
  createPlaneProjection,
  getCellCenter,
  getCellKey,
  type PlanePoint,
} from './mapGeometry';
import { loadReadingsInView, type SessionSnapshot, type TaskOptions } from './sessionSnapshot';

/** The minimum and the maximum are added to the one dot of each cell. */
const MAX_CELL_COUNT = MAX_MAP_OVERLAY_COUNT - 2;
const CELL_GROWTH_FACTOR = 1.2;
/** The finest grid has this many cells along the longer side of the area. */
const MAX_CELLS_PER_SIDE = 100;
/** In median absolute deviations: three standard deviations of Gaussian noise. */
const OUTLIER_THRESHOLD = 4.5;

export interface MapDot {
  reading: Reading & Coordinates;
  /** In nT. */
  value: number;
}

type ProjectedDot = MapDot & { point: PlanePoint };

/** Groups the dots by the finest grid that has at most `MAX_CELL_COUNT` occupied cells. */
function groupByGrid(
  dots: ProjectedDot[],
  cellSizeM: number,
): { cells: ProjectedDot[][]; cellSizeM: number } {
  const cells = new Map<number, ProjectedDot[]>();
  for (const dot of dots) {
    const key = getCellKey(dot.point, cellSizeM);
    const cell = cells.get(key);
    if (cell) cell.push(dot);
    else cells.set(key, [dot]);
    if (cells.size > MAX_CELL_COUNT) return groupByGrid(dots, cellSizeM * CELL_GROWTH_FACTOR);
  }
  return { cells: [...cells.values()], cellSizeM };
}

function findCentralDot(cell: ProjectedDot[], cellSizeM: number): ProjectedDot {
  const center = getCellCenter(cell[0].point, cellSizeM);
  return findExtremes(cell, ({ point }) =>
    Math.hypot(point.eastM - center.eastM, point.northM - center.northM),
  ).min;
}

/**
 * Keeps one dot per grid cell: an outlier if the cell has one, and otherwise the most central dot.
 * Always keeping a cell's most extreme dot would draw the noise as a pattern.
 */
function thinDots(dots: MapDot[], area: MapBounds): MapDot[] {
  const { project, widthM, heightM } = createPlaneProjection(area);
  const projectedDots = dots.map(({ reading, value }) => ({
    reading,
    value,
    point: project(reading),
  }));
  const median = computeMedian(dots.map((dot) => dot.value));
  const getDeviation = (dot: MapDot): number => Math.abs(dot.value - median);
  const outlierDeviation = OUTLIER_THRESHOLD * computeMedian(dots.map(getDeviation));

  const minCellSizeM = Math.max(1, Math.max(widthM, heightM) / MAX_CELLS_PER_SIDE);
  const grid = groupByGrid(projectedDots, minCellSizeM);
  const cellDots = grid.cells.map((cell) => {
    const strongestDot = findExtremes(cell, getDeviation).max;
    const isOutlier = getDeviation(strongestDot) > outlierDeviation;
    return isOutlier ? strongestDot : findCentralDot(cell, grid.cellSizeM);
  });
  const { min, max } = findExtremes(projectedDots, (dot) => dot.value);
  // A map draws later dots on top.
  return [...new Set([...cellDots, min, max])].sort((a, b) => getDeviation(a) - getDeviation(b));
}

/** Returns at most `MAX_MAP_OVERLAY_COUNT` real readings in `area`, evenly spread, with the extremes. */
export async function loadMapDots(
  snapshot: SessionSnapshot,
  area: MapBounds,
  quantity: Quantity,
  options?: TaskOptions,
): Promise<MapDot[]> {
  const { readings } = await loadReadingsInView(snapshot, createAreaFilter(area), options);
  const dots: MapDot[] = [];
  for (const reading of readings.filter(hasPosition)) {
    const value = getQuantityValue(reading, quantity);
    if (value !== null) dots.push({ reading, value });
  }
  return dots.length > MAX_MAP_OVERLAY_COUNT ? thinDots(dots, area) : dots;
}
