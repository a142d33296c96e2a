import {
  crowdQuerySchema,
  shareRequestSchema,
  type CrowdPoint,
  type ShareResponse,
} from '@isogon/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { findCrowdPoints } from '../crowd/findCrowdPoints';
import type { Database } from '../database/schema';
import type { KpRelay } from '../kp/kpRelay';
import { storeReadings } from '../share/storeReadings';
import { sendUnavailable } from './errorResponses';

export async function registerRoutes(
  server: FastifyInstance,
  { database, kpRelay }: { database: Database; kpRelay: KpRelay },
): Promise<void> {
  server.post('/v1/share', async (request): Promise<ShareResponse> => {
    const shareRequest = shareRequestSchema.parse(request.body);
    await storeReadings(database, shareRequest);
    // Every reading is now stored, by this request or by an earlier one.
    return { accepted: shareRequest.readings.length };
  });

  server.get('/v1/crowd', async (request): Promise<CrowdPoint[]> =>
    findCrowdPoints(database, crowdQuerySchema.parse(request.query)),
  );

  server.get(
    '/v1/kp',
    async (_request, reply) =>
      (await kpRelay.getKp()) ?? sendUnavailable(reply, 'Kp feed unavailable'),
  );

  server.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
}
