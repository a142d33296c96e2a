import { sql, type Migration } from 'kysely';

export const createReadingsAndCrowdCells: Migration = {
  async up(database) {
    // The "C" collation compares bytes, which keeps the primary key fast in any database locale.
    await sql`
      create table readings (
        contributor_id uuid not null,
        session_id text collate "C" not null,
        reading_id text collate "C" not null,
        measured_at timestamptz not null,
        received_at timestamptz not null default now(),
        lat double precision,
        lon double precision,
        alt_m double precision,
        horiz_acc_m double precision,
        bx double precision not null,
        by double precision not null,
        bz double precision not null,
        z double precision not null,
        h double precision not null,
        f double precision not null,
        model_f double precision,
        diff_pct double precision,
        quality text not null,
        primary key (contributor_id, session_id, reading_id)
      )
    `.execute(database);

    // The free space in each page lets an update of the totals leave the index unchanged.
    await sql`
      create table crowd_cells (
        cell_size integer not null,
        cell_index integer not null,
        reading_count bigint not null,
        sum_f bigint not null,
        sum_z bigint not null,
        sum_h bigint not null,
        newest_at timestamptz not null,
        primary key (cell_size, cell_index)
      ) with (fillfactor = 80)
    `.execute(database);
  },
};
