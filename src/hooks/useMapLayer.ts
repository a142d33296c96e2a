import { useCallback } from 'react';

import type { Quantity } from '../services/analysis/anomaly';
import { computeColorScale, type ColorScale } from '../services/analysis/colorScale';
import { loadHeatMap, type HeatMapCell } from '../services/analysis/heatMap';
import { loadMapDots, type MapDot } from '../services/analysis/mapDots';
import type { SessionSnapshot, TaskOptions } from '../services/analysis/sessionSnapshot';
import type { MapBounds } from '../types/map';
import { useTask, type TaskState } from './useTask';

/** Medians already reject spikes, so two strong cells are an anomaly that the scale must hold. */
const MAX_TRIMMED_CELL_COUNT = 1;

/** Either the dots or the heat map's cells, with the quantity and the scale that color them. */
export interface MapLayer {
  quantity: Quantity;
  dots: MapDot[];
  cells: HeatMapCell[];
  /** The value of each dot or cell, in nT. */
  values: number[];
  /** Null when the area holds no reading. */
  colorScale: ColorScale | null;
}

interface MapLayerRequest {
  snapshot: SessionSnapshot;
  sessionBounds: MapBounds;
  area: MapBounds;
  quantity: Quantity;
  isHeatMap: boolean;
}

export function useMapLayer(request: MapLayerRequest): TaskState<MapLayer> {
  const { snapshot, sessionBounds, area, quantity, isHeatMap } = request;
  return useTask(
    useCallback(
      async (options: TaskOptions) => {
        const dots = isHeatMap ? [] : await loadMapDots(snapshot, area, quantity, options);
        const cells = isHeatMap
          ? await loadHeatMap(snapshot, { sessionBounds, area }, quantity, options)
          : [];
        const values = [...dots.map((dot) => dot.value), ...cells.map((cell) => cell.median)];
        const ramp = quantity.kind === 'f' ? 'sequential' : 'diverging';
        const maxTrimmedCount = isHeatMap ? MAX_TRIMMED_CELL_COUNT : Infinity;
        const colorScale =
          values.length > 0 ? computeColorScale(values, ramp, maxTrimmedCount) : null;
        return { quantity, dots, cells, values, colorScale };
      },
      [snapshot, sessionBounds, area, quantity, isHeatMap],
    ),
  );
}
