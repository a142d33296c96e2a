import type { Quality } from '../types/geomagnetism';

const MAX_GOOD_DIFF_PCT = 5;
export const MAX_FAIR_DIFF_PCT = 15;
export const MIN_SAMPLE_COUNT = 5;

/** The unsigned difference between the measured and the model's F, in percent of the model's. */
export function computeDiffPct(f: number, modelF: number): number {
  return (Math.abs(f - modelF) * 100) / modelF;
}

/** `diffPct` is null without a position, when the reading cannot be checked against the model. */
export function classifyQuality(diffPct: number | null, sampleCount: number): Quality {
  if (diffPct === null || sampleCount < MIN_SAMPLE_COUNT) return 'poor';
  if (diffPct <= MAX_GOOD_DIFF_PCT) return 'good';
  return diffPct <= MAX_FAIR_DIFF_PCT ? 'fair' : 'poor';
}
