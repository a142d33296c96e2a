import type { CrowdPoint, CrowdQuery } from '@isogon/contract';
import { sql } from 'kysely';

import type { Database } from '../database/schema';
import { computeCellCenter, selectCells } from './grid';

/** Looks up at most one response's worth of cells by primary key, and never reads `readings`. */
export async function findCrowdPoints(
  database: Database,
  bounds: CrowdQuery,
): Promise<CrowdPoint[]> {
  const { cellSize, cellIndexes } = selectCells(bounds);
  const cells = await database
    .selectFrom('crowd_cells')
    .select([
      'cell_index',
      sql<string>`to_char(newest_at at time zone 'UTC', 'YYYY-MM-DD')`.as('utc_day'),
      sql<number>`(sum_f::float8 / reading_count)::integer`.as('f'),
      sql<number>`(sum_z::float8 / reading_count)::integer`.as('z'),
      sql<number>`(sum_h::float8 / reading_count)::integer`.as('h'),
    ])
    .where('cell_size', '=', cellSize)
    .where('cell_index', '=', sql<number>`any(${cellIndexes})`)
    // The physical order of rows would reveal which cells were updated together.
    .orderBy('cell_index')
    .execute();

  return cells.map(({ cell_index, utc_day, f, z, h }) => {
    const { lat, lon } = computeCellCenter(cellSize, cell_index);
    return { lat, lon, t: `${utc_day}T00:00:00Z`, f, z, h };
  });
}
