import type { FieldElements } from '../../src/types/geomagnetism';

export interface Tolerance {
  angleDeg: number;
  intensityNt: number;
}

/** Half of the last digit in NOAA's tables, plus a margin for values that round either way. */
export const TABLE_TOLERANCE: Tolerance = { angleDeg: 0.0051, intensityNt: 0.051 };

/** Returns one entry for each element that differs by more than `tolerance`, or is NaN. */
export function findElementsOutsideTolerance(
  actual: FieldElements,
  expected: FieldElements,
  { angleDeg, intensityNt }: Tolerance = TABLE_TOLERANCE,
) {
  return (['decl', 'incl', 'f', 'h', 'x', 'y', 'z'] as const)
    .filter((element) => {
      const maxDifference = element === 'decl' || element === 'incl' ? angleDeg : intensityNt;
      return !(Math.abs(actual[element] - expected[element]) <= maxDifference);
    })
    .map((element) => ({ element, actual: actual[element], expected: expected[element] }));
}
