import { crowdResponseSchema, type SharedReading } from '@isogon/contract';

import { WORLD_BOUNDS } from '../../src/utils/geo';
import { createShareRequest } from './support/requests';
import { setUpBackend, type TestServer } from './support/setUpBackend';

const STREET_BOUNDS = { minLat: 40.011, minLon: -105.273, maxLat: 40.013, maxLon: -105.271 };

const backend = setUpBackend();
let server: TestServer;

beforeEach(async () => {
  server = await backend.startServer();
});

async function shareReadings(readings: Partial<SharedReading>[]) {
  expect((await server.postShare(createShareRequest(readings))).status).toBe(200);
}

describe('a point', () => {
  it('holds only the cell center, the UTC day and the field, at any magnification', async () => {
    await shareReadings([{ lat: 40.012345, lon: -105.271234, t: '2020-03-04T23:59:59Z' }]);

    const points = await server.getCrowdPoints({
      minLat: 40.012345,
      minLon: -105.271234,
      maxLat: 40.012345,
      maxLon: -105.271234,
    });

    expect(points).toEqual([
      { lat: 40.015, lon: -105.275, t: '2020-03-04T00:00:00Z', f: 52_000, z: 48_000, h: 20_000 },
    ]);
  });

  it('is the same for an area of its cell that holds no reading', async () => {
    await shareReadings([{}]);
    const emptyCorner = { minLat: 40.018, minLon: -105.279, maxLat: 40.019, maxLon: -105.278 };

    expect(await server.getCrowdPoints(emptyCorner)).toMatchObject([
      { lat: 40.015, lon: -105.275 },
    ]);
  });

  it('averages the readings of all uploads', async () => {
    await shareReadings([
      { id: 'a', f: 50_000, z: -3_000, h: 20_000 },
      { id: 'b', f: 50_000, z: -3_000, h: 20_000 },
    ]);
    await shareReadings([{ id: 'c', f: 53_000, z: 0, h: 20_002 }]);

    expect(await server.getCrowdPoints(STREET_BOUNDS)).toMatchObject([
      { f: 51_000, z: -2_000, h: 20_001 },
    ]);
  });

  it('keeps the newest day when older readings arrive later', async () => {
    await shareReadings([{ id: 'a', t: '2021-06-01T08:00:00Z' }]);
    await shareReadings([{ id: 'b', t: '2020-01-01T08:00:00Z' }]);

    expect(await server.getCrowdPoints(STREET_BOUNDS)).toMatchObject([
      { t: '2021-06-01T00:00:00Z' },
    ]);
  });

  it('dates a reading from the future by its arrival', async () => {
    await shareReadings([{ t: '2999-01-01T00:00:00Z' }]);

    const [{ received_at }] = await backend.selectReadings();
    expect(await server.getCrowdPoints(STREET_BOUNDS)).toMatchObject([
      { t: `${received_at.toISOString().slice(0, 10)}T00:00:00Z` },
    ]);
  });

  it('has the UTC day when the database session is in another time zone', async () => {
    await shareReadings([{ t: '2020-03-04T23:00:00Z' }]);
    const databaseUrl = new URL(backend.environment.DATABASE_URL);
    databaseUrl.searchParams.set('options', '-c TimeZone=Pacific/Kiritimati');
    const otherServer = await backend.startServer({ DATABASE_URL: databaseUrl.href });

    expect(await otherServer.getCrowdPoints(STREET_BOUNDS)).toMatchObject([
      { t: '2020-03-04T00:00:00Z' },
    ]);
  });
});

describe('publication', () => {
  it.each<[string, Partial<SharedReading>]>([
    ['poor quality', { quality: 'poor' }],
    ['no position', { lat: null, lon: null }],
    ['no longitude', { lon: null }],
    ['F below 18,000 nT', { f: 17_999 }],
    ['F above 77,000 nT', { f: 77_001 }],
    ['a Z that contradicts its F', { z: -1e9 }],
    ['an H that contradicts its F', { h: 1e9 }],
  ])('leaves out a reading with %s', async (_description, overrides) => {
    await shareReadings([overrides]);

    expect(await server.getCrowdPoints(WORLD_BOUNDS)).toEqual([]);
  });

  it.each<Partial<SharedReading>>([{ quality: 'fair' }, { f: 18_000 }, { f: 77_000 }])(
    'includes a reading with %j',
    async (overrides) => {
      await shareReadings([overrides]);

      expect(await server.getCrowdPoints(WORLD_BOUNDS)).toHaveLength(1);
    },
  );
});

describe('the area', () => {
  it('excludes distant cells', async () => {
    await shareReadings([{ lat: 40.05 }, { lon: -105.2 }]);

    expect(await server.getCrowdPoints(STREET_BOUNDS)).toEqual([]);
  });

  it('crosses the antimeridian when minLon is greater than maxLon', async () => {
    await shareReadings([179.995, -179.995, 0].map((lon) => ({ lat: -16.995, lon })));

    const points = await server.getCrowdPoints({
      minLat: -17.1,
      minLon: 179.9,
      maxLat: -16.9,
      maxLon: -179.9,
    });

    expect(points.map((point) => point.lon)).toEqual([-179.995, 179.995]);
  });

  it('includes the poles and both edges of the whole world', async () => {
    await shareReadings([
      { lat: -90, lon: -180 },
      { lat: 90, lon: 180 },
    ]);

    expect(await server.getCrowdPoints(WORLD_BOUNDS)).toMatchObject([
      { lat: -85, lon: -175 },
      { lat: 85, lon: 175 },
    ]);
  });

  it('gets coarser cells instead of more than 1,000 points', async () => {
    await shareReadings(
      Array.from({ length: 40 * 40 }, (_, index) => ({
        lat: 40.005 + Math.floor(index / 40) / 100,
        lon: 10.005 + (index % 40) / 100,
      })),
    );

    const points = await server.getCrowdPoints({
      minLat: 40,
      minLon: 10,
      maxLat: 40.4,
      maxLon: 10.4,
    });

    expect(crowdResponseSchema.parse(points)).toHaveLength(20 * 20);
  });

  it.each([
    ['minLat=0&minLon=0&maxLat=1', 'maxLon'],
    ['minLat=&minLon=0&maxLat=1&maxLon=1', 'minLat'],
    ['minLat=0&minLon=west&maxLat=1&maxLon=1', 'minLon'],
    ['minLat=0&minLon=0&maxLat=91&maxLon=1', 'maxLat'],
    ['minLat=0&minLon=0&maxLat=1&maxLon=Infinity', 'maxLon'],
    ['minLat=2&minLon=0&maxLat=1&maxLon=1', 'minLat'],
    ['minLat=0&minLat=1&minLon=0&maxLat=1&maxLon=1', 'minLat'],
  ])('%s gets a 400 that names %s', async (query, field) => {
    expect(await server.sendRequest(`/v1/crowd?${query}`)).toMatchObject({
      status: 400,
      body: { field },
    });
  });
});
