import type { Coordinates } from '../types/location';

/** Narrows a reading or a waypoint to one that was stored with a fix. */
export function hasPosition<Item extends { lat: number | null; lon: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lon !== null;
}
