import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { CELL_OPACITY } from '../../constants/map';
import type { MapCell, MapMarker, RampColor } from '../../types/map';
import type { Theme } from '../../types/theme';
import { getRampColor } from '../../utils/colorRamps';
import { containsPoint, getLongitudeSpan, intersectsBounds, scaleBounds } from '../../utils/geo';
import { getVisibleBounds, projectToScreen, type MapCamera } from '../../utils/mapCamera';
import { createSymbolPaths, DOT_OUTLINE_WIDTH, DOT_RADIUS } from '../../utils/markerSymbols';

/** Keeps a marker whose center has just left the view. */
const DRAWN_AREA_SCALE = 1.2;

interface OverlayLayerProps {
  camera: MapCamera;
  markers: MapMarker[];
  cells: MapCell[];
  theme: Theme;
}

interface Shape {
  color: RampColor;
  path: string;
}

/** Cells, then dots, then symbols. */
export function OverlayLayer({ camera, markers, cells, theme }: OverlayLayerProps): ReactElement {
  const drawnBounds = scaleBounds(getVisibleBounds(camera), DRAWN_AREA_SCALE);
  const drawnMarkers = markers.filter((marker) => containsPoint(drawnBounds, marker));
  const cellShapes = cells
    .filter((cell) => intersectsBounds(drawnBounds, cell.bounds))
    .map((cell) => createCellShape(camera, cell));
  const dotShapes = drawnMarkers
    .filter((marker) => marker.kind === 'dot')
    .map((dot): Shape => {
      const { x, y } = projectToScreen(camera, dot);
      // A round line cap draws the dot.
      return { color: dot.color, path: `M${x.toFixed(1)} ${y.toFixed(1)}h0.01` };
    });

  return (
    <>
      {joinPathsByColor(cellShapes, theme).map(([color, path]) => (
        <Path key={color} d={path} fill={color} fillOpacity={CELL_OPACITY} />
      ))}
      {joinPathsByColor(dotShapes, theme).map(([color, path]) => (
        <G key={color} fill="none" strokeLinecap="round">
          <Path d={path} stroke={theme.colors.secondary} strokeWidth={2 * DOT_RADIUS} />
          <Path d={path} stroke={color} strokeWidth={2 * (DOT_RADIUS - DOT_OUTLINE_WIDTH)} />
        </G>
      ))}
      {drawnMarkers.map((marker) => {
        if (marker.kind === 'dot') return null;
        const { x, y } = projectToScreen(camera, marker);
        return (
          <G key={marker.id} transform={`translate(${x} ${y})`}>
            {createSymbolPaths(marker.kind, theme).map((path, index) => (
              <Path key={index} {...path} />
            ))}
          </G>
        );
      })}
    </>
  );
}

function createCellShape(camera: MapCamera, { bounds, color }: MapCell): Shape {
  const topLeft = projectToScreen(camera, { lat: bounds.maxLat, lon: bounds.minLon });
  const bottom = projectToScreen(camera, { lat: bounds.minLat, lon: bounds.minLon }).y;
  const width = getLongitudeSpan(bounds) * camera.scale;
  return { color, path: `M${topLeft.x} ${topLeft.y}h${width}V${bottom}h${-width}z` };
}

/**
 * One native view for each color, not for each shape, keeps a drag smooth. The ends of the ramp
 * come last, so that ordinary values never cover an anomaly.
 */
function joinPathsByColor(shapes: Shape[], theme: Theme): [color: string, path: string][] {
  const getExtremity = ({ color }: Shape): number => Math.abs(color.fraction - 0.5);
  const paths = new Map<string, string>();
  for (const shape of [...shapes].sort((a, b) => getExtremity(a) - getExtremity(b))) {
    const color = getRampColor(shape.color, theme.name);
    paths.set(color, (paths.get(color) ?? '') + shape.path);
  }
  return [...paths];
}
