import type { Quality } from '../../types/geomagnetism';
import type { Reading } from '../../types/session';
import { findExtremes, type Extremes } from '../../utils/findExtremes';
import { computeMedian, computeStandardDeviation } from '../../utils/statistics';
import { computeAnomaly } from './anomaly';
import { getSessionBounds } from './mapGeometry';
import { createOdometer } from './odometer';
import {
  streamReadingsInView,
  WHOLE_SESSION,
  type SessionSnapshot,
  type TaskOptions,
} from './sessionSnapshot';

/** A reading with its F minus model F, in nT. */
export interface ReadingAnomaly {
  reading: Reading;
  anomalyNt: number;
}

/** Field values are in nT. */
export interface SessionStatistics {
  minF: number;
  maxF: number;
  standardDeviationF: number;
  /** Null when no reading has a position. */
  distanceM: number | null;
  /** From 0 to 1. */
  qualityShares: Record<Quality, number>;
  /** Null when no reading has a model value. The extremes include the offset. */
  anomalies: ({ medianOffsetNt: number } & Extremes<ReadingAnomaly>) | null;
}

/** Streams every chunk. Resolves with null when no reading is readable. */
export async function computeSessionStatistics(
  snapshot: SessionSnapshot,
  options?: TaskOptions,
): Promise<SessionStatistics | null> {
  const fValues: number[] = [];
  const anomalyValues: number[] = [];
  const qualityCounts = { good: 0, fair: 0, poor: 0 };
  const odometer = createOdometer();
  let extremes: Extremes<ReadingAnomaly> | undefined;

  function addReading(reading: Reading): void {
    fValues.push(reading.f);
    qualityCounts[reading.quality]++;
    odometer.addReading(reading);

    const anomalyNt = computeAnomaly(reading, 0);
    if (anomalyNt === null) return;
    anomalyValues.push(anomalyNt);
    extremes ??= { min: { reading, anomalyNt }, max: { reading, anomalyNt } };
    if (anomalyNt < extremes.min.anomalyNt) extremes.min = { reading, anomalyNt };
    if (anomalyNt > extremes.max.anomalyNt) extremes.max = { reading, anomalyNt };
  }

  await streamReadingsInView(snapshot, WHOLE_SESSION, addReading, options);
  const readingCount = fValues.length;
  if (readingCount === 0) return null;

  const { min: minF, max: maxF } = findExtremes(fValues, (f) => f);
  return {
    minF,
    maxF,
    standardDeviationF: computeStandardDeviation(fValues),
    distanceM: getSessionBounds(snapshot) && odometer.getDistanceM(),
    qualityShares: {
      good: qualityCounts.good / readingCount,
      fair: qualityCounts.fair / readingCount,
      poor: qualityCounts.poor / readingCount,
    },
    anomalies: extremes ? { medianOffsetNt: computeMedian(anomalyValues), ...extremes } : null,
  };
}

/** The reading furthest from zero, in either direction, once `offsetNt` is removed. */
export function findStrongestAnomaly(
  { min, max }: Extremes<ReadingAnomaly>,
  offsetNt: number,
): ReadingAnomaly {
  const { reading, anomalyNt } = offsetNt - min.anomalyNt > max.anomalyNt - offsetNt ? min : max;
  return { reading, anomalyNt: anomalyNt - offsetNt };
}
