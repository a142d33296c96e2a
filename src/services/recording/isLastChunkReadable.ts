import type { Session } from '../../types/session';
import { READINGS_PER_CHUNK } from '../sessions/chunkStore';
import type { SessionRepository } from '../sessions/sessionRepository';

/**
 * New readings extend the last chunk, so a session cannot continue when that chunk is unreadable.
 * Also false when the session's own record is unreadable.
 */
export async function isLastChunkReadable(
  sessions: SessionRepository,
  { id, readingCount }: Session,
): Promise<boolean> {
  const chunkIndex = Math.floor(Math.max(0, readingCount - 1) / READINGS_PER_CHUNK);
  const readings = await sessions.readChunk(id, chunkIndex).catch(() => null);
  return readings !== null;
}
