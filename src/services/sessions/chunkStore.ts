import { z } from 'zod';

import type { Reading } from '../../types/session';
import { clamp } from '../../utils/numbers';
import type { RecordStore } from '../storage/recordStore';
import {
  addBoundaryGaps,
  decodeSummary,
  encodeSummary,
  storedSummarySchema,
  summarizeChunk,
  type ChunkSummary,
  type StoredSummary,
} from './chunkSummary';
import { decodeReading, readingRowSchema, type ReadingRow } from './readingRow';
import { getChunkKey, getSummaryPageKey } from './sessionKeys';
import type { SessionRecord } from './sessionRecord';

// Both sizes are part of the stored format.
export const READINGS_PER_CHUNK = 1000;
/**
 * A summary alone is under 1,024 characters. iOS keeps such values in one manifest file that it
 * rewrites whole, so a record for each summary would make an append slower as the session grows.
 */
const SUMMARIES_PER_PAGE = 20;

const chunkSchema = z.array(readingRowSchema);
const summaryPageSchema = z.array(storedSummarySchema);

/** The readings of a session record: its chunks, followed by its pending rows. */
export interface ChunkStore {
  /** Null when the chunk is unreadable. */
  readChunk(record: SessionRecord, chunkIndex: number): Promise<Reading[] | null>;
  readSummaries(record: SessionRecord): Promise<ChunkSummary[]>;
  /**
   * Copies the pending rows into their chunk, and returns the record without them for the caller
   * to commit. Until then the copies are ignored, so an interrupted call can be repeated.
   */
  flushPendingRows(record: SessionRecord): Promise<SessionRecord>;
}

export function countChunks(readingCount: number): number {
  return Math.ceil(readingCount / READINGS_PER_CHUNK);
}

export function countReadingsInChunk(readingCount: number, chunkIndex: number): number {
  return clamp(readingCount - chunkIndex * READINGS_PER_CHUNK, 0, READINGS_PER_CHUNK);
}

function decodeChunk(rows: ReadingRow[], chunkIndex: number): Reading[] {
  return rows.map((row, offset) => decodeReading(row, chunkIndex * READINGS_PER_CHUNK + offset));
}

export function createChunkStore(records: RecordStore): ChunkStore {
  /** Pending rows never span two chunks, so they all belong to the last one. */
  async function readRows(record: SessionRecord, chunkIndex: number): Promise<ReadingRow[] | null> {
    const isLastChunk = chunkIndex === countChunks(record.readingCount) - 1;
    const pendingRows = isLastChunk ? record.pendingRows : [];
    const storedRowCount =
      countReadingsInChunk(record.readingCount, chunkIndex) - pendingRows.length;
    if (storedRowCount === 0) return pendingRows;

    const chunk = await records.readRecord(getChunkKey(record.id, chunkIndex), chunkSchema);
    if (chunk.status !== 'found' || chunk.value.length < storedRowCount) return null;
    return chunk.value.slice(0, storedRowCount).concat(pendingRows);
  }

  async function readChunk(record: SessionRecord, chunkIndex: number): Promise<Reading[] | null> {
    const rows = await readRows(record, chunkIndex);
    return rows && decodeChunk(rows, chunkIndex);
  }

  /** A page is a cache: a summary that it lacks is computed from the chunk. */
  async function readSummaryPage(sessionId: string, pageIndex: number): Promise<StoredSummary[]> {
    const key = getSummaryPageKey(sessionId, pageIndex);
    const page = await records.readRecord(key, summaryPageSchema);
    return page.status === 'found' ? page.value : [];
  }

  async function writeSummary(sessionId: string, summary: ChunkSummary): Promise<void> {
    const pageIndex = Math.floor(summary.chunkIndex / SUMMARIES_PER_PAGE);
    const page = await readSummaryPage(sessionId, pageIndex);
    await records.writeRecord(getSummaryPageKey(sessionId, pageIndex), [
      ...page.filter(({ chunkIndex }) => chunkIndex !== summary.chunkIndex),
      encodeSummary(summary),
    ]);
  }

  async function readStoredSummaries(record: SessionRecord): Promise<Map<number, ChunkSummary>> {
    const fullChunkCount = Math.floor(record.readingCount / READINGS_PER_CHUNK);
    const pageCount = Math.ceil(fullChunkCount / SUMMARIES_PER_PAGE);
    const pages = await Promise.all(
      Array.from({ length: pageCount }, (_, pageIndex) => readSummaryPage(record.id, pageIndex)),
    );
    return new Map(pages.flat().map((summary) => [summary.chunkIndex, decodeSummary(summary)]));
  }

  async function computeSummary(
    record: SessionRecord,
    chunkIndex: number,
  ): Promise<ChunkSummary | null> {
    const readings = await readChunk(record, chunkIndex);
    return readings && summarizeChunk(chunkIndex, readings, record.intervalSec);
  }

  return {
    readChunk,

    async readSummaries(record) {
      const storedSummaries = await readStoredSummaries(record);
      const summaries: ChunkSummary[] = [];
      for (let chunkIndex = 0; chunkIndex < countChunks(record.readingCount); chunkIndex++) {
        const summary =
          storedSummaries.get(chunkIndex) ?? (await computeSummary(record, chunkIndex));
        if (summary) summaries.push(summary);
      }
      return addBoundaryGaps(summaries, record.intervalSec);
    },

    async flushPendingRows(record) {
      if (record.pendingRows.length === 0) return record;
      const chunkIndex = countChunks(record.readingCount) - 1;
      const chunkKey = getChunkKey(record.id, chunkIndex);
      const rows = await readRows(record, chunkIndex);
      if (!rows) throw new Error(`Cannot extend an unreadable chunk: key=${chunkKey}`);

      await records.writeRecord(chunkKey, rows);
      if (rows.length === READINGS_PER_CHUNK) {
        const readings = decodeChunk(rows, chunkIndex);
        await writeSummary(record.id, summarizeChunk(chunkIndex, readings, record.intervalSec));
      }
      return { ...record, pendingRows: [] };
    },
  };
}
