import { setTimeout } from 'node:timers/promises';

import { createTemporaryDatabase } from '../../dev/backend/databases';
import { startServerProcess } from '../../dev/backend/serverProcess';
import { parseConfig } from '../../server/src/config';
import { WORLD_BOUNDS } from '../../src/utils/geo';
import { blockUploads, waitForBlockedUploads } from './support/databaseState';
import { createShareRequest } from './support/requests';
import { setUpBackend } from './support/setUpBackend';
import { TcpProxy } from './support/TcpProxy';

const backend = setUpBackend();

describe('configuration', () => {
  it.each([
    ['DATABASE_URL', { DATABASE_URL: undefined }],
    ['DATABASE_URL', { DATABASE_URL: '' }],
    ['PORT', { PORT: 'http' }],
    ['KP_FEED_URL', { KP_FEED_URL: 'feed.json' }],
    ['RATE_LIMIT_PER_MINUTE', { RATE_LIMIT_PER_MINUTE: '0' }],
  ])('names %s when it refuses %j', (name, overrides) => {
    expect(() => parseConfig({ ...backend.environment, ...overrides })).toThrow(name);
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...backend.environment, PORT: '' }).port).toBe(3000);
  });
});

describe('startup', () => {
  it('migrates an empty database when several instances start at once', async () => {
    const { url, drop } = await createTemporaryDatabase();
    backend.cleanups.push(drop);

    const servers = await Promise.all(
      [1, 2, 3].map(() => backend.startServer({ DATABASE_URL: url })),
    );

    expect((await servers[2].postShare(createShareRequest())).status).toBe(200);
  });

  it('keeps the data of an earlier instance', async () => {
    const firstServer = await backend.startServer();
    await firstServer.postShare(createShareRequest());
    await firstServer.instance.close();

    const secondServer = await backend.startServer();

    expect(await secondServer.getCrowdPoints(WORLD_BOUNDS)).toHaveLength(1);
  });

  it('fails with an error that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const proxy = new TcpProxy(backend.environment.DATABASE_URL);
    backend.cleanups.push(() => proxy.close());
    const url = await proxy.listen();
    proxy.startOutage();

    await expect(backend.startServer({ DATABASE_URL: url })).rejects.toThrow('DATABASE_URL');
  });
});

describe('shutdown', () => {
  it('finishes an upload in progress and then closes its connection', async () => {
    const server = await backend.startServer();
    const unblockUploads = await blockUploads(backend.database);
    const upload = server.postShare(createShareRequest());
    await waitForBlockedUploads(backend.database, 1);

    const shutdown = server.instance.close();
    while (server.instance.server.listening) await setTimeout(1);
    await unblockUploads();

    const response = await upload;
    expect(response.body).toEqual({ accepted: 1 });
    expect(response.headers.get('connection')).toBe('close');
    await shutdown;
  });

  it('exits with code 0 on SIGTERM', async () => {
    const server = await startServerProcess(backend.environment);
    await fetch(`${server.url}/health`);

    expect(await server.stop()).toBe(0);
  });
});
