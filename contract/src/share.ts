import { z } from 'zod';

import { latitudeSchema, longitudeSchema, timeSchema } from './values';

export const MAX_SHARE_READING_COUNT = 5_000;
export const MAX_SHARE_BODY_BYTES = 4_000_000;
export const MAX_ID_LENGTH = 64;

/** One tesla. A phone's sensor saturates near 5,000,000 nT, which a magnet beside it reaches. */
const MAX_FIELD_NT = 1e9;

const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  // PostgreSQL cannot store either as text. With the `u` flag a surrogate pair does not match.
  .regex(/^[^\0\uD800-\uDFFF]*$/u, 'Must not contain NUL or an unpaired surrogate');

const componentSchema = z.number().min(-MAX_FIELD_NT).max(MAX_FIELD_NT);
const intensitySchema = z.number().min(0).max(MAX_FIELD_NT);

/**
 * A 4xx status fails a whole session for good, so this schema refuses only what no phone can
 * record. The server stores implausible readings and leaves them off the crowd map.
 */
export const sharedReadingSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  t: timeSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  altM: z.number().nullable(),
  horizAccM: z.number().min(0).nullable(),
  bx: componentSchema,
  by: componentSchema,
  bz: componentSchema,
  z: componentSchema,
  h: intensitySchema,
  f: intensitySchema,
  modelF: z.number().min(0).nullable(),
  diffPct: z.number().min(0).nullable(),
  quality: z.enum(['good', 'fair', 'poor']),
});

/** Stops at the first invalid reading. `z.array` would spend up to 80,000 issues on one request. */
function parseReadings(values: unknown[], context: z.RefinementCtx): SharedReading[] {
  const readings: SharedReading[] = [];
  for (const value of values) {
    const result = sharedReadingSchema.safeParse(value);
    if (!result.success) {
      const [{ message, path }] = result.error.issues;
      context.addIssue({ code: 'custom', message, path: [readings.length, ...path] });
      return z.NEVER;
    }
    readings.push(result.data);
  }
  return readings;
}

export const shareRequestSchema = z.object({
  contributorId: z.guid(),
  sessionId: idSchema,
  readings: z.array(z.unknown()).max(MAX_SHARE_READING_COUNT).transform(parseReadings),
});

export const shareResponseSchema = z.object({ accepted: z.int().min(0) });

export type SharedReading = z.infer<typeof sharedReadingSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type ShareResponse = z.infer<typeof shareResponseSchema>;
