import type { FastifyReply } from 'fastify';

import { startServerProcess } from '../../dev/backend/serverProcess';
import { startSimulatedKpFeed } from '../../dev/backend/simulatedKpFeed';
import {
  createKpRelay,
  KP_CACHE_DURATION_MS,
  KP_RETRY_DELAY_MS,
} from '../../server/src/kp/kpRelay';
import { parseKpFeed } from '../../server/src/kp/parseKpFeed';
import { setUpBackend } from './support/setUpBackend';

const TIME_TAG = '2026-07-01T15:00:00';
const ISSUED_AT = '2026-07-01T15:00:00Z';

const backend = setUpBackend();

const createFeed = (kp: unknown) => [{ time_tag: TIME_TAG, Kp: kp, station_count: 8 }];

async function startFeed() {
  const respond = jest.fn((_reply: FastifyReply): unknown => createFeed(2));
  const { url, close } = await startSimulatedKpFeed(respond);
  backend.cleanups.push(close);
  return { url, respond };
}

async function startRelay(timeoutMs = 60_000) {
  const { url, respond } = await startFeed();
  const clock = { timeMs: 0 };
  const onUpstreamError = jest.fn();
  const getTimeMs = () => clock.timeMs;
  const relay = createKpRelay({ feedUrl: url, timeoutMs, getTimeMs, onUpstreamError });
  return { relay, respond, clock, onUpstreamError };
}

describe('parseKpFeed', () => {
  it('reports the newest row, wherever it is', () => {
    const olderRow = { time_tag: '2026-07-01T12:00:00', Kp: 7 };

    expect(parseKpFeed([olderRow, ...createFeed(1), olderRow])).toEqual({
      kp: 1,
      issuedAt: ISSUED_AT,
    });
  });

  it.each([
    [0, 0],
    [3.67, 4],
    [4.33, 4],
    [4.67, 5],
    [9, 9],
  ])('rounds %d to %d', (feedValue, expectedKp) => {
    expect(parseKpFeed(createFeed(feedValue)).kp).toBe(expectedKp);
  });

  it.each([
    ['no rows', []],
    ['an object', { Kp: 3 }],
    [
      'rows as arrays',
      [
        ['time_tag', 'Kp'],
        ['2026-07-01 15:00:00.000', '2.33'],
      ],
    ],
    ['a null value', createFeed(null)],
    ['a value out of range', createFeed(-1)],
    ['an impossible date', [{ time_tag: '2026-02-30T15:00:00', Kp: 3 }]],
  ])('refuses %s', (_description, payload) => {
    expect(() => parseKpFeed(payload)).toThrow();
  });
});

describe('the relay', () => {
  it('makes one upstream request for concurrent callers', async () => {
    const { relay, respond } = await startRelay();

    const values = await Promise.all([relay.getKp(), relay.getKp(), relay.getKp()]);

    expect(values.map((value) => value?.kp)).toEqual([2, 2, 2]);
    expect(respond).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the cached value until the cache expires', KP_CACHE_DURATION_MS - 1, 2],
    ['a new value when the cache has expired', KP_CACHE_DURATION_MS, 6],
  ])('returns %s', async (_description, elapsedMs, expectedKp) => {
    const { relay, respond, clock } = await startRelay();
    await relay.getKp();
    respond.mockReturnValue(createFeed(6));
    clock.timeMs += elapsedMs;

    expect(await relay.getKp()).toMatchObject({ kp: expectedKp });
  });

  it.each<[string, (reply: FastifyReply) => unknown]>([
    ['an error status', (reply) => reply.code(500).send(createFeed(6))],
    ['a body that is not JSON', () => '<html>'],
    ['an unexpected shape', () => [['time_tag', 'Kp']]],
    ['a closed connection', (reply) => reply.hijack().raw.destroy()],
  ])('reports %s and keeps the last good value', async (_description, createFailure) => {
    const { relay, respond, clock, onUpstreamError } = await startRelay();
    await relay.getKp();
    respond.mockImplementation(createFailure);
    clock.timeMs += KP_CACHE_DURATION_MS;

    expect(await relay.getKp()).toEqual({ kp: 2, issuedAt: ISSUED_AT });
    expect(onUpstreamError).toHaveBeenCalledTimes(1);
  });

  it('gives up on an upstream that does not answer', async () => {
    const { relay, respond } = await startRelay(50);
    respond.mockReturnValue(new Promise(() => {}));

    expect(await relay.getKp()).toBeNull();
  });

  it('waits for the retry delay after a failure', async () => {
    const { relay, respond, clock } = await startRelay();
    respond.mockReturnValueOnce([]);
    await relay.getKp();

    expect(await relay.getKp()).toBeNull();
    clock.timeMs += KP_RETRY_DELAY_MS;
    expect(await relay.getKp()).toMatchObject({ kp: 2 });
  });
});

describe('GET /v1/kp', () => {
  async function startServerWithFailingFeed() {
    const { url, respond } = await startFeed();
    respond.mockReturnValue([]);
    return backend.startServer({ KP_FEED_URL: url });
  }

  it('answers 503 with Retry-After before the first good value', async () => {
    const server = await startServerWithFailingFeed();

    const response = await server.sendRequest('/v1/kp');

    expect(response.status).toBe(503);
    expect(response.headers.get('retry-after')).toBe('60');
  });

  it('logs an upstream failure', async () => {
    const server = await startServerWithFailingFeed();

    await server.sendRequest('/v1/kp');

    expect(server.logLines.join('')).toContain('Kp feed request failed');
  });

  it.each(['Pacific/Kiritimati', 'America/Denver'])(
    'reports the tag as UTC on a server in %s',
    async (timeZone) => {
      const { url } = await startFeed();
      const server = await startServerProcess({
        ...backend.environment,
        KP_FEED_URL: url,
        TZ: timeZone,
      });
      backend.cleanups.push(server.stop);

      const response = await fetch(`${server.url}/v1/kp`);

      expect(await response.json()).toEqual({ kp: 2, issuedAt: ISSUED_AT });
    },
  );
});
