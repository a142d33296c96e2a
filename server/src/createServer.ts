import { fastifyRateLimit } from '@fastify/rate-limit';
import { MAX_SHARE_BODY_BYTES } from '@isogon/contract';
import { fastify, type FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { createDatabase } from './database/createDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { handleError, handleUnknownRoute, RateLimitError } from './http/errorResponses';
import { createLoggerOptions, type LogStream } from './http/logging';
import { registerRoutes } from './http/routes';
import { createKpRelay } from './kp/kpRelay';

// Shorter than the app's own timeouts, 15 s for an upload and 8 s for Kp, so that it gets an answer.
const QUERY_TIMEOUT_MS = 10_000;
const KP_FEED_TIMEOUT_MS = 5_000;
/** Longer than the app's timeout: Node ends a slow request with 408, which the app would not retry. */
const REQUEST_TIMEOUT_MS = 60_000;

/** Migrates the database and returns a server that is ready for `listen`. */
export async function createServer(
  config: ServerConfig,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  await migrateDatabase(config.databaseUrl);

  const server = fastify({
    bodyLimit: MAX_SHARE_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    logger: createLoggerOptions(config.logLevel, logStream),
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  closeConnectionsAfterLastResponse(server);

  const database = createDatabase(config.databaseUrl, QUERY_TIMEOUT_MS);
  server.addHook('onClose', () => database.destroy());

  const kpRelay = createKpRelay({
    feedUrl: config.kpFeedUrl,
    timeoutMs: KP_FEED_TIMEOUT_MS,
    getTimeMs: () => performance.now(),
    onUpstreamError: (error) => server.log.warn({ err: error }, 'Kp feed request failed'),
  });

  await server.register(fastifyRateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new RateLimitError('Rate limit exceeded'),
  });
  await server.register(registerRoutes, { database, kpRelay });
  return server;
}

/** `close` ends only idle connections, and would wait 72 s for a keep-alive one that was busy. */
function closeConnectionsAfterLastResponse(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
