import type { ModelField } from '../types/geomagnetism';
import { convertTimeToDecimalYear } from './decimalYear';
import { getEditionForTime } from './editions';
import { computeModelField } from './model';

const METERS_PER_KM = 1000;

export interface ModelPosition {
  lat: number;
  lon: number;
  /** Null counts as 0. Each kilometer of error moves F by about 25 nT, or 0.05%. */
  altM: number | null;
}

/** Evaluates the edition that is valid at `timeMs`; after the latest one ends, extrapolates it. */
export function computeCurrentModelField(
  { lat, lon, altM }: ModelPosition,
  timeMs: number,
): ModelField {
  return computeModelField({
    edition: getEditionForTime(timeMs),
    lat,
    lon,
    altKm: (altM ?? 0) / METERS_PER_KM,
    decimalYear: convertTimeToDecimalYear(timeMs),
  });
}
