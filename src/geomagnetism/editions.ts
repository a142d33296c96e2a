import wmm2015 from '../../assets/wmm/WMM2015.json';
import wmm2020 from '../../assets/wmm/WMM2020.json';
import wmm2025 from '../../assets/wmm/WMM2025.json';
import type { ModelEdition } from '../types/geomagnetism';

/** The published one-sigma errors, in nT and degrees. */
export interface ErrorTable {
  x: number;
  y: number;
  z: number;
  h: number;
  f: number;
  incl: number;
  declinationOffset: number;
  /** In degrees × nT: the declination's error grows with 1 / H. */
  declinationCoefficient: number;
}

export interface EditionData {
  /** The decimal year at which the coefficients apply. */
  epoch: number;
  /** The accepted calendar dates, inclusive, as `YYYY-MM-DD`. */
  firstDate: string;
  lastDate: string;
  errorTable: ErrorTable;
  /** Rows of `[n, m, g, h, gRate, hRate]`, Schmidt semi-normalized, in nT and nT per year. */
  coefficients: number[][];
}

/** Oldest first. */
export const EDITIONS: Record<ModelEdition, EditionData> = {
  WMM2015: wmm2015,
  WMM2020: wmm2020,
  WMM2025: wmm2025,
};

export const EDITION_NAMES = Object.keys(EDITIONS) as ModelEdition[];

const LATEST_EDITION = EDITION_NAMES[EDITION_NAMES.length - 1];

/** Below this horizontal intensity, a compass and the declination are unreliable. */
export const MIN_RELIABLE_H_NT = 5000;

export function isDeclinationUnreliable(horizontalIntensityNt: number): boolean {
  return horizontalIntensityNt < MIN_RELIABLE_H_NT;
}

/** Returns the edition that accepts `date` (`YYYY-MM-DD`), or null if none does. */
export function findEditionForDate(date: string): ModelEdition | null {
  const edition = EDITION_NAMES.find(
    (name) => EDITIONS[name].firstDate <= date && date <= EDITIONS[name].lastDate,
  );
  return edition ?? null;
}

/** Returns the edition valid on the UTC date of `timeMs`, or the nearest one if none is. */
export function getEditionForTime(timeMs: number): ModelEdition {
  const date = getUtcDate(timeMs);
  return EDITION_NAMES.find((name) => date <= EDITIONS[name].lastDate) ?? LATEST_EDITION;
}

/** True once the latest bundled edition has to be extrapolated. */
export function isModelExpired(timeMs: number): boolean {
  return getUtcDate(timeMs) > EDITIONS[LATEST_EDITION].lastDate;
}

function getUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}
