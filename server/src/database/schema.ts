import type { SharedReading } from '@isogon/contract';
import type { Generated, Kysely } from 'kysely';

interface ReadingsTable {
  contributor_id: string;
  session_id: string;
  reading_id: string;
  /** By the phone's clock. */
  measured_at: Date;
  /** By the database's clock. */
  received_at: Generated<Date>;
  lat: number | null;
  lon: number | null;
  alt_m: number | null;
  horiz_acc_m: number | null;
  bx: number;
  by: number;
  bz: number;
  z: number;
  h: number;
  f: number;
  model_f: number | null;
  diff_pct: number | null;
  quality: SharedReading['quality'];
}

/** Running totals of the published readings, in the grids of crowd/grid.ts. */
interface CrowdCellsTable {
  cell_size: number;
  cell_index: number;
  // pg returns a bigint as a string. The sums are whole nT, so the order of uploads cannot change them.
  reading_count: string;
  sum_f: string;
  sum_z: string;
  sum_h: string;
  newest_at: Date;
}

export interface Tables {
  readings: ReadingsTable;
  crowd_cells: CrowdCellsTable;
}

export type Database = Kysely<Tables>;
