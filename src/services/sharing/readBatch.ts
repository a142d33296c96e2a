import type { SharedReading } from '@isogon/contract';

import type { Reading, Session } from '../../types/session';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { READINGS_PER_CHUNK } from '../sessions/chunkStore';
import type { SessionRepository } from '../sessions/sessionRepository';
import { getEndSequence } from './shareProgress';

const MAX_BATCH_READING_COUNT = 2000;

export interface Batch {
  readings: SharedReading[];
  /** The cursor after this batch. */
  endSequence: number;
  unreadableReadingCount: number;
}

/** Lists each field, so that nothing added to `Reading` can leave the phone unnoticed. */
function convertToSharedReading(sessionId: string, reading: Reading): SharedReading {
  const { sequence, timeMs, lat, lon, altM, horizAccM, z, h, f, modelF, diffPct, quality } =
    reading;
  return {
    id: `${sessionId}:${sequence}`,
    sessionId,
    t: new Date(timeMs).toISOString(),
    lat,
    lon,
    altM,
    horizAccM,
    // North is magnetic north, so the field has no east component.
    bx: h,
    by: 0,
    bz: z,
    z,
    h,
    f,
    modelF,
    diffPct,
    quality,
  };
}

/** Reads the readings after the session's cursor, loading only the chunks that hold them. */
export async function readBatch(sessions: SessionRepository, session: Session): Promise<Batch> {
  const startSequence = session.share.nextSequence;
  const endSequence = Math.min(getEndSequence(session), startSequence + MAX_BATCH_READING_COUNT);
  const firstChunkIndex = Math.floor(startSequence / READINGS_PER_CHUNK);
  const readings: SharedReading[] = [];

  for (let index = firstChunkIndex; index * READINGS_PER_CHUNK < endSequence; index += 1) {
    if (index > firstChunkIndex) await yieldToEventLoop();
    for (const reading of (await sessions.readChunk(session.id, index)) ?? []) {
      if (reading.sequence >= startSequence && reading.sequence < endSequence) {
        readings.push(convertToSharedReading(session.id, reading));
      }
    }
  }

  return {
    readings,
    endSequence,
    unreadableReadingCount: endSequence - startSequence - readings.length,
  };
}
