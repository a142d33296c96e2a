import type { Reading } from '../../types/session';
import { findExtremes } from '../../utils/findExtremes';
import { isGap } from '../sessions/isGap';
import {
  loadReadingsInView,
  type ReadingsInView,
  type SessionSnapshot,
  type TaskOptions,
} from './sessionSnapshot';
import { containsTime, type TimeRange } from './timeRange';

const MAX_GRAPH_POINT_COUNT = 600;
/** When a range has more gaps and must be downsampled, the shorter ones appear on zooming in. */
const MAX_DOWNSAMPLED_GAP_COUNT = 60;

const COMPONENTS = ['f', 'z', 'h'] as const;
/** The minimum and maximum of each component. */
const MAX_POINT_COUNT_PER_BUCKET = 2 * COMPONENTS.length;

export interface GraphData {
  timeRange: TimeRange;
  /** Runs of readings that a line connects, in sequence order. */
  segments: Reading[][];
}

interface Gap {
  before: Reading;
  after: Reading;
}

function findGaps({ readings, isComplete }: ReadingsInView, snapshot: SessionSnapshot): Gap[] {
  const gapEndSequences = new Set(snapshot.summaries.flatMap((summary) => summary.gapEndSequences));
  const gaps: Gap[] = [];
  for (let index = 1; index < readings.length; index++) {
    const before = readings[index - 1];
    const after = readings[index];
    // The spacing of representative readings does not show a gap.
    const hasGap = isComplete
      ? isGap(before.timeMs, after.timeMs, snapshot.intervalSec)
      : gapEndSequences.has(after.sequence) || after.timeMs < before.timeMs;
    if (hasGap) gaps.push({ before, after });
  }
  return gaps;
}

/** A step back of the clock ranks first: a line across it would run backward. */
function getGapRank({ before, after }: Gap): number {
  return after.timeMs < before.timeMs ? Number.MAX_SAFE_INTEGER : after.timeMs - before.timeMs;
}

/** Keeps both ends, both sides of each gap, and each component's extremes in every bucket. */
function downsampleReadings(readings: Reading[], gaps: Gap[]): Reading[] {
  const keptReadings = new Set([
    readings[0],
    readings[readings.length - 1],
    ...gaps.flatMap(({ before, after }) => [before, after]),
  ]);
  const bucketCount = Math.floor(
    (MAX_GRAPH_POINT_COUNT - keptReadings.size) / MAX_POINT_COUNT_PER_BUCKET,
  );
  const bucketSize = Math.ceil(readings.length / bucketCount);
  for (let startIndex = 0; startIndex < readings.length; startIndex += bucketSize) {
    const bucket = readings.slice(startIndex, startIndex + bucketSize);
    for (const component of COMPONENTS) {
      const { min, max } = findExtremes(bucket, (reading) => reading[component]);
      keptReadings.add(min).add(max);
    }
  }
  return [...keptReadings].sort((a, b) => a.sequence - b.sequence);
}

function splitAtGaps(readings: Reading[], gaps: Gap[]): Reading[][] {
  const gapEnds = new Set(gaps.map((gap) => gap.after));
  const segments: Reading[][] = [];
  for (const reading of readings) {
    if (segments.length === 0 || gapEnds.has(reading)) segments.push([]);
    segments[segments.length - 1].push(reading);
  }
  return segments;
}

function createSegments(inView: ReadingsInView, snapshot: SessionSnapshot): Reading[][] {
  const { readings } = inView;
  const gaps = findGaps(inView, snapshot);
  if (readings.length <= MAX_GRAPH_POINT_COUNT) return splitAtGaps(readings, gaps);
  const longestGaps = gaps
    .sort((a, b) => getGapRank(b) - getGapRank(a))
    .slice(0, MAX_DOWNSAMPLED_GAP_COUNT);
  return splitAtGaps(downsampleReadings(readings, longestGaps), longestGaps);
}

/** Returns at most `MAX_GRAPH_POINT_COUNT` real readings that keep the extremes and the gaps. */
export async function loadGraphData(
  snapshot: SessionSnapshot,
  timeRange: TimeRange,
  options?: TaskOptions,
): Promise<GraphData> {
  const inView = await loadReadingsInView(
    snapshot,
    {
      includesChunk: ({ minTimeMs, maxTimeMs }) =>
        minTimeMs <= timeRange.endMs && maxTimeMs >= timeRange.startMs,
      includesReading: (reading) => containsTime(timeRange, reading.timeMs),
    },
    options,
  );
  return { timeRange, segments: createSegments(inView, snapshot) };
}
