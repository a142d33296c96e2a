import type { AddressInfo } from 'node:net';

import { fastifyCors } from '@fastify/cors';

import { parseConfig } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';
import { createDatabaseIfMissing } from './databases';
import { seedDemoCrowd } from './seedDemoCrowd';
import { startSimulatedKpFeed } from './simulatedKpFeed';

export interface DevelopmentApi {
  url: string;
  close(): Promise<void>;
}

/**
 * Starts the production server with a simulated Kp feed, and with CORS for the browser preview.
 * A missing database is created and gets demo data; an existing one gets none.
 */
export async function startDevelopmentApi(
  environment: Record<string, string | undefined>,
): Promise<DevelopmentApi> {
  const config = parseConfig({ LOG_LEVEL: 'warn', ...environment });
  const kpFeed = await startSimulatedKpFeed();
  try {
    const isNewDatabase = await createDatabaseIfMissing(config.databaseUrl);
    const server = await createServer({ ...config, kpFeedUrl: kpFeed.url });
    if (isNewDatabase) await seedDemoCrowd(config.databaseUrl);
    await server.register(fastifyCors);
    server.addHook('onClose', kpFeed.close);
    await server.listen({ host: config.host, port: config.port });
    const { port } = server.server.address() as AddressInfo;
    return { url: `http://localhost:${port}`, close: () => server.close() };
  } catch (error) {
    await kpFeed.close();
    throw error;
  }
}
