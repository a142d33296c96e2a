import type { Reading } from '../../types/session';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import type { ChunkSummary } from '../sessions/chunkSummary';
import type { SessionRepository } from '../sessions/sessionRepository';

/** A view that holds more readings than this is drawn from the chunk summaries. */
const MAX_LOADED_READING_COUNT = 10_000;

/** The chunks of a session at one moment. Readings that are appended later are not part of it. */
export interface SessionSnapshot {
  sessionId: string;
  intervalSec: number;
  /** The readings that `summaries` cover. */
  readingCount: number;
  /** The readings of unreadable chunks that have no summary either. */
  missingReadingCount: number;
  summaries: ChunkSummary[];
  /** The representative readings of every chunk, in sequence order. */
  representativeReadings: Reading[];
  /** Empty when the chunk is unreadable. */
  readChunk(summary: ChunkSummary): Promise<Reading[]>;
}

export interface TaskOptions {
  /** After an abort the task loads no further chunk, and rejects. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Selects the part of a session that a graph or map shows. */
export interface ViewFilter {
  includesChunk(summary: ChunkSummary): boolean;
  includesReading(reading: Reading): boolean;
}

export const WHOLE_SESSION: ViewFilter = { includesChunk: () => true, includesReading: () => true };

/** `onUnreadableChunk` is called whenever a later `readChunk` finds one. */
export async function loadSessionSnapshot(
  repository: SessionRepository,
  sessionId: string,
  onUnreadableChunk?: (summary: ChunkSummary) => void,
): Promise<SessionSnapshot> {
  const session = await repository.findSession(sessionId);
  if (!session) throw new Error(`Session does not exist: sessionId=${sessionId}`);
  const summaries = await repository.readChunkSummaries(sessionId);
  const readingCount = summaries.reduce((count, summary) => count + summary.readingCount, 0);
  return {
    sessionId,
    intervalSec: session.intervalSec,
    readingCount,
    missingReadingCount: Math.max(0, session.readingCount - readingCount),
    summaries,
    representativeReadings: summaries.flatMap((summary) => summary.representativeReadings),
    async readChunk(summary) {
      const readings = await repository.readChunk(sessionId, summary.chunkIndex);
      if (!readings) onUnreadableChunk?.(summary);
      return readings?.slice(0, summary.readingCount) ?? [];
    },
  };
}

/** Loads the chunks in view one at a time, and passes on their readings in view. */
export async function streamReadingsInView(
  snapshot: SessionSnapshot,
  filter: ViewFilter,
  onReading: (reading: Reading) => void,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  const summaries = snapshot.summaries.filter(filter.includesChunk);
  for (const [index, summary] of summaries.entries()) {
    if (index > 0) await yieldToEventLoop();
    if (signal?.aborted) throw new Error(`Task was aborted: chunkIndex=${summary.chunkIndex}`);
    const readings = await snapshot.readChunk(summary);
    readings.filter(filter.includesReading).forEach(onReading);
    onProgress?.((index + 1) / summaries.length);
  }
}

/** Treats each chunk's representative readings as a sample of the chunk. */
function estimateReadingCountInView(snapshot: SessionSnapshot, filter: ViewFilter): number {
  return snapshot.summaries.reduce((count, { representativeReadings, readingCount }) => {
    const inViewCount = representativeReadings.filter(filter.includesReading).length;
    return count + (readingCount * inViewCount) / representativeReadings.length;
  }, 0);
}

export interface ReadingsInView {
  /** In sequence order. */
  readings: Reading[];
  /** False when `readings` holds only the representative readings. */
  isComplete: boolean;
}

export async function loadReadingsInView(
  snapshot: SessionSnapshot,
  filter: ViewFilter,
  options?: TaskOptions,
): Promise<ReadingsInView> {
  if (estimateReadingCountInView(snapshot, filter) > MAX_LOADED_READING_COUNT) {
    const readings = snapshot.representativeReadings.filter(filter.includesReading);
    return { readings, isComplete: false };
  }
  const readings: Reading[] = [];
  await streamReadingsInView(snapshot, filter, (reading) => readings.push(reading), options);
  return { readings, isComplete: true };
}
