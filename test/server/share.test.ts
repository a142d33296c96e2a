import { MAX_SHARE_BODY_BYTES, MAX_SHARE_READING_COUNT } from '@isogon/contract';

import { WORLD_BOUNDS } from '../../src/utils/geo';
import { expectCellsToMatchReadings } from './support/databaseState';
import { CONTRIBUTOR_ID, createRequestOfSize, createShareRequest } from './support/requests';
import { setUpBackend, type TestServer } from './support/setUpBackend';

const backend = setUpBackend();
let server: TestServer;

beforeEach(async () => {
  server = await backend.startServer();
});

describe('a valid request', () => {
  it('is answered with the number of accepted readings', async () => {
    const response = await server.postShare(createRequestOfSize(3));

    expect(response).toMatchObject({ status: 200, body: { accepted: 3 } });
  });

  it('stores every field in its own column', async () => {
    await server.postShare(createShareRequest([{ bx: 19_999, by: 7, bz: 47_999 }]));

    expect(await backend.selectReadings()).toEqual([
      {
        contributor_id: CONTRIBUTOR_ID,
        session_id: 'session-1',
        reading_id: 'reading-0',
        measured_at: new Date('2020-03-04T12:34:56.789Z'),
        received_at: expect.any(Date),
        lat: 40.012345,
        lon: -105.271234,
        alt_m: 1655.2,
        horiz_acc_m: 4.5,
        bx: 19_999,
        by: 7,
        bz: 47_999,
        z: 48_000,
        h: 20_000,
        f: 52_000,
        model_f: 52_252,
        diff_pct: 0.48,
        quality: 'good',
      },
    ]);
  });

  it.each([0, MAX_SHARE_READING_COUNT])('may hold %i readings', async (readingCount) => {
    const response = await server.postShare(createRequestOfSize(readingCount));

    expect(response.body).toEqual({ accepted: readingCount });
    expect(await backend.countReadings()).toBe(readingCount);
  });

  it.each([
    ['no position', { lat: null, lon: null, altM: null, horizAccM: null }],
    ['no model value', { modelF: null, diffPct: null }],
    ['a magnet beside the phone', { z: -4_900_000, h: 6_900_000, f: 8_460_000, diffPct: 16_100 }],
    ['the largest numbers', { altM: -Number.MAX_VALUE, diffPct: Number.MAX_VALUE, z: 1e9 }],
    ['the smallest numbers', { lat: Number.MIN_VALUE, z: Number.MIN_VALUE }],
    ['a clock reset to 1970', { t: '1970-01-01T00:00:00Z' }],
    ['the earliest time', { t: '1900-01-01T00:00:00+23:59' }],
    ['the latest time', { t: '9999-12-31T23:59:59-23:59' }],
    ['a long fraction of a second', { t: `2020-01-01T00:00:00.${'1'.repeat(500)}Z` }],
  ])('stores a reading with %s', async (_description, overrides) => {
    await server.postShare(createShareRequest([overrides]));

    expect(await backend.countReadings()).toBe(1);
  });

  it.each([`'); drop table readings; --`, '{a,"b"}\\', 'NULL', '', ' 🧭 '])(
    'stores the ID %j unchanged',
    async (id) => {
      await server.postShare({ ...createShareRequest([{ id }]), sessionId: id });

      expect(await backend.selectReadings()).toMatchObject([{ session_id: id, reading_id: id }]);
    },
  );

  it('stores a time with an offset as the same instant', async () => {
    await server.postShare(createShareRequest([{ t: '2020-03-05T01:00:00+02:00' }]));

    const [reading] = await backend.selectReadings();
    expect(reading.measured_at).toEqual(new Date('2020-03-04T23:00:00Z'));
  });
});

describe('idempotency', () => {
  it('counts readings that were stored earlier as accepted, and stores them once', async () => {
    await server.postShare(createRequestOfSize(2));

    const response = await server.postShare(createRequestOfSize(3));

    expect(response.body).toEqual({ accepted: 3 });
    expect(await backend.countReadings()).toBe(3);
  });

  it('adds a repeated reading to the crowd cells once', async () => {
    await server.postShare(createRequestOfSize(2));
    await server.postShare(createRequestOfSize(3));

    await expectCellsToMatchReadings(backend.database);
  });

  it('keeps the first of two readings with one ID in a request', async () => {
    await server.postShare(
      createShareRequest([
        { id: 'same', f: 50_000 },
        { id: 'same', f: 60_000 },
      ]),
    );

    expect(await backend.selectReadings()).toMatchObject([{ f: 50_000 }]);
    expect(await server.getCrowdPoints(WORLD_BOUNDS)).toMatchObject([{ f: 50_000 }]);
  });

  it.each([
    ['session', { sessionId: 'session-2' }],
    ['contributor', { contributorId: '00000000-0000-4000-8000-000000000002' }],
  ])('stores the same reading ID again for another %s', async (_description, overrides) => {
    await server.postShare(createShareRequest());
    await server.postShare({ ...createShareRequest(), ...overrides });

    expect(await backend.countReadings()).toBe(2);
  });
});

describe('an invalid request', () => {
  it('gets a 400 that names the field', async () => {
    const response = await server.postShare(createShareRequest([{}, { lat: 91 }]));

    expect(response).toMatchObject({
      status: 400,
      body: { field: 'readings[1].lat', message: expect.stringContaining('readings[1].lat') },
    });
  });

  it('stores none of its readings', async () => {
    await server.postShare(createShareRequest([{}, { lat: 91 }]));

    expect(await backend.countReadings()).toBe(0);
  });

  it('gets a 400 for too many readings', async () => {
    const response = await server.postShare(createRequestOfSize(MAX_SHARE_READING_COUNT + 1));

    expect(response).toMatchObject({ status: 400, body: { field: 'readings' } });
  });

  it('gets a 413 for an oversized body', async () => {
    const padding = 'x'.repeat(MAX_SHARE_BODY_BYTES);

    expect((await server.postShare({ ...createShareRequest(), padding })).status).toBe(413);
  });

  it('gets its 413 on an open connection, so that a client that is still sending can read it', async () => {
    const response = await server.postText(' '.repeat(5 * MAX_SHARE_BODY_BYTES));

    expect(response.status).toBe(413);
    expect(response.headers.get('connection')).not.toBe('close');
  });

  const validBody = JSON.stringify(createShareRequest());
  const nestedArrays = '['.repeat(200_000) + ']'.repeat(200_000);

  it.each([
    ['an empty body', ''],
    ['truncated JSON', validBody.slice(0, -5)],
    ['null', 'null'],
    ['a number that overflows', validBody.replace('1655.2', '1e999')],
    ['a __proto__ key', validBody.replace('{', '{"__proto__":{},')],
    ['deeply nested arrays', nestedArrays],
    ['deeply nested objects', `${'{"a":'.repeat(200_000)}1${'}'.repeat(200_000)}`],
    ['a deeply nested field', validBody.replace('"good"', nestedArrays)],
  ])('gets a 400 for %s', async (_description, body) => {
    expect((await server.postText(body)).status).toBe(400);
  });

  it('gets a 415 for a body that is not JSON', async () => {
    expect((await server.postText('<readings/>', 'application/xml')).status).toBe(415);
  });
});
