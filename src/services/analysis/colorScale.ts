import type { ColorRamp, RampColor } from '../../types/map';
import { computeRampFraction } from '../../utils/colorRamps';

/** The share of values at each end that may lie outside the range. */
const TRIMMED_SHARE = 0.01;
const MIN_TRIMMED_VALUE_COUNT = 5;
/** A phone resolves nothing finer, so the ends of a range are multiples of this. */
const RANGE_STEP_NT = 100;

/** `min` and `max` are in nT. Values beyond them take the color of the nearer end. */
export interface ColorScale {
  ramp: ColorRamp;
  min: number;
  max: number;
}

/** The lowest and highest value without the outliers, so that one spike cannot flatten a ramp. */
function computeTrimmedRange(values: number[], maxTrimmedCount: number): [number, number] {
  const sortedValues = new Float64Array(values).sort();
  const trimmedCount =
    values.length < MIN_TRIMMED_VALUE_COUNT
      ? 0
      : Math.min(maxTrimmedCount, Math.ceil(values.length * TRIMMED_SHARE));
  return [sortedValues[trimmedCount], sortedValues[values.length - 1 - trimmedCount]];
}

/**
 * `values` must not be empty. At most `maxTrimmedCount` of them lie beyond each end of the scale.
 * A diverging scale is centered on zero.
 */
export function computeColorScale(
  values: number[],
  ramp: ColorRamp,
  maxTrimmedCount = Infinity,
): ColorScale {
  const [low, high] = computeTrimmedRange(values, maxTrimmedCount);
  const getStepAbove = (value: number): number =>
    (Math.floor(value / RANGE_STEP_NT) + 1) * RANGE_STEP_NT;
  if (ramp === 'sequential') {
    return { ramp, min: getStepAbove(low) - RANGE_STEP_NT, max: getStepAbove(high) };
  }
  const limit = getStepAbove(Math.max(-low, high));
  return { ramp, min: -limit, max: limit };
}

export function getScaleColor({ ramp, min, max }: ColorScale, value: number): RampColor {
  return { ramp, fraction: computeRampFraction(value, min, max) };
}
