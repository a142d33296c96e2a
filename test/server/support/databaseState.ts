import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { CELL_SIZES } from '../../../server/src/crowd/grid';
import type { Database } from '../../../server/src/database/schema';

const POLL_INTERVAL_MS = 10;

const BLOCKED_BACKENDS = sql`
  pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
`;

/** Makes every upload wait in the middle of its statement, until the returned function is called. */
export async function blockUploads(database: Database) {
  const transaction = await database.startTransaction().execute();
  await sql`lock table crowd_cells in exclusive mode`.execute(transaction);
  return () => transaction.rollback().execute();
}

export async function waitForBlockedUploads(database: Database, uploadCount: number) {
  while ((await sql`select from ${BLOCKED_BACKENDS}`.execute(database)).rows.length < uploadCount) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Ends their connections with the error that a PostgreSQL shutdown sends. */
export async function terminateBlockedUploads(database: Database) {
  await sql`select pg_terminate_backend(pid) from ${BLOCKED_BACKENDS}`.execute(database);
}

/** Compares `crowd_cells` with totals computed here, without the server's SQL. */
export async function expectCellsToMatchReadings(database: Database) {
  const expectedCells: Record<string, number[]> = {};
  for (const reading of await database.selectFrom('readings').selectAll().execute()) {
    const { lat, lon, f, z, h, quality, measured_at } = reading;
    if (lat === null || lon === null || quality === 'poor') continue;
    for (const size of CELL_SIZES) {
      const row = Math.floor(((lat + 90) * 100) / size);
      const column = Math.floor(((lon + 180) * 100) / size);
      const key = `${size}/${row * (36_000 / size) + column}`;
      const [count, sumF, sumZ, sumH, newestMs] = expectedCells[key] ?? [0, 0, 0, 0, 0];
      const timeMs = Math.max(newestMs, measured_at.getTime());
      expectedCells[key] = [count + 1, sumF + f, sumZ + z, sumH + h, timeMs];
    }
  }

  const cells = await database.selectFrom('crowd_cells').selectAll().execute();
  const actualCells = cells.map((cell) => [
    `${cell.cell_size}/${cell.cell_index}`,
    [cell.reading_count, cell.sum_f, cell.sum_z, cell.sum_h, cell.newest_at].map(Number),
  ]);
  expect(Object.fromEntries(actualCells)).toEqual(expectedCells);
}
