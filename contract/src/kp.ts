import { z } from 'zod';

import { timeSchema } from './values';

export const kpSchema = z.number().min(0).max(9);

/** `issuedAt` is the start of the 3-hour interval that `kp` describes. */
export const kpResponseSchema = z.object({ kp: kpSchema, issuedAt: timeSchema });

export type KpResponse = z.infer<typeof kpResponseSchema>;
