import type { Vector3 } from '../types/geomagnetism';
import { toRadians } from '../utils/angles';

const WGS84_SEMI_MAJOR_AXIS_KM = 6378.137;
const WGS84_FLATTENING = 1 / 298.257223563;
const WGS84_ECCENTRICITY_SQUARED = WGS84_FLATTENING * (2 - WGS84_FLATTENING);

/** A point in spherical coordinates about the Earth's center, with angles as sines and cosines. */
export interface GeocentricPoint {
  radiusKm: number;
  sinLat: number;
  cosLat: number;
  sinLon: number;
  cosLon: number;
  /** The tilt is the geocentric latitude minus the geodetic latitude. */
  sinTilt: number;
  cosTilt: number;
}

/** Takes geodetic degrees and the height above the WGS 84 ellipsoid. */
export function convertToGeocentric(lat: number, lon: number, altKm: number): GeocentricPoint {
  const latRadians = toRadians(lat);
  const lonRadians = toRadians(lon);
  const sinGeodeticLat = Math.sin(latRadians);
  const cosGeodeticLat = Math.cos(latRadians);

  const primeVerticalRadiusKm =
    WGS84_SEMI_MAJOR_AXIS_KM /
    Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinGeodeticLat * sinGeodeticLat);
  const axisDistanceKm = (primeVerticalRadiusKm + altKm) * cosGeodeticLat;
  const equatorDistanceKm =
    (primeVerticalRadiusKm * (1 - WGS84_ECCENTRICITY_SQUARED) + altKm) * sinGeodeticLat;
  const radiusKm = Math.sqrt(
    axisDistanceKm * axisDistanceKm + equatorDistanceKm * equatorDistanceKm,
  );
  const sinLat = equatorDistanceKm / radiusKm;
  const cosLat = axisDistanceKm / radiusKm;

  return {
    radiusKm,
    sinLat,
    cosLat,
    sinLon: Math.sin(lonRadians),
    cosLon: Math.cos(lonRadians),
    sinTilt: sinLat * cosGeodeticLat - cosLat * sinGeodeticLat,
    cosTilt: cosLat * cosGeodeticLat + sinLat * sinGeodeticLat,
  };
}

/** Rotates a north-east-down vector from the sphere's vertical to the ellipsoid's. */
export function rotateToGeodetic({ x, y, z }: Vector3, point: GeocentricPoint): Vector3 {
  return {
    x: x * point.cosTilt - z * point.sinTilt,
    y,
    z: x * point.sinTilt + z * point.cosTilt,
  };
}
