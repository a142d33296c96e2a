import { unparse } from 'papaparse';

import type { ExportFormat } from './exportFormat';
import { READING_ATTRIBUTES, type AttributeName, type AttributeValue } from './readingAttributes';

const LINE_BREAK = '\r\n';

// Papa Parse's default pattern does not match text that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMN_NAMES: AttributeName[] = [
  'time_utc',
  'lat',
  'lon',
  'alt_m',
  'z_nt',
  'h_nt',
  'f_nt',
  'model_f_nt',
  'diff_pct',
  'quality',
];

/** RFC 4180. Text that a spreadsheet would evaluate gets a leading `'`; numbers never do. */
export function serializeCsvRows(rows: AttributeValue[][]): string {
  return unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

export const CSV_FORMAT: ExportFormat = {
  extension: 'csv',
  fileType: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  createSerializer: ({ sessionName }) => ({
    serializeHeader: () => serializeCsvRows([['session', ...COLUMN_NAMES]]),
    serializeReadings: (readings) =>
      serializeCsvRows(
        readings.map((reading) => [
          sessionName,
          ...COLUMN_NAMES.map((name) => READING_ATTRIBUTES[name](reading)),
        ]),
      ),
    serializeFooter: () => '',
  }),
};
