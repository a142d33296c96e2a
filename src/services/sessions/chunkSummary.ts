import { z } from 'zod';

import type { MapBounds } from '../../types/map';
import type { Reading } from '../../types/session';
import { findExtremes } from '../../utils/findExtremes';
import { computeBounds } from '../../utils/geo';
import { hasPosition } from '../../utils/hasPosition';
import { isGap } from './isGap';
import { decodeReading, encodeReading, readingRowSchema } from './readingRow';

const MAX_GAPS_PER_SUMMARY = 4;

export interface ChunkSummary {
  chunkIndex: number;
  firstSequence: number;
  readingCount: number;
  minTimeMs: number;
  maxTimeMs: number;
  /** Null when no reading has a position. */
  bounds: MapBounds | null;
  /**
   * Real readings in sequence order: the first and last, the minimum and maximum of F, Z and H,
   * the positioned minimum and maximum of F, and both sides of the longest gaps.
   */
  representativeReadings: Reading[];
  /** Sequence numbers of the representative readings that follow a gap. */
  gapEndSequences: number[];
}

export const storedSummarySchema = z.object({
  chunkIndex: z.int(),
  firstSequence: z.int(),
  readingCount: z.int(),
  minTimeMs: z.int(),
  maxTimeMs: z.int(),
  bounds: z
    .object({ minLat: z.number(), minLon: z.number(), maxLat: z.number(), maxLon: z.number() })
    .nullable(),
  representativeRows: z.array(z.tuple([z.int(), readingRowSchema])).nonempty(),
  gapEndSequences: z.array(z.int()),
});

export type StoredSummary = z.infer<typeof storedSummarySchema>;

export function encodeSummary({ representativeReadings, ...fields }: ChunkSummary): StoredSummary {
  return {
    ...fields,
    representativeRows: representativeReadings.map((reading) => [
      reading.sequence,
      encodeReading(reading),
    ]),
  };
}

export function decodeSummary({ representativeRows, ...fields }: StoredSummary): ChunkSummary {
  return {
    ...fields,
    representativeReadings: representativeRows.map(([sequence, row]) =>
      decodeReading(row, sequence),
    ),
  };
}

function listExtremeReadings(readings: Reading[], field: 'f' | 'z' | 'h'): Reading[] {
  if (readings.length === 0) return [];
  const { min, max } = findExtremes(readings, (reading) => reading[field]);
  return [min, max];
}

function findLongestGaps(readings: Reading[], intervalSec: number): [Reading, Reading][] {
  const gaps: [Reading, Reading][] = [];
  for (let index = 1; index < readings.length; index++) {
    const [start, end] = [readings[index - 1], readings[index]];
    if (isGap(start.timeMs, end.timeMs, intervalSec)) gaps.push([start, end]);
  }
  const getLengthMs = ([start, end]: Reading[]): number => Math.abs(end.timeMs - start.timeMs);
  return gaps.sort((a, b) => getLengthMs(b) - getLengthMs(a)).slice(0, MAX_GAPS_PER_SUMMARY);
}

/** `readings` is not empty. */
export function summarizeChunk(
  chunkIndex: number,
  readings: Reading[],
  intervalSec: number,
): ChunkSummary {
  const positionedReadings = readings.filter(hasPosition);
  const timeExtremes = findExtremes(readings, ({ timeMs }) => timeMs);
  const gaps = findLongestGaps(readings, intervalSec);
  const representatives = new Set([
    readings[0],
    readings[readings.length - 1],
    ...listExtremeReadings(readings, 'f'),
    ...listExtremeReadings(readings, 'z'),
    ...listExtremeReadings(readings, 'h'),
    ...listExtremeReadings(positionedReadings, 'f'),
    ...gaps.flat(),
  ]);
  return {
    chunkIndex,
    firstSequence: readings[0].sequence,
    readingCount: readings.length,
    minTimeMs: timeExtremes.min.timeMs,
    maxTimeMs: timeExtremes.max.timeMs,
    bounds: computeBounds(positionedReadings),
    representativeReadings: [...representatives].sort((a, b) => a.sequence - b.sequence),
    gapEndSequences: gaps.map(([, end]) => end.sequence).sort((a, b) => a - b),
  };
}

/** Adds the gaps between consecutive chunks, which the summary of one chunk cannot contain. */
export function addBoundaryGaps(summaries: ChunkSummary[], intervalSec: number): ChunkSummary[] {
  return summaries.map((summary, index) => {
    const start = summaries[index - 1]?.representativeReadings.at(-1);
    const end = summary.representativeReadings[0];
    return start && isGap(start.timeMs, end.timeMs, intervalSec)
      ? { ...summary, gapEndSequences: [end.sequence, ...summary.gapEndSequences] }
      : summary;
  });
}
