import type { ShareRequest, SharedReading } from '@isogon/contract';
import { sql, type RawBuilder } from 'kysely';

import { buildCellUpsert } from '../crowd/buildCellUpsert';
import type { Database } from '../database/schema';

/**
 * Stores the readings that are not stored yet and adds exactly those to the crowd cells. One
 * statement does both, so it is atomic and holds the cells' locks for no network round trip.
 */
export async function storeReadings(
  database: Database,
  { contributorId, sessionId, readings }: ShareRequest,
): Promise<void> {
  // An array literal is a JSON array in braces. pg would quote and escape every number, which is
  // much slower.
  function buildNumberArray(
    getValue: (reading: SharedReading) => number | null,
  ): RawBuilder<unknown> {
    const arrayLiteral = `{${JSON.stringify(readings.map(getValue)).slice(1, -1)}}`;
    return sql`${arrayLiteral}::float8[]`;
  }

  await sql`
    with new_readings as (
      insert into readings (
        contributor_id, session_id, reading_id, quality, measured_at,
        lat, lon, alt_m, horiz_acc_m, bx, by, bz, z, h, f, model_f, diff_pct
      )
      select
        ${contributorId}::uuid, ${sessionId}, reading_id, quality, to_timestamp(time_ms / 1000),
        lat, lon, alt_m, horiz_acc_m, bx, by, bz, z, h, f, model_f, diff_pct
      from unnest(
        ${readings.map((reading) => reading.id)}::text[],
        ${readings.map((reading) => reading.quality)}::text[],
        -- PostgreSQL does not parse every ISO time: it refuses large offsets and long fractions.
        ${buildNumberArray((reading) => Date.parse(reading.t))},
        ${buildNumberArray((reading) => reading.lat)},
        ${buildNumberArray((reading) => reading.lon)},
        ${buildNumberArray((reading) => reading.altM)},
        ${buildNumberArray((reading) => reading.horizAccM)},
        ${buildNumberArray((reading) => reading.bx)},
        ${buildNumberArray((reading) => reading.by)},
        ${buildNumberArray((reading) => reading.bz)},
        ${buildNumberArray((reading) => reading.z)},
        ${buildNumberArray((reading) => reading.h)},
        ${buildNumberArray((reading) => reading.f)},
        ${buildNumberArray((reading) => reading.modelF)},
        ${buildNumberArray((reading) => reading.diffPct)}
      ) with ordinality as request_readings (
        reading_id, quality, time_ms,
        lat, lon, alt_m, horiz_acc_m, bx, by, bz, z, h, f, model_f, diff_pct, request_index
      )
      -- Overlapping requests insert keys in the same order, so that they cannot deadlock. Of two
      -- readings with one ID, the first is kept.
      order by reading_id collate "C", request_index
      on conflict do nothing
      returning measured_at, received_at, lat, lon, z, h, f, quality
    )
    ${buildCellUpsert('new_readings')}
  `.execute(database);
}
