import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

/** `relativePath` is inside REFERENCE_DATA_DIRECTORY, for example `wmm/WMM2025.COF`. */
export function readReferenceFile(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(
      'REFERENCE_DATA_DIRECTORY is not set. Set it to the directory that holds wmm/, traces/ and kp/.',
    );
  }
  return readFileSync(path.join(directory, relativePath), 'utf8');
}

/** Reads a CSV file of numbers into one object per row, keyed by the header's column names. */
export function readReferenceCsv(relativePath: string): Record<string, number>[] {
  return Papa.parse<Record<string, number>>(readReferenceFile(relativePath), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}
