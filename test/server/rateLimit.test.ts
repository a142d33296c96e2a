import { createShareRequest } from './support/requests';
import { setUpBackend, type TestServer } from './support/setUpBackend';

const backend = setUpBackend();

async function getKpStatus(server: TestServer, forwardedAddress: string) {
  const headers = { 'x-forwarded-for': forwardedAddress };
  return (await server.sendRequest('/v1/kp', { headers })).status;
}

it('answers an upload over the limit with 503 and Retry-After', async () => {
  const server = await backend.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.postShare(createShareRequest());

  const response = await server.postShare(createShareRequest());

  expect(response.status).toBe(503);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

it('admits the 100 requests of a 200,000-reading session without a pause', async () => {
  const server = await backend.startServer();
  const statuses = new Set();

  for (let index = 0; index < 100; index++) {
    statuses.add((await server.postShare(createShareRequest())).status);
  }

  expect(statuses).toEqual(new Set([200]));
});

it('counts each client behind a trusted proxy separately', async () => {
  const server = await backend.startServer({
    RATE_LIMIT_PER_MINUTE: '1',
    TRUSTED_PROXIES: '127.0.0.1',
  });

  expect([
    await getKpStatus(server, '192.0.2.1'),
    await getKpStatus(server, '192.0.2.2'),
    await getKpStatus(server, '192.0.2.1'),
  ]).toEqual([200, 200, 503]);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const server = await backend.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await getKpStatus(server, '192.0.2.1');

  expect(await getKpStatus(server, '192.0.2.2')).toBe(503);
});

it('does not limit the health route', async () => {
  const server = await backend.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.sendRequest('/health');

  expect(await server.sendRequest('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});
