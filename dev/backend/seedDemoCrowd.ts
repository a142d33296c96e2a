import { createDatabase } from '../../server/src/database/createDatabase';
import { storeReadings } from '../../server/src/share/storeReadings';
import { createRandom } from '../simulation/random';
import { createModelShareRequest } from './createModelShareRequest';
import { createCrowdPositions } from './crowdPositions';

const DAY_MS = 86_400_000;
const DAY_COUNT = 30;
const DAILY_READING_COUNT = 80;

/** Stores one contributor's readings for each of the last 30 days, in a migrated database. */
export async function seedDemoCrowd(databaseUrl: string): Promise<void> {
  const random = createRandom(1);
  const database = createDatabase(databaseUrl);
  try {
    for (let ageDays = 1; ageDays <= DAY_COUNT; ageDays++) {
      const positions = createCrowdPositions(DAILY_READING_COUNT, random);
      const startTimeMs = Date.now() - ageDays * DAY_MS;
      await storeReadings(database, createModelShareRequest(positions, startTimeMs, random));
    }
  } finally {
    await database.destroy();
  }
}
