import { offsetCoordinates, SURVEY_ORIGIN } from '../../../dev/simulation/survey';
import { getSessionBounds } from '../../../src/services/analysis/mapGeometry';
import { loadSessionSnapshot } from '../../../src/services/analysis/sessionSnapshot';
import { createServices } from '../../../src/services/createServices';
import type { NewReading } from '../../../src/types/session';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { seedSession } from '../../support/sessionFixtures';

export const TOTAL_FIELD = { kind: 'f' } as const;

/** Stores `readings` as a session and loads its snapshot. */
export async function seedSnapshot(readings: NewReading[], intervalSec = 1) {
  const platform = createFakePlatform();
  const services = createServices(platform);
  const { id } = await seedSession(services, { readings, intervalSec });
  const snapshot = await loadSessionSnapshot(services.sessions, id);

  /** Runs `task` and returns the indexes of the chunks that it read from the store. */
  async function listChunkReads(task: () => Promise<unknown>) {
    const { readKeys } = platform.keyValueStore;
    readKeys.length = 0;
    await task();
    return readKeys.flatMap((key) => key.match(/\/chunk\/(\d+)$/)?.[1] ?? []).map(Number);
  }

  return { services, snapshot, sessionBounds: getSessionBounds(snapshot)!, listChunkReads };
}

export function getPositionAt(northM: number, eastM: number) {
  return offsetCoordinates(SURVEY_ORIGIN, { northM, eastM });
}
