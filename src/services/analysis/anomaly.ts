import type { Reading } from '../../types/session';
import { computeMedian } from '../../utils/statistics';

/** F minus model F minus `offsetNt`, in nT. Null without a model value. */
export function computeAnomaly({ f, modelF }: Reading, offsetNt: number): number | null {
  return modelF === null ? null : f - modelF - offsetNt;
}

/**
 * The median of F minus model F, in nT, which is mostly the sensor's bias. Null when no reading
 * has a model value.
 */
export function computeMedianOffset(readings: Reading[]): number | null {
  const offsets = readings.flatMap((reading) => computeAnomaly(reading, 0) ?? []);
  return offsets.length === 0 ? null : computeMedian(offsets);
}

/** What the main graph and the map show: F, or the anomaly with `offsetNt` removed. */
export type Quantity = { kind: 'f' } | { kind: 'anomaly'; offsetNt: number };

export function getQuantityValue(reading: Reading, quantity: Quantity): number | null {
  return quantity.kind === 'f' ? reading.f : computeAnomaly(reading, quantity.offsetNt);
}
