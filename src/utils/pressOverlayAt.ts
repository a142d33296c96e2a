import type { Coordinates } from '../types/location';
import type { MapMarker, MapViewProps } from '../types/map';
import { containsPoint } from './geo';
import { projectToScreen, type MapCamera } from './mapCamera';
import { SYMBOL_RADIUS } from './markerSymbols';

/** Gives every marker a 44-point target. */
const TAP_RADIUS = 22;

type Overlays = Pick<MapViewProps, 'markers' | 'cells' | 'onMarkerPress' | 'onCellPress'>;

/** Presses the dot or waypoint nearest to a tap, or else the cell under it. */
export function pressOverlayAt(tap: Coordinates, camera: MapCamera, overlays: Overlays): void {
  const marker = findNearestMarker(tap, camera, overlays.markers);
  const cell = overlays.cells.find(({ bounds }) => containsPoint(bounds, tap));
  if (marker) overlays.onMarkerPress(marker.id);
  else if (cell) overlays.onCellPress(cell.id);
}

function findNearestMarker(
  tap: Coordinates,
  camera: MapCamera,
  markers: MapMarker[],
): MapMarker | null {
  const tapPoint = projectToScreen(camera, tap);
  let nearestMarker: MapMarker | null = null;
  let nearestDistance = Infinity;
  for (const marker of markers) {
    if (marker.kind !== 'dot' && marker.kind !== 'waypoint') continue;
    const { x, y } = projectToScreen(camera, marker);
    const centerDistance = Math.hypot(x - tapPoint.x, y - tapPoint.y);
    // A waypoint covers the dots below it, so its distance counts from its edge.
    const distance = centerDistance - (marker.kind === 'waypoint' ? SYMBOL_RADIUS : 0);
    if (centerDistance <= TAP_RADIUS && distance < nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}
