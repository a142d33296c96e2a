import { kpSchema, type KpResponse } from '@isogon/contract';
import { z } from 'zod';

const feedSchema = z
  .array(
    z.object({
      // The tag is UTC but has no `Z`, so a client would read it as local time.
      time_tag: z
        .string()
        .transform((tag) => `${tag}Z`)
        .pipe(z.iso.datetime()),
      Kp: kpSchema,
    }),
  )
  .min(1);

/** Returns the newest row of NOAA's 3-hour planetary K index feed. Throws on any other shape. */
export function parseKpFeed(payload: unknown): KpResponse {
  const newestRow = feedSchema
    .parse(payload)
    .reduce((newest, row) => (row.time_tag > newest.time_tag ? row : newest));
  // The feed uses thirds, and NOAA counts 4.67 as a storm (Kp 5).
  return { kp: Math.round(newestRow.Kp), issuedAt: newestRow.time_tag };
}
