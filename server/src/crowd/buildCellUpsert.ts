import { sql, type RawBuilder } from 'kysely';

import { CELL_SIZES, UNITS_PER_DEGREE, WORLD_HEIGHT_UNITS, WORLD_WIDTH_UNITS } from './grid';

/** The range of Earth's field at the surface, with a margin. */
const MIN_PUBLISHED_FIELD_NT = 18_000;
const MAX_PUBLISHED_FIELD_NT = 77_000;

/** Selects the rows of `readings` that count toward the crowd map. */
export const IS_PUBLISHED = sql<boolean>`
  quality <> 'poor' and lat is not null and lon is not null
  and f between ${MIN_PUBLISHED_FIELD_NT} and ${MAX_PUBLISHED_FIELD_NT}
  and greatest(abs(z), h) <= ${MAX_PUBLISHED_FIELD_NT}
`;

/**
 * Builds the statement that adds the published rows of `sourceTable`, which has the columns of
 * `readings`, to their cell in every grid.
 */
export function buildCellUpsert(sourceTable: string): RawBuilder<unknown> {
  return sql`
    insert into crowd_cells (cell_size, cell_index, reading_count, sum_f, sum_z, sum_h, newest_at)
    select
      cell_size,
      grid_row / cell_size * (${WORLD_WIDTH_UNITS} / cell_size) + grid_column / cell_size,
      sum(reading_count), sum(sum_f), sum(sum_z), sum(sum_h), max(newest_at)
    from (
      select
        least(floor((lat + 90) * ${UNITS_PER_DEGREE})::integer, ${WORLD_HEIGHT_UNITS - 1}) as grid_row,
        least(floor((lon + 180) * ${UNITS_PER_DEGREE})::integer, ${WORLD_WIDTH_UNITS - 1}) as grid_column,
        count(*) as reading_count,
        sum(f::integer) as sum_f,
        sum(z::integer) as sum_z,
        sum(h::integer) as sum_h,
        -- A phone clock that is years ahead must not fix the cell's date until then.
        max(least(measured_at, received_at)) as newest_at
      from ${sql.table(sourceTable)}
      where ${IS_PUBLISHED}
      group by 1, 2
    ) as finest_cells
    cross join unnest(${CELL_SIZES}::integer[]) as cell_size
    group by 1, 2
    -- Every transaction locks cells in this order, so that no two can deadlock.
    order by 1, 2
    on conflict (cell_size, cell_index) do update set
      reading_count = crowd_cells.reading_count + excluded.reading_count,
      sum_f = crowd_cells.sum_f + excluded.sum_f,
      sum_z = crowd_cells.sum_z + excluded.sum_z,
      sum_h = crowd_cells.sum_h + excluded.sum_h,
      newest_at = greatest(crowd_cells.newest_at, excluded.newest_at)
  `;
}
