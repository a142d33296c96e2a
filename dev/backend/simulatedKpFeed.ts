import { fastify, type FastifyReply } from 'fastify';

const INTERVAL_MS = 3 * 60 * 60 * 1000;
/** One day of values, by UTC interval: mostly quiet, with an active spell and a storm. */
const DAILY_KP_VALUES = [1.67, 2, 2.67, 3.67, 4.67, 3, 2.33, 1.33];

export interface SimulatedKpFeed {
  url: string;
  close(): Promise<void>;
}

/** The last day in the format of NOAA's feed. The newest row is the last completed interval. */
function createFeedRows(): unknown {
  const firstIntervalIndex = Math.floor(Date.now() / INTERVAL_MS) - DAILY_KP_VALUES.length;
  return DAILY_KP_VALUES.map((_, rowIndex) => {
    const intervalIndex = firstIntervalIndex + rowIndex;
    return {
      time_tag: new Date(intervalIndex * INTERVAL_MS).toISOString().replace('.000Z', ''),
      Kp: DAILY_KP_VALUES[intervalIndex % DAILY_KP_VALUES.length],
    };
  });
}

/** Stands in for NOAA on a free loopback port. `createResponse` returns the body. */
export async function startSimulatedKpFeed(
  createResponse: (reply: FastifyReply) => unknown = createFeedRows,
): Promise<SimulatedKpFeed> {
  const server = fastify({ forceCloseConnections: true });
  server.get('/', async (_request, reply) => createResponse(reply));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
