import { EDITION_NAMES, EDITIONS } from '../../src/geomagnetism/editions';
import { computeModelField } from '../../src/geomagnetism/model';
import type { FieldElements } from '../../src/types/geomagnetism';
import {
  findElementsOutsideTolerance,
  TABLE_TOLERANCE,
} from '../support/findElementsOutsideTolerance';
import { readReferenceCsv, readReferenceFile } from './referenceData';

// The WMM2020 tables print the angular rates with less precision than the others.
const TABLES = [
  { name: 'WMM2015', edition: 'WMM2015', rowCount: 12, angularRateTolerance: 0.0051 },
  { name: 'WMM2020', edition: 'WMM2020', rowCount: 12, angularRateTolerance: 0.006 },
  { name: 'WMM2020-100', edition: 'WMM2020', rowCount: 100, angularRateTolerance: 0.051 },
  { name: 'WMM2025', edition: 'WMM2025', rowCount: 12, angularRateTolerance: 0.0051 },
  { name: 'WMM2025-100', edition: 'WMM2025', rowCount: 100, angularRateTolerance: 0.0051 },
] as const;

function readElements(row: Record<string, number>, columnSuffix: '' | '_dot'): FieldElements {
  const [decl, incl, f, h, x, y, z] = ['decl', 'incl', 'f', 'h', 'x', 'y', 'z'].map(
    (element) => row[element + columnSuffix],
  );
  return { decl, incl, f, h, x, y, z };
}

describe.each(TABLES)(
  'official table $name',
  ({ name, edition, rowCount, angularRateTolerance }) => {
    const cases = readReferenceCsv(`wmm/test-values-${name}.csv`).map((row) => {
      const { lat, lon, alt_km: altKm, decimal_year: decimalYear } = row;
      return { row, actual: computeModelField({ edition, lat, lon, altKm, decimalYear }) };
    });

    it('has every row', () => {
      expect(cases).toHaveLength(rowCount);
    });

    it('matches in all seven elements', () => {
      const mismatches = cases.flatMap(({ row, actual }) =>
        findElementsOutsideTolerance(actual.fieldElements, readElements(row, '')),
      );

      expect(mismatches).toEqual([]);
    });

    it('matches in all seven yearly changes', () => {
      const tolerance = { ...TABLE_TOLERANCE, angleDeg: angularRateTolerance };

      const mismatches = cases.flatMap(({ row, actual }) =>
        findElementsOutsideTolerance(actual.yearlyChange, readElements(row, '_dot'), tolerance),
      );

      expect(mismatches).toEqual([]);
    });
  },
);

it.each(EDITION_NAMES)('bundles the published coefficients of %s', (edition) => {
  // One header line precedes the 90 rows. Adding 0 turns the file's −0.0 into JSON's 0.
  const publishedRows = readReferenceFile(`wmm/${edition}.COF`)
    .split('\n')
    .slice(1, 91)
    .map((line) => line.trim().split(/\s+/))
    .map((cells) => cells.map((cell) => Number(cell) + 0));

  expect(EDITIONS[edition].coefficients).toEqual(publishedRows);
});
