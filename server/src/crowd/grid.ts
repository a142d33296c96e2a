import { MAX_CROWD_POINT_COUNT, type CrowdQuery } from '@isogon/contract';

// A grid's rows count north from 90° S and its columns east from 180° W. A cell's index is
// row × column count + column. Sizes are in grid units, which keeps the arithmetic exact.

export const UNITS_PER_DEGREE = 100;
export const WORLD_HEIGHT_UNITS = 180 * UNITS_PER_DEGREE;
export const WORLD_WIDTH_UNITS = 360 * UNITS_PER_DEGREE;

/**
 * From 0.01° (about 1 km), below which a cell could reveal where a contributor lives, to 10°, at
 * which the whole world is 648 cells. Each size divides 180°. A change needs a migration that
 * rebuilds `crowd_cells`.
 */
export const CELL_SIZES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

export interface CellSelection {
  cellSize: number;
  cellIndexes: number[];
}

interface CellRange {
  cellSize: number;
  firstRow: number;
  rowCount: number;
  firstColumn: number;
  columnCount: number;
}

/** Returns the cells that overlap `bounds`, in the finest grid where they fit in one response. */
export function selectCells(bounds: CrowdQuery): CellSelection {
  const ranges = CELL_SIZES.map((cellSize) => computeCellRange(bounds, cellSize));
  const { cellSize, firstRow, rowCount, firstColumn, columnCount } = ranges.filter(
    (range) => range.rowCount * range.columnCount <= MAX_CROWD_POINT_COUNT,
  )[0];

  const worldColumnCount = WORLD_WIDTH_UNITS / cellSize;
  const cellIndexes: number[] = [];
  for (let row = firstRow; row < firstRow + rowCount; row++) {
    for (let column = firstColumn; column < firstColumn + columnCount; column++) {
      cellIndexes.push(row * worldColumnCount + (column % worldColumnCount));
    }
  }
  return { cellSize, cellIndexes };
}

export function computeCellCenter(
  cellSize: number,
  cellIndex: number,
): { lat: number; lon: number } {
  const worldColumnCount = WORLD_WIDTH_UNITS / cellSize;
  const row = Math.floor(cellIndex / worldColumnCount);
  const column = cellIndex % worldColumnCount;
  return {
    lat: ((row + 0.5) * cellSize - WORLD_HEIGHT_UNITS / 2) / UNITS_PER_DEGREE,
    lon: ((column + 0.5) * cellSize - WORLD_WIDTH_UNITS / 2) / UNITS_PER_DEGREE,
  };
}

function computeCellRange(bounds: CrowdQuery, cellSize: number): CellRange {
  // The North Pole belongs to the last row, and 180° E to the last column.
  const computeRow = (lat: number): number =>
    Math.floor(Math.min((lat + 90) * UNITS_PER_DEGREE, WORLD_HEIGHT_UNITS - 1) / cellSize);
  const computeColumn = (lon: number): number =>
    Math.floor(Math.min((lon + 180) * UNITS_PER_DEGREE, WORLD_WIDTH_UNITS - 1) / cellSize);

  const worldColumnCount = WORLD_WIDTH_UNITS / cellSize;
  const firstRow = computeRow(bounds.minLat);
  const firstColumn = computeColumn(bounds.minLon);
  const crossesAntimeridian = bounds.minLon > bounds.maxLon;
  const lastColumn = computeColumn(bounds.maxLon) + (crossesAntimeridian ? worldColumnCount : 0);
  return {
    cellSize,
    firstRow,
    rowCount: computeRow(bounds.maxLat) - firstRow + 1,
    firstColumn,
    columnCount: Math.min(lastColumn - firstColumn + 1, worldColumnCount),
  };
}
