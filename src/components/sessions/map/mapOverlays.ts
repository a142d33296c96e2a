import type { MapLayer } from '../../../hooks/useMapLayer';
import { getScaleColor } from '../../../services/analysis/colorScale';
import type { MapDot } from '../../../services/analysis/mapDots';
import type { Coordinates } from '../../../types/location';
import type { MapCell, MapMarker } from '../../../types/map';
import type { Waypoint } from '../../../types/session';
import { hasPosition } from '../../../utils/hasPosition';

export function getDotId({ reading }: MapDot): string {
  return `reading-${reading.sequence}`;
}

export function createDotMarkers({ dots, colorScale }: MapLayer): MapMarker[] {
  if (!colorScale) return [];
  return dots.map((dot) => ({
    id: getDotId(dot),
    kind: 'dot',
    lat: dot.reading.lat,
    lon: dot.reading.lon,
    color: getScaleColor(colorScale, dot.value),
  }));
}

export function createCells({ cells, colorScale }: MapLayer): MapCell[] {
  if (!colorScale) return [];
  return cells.map(({ id, bounds, median }) => ({
    id,
    bounds,
    color: getScaleColor(colorScale, median),
  }));
}

export function createWaypointMarkers(waypoints: Waypoint[]): MapMarker[] {
  return waypoints
    .filter(hasPosition)
    .map(({ id, lat, lon }) => ({ id, kind: 'waypoint', lat, lon }));
}

export function createSelectionMarker({ lat, lon }: Coordinates): MapMarker {
  return { id: 'selection', kind: 'selection', lat, lon };
}
