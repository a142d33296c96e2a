import { sql } from 'kysely';

import { CONTRIBUTOR_ID, createShareRequest } from './support/requests';
import { setUpBackend, type TestServer } from './support/setUpBackend';

const QUERY = 'minLat=40.012345&minLon=-105.271234&maxLat=41&maxLon=-105';
const PRIVATE_VALUES = new RegExp(`40\\.012345|105\\.271234|${CONTRIBUTOR_ID}`);

const backend = setUpBackend();

function parseLog(server: TestServer) {
  return server.logLines.map((line) => JSON.parse(line));
}

/** PostgreSQL reports a violated constraint with every value of the row. */
async function rejectAllReadings() {
  await sql`alter table readings add constraint reject_all check (false)`.execute(backend.database);
  backend.cleanups.push(() =>
    sql`alter table readings drop constraint reject_all`.execute(backend.database),
  );
}

it('logs the route and the status of a request as JSON', async () => {
  const server = await backend.startServer();

  await server.sendRequest(`/v1/crowd?${QUERY}`);
  await server.instance.close();

  expect(parseLog(server).slice(-2)).toMatchObject([
    { req: { method: 'GET', url: '/v1/crowd' } },
    { res: { statusCode: 200 } },
  ]);
});

it.each<[string, (server: TestServer) => Promise<unknown>]>([
  ['an upload', (server) => server.postShare(createShareRequest())],
  ['an invalid upload', (server) => server.postShare(createShareRequest([{ f: -1 }]))],
  ['malformed JSON', (server) => server.postText(`{"lat":40.012345x,"id":"${CONTRIBUTOR_ID}"}`)],
  ['a crowd request', (server) => server.sendRequest(`/v1/crowd?${QUERY}`)],
  ['an unknown route', (server) => server.sendRequest(`/v2/${CONTRIBUTOR_ID}?${QUERY}`)],
  [
    'a database error',
    (server) => rejectAllReadings().then(() => server.postShare(createShareRequest())),
  ],
])('logs no coordinate or contributor ID for %s', async (_description, sendRequest) => {
  const server = await backend.startServer({ LOG_LEVEL: 'debug' });

  await sendRequest(server);
  await server.instance.close();

  expect(server.logLines.join('')).toContain('request completed');
  expect(server.logLines.join('')).not.toMatch(PRIVATE_VALUES);
});

it('logs the SQLSTATE of a database error', async () => {
  const server = await backend.startServer();
  await rejectAllReadings();

  await server.postShare(createShareRequest());

  expect(parseLog(server)).toContainEqual(
    expect.objectContaining({ err: expect.objectContaining({ code: '23514' }) }),
  );
});
