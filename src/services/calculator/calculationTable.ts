import { isDeclinationUnreliable } from '../../geomagnetism/editions';
import type { Calculation } from '../../types/calculation';
import { roundTo } from '../../utils/numbers';

const ANGLE = { unit: 'deg', fractionDigits: 3 };
const INTENSITY = { unit: 'nT', fractionDigits: 1 };

const ELEMENTS = [
  { key: 'decl', symbol: 'D', ...ANGLE },
  { key: 'incl', symbol: 'I', ...ANGLE },
  { key: 'f', symbol: 'F', ...INTENSITY },
  { key: 'h', symbol: 'H', ...INTENSITY },
  { key: 'x', symbol: 'X', ...INTENSITY },
  { key: 'y', symbol: 'Y', ...INTENSITY },
  { key: 'z', symbol: 'Z', ...INTENSITY },
] as const;

const HEADER = [
  'edition',
  'date',
  'lat',
  'lon',
  'alt_km',
  'element',
  'unit',
  'value',
  'uncertainty',
  'change_per_year',
  'warning',
];

export interface CalculationTable {
  fileBaseName: string;
  header: string[];
  rows: (string | number | null)[][];
}

/** One row for each element. Every row repeats the input, so that exports can be concatenated. */
export function createCalculationTable(calculation: Calculation): CalculationTable {
  const { edition, date, lat, lon, altKm, fieldElements, uncertainty, yearlyChange } = calculation;
  const rows = ELEMENTS.map(({ key, symbol, unit, fractionDigits }) => [
    edition,
    date,
    lat,
    lon,
    altKm,
    symbol,
    unit,
    roundTo(fieldElements[key], fractionDigits),
    roundTo(uncertainty[key], fractionDigits),
    roundTo(yearlyChange[key], fractionDigits),
    key === 'decl' && isDeclinationUnreliable(fieldElements.h) ? 'unreliable' : null,
  ]);
  return { fileBaseName: `isogon-${edition}-${date}`, header: HEADER, rows };
}
