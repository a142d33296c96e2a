import { listMultiples } from './numbers';

/** Largest first. Neighbors differ by at most a factor of 2, which bounds the number of ticks. */
const STEP_MULTIPLIERS = [10, 5, 2.5, 2, 1, 0.5, 0.25, 0.2, 0.1];
/** The share of the values' span that stays free above and below them. */
const MARGIN_SHARE = 0.06;

export interface ValueAxis {
  min: number;
  max: number;
  /** Round values from `min` to `max`. */
  ticks: number[];
}

/** An axis that holds `values`, with `minTickCount` (at most 10) to twice as many ticks. */
export function computeValueAxis(
  values: number[],
  { minSpan, minTickCount }: { minSpan: number; minTickCount: number },
): ValueAxis {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const span = Math.max(minSpan, (highestValue - lowestValue) * (1 + 2 * MARGIN_SHARE));
  const min = (lowestValue + highestValue - span) / 2;
  const max = min + span;

  const magnitude = 10 ** Math.floor(Math.log10(span));
  const ticks = STEP_MULTIPLIERS.map((multiplier) =>
    listMultiples(multiplier * magnitude, min, max),
  ).find((multiples) => multiples.length >= minTickCount);
  return { min, max, ticks: ticks ?? [] };
}

/** 0 at the top of the plot, 1 at its bottom. */
export function getAxisFraction({ min, max }: ValueAxis, value: number): number {
  return (max - value) / (max - min);
}
