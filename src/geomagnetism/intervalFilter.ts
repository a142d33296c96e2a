import type { MeasuredField, Vector3 } from '../types/geomagnetism';
import { computeMean, computeMedian, computeStandardDeviation } from '../utils/statistics';
import { computeMagnitude } from './vector';

const MAX_STANDARD_DEVIATIONS = 3;

export interface FilteredField extends MeasuredField {
  /** The number of samples before outlier rejection. */
  sampleCount: number;
}

/** Drops the values more than 3 standard deviations from the mean. */
function rejectOutliers(values: readonly number[]): number[] {
  const mean = computeMean(values);
  const maxDeviation = MAX_STANDARD_DEVIATIONS * computeStandardDeviation(values);
  return values.filter((value) => Math.abs(value - mean) <= maxDeviation);
}

/**
 * Reduces one interval's north-east-down samples, at least one, to a single field.
 *
 * The filter works on magnitude and dip, not on H and Z. An error in the gravity estimate changes
 * only the dip, whereas independent medians of H and Z would carry it into F.
 */
export function filterInterval(worldFields: readonly Vector3[]): FilteredField {
  const f = computeMedian(rejectOutliers(worldFields.map(computeMagnitude)));
  const dipRadians = computeMedian(rejectOutliers(worldFields.map(({ x, z }) => Math.atan2(z, x))));
  return {
    z: f * Math.sin(dipRadians),
    h: f * Math.cos(dipRadians),
    f,
    sampleCount: worldFields.length,
  };
}
