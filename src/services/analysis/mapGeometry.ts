import type { Coordinates } from '../../types/location';
import type { MapBounds } from '../../types/map';
import { normalizeSignedAngle, toRadians } from '../../utils/angles';
import {
  containsPoint,
  getBoundsCenter,
  getLongitudeOffset,
  getLongitudeSpan,
  intersectsBounds,
  mergeBounds,
  METERS_PER_DEGREE,
} from '../../utils/geo';
import { hasPosition } from '../../utils/hasPosition';
import type { SessionSnapshot, ViewFilter } from './sessionSnapshot';

/** Null when no reading has a position. */
export function getSessionBounds({ summaries }: SessionSnapshot): MapBounds | null {
  return mergeBounds(summaries.flatMap((summary) => summary.bounds ?? []));
}

/** Returns `sessionBounds` itself while the whole track is visible, so that a pan loads nothing. */
export function getAreaToLoad(sessionBounds: MapBounds, visibleBounds: MapBounds): MapBounds {
  const { minLat, minLon, maxLat, maxLon } = sessionBounds;
  const isTrackVisible = [
    { lat: minLat, lon: minLon },
    getBoundsCenter(sessionBounds),
    { lat: maxLat, lon: maxLon },
  ].every((point) => containsPoint(visibleBounds, point));
  return isTrackVisible ? sessionBounds : visibleBounds;
}

/** Passes only readings that have a position. */
export function createAreaFilter(area: MapBounds): ViewFilter {
  return {
    includesChunk: ({ bounds }) => bounds !== null && intersectsBounds(area, bounds),
    includesReading: (reading) => hasPosition(reading) && containsPoint(area, reading),
  };
}

export interface PlanePoint {
  eastM: number;
  northM: number;
}

/** Meters from the southwest corner of an area, true to scale at its middle latitude. */
export interface PlaneProjection {
  widthM: number;
  heightM: number;
  project(coordinates: Coordinates): PlanePoint;
  unproject(point: PlanePoint): Coordinates;
}

export function createPlaneProjection(area: MapBounds): PlaneProjection {
  const metersPerDegreeLon = METERS_PER_DEGREE * Math.cos(toRadians(getBoundsCenter(area).lat));
  return {
    widthM: getLongitudeSpan(area) * metersPerDegreeLon,
    heightM: (area.maxLat - area.minLat) * METERS_PER_DEGREE,
    project: ({ lat, lon }) => ({
      eastM: getLongitudeOffset(area, lon) * metersPerDegreeLon,
      northM: (lat - area.minLat) * METERS_PER_DEGREE,
    }),
    unproject: ({ eastM, northM }) => ({
      lat: area.minLat + northM / METERS_PER_DEGREE,
      lon: normalizeSignedAngle(area.minLon + eastM / metersPerDegreeLon),
    }),
  };
}

/** More than the rows of 1 m cells from pole to pole. */
const MAX_ROW_COUNT = 2 ** 25;

/** Identifies the square cell that holds `point`. `cellSizeM` must be at least 1. */
export function getCellKey({ eastM, northM }: PlanePoint, cellSizeM: number): number {
  return Math.floor(eastM / cellSizeM) * MAX_ROW_COUNT + Math.floor(northM / cellSizeM);
}

export function getCellCenter({ eastM, northM }: PlanePoint, cellSizeM: number): PlanePoint {
  return {
    eastM: (Math.floor(eastM / cellSizeM) + 0.5) * cellSizeM,
    northM: (Math.floor(northM / cellSizeM) + 0.5) * cellSizeM,
  };
}
