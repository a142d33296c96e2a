import { unparse } from 'papaparse';

import type { Database } from '../database/schema';

const CURSOR_ROW_COUNT = 2_000;
const DAY_MS = 86_400_000;
const LINE_BREAK = '\r\n';

/** papaparse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** In the order of the selected columns. */
const HEADER = [
  'contributor_id',
  'session_id',
  'reading_id',
  'time_utc',
  'received_utc',
  'lat',
  'lon',
  'alt_m',
  'horiz_acc_m',
  'bx_nt',
  'by_nt',
  'bz_nt',
  'z_nt',
  'h_nt',
  'f_nt',
  'model_f_nt',
  'diff_pct',
  'quality',
];

/** UTC days as YYYY-MM-DD. Both are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Yields the lines of an RFC 4180 file of the readings measured in the range, in constant memory. */
export async function* streamReadingsCsv(
  database: Database,
  { from, to }: DateRange,
): AsyncGenerator<string> {
  const rows = database
    .selectFrom('readings')
    .select(['contributor_id', 'session_id', 'reading_id', 'measured_at', 'received_at'])
    .select(['lat', 'lon', 'alt_m', 'horiz_acc_m'])
    .select(['bx', 'by', 'bz', 'z', 'h', 'f', 'model_f', 'diff_pct', 'quality'])
    .where('measured_at', '>=', new Date(from))
    .where('measured_at', '<', new Date(Date.parse(to) + DAY_MS))
    .orderBy('contributor_id')
    .orderBy('session_id')
    .orderBy('measured_at')
    .stream(CURSOR_ROW_COUNT);

  yield formatLine(HEADER);
  for await (const row of rows) yield formatLine(Object.values(row));
}

function formatLine(values: unknown[]): string {
  return unparse([values], { escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}
