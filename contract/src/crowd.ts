import { z } from 'zod';

import { latitudeSchema, longitudeSchema, timeSchema } from './values';

export const MAX_CROWD_POINT_COUNT = 1_000;

// `Number` alone would read an empty parameter as 0.
const numericParameterSchema = z.string().trim().min(1).transform(Number);

/** The query string of `GET /v1/crowd`. `minLon > maxLon` crosses the antimeridian. */
export const crowdQuerySchema = z
  .object({
    minLat: numericParameterSchema.pipe(latitudeSchema),
    minLon: numericParameterSchema.pipe(longitudeSchema),
    maxLat: numericParameterSchema.pipe(latitudeSchema),
    maxLon: numericParameterSchema.pipe(longitudeSchema),
  })
  .refine(({ minLat, maxLat }) => minLat <= maxLat, {
    path: ['minLat'],
    message: 'Must not be greater than maxLat',
  });

/** A grid cell: its center, the UTC day of its newest reading, and its mean field in nT. */
export const crowdPointSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  t: timeSchema,
  f: z.number(),
  z: z.number(),
  h: z.number(),
});

export const crowdResponseSchema = z.array(crowdPointSchema).max(MAX_CROWD_POINT_COUNT);

export type CrowdQuery = z.infer<typeof crowdQuerySchema>;
export type CrowdPoint = z.infer<typeof crowdPointSchema>;
