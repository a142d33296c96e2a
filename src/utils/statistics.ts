// Every function returns NaN for an empty list.

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The population standard deviation. */
export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

/** Interpolates linearly between ranks. `probability` is from 0 to 1. */
export function computeQuantile(values: ArrayLike<number>, probability: number): number {
  const sortedValues = new Float64Array(values).sort();
  const rank = (sortedValues.length - 1) * probability;
  const lowerValue = sortedValues[Math.floor(rank)];
  const upperValue = sortedValues[Math.ceil(rank)];
  return lowerValue + (upperValue - lowerValue) * (rank - Math.floor(rank));
}

export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}
