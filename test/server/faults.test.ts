import type { ShareRequest } from '@isogon/contract';
import { sql } from 'kysely';

import { createModelShareRequest } from '../../dev/backend/createModelShareRequest';
import { createCrowdPositions } from '../../dev/backend/crowdPositions';
import { createRandom } from '../../dev/simulation/random';
import { createDatabase } from '../../server/src/database/createDatabase';
import { WORLD_BOUNDS } from '../../src/utils/geo';
import {
  blockUploads,
  expectCellsToMatchReadings,
  terminateBlockedUploads,
  waitForBlockedUploads,
} from './support/databaseState';
import { setUpBackend, type TestServer } from './support/setUpBackend';
import { TcpProxy } from './support/TcpProxy';

const READING_COUNT = 600;

const backend = setUpBackend();

/** Every session visits the same positions, and so competes for the same cells. */
function createSession(): ShareRequest {
  const positions = createCrowdPositions(READING_COUNT, createRandom(1));
  return createModelShareRequest(positions, Date.UTC(2020, 0, 1), createRandom(2));
}

async function startProxy(targetUrl: string) {
  const proxy = new TcpProxy(targetUrl);
  backend.cleanups.push(() => proxy.close());
  return { proxy, url: await proxy.listen() };
}

async function startServerBehindDatabaseProxy() {
  const { proxy, url } = await startProxy(backend.environment.DATABASE_URL);
  const server = await backend.startServer({ DATABASE_URL: url });
  await server.sendRequest('/health');
  return { proxy, server };
}

async function expectStoredExactlyOnce(readingCount: number) {
  expect(await backend.countReadings()).toBe(readingCount);
  await expectCellsToMatchReadings(backend.database);
}

describe('a lost response', () => {
  it('to the phone, after the commit, leads to no duplicate', async () => {
    const server = await backend.startServer();
    const { proxy, url } = await startProxy(server.url);
    const session = createSession();
    proxy.mode = 'disconnectOnResponse';
    await expect(
      fetch(`${url}v1/share`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(session),
      }),
    ).rejects.toThrow();
    expect(await backend.countReadings()).toBe(READING_COUNT);

    const retry = await server.postShare(session);

    expect(retry.body).toEqual({ accepted: READING_COUNT });
    await expectStoredExactlyOnce(READING_COUNT);
  });

  it('from the database leads to no duplicate', async () => {
    const { proxy, server } = await startServerBehindDatabaseProxy();
    const session = createSession();
    proxy.mode = 'disconnectOnResponse';
    expect((await server.postShare(session)).status).toBe(503);

    proxy.mode = 'relaying';
    await server.postShare(session);

    await expectStoredExactlyOnce(READING_COUNT);
  });
});

describe('a database outage', () => {
  it.each<[string, (server: TestServer) => ReturnType<TestServer['sendRequest']>]>([
    ['an upload', (server) => server.postShare(createSession())],
    ['a crowd request', (server) => server.getCrowd(WORLD_BOUNDS)],
    ['the health route', (server) => server.sendRequest('/health')],
  ])('gives %s a 503 with Retry-After', async (_description, sendRequest) => {
    const { proxy, server } = await startServerBehindDatabaseProxy();
    proxy.startOutage();

    const response = await sendRequest(server);

    expect(response.status).toBe(503);
    expect(response.headers.get('retry-after')).toBe('60');
  });

  it('does not affect Kp', async () => {
    const { proxy, server } = await startServerBehindDatabaseProxy();
    proxy.startOutage();

    expect((await server.sendRequest('/v1/kp')).status).toBe(200);
  });

  it('during an upload ends with every reading stored once after the retry', async () => {
    const { proxy, server } = await startServerBehindDatabaseProxy();
    const session = createSession();
    const unblockUploads = await blockUploads(backend.database);
    const interruptedUpload = server.postShare(session);
    await waitForBlockedUploads(backend.database, 1);

    await terminateBlockedUploads(backend.database);
    proxy.startOutage();
    await unblockUploads();
    expect((await interruptedUpload).status).toBe(503);
    proxy.mode = 'relaying';

    expect((await server.postShare(session)).status).toBe(200);
    await expectStoredExactlyOnce(READING_COUNT);
  });

  it('after the readings are inserted and before the cells are updated stores nothing', async () => {
    const server = await backend.startServer();
    await server.postShare(createSession());
    const transaction = await backend.database.startTransaction().execute();
    await transaction.selectFrom('crowd_cells').select('cell_index').forUpdate().execute();
    const interruptedUpload = server.postShare(createSession());
    await waitForBlockedUploads(backend.database, 1);

    await terminateBlockedUploads(backend.database);
    await interruptedUpload;
    await transaction.rollback().execute();

    await expectStoredExactlyOnce(READING_COUNT);
  });

  it('in which the host stops answering fails the query and replaces the connection', async () => {
    const { proxy, url } = await startProxy(backend.environment.DATABASE_URL);
    const database = createDatabase(url, 1_000);
    backend.cleanups.push(() => database.destroy());
    await sql`select 1`.execute(database);

    proxy.mode = 'silent';
    await expect(sql`select 1`.execute(database)).rejects.toThrow('did not answer');
    proxy.mode = 'relaying';

    await expect(sql`select 1 as value`.execute(database)).resolves.toMatchObject({
      rows: [{ value: 1 }],
    });
  });
});

describe('two instances', () => {
  /** Starts all the statements at the same moment, alternating between the instances. */
  async function shareConcurrently(requests: ShareRequest[]) {
    const servers = [await backend.startServer(), await backend.startServer()];
    const unblockUploads = await blockUploads(backend.database);
    const uploads = requests.map((request, index) => servers[index % 2].postShare(request));
    await waitForBlockedUploads(backend.database, requests.length);
    await unblockUploads();
    return (await Promise.all(uploads)).map((response) => response.status);
  }

  function shuffleReadings(request: ShareRequest, seed: number): ShareRequest {
    const { nextUniform } = createRandom(seed);
    const readings = request.readings
      .map((reading) => ({ reading, rank: nextUniform() }))
      .toSorted((a, b) => a.rank - b.rank)
      .map(({ reading }) => reading);
    return { ...request, readings };
  }

  it('store overlapping batches of one session exactly once, without a deadlock', async () => {
    const session = createSession();
    const batches = [0, 40, 80, 120, 160, 200].map((start) =>
      shuffleReadings({ ...session, readings: session.readings.slice(start, start + 400) }, start),
    );

    expect(await shareConcurrently(batches)).toEqual(batches.map(() => 200));
    await expectStoredExactlyOnce(READING_COUNT);
  });

  it('add different sessions to the same cells without a deadlock', async () => {
    const sessions = [1, 2, 3, 4, 5, 6].map((seed) => {
      const session = shuffleReadings(createSession(), seed);
      return { ...session, readings: session.readings.slice(0, seed * 100) };
    });

    expect(await shareConcurrently(sessions)).toEqual(sessions.map(() => 200));
    await expectStoredExactlyOnce(2_100);
  });
});
