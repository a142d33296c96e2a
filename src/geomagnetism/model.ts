import type { FieldElements, ModelEdition, ModelField, Vector3 } from '../types/geomagnetism';
import { toDegrees } from '../utils/angles';
import { EDITION_NAMES, EDITIONS, type ErrorTable } from './editions';
import { convertToGeocentric, rotateToGeodetic } from './geocentric';
import { createHarmonicSeries, sumHarmonicSeries } from './sphericalHarmonics';

export interface ModelInput {
  edition: ModelEdition;
  /** Geodetic degrees, positive north. */
  lat: number;
  /** Degrees, positive east. */
  lon: number;
  /** Height above the WGS 84 ellipsoid. */
  altKm: number;
  decimalYear: number;
}

const MAX_DECLINATION_UNCERTAINTY_DEG = 180;

const SERIES_BY_EDITION = Object.fromEntries(
  EDITION_NAMES.map((name) => [name, createHarmonicSeries(EDITIONS[name].coefficients)]),
);

/**
 * Evaluates the World Magnetic Model. A `decimalYear` outside the edition's range is extrapolated.
 * At a geographic pole, north is the direction that it has along the meridian `lon`.
 */
export function computeModelField({
  edition,
  lat,
  lon,
  altKm,
  decimalYear,
}: ModelInput): ModelField {
  const { epoch, errorTable } = EDITIONS[edition];
  const point = convertToGeocentric(lat, lon, altKm);
  const { field, rate } = sumHarmonicSeries(SERIES_BY_EDITION[edition], point, decimalYear - epoch);
  const fieldElements = computeFieldElements(rotateToGeodetic(field, point));
  return {
    fieldElements,
    yearlyChange: computeYearlyChange(fieldElements, rotateToGeodetic(rate, point)),
    uncertainty: computeUncertainty(errorTable, fieldElements.h),
  };
}

function computeFieldElements({ x, y, z }: Vector3): FieldElements {
  const h = Math.sqrt(x * x + y * y);
  const f = Math.sqrt(h * h + z * z);
  return { decl: toDegrees(Math.atan2(y, x)), incl: toDegrees(Math.atan2(z, h)), f, h, x, y, z };
}

/** The time derivative of `computeFieldElements`, by the chain rule. */
function computeYearlyChange({ f, h, x, y, z }: FieldElements, rate: Vector3): FieldElements {
  const hRate = (x * rate.x + y * rate.y) / h;
  return {
    decl: toDegrees((x * rate.y - y * rate.x) / (h * h)),
    incl: toDegrees((h * rate.z - z * hRate) / (f * f)),
    f: (h * hRate + z * rate.z) / f,
    h: hRate,
    x: rate.x,
    y: rate.y,
    z: rate.z,
  };
}

function computeUncertainty(errorTable: ErrorTable, horizontalIntensityNt: number): FieldElements {
  const { incl, f, h, x, y, z, declinationOffset, declinationCoefficient } = errorTable;
  const weakFieldError = declinationCoefficient / horizontalIntensityNt;
  const decl = Math.sqrt(declinationOffset * declinationOffset + weakFieldError * weakFieldError);
  return { decl: Math.min(decl, MAX_DECLINATION_UNCERTAINTY_DEG), incl, f, h, x, y, z };
}
