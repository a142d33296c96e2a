import { Migrator, type Migration } from 'kysely';

import { createDatabase } from './createDatabase';
import { createReadingsAndCrowdCells } from './migrations/createReadingsAndCrowdCells';

/** Applied in the order of their names. Add a new one; never edit one that has been deployed. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-create-readings-and-crowd-cells': createReadingsAndCrowdCells,
};

/** Instances that start together are serialized by Kysely's migration lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
}
