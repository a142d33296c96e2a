import { crowdResponseSchema, kpResponseSchema } from '@isogon/contract';

import { reserveTemporaryDatabase } from '../../dev/backend/databases';
import { startDevelopmentApi } from '../../dev/backend/startDevelopmentApi';
import { setUpBackend } from './support/setUpBackend';

const HOUR_MS = 3_600_000;
const PREFLIGHT_REQUEST = {
  method: 'OPTIONS',
  headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'POST' },
};

const backend = setUpBackend();

async function startApi(databaseUrl = backend.environment.DATABASE_URL) {
  const api = await startDevelopmentApi({ ...backend.environment, DATABASE_URL: databaseUrl });
  backend.cleanups.push(api.close);
  return api.url;
}

it('creates a missing database with demo points around the simulated phone', async () => {
  const { url, drop } = reserveTemporaryDatabase();
  backend.cleanups.push(drop);
  const apiUrl = await startApi(url);

  const response = await fetch(
    `${apiUrl}/v1/crowd?minLat=39.9&minLon=-105.4&maxLat=40.1&maxLon=-105.2`,
  );

  expect(crowdResponseSchema.parse(await response.json()).length).toBeGreaterThan(50);
});

it('adds no demo data to an existing database', async () => {
  await startApi();

  expect(await backend.countReadings()).toBe(0);
});

it('serves a Kp value that the app does not mark stale', async () => {
  const response = await fetch(`${await startApi()}/v1/kp`);

  const { issuedAt } = kpResponseSchema.parse(await response.json());
  expect(Date.now() - Date.parse(issuedAt)).toBeLessThan(9 * HOUR_MS);
});

it('allows requests from the browser preview', async () => {
  const response = await fetch(`${await startApi()}/v1/share`, PREFLIGHT_REQUEST);

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

it('leaves CORS out of the production server', async () => {
  const server = await backend.startServer();

  const response = await server.sendRequest('/v1/share', PREFLIGHT_REQUEST);

  expect(response.headers.get('access-control-allow-origin')).toBeNull();
});
