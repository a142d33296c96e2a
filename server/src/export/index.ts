import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseConfig } from '../config';
import { createDatabase } from '../database/createDatabase';
import { runCommand } from '../runCommand';
import { streamReadingsCsv } from './streamReadingsCsv';

const dateSchema = z.iso.date({ error: 'Must be a date in the form YYYY-MM-DD' });
const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['from'], message: 'Must not be after --to' });

runCommand(async () => {
  const { values } = parseArgs({ options: { from: { type: 'string' }, to: { type: 'string' } } });
  const { data: dateRange, error } = dateRangeSchema.safeParse(values);
  if (error) {
    const [issue] = error.issues;
    throw new Error(`--${issue.path.join()}: ${issue.message}`);
  }

  const database = createDatabase(parseConfig(process.env).databaseUrl);
  try {
    await pipeline(streamReadingsCsv(database, dateRange), process.stdout);
  } finally {
    await database.destroy();
  }
});
