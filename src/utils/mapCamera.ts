import type { Coordinates } from '../types/location';
import type { MapBounds } from '../types/map';
import { normalizeSignedAngle, toDegrees, toRadians } from './angles';
import { getBoundsCenter, getLongitudeSpan, normalizeBounds } from './geo';
import { clamp } from './numbers';

/** The Mercator projection puts the poles at infinity. */
const MAX_LATITUDE = 89.999;
/** About 2 cm a point at the equator. */
const MAX_SCALE = 5_000_000;

/** In points, from the top left corner of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** A north-up view in the Mercator projection, which Google's map also uses. */
export interface MapCamera extends ViewportSize {
  center: Coordinates;
  /** Points per degree of longitude. */
  scale: number;
}

/** Mercator northing, in degrees of longitude. */
export function toNorthing(lat: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)))));
}

function toLatitude(northing: number): number {
  const lat = toDegrees(Math.atan(Math.sinh(toRadians(northing))));
  return clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

/** At the smallest scale the world fills the width, so that no point appears twice. */
function clampScale(scale: number, { width }: ViewportSize): number {
  return clamp(scale, width / 360, MAX_SCALE);
}

/** The closest view that shows all of `bounds`. */
export function fitCamera(bounds: MapBounds, { width, height }: ViewportSize): MapCamera {
  const south = toNorthing(bounds.minLat);
  const north = toNorthing(bounds.maxLat);
  const scale = Math.min(width / getLongitudeSpan(bounds), height / (north - south));
  return {
    width,
    height,
    center: { lat: toLatitude((south + north) / 2), lon: getBoundsCenter(bounds).lon },
    scale: clampScale(scale, { width, height }),
  };
}

/** Takes the shorter way from the center, across the antimeridian if need be. */
export function projectToScreen(camera: MapCamera, { lat, lon }: Coordinates): ScreenPoint {
  const { center, scale, width, height } = camera;
  return {
    x: width / 2 + normalizeSignedAngle(lon - center.lon) * scale,
    y: height / 2 - (toNorthing(lat) - toNorthing(center.lat)) * scale,
  };
}

export function projectToCoordinates(camera: MapCamera, { x, y }: ScreenPoint): Coordinates {
  const { center, scale, width, height } = camera;
  return {
    lat: toLatitude(toNorthing(center.lat) - (y - height / 2) / scale),
    lon: normalizeSignedAngle(center.lon + (x - width / 2) / scale),
  };
}

export function getVisibleBounds(camera: MapCamera): MapBounds {
  const { center, scale, width, height } = camera;
  const isWholeWorld = scale <= width / 360;
  const halfLonSpan = width / 2 / scale;
  return normalizeBounds({
    minLat: projectToCoordinates(camera, { x: 0, y: height }).lat,
    maxLat: projectToCoordinates(camera, { x: 0, y: 0 }).lat,
    minLon: isWholeWorld ? -180 : center.lon - halfLonSpan,
    maxLon: isWholeWorld ? 180 : center.lon + halfLonSpan,
  });
}

/** Moves the map's content by `offset`. */
export function panCamera(camera: MapCamera, offset: ScreenPoint): MapCamera {
  const newCenter = { x: camera.width / 2 - offset.x, y: camera.height / 2 - offset.y };
  return { ...camera, center: projectToCoordinates(camera, newCenter) };
}

/** Keeps the position under `focus` in place. */
export function zoomCamera(camera: MapCamera, factor: number, focus: ScreenPoint): MapCamera {
  const scale = clampScale(camera.scale * factor, camera);
  const focusShift = 1 - scale / camera.scale;
  return panCamera(
    { ...camera, scale },
    {
      x: (focus.x - camera.width / 2) * focusShift,
      y: (focus.y - camera.height / 2) * focusShift,
    },
  );
}
