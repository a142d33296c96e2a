import { z } from 'zod';

/** Earlier than any phone clock can be set. ISO times sort by year as strings. */
const MIN_YEAR = '1900';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** An ISO 8601 time that ends in `Z` or a UTC offset. */
export const timeSchema = z.iso
  .datetime({ offset: true })
  .refine((time) => time >= MIN_YEAR, `Must not be before the year ${MIN_YEAR}`);
