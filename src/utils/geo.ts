import type { Coordinates } from '../types/location';
import type { MapBounds } from '../types/map';
import { normalizeBearing, normalizeSignedAngle, toRadians } from './angles';
import { clamp } from './numbers';

const MEAN_EARTH_RADIUS_M = 6_371_008.8;

/** Along a meridian. A degree of longitude is this times the cosine of the latitude. */
export const METERS_PER_DEGREE = (MEAN_EARTH_RADIUS_M * Math.PI) / 180;

export const WORLD_BOUNDS: MapBounds = { minLat: -90, minLon: -180, maxLat: 90, maxLon: 180 };

/** The great-circle distance on a sphere, within 0.6% of the distance on the ellipsoid. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees from the western to the eastern edge, from 0 to 360. */
export function getLongitudeSpan({ minLon, maxLon }: MapBounds): number {
  return minLon <= maxLon ? maxLon - minLon : maxLon - minLon + 360;
}

export function getBoundsCenter(bounds: MapBounds): Coordinates {
  return {
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lon: normalizeSignedAngle(bounds.minLon + getLongitudeSpan(bounds) / 2),
  };
}

/** Takes edges that may lie past ±90° or ±180°, with `minLon ≤ maxLon`, and returns valid bounds. */
export function normalizeBounds({ minLat, minLon, maxLat, maxLon }: MapBounds): MapBounds {
  const isWholeCircle = maxLon - minLon >= 360;
  return {
    minLat: clamp(minLat, -90, 90),
    maxLat: clamp(maxLat, -90, 90),
    minLon: isWholeCircle ? -180 : wrapLongitude(minLon),
    maxLon: isWholeCircle ? 180 : wrapLongitude(maxLon),
  };
}

/** Unlike `normalizeSignedAngle`, keeps +180, which is a valid eastern edge. */
function wrapLongitude(lon: number): number {
  return lon === 180 ? lon : normalizeSignedAngle(lon);
}

function createCenteredBounds(center: Coordinates, latSpan: number, lonSpan: number): MapBounds {
  return normalizeBounds({
    minLat: center.lat - latSpan / 2,
    maxLat: center.lat + latSpan / 2,
    minLon: center.lon - lonSpan / 2,
    maxLon: center.lon + lonSpan / 2,
  });
}

/** A square whose edges are `radiusM` from `center`. */
export function createBoundsAround(center: Coordinates, radiusM: number): MapBounds {
  const latSpan = (2 * radiusM) / METERS_PER_DEGREE;
  return createCenteredBounds(center, latSpan, latSpan / Math.cos(toRadians(center.lat)));
}

/** Multiplies both spans by `factor` about the center. */
export function scaleBounds(bounds: MapBounds, factor: number): MapBounds {
  return createCenteredBounds(
    getBoundsCenter(bounds),
    (bounds.maxLat - bounds.minLat) * factor,
    getLongitudeSpan(bounds) * factor,
  );
}

/** The narrowest bounds that hold every point, or null without points. */
export function computeBounds(points: readonly Coordinates[]): MapBounds | null {
  return mergeBounds(
    points.map(({ lat, lon }) => ({ minLat: lat, minLon: lon, maxLat: lat, maxLon: lon })),
  );
}

/** The narrowest bounds that hold every area, or null without areas. */
export function mergeBounds(areas: readonly MapBounds[]): MapBounds | null {
  if (areas.length === 0) return null;
  const minLat = areas.reduce((lat, area) => Math.min(lat, area.minLat), 90);
  const maxLat = areas.reduce((lat, area) => Math.max(lat, area.maxLat), -90);

  // The result is the complement of the widest range of longitudes that no area covers.
  const ranges = areas.flatMap(splitAtAntimeridian).sort((a, b) => a.minLon - b.minLon);
  let coveredLon = ranges[0].maxLon;
  let widestGap = { width: 0, minLon: -180, maxLon: 180 };
  for (const { minLon, maxLon } of ranges) {
    const width = minLon - coveredLon;
    if (width > widestGap.width) widestGap = { width, minLon, maxLon: coveredLon };
    coveredLon = Math.max(coveredLon, maxLon);
  }

  const antimeridianGapWidth = ranges[0].minLon + 360 - coveredLon;
  return antimeridianGapWidth >= widestGap.width
    ? { minLat, minLon: ranges[0].minLon, maxLat, maxLon: coveredLon }
    : { minLat, minLon: widestGap.minLon, maxLat, maxLon: widestGap.maxLon };
}

function splitAtAntimeridian(bounds: MapBounds): MapBounds[] {
  if (bounds.minLon <= bounds.maxLon) return [bounds];
  return [
    { ...bounds, maxLon: 180 },
    { ...bounds, minLon: -180 },
  ];
}

function containsLongitude({ minLon, maxLon }: MapBounds, lon: number): boolean {
  return minLon <= maxLon ? lon >= minLon && lon <= maxLon : lon >= minLon || lon <= maxLon;
}

/** Edges are inside. */
export function containsPoint(bounds: MapBounds, { lat, lon }: Coordinates): boolean {
  return lat >= bounds.minLat && lat <= bounds.maxLat && containsLongitude(bounds, lon);
}

/** True when the areas overlap or touch. */
export function intersectsBounds(a: MapBounds, b: MapBounds): boolean {
  return (
    a.minLat <= b.maxLat &&
    b.minLat <= a.maxLat &&
    (containsLongitude(a, b.minLon) || containsLongitude(b, a.minLon))
  );
}

/** Degrees east of the western edge of `bounds`, from 0 to 360. */
export function getLongitudeOffset(bounds: MapBounds, lon: number): number {
  return normalizeBearing(lon - bounds.minLon);
}
