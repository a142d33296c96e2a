import { MARKER_GEOMETRY } from '../constants/map';
import type { MapMarker } from '../types/map';
import { projectToScreen, type MapCamera, type ScreenPoint } from './mapCamera';

/** Gives every marker a 44-point target. */
const TAP_RADIUS = 22;

/** The dot or waypoint that a tap selects, or null when none is near. */
export function findNearestMarker(
  camera: MapCamera,
  markers: readonly MapMarker[],
  tap: ScreenPoint,
): MapMarker | null {
  let nearestMarker: MapMarker | null = null;
  let nearestDistance = Infinity;
  for (const marker of markers) {
    if (marker.kind !== 'dot' && marker.kind !== 'waypoint') continue;
    const { x, y } = projectToScreen(camera, marker);
    const centerDistance = Math.hypot(x - tap.x, y - tap.y);
    // A waypoint covers the dots below it, so its distance counts from its edge.
    const distance =
      centerDistance - (marker.kind === 'waypoint' ? MARKER_GEOMETRY.waypointRadius : 0);
    if (centerDistance <= TAP_RADIUS && distance < nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}
