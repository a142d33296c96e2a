import type { CrowdPoint } from '@isogon/contract';

import { MAX_MAP_OVERLAY_COUNT } from '../../constants/map';
import { computeBounds } from '../../utils/geo';
import { fitCamera, projectToScreen } from '../../utils/mapCamera';

/** Leaves room for the selection ring and the user's position. */
export const MAX_CROWD_DOT_COUNT = MAX_MAP_OVERLAY_COUNT - 2;

/** The points are laid out in a square of this size, on a grid that starts with cells of size 1. */
const LAYOUT_SIZE = { width: 100, height: 100 };
const CELL_GROWTH_FACTOR = 1.1;

/**
 * Keeps the first point of each cell of the finest grid that fits the marker limit. Dense regions
 * lose points and isolated ones stay, and every dot shows values that the server sent.
 */
export function thinCrowdPoints(points: CrowdPoint[]): CrowdPoint[] {
  const bounds = computeBounds(points);
  if (!bounds) return [];
  const camera = fitCamera(bounds, LAYOUT_SIZE);

  let keptPoints = points;
  for (let cellSize = 1; keptPoints.length > MAX_CROWD_DOT_COUNT; cellSize *= CELL_GROWTH_FACTOR) {
    const pointsByCell = new Map<string, CrowdPoint>();
    for (const point of points) {
      const { x, y } = projectToScreen(camera, point);
      const key = `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`;
      if (!pointsByCell.has(key)) pointsByCell.set(key, point);
    }
    keptPoints = [...pointsByCell.values()];
  }
  return keptPoints;
}
