import { computeMedian, computeStandardDeviation } from '../utils/statistics';

const MAX_NOISE_PCT = 1;
const MAX_ORIENTATION_VARIATION_PCT = 2;

/** With fewer samples, noise in a region's median would pass for a variation with orientation. */
export const MIN_REGION_SAMPLE_COUNT = 10;
/** Of 12. Any 10 regions include four opposite pairs, so a bias shows whichever way it points. */
export const MIN_COVERED_REGION_COUNT = 10;

export interface SensorMetric {
  valueNt: number;
  /** In percent of F. */
  valuePct: number;
  limitPct: number;
  /** `unknown`: within the limit so far, but over too few directions to tell. */
  outcome: 'passed' | 'failed' | 'unknown';
}

export interface SensorAssessment {
  verdict: 'passed' | 'failed' | 'incomplete';
  /** The standard deviation of F at rest. */
  noise: SensorMetric;
  /** The range of the covered regions' median F. */
  variation: SensorMetric;
  coveredRegionCount: number;
}

/**
 * `restingValues` holds at least two filtered values of F from a phone at rest. `valuesByRegion`
 * holds the raw magnitudes for each sphere region that the field pointed into. All are in nT.
 */
export function assessSensor(
  restingValues: readonly number[],
  valuesByRegion: readonly (readonly number[])[],
): SensorAssessment {
  const restingF = computeMedian(restingValues);

  function createMetric(valueNt: number, limitPct: number, isComplete: boolean): SensorMetric {
    const valuePct = (valueNt * 100) / restingF;
    // More directions can only widen the range, so a failure stands without full coverage.
    const outcomeWithinLimit = isComplete ? 'passed' : 'unknown';
    const outcome = valuePct > limitPct ? 'failed' : outcomeWithinLimit;
    return { valueNt, valuePct, limitPct, outcome };
  }

  const medians = valuesByRegion
    .filter((values) => values.length >= MIN_REGION_SAMPLE_COUNT)
    .map(computeMedian);
  const rangeNt = medians.length > 0 ? Math.max(...medians) - Math.min(...medians) : 0;
  const hasCoverage = medians.length >= MIN_COVERED_REGION_COUNT;

  const noise = createMetric(computeStandardDeviation(restingValues), MAX_NOISE_PCT, true);
  const variation = createMetric(rangeNt, MAX_ORIENTATION_VARIATION_PCT, hasCoverage);
  const hasFailed = noise.outcome === 'failed' || variation.outcome === 'failed';
  const verdictWithoutFailure = hasCoverage ? 'passed' : 'incomplete';
  return {
    verdict: hasFailed ? 'failed' : verdictWithoutFailure,
    noise,
    variation,
    coveredRegionCount: medians.length,
  };
}
