import type { CrowdPoint, CrowdQuery } from '@isogon/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import { createTemporaryDatabase } from '../../../dev/backend/databases';
import { startSimulatedKpFeed } from '../../../dev/backend/simulatedKpFeed';
import { parseConfig } from '../../../server/src/config';
import { createServer } from '../../../server/src/createServer';
import { createDatabase } from '../../../server/src/database/createDatabase';
import { migrateDatabase } from '../../../server/src/database/migrateDatabase';
import type { Database } from '../../../server/src/database/schema';

type Cleanup = () => Promise<unknown>;

/** One server instance on a loopback port, with an HTTP client for it. */
export class TestServer {
  readonly instance: FastifyInstance;
  readonly url: string;
  readonly logLines: string[];

  constructor(instance: FastifyInstance, url: string, logLines: string[]) {
    this.instance = instance;
    this.url = url;
    this.logLines = logLines;
  }

  async sendRequest(path: string, init?: RequestInit) {
    const response = await fetch(this.url + path, init);
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  postText(body: string, contentType = 'application/json') {
    const headers = { 'content-type': contentType };
    return this.sendRequest('/v1/share', { method: 'POST', headers, body });
  }

  postShare(request: unknown) {
    return this.postText(JSON.stringify(request));
  }

  getCrowd({ minLat, minLon, maxLat, maxLon }: CrowdQuery) {
    return this.sendRequest(
      `/v1/crowd?minLat=${minLat}&minLon=${minLon}&maxLat=${maxLat}&maxLon=${maxLon}`,
    );
  }

  async getCrowdPoints(bounds: CrowdQuery): Promise<CrowdPoint[]> {
    return (await this.getCrowd(bounds)).body;
  }
}

class TestBackend {
  database!: Database;
  /** The variables that point a server at this file's database and a simulated Kp feed. */
  environment!: { DATABASE_URL: string; KP_FEED_URL: string; HOST: string; PORT: string };
  /** Run in reverse order after each test. */
  readonly cleanups: Cleanup[] = [];

  async startServer(environment: Record<string, string> = {}) {
    const logLines: string[] = [];
    const config = parseConfig({ ...this.environment, ...environment });
    const instance = await createServer(config, { write: (line) => logLines.push(line) });
    this.cleanups.push(() => instance.close());
    const url = await instance.listen({ host: config.host, port: config.port });
    return new TestServer(instance, url, logLines);
  }

  selectReadings() {
    return this.database.selectFrom('readings').selectAll().orderBy('reading_id').execute();
  }

  async countReadings() {
    return (await this.selectReadings()).length;
  }
}

async function runCleanups(cleanups: Cleanup[]) {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

/** Gives the test file a PostgreSQL database of its own, which is emptied after each test. */
export function setUpBackend() {
  const backend = new TestBackend();
  const fileCleanups: Cleanup[] = [];

  beforeAll(async () => {
    const { url, drop } = await createTemporaryDatabase();
    const kpFeed = await startSimulatedKpFeed();
    backend.database = createDatabase(url);
    backend.environment = {
      DATABASE_URL: url,
      KP_FEED_URL: kpFeed.url,
      HOST: '127.0.0.1',
      PORT: '0',
    };
    fileCleanups.push(drop, kpFeed.close, () => backend.database.destroy());
    await migrateDatabase(url);
  });

  afterEach(async () => {
    await runCleanups(backend.cleanups);
    await sql`delete from readings; delete from crowd_cells`.execute(backend.database);
  });

  afterAll(() => runCleanups(fileCleanups));

  return backend;
}
