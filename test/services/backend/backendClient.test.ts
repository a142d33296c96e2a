import { create } from 'axios';

import { createBackendClient } from '../../../src/services/backend/backendClient';
import { FakeBackendServer } from '../../fakes/FakeBackendServer';

const BOUNDS = { minLat: -20, minLon: 170, maxLat: -10, maxLon: -175 };
const SHARE_REQUEST = {
  contributorId: '00000000-0000-4000-8000-000000000001',
  sessionId: 'session-1',
  readings: [],
};

function createClient(isReachable = true) {
  const server = new FakeBackendServer(() => isReachable);
  return { server, client: createBackendClient(server.httpClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a 200 response resolves with its body', async () => {
  const { client } = createClient();

  expect(await client.shareReadings(SHARE_REQUEST)).toEqual({
    status: 'ok',
    value: { accepted: 0 },
  });
});

test('the crowd request has the bounds as its query', async () => {
  const { client, server } = createClient();

  await client.fetchCrowdPoints(BOUNDS);

  expect(server.httpClient.getUri(server.requests[0])).toBe(
    'https://api.test/v1/crowd?minLat=-20&minLon=170&maxLat=-10&maxLon=-175',
  );
});

test.each([
  [400, 'rejected'],
  [413, 'rejected'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('status %i is %s', async (statusCode, expectedStatus) => {
  const { client, server } = createClient();
  server.behavior = statusCode;

  expect(await client.shareReadings(SHARE_REQUEST)).toEqual({ status: expectedStatus });
});

test('a network error is unavailable', async () => {
  const { client } = createClient(false);

  expect(await client.fetchKp()).toEqual({ status: 'unavailable' });
});

test.each([['<html>Sign in to Wi-Fi</html>'], [{}], [[{ lat: 'north' }]], [{ accepted: -1 }]])(
  'the malformed body %j is unavailable on every endpoint',
  async (body) => {
    const { client, server } = createClient();
    server.responseBodyOverride = body;

    const results = [
      await client.shareReadings(SHARE_REQUEST),
      await client.fetchCrowdPoints(BOUNDS),
      await client.fetchKp(),
    ];

    expect(results).toEqual(Array(3).fill({ status: 'unavailable' }));
  },
);

test.each([
  ['share', 15_000],
  ['kp', 8_000],
])('an unanswered %s request ends after exactly %i ms', async (endpoint, timeoutMs) => {
  const { client, server } = createClient();
  server.behavior = 'timeout';
  const onResult = jest.fn();

  void (endpoint === 'kp' ? client.fetchKp() : client.shareReadings(SHARE_REQUEST)).then(onResult);
  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});

test('an abort ends the request at once', async () => {
  const { client, server } = createClient();
  server.behavior = 'timeout';
  const controller = new AbortController();

  const result = client.fetchCrowdPoints(BOUNDS, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();

  expect(await result).toEqual({ status: 'unavailable' });
});

test('a build without an API address sends nothing', async () => {
  const adapter = jest.fn();

  const result = await createBackendClient(create({ adapter })).fetchKp();

  expect(result).toEqual({ status: 'unavailable' });
  expect(adapter).not.toHaveBeenCalled();
});
