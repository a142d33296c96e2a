import { createServices } from '../../../src/services/createServices';
import { CROWD_CACHE_KEY, MAX_CACHED_AREA_COUNT } from '../../../src/services/crowd/crowdCache';
import { MAX_CROWD_DOT_COUNT, thinCrowdPoints } from '../../../src/services/crowd/thinCrowdPoints';
import type { MapBounds } from '../../../src/types/map';
import { createBoundsAround, WORLD_BOUNDS } from '../../../src/utils/geo';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { BOULDER_BOUNDS, createCrowdPoint, createCrowdPoints } from '../../support/crowdFixtures';

const POINT = createCrowdPoint();

function launch() {
  const platform = createFakePlatform();
  const { crowd } = createServices(platform);
  return {
    platform,
    crowd,
    fetchArea(bounds: MapBounds, points = [POINT]) {
      platform.backendServer.crowdPoints = points;
      return crowd.fetchPoints(bounds);
    },
    readAfterRestart: (bounds: MapBounds) =>
      createServices(platform).crowd.readCachedPoints(bounds),
  };
}

test('returns the points inside the area', async () => {
  const { fetchArea } = launch();

  const result = await fetchArea(BOULDER_BOUNDS, [POINT, createCrowdPoint({ lat: 40.2 })]);

  expect(result).toEqual({ status: 'fresh', points: [POINT] });
});

test('the request does not reveal the exact center of the area', async () => {
  const { platform, fetchArea } = launch();

  await fetchArea({ minLat: 39.95203, minLon: -105.35271, maxLat: 40.07797, maxLon: -105.18829 });

  expect(platform.backendServer.requests[0].params).toEqual({
    minLat: 39.95,
    minLon: -105.35,
    maxLat: 40.08,
    maxLon: -105.19,
  });
});

test.each([503, 400])('status %i returns the cached points as unavailable', async (statusCode) => {
  const { platform, fetchArea } = launch();
  await fetchArea(BOULDER_BOUNDS);
  platform.backendServer.behavior = statusCode;

  expect(await fetchArea(BOULDER_BOUNDS)).toEqual({ status: 'unavailable', points: [POINT] });
});

test.each([['<html></html>'], [{}], [[{ ...POINT, lat: 91 }]], [createCrowdPoints(1001)]])(
  'malformed response %# does not replace a good cache',
  async (body) => {
    const { platform, fetchArea, readAfterRestart } = launch();
    await fetchArea(BOULDER_BOUNDS);
    platform.backendServer.responseBodyOverride = body;

    await fetchArea(BOULDER_BOUNDS);

    expect(await readAfterRestart(BOULDER_BOUNDS)).toEqual([POINT]);
  },
);

test('the cache serves an area that only overlaps a stored one', async () => {
  const { fetchArea, readAfterRestart } = launch();
  await fetchArea(BOULDER_BOUNDS, [POINT, createCrowdPoint({ lon: -105.39 })]);

  expect(await readAfterRestart({ ...BOULDER_BOUNDS, minLon: -105.3, maxLon: -105 })).toEqual([
    POINT,
  ]);
});

test('the cache serves an area across the antimeridian', async () => {
  const { fetchArea, readAfterRestart } = launch();
  const fiji = { minLat: -20, minLon: 177, maxLat: -15, maxLon: -178 };
  const points = [179, -179].map((lon) => createCrowdPoint({ lat: -17, lon }));
  await fetchArea(fiji, points);

  expect(await readAfterRestart(fiji)).toEqual(points);
});

test('a newer response replaces the cached points of the same area', async () => {
  const { fetchArea, readAfterRestart } = launch();
  const newerPoint = createCrowdPoint({ f: 52_500 });
  await fetchArea(BOULDER_BOUNDS);

  await fetchArea(BOULDER_BOUNDS, [newerPoint]);

  expect(await readAfterRestart(BOULDER_BOUNDS)).toEqual([newerPoint]);
});

test('a later view of the world does not hide the cached detail of a town', async () => {
  const { fetchArea, readAfterRestart } = launch();
  await fetchArea(BOULDER_BOUNDS);

  await fetchArea(WORLD_BOUNDS, [createCrowdPoint({ lat: 40, lon: -105.2 })]);

  expect(await readAfterRestart(BOULDER_BOUNDS)).toEqual([POINT]);
});

test('the oldest area is evicted', async () => {
  const { fetchArea, readAfterRestart } = launch();
  const points = Array.from({ length: MAX_CACHED_AREA_COUNT + 1 }, (_, lon) =>
    createCrowdPoint({ lon }),
  );

  for (const point of points) await fetchArea(createBoundsAround(point, 1000), [point]);

  expect(await readAfterRestart(WORLD_BOUNDS)).toEqual(points.slice(1).reverse());
});

test('full responses keep the cache under 1 MB', async () => {
  const { platform, fetchArea } = launch();

  for (let count = 0; count < 12; count++) await fetchArea(BOULDER_BOUNDS, createCrowdPoints(1000));

  expect(platform.keyValueStore.entries.get(CROWD_CACHE_KEY)?.length).toBeLessThan(1_000_000);
});

test('an unreadable cache is replaced by fresh data', async () => {
  const { platform, fetchArea, readAfterRestart } = launch();
  await platform.keyValueStore.setItem(CROWD_CACHE_KEY, '{');

  await fetchArea(BOULDER_BOUNDS);

  expect(await readAfterRestart(BOULDER_BOUNDS)).toEqual([POINT]);
});

test('a full store is reported with the fresh points', async () => {
  const { platform, fetchArea } = launch();
  platform.keyValueStore.isFull = true;

  expect(await fetchArea(BOULDER_BOUNDS)).toEqual({ status: 'uncached', points: [POINT] });
});

test('clearing empties the cache in memory and in the store', async () => {
  const { platform, crowd, fetchArea } = launch();
  await fetchArea(BOULDER_BOUNDS);

  await crowd.clearCache();

  expect(await crowd.readCachedPoints(WORLD_BOUNDS)).toEqual([]);
  expect(platform.keyValueStore.entries.has(CROWD_CACHE_KEY)).toBe(false);
});

describe('thinCrowdPoints', () => {
  test('keeps every point within the marker limit', () => {
    const points = createCrowdPoints(MAX_CROWD_DOT_COUNT);

    expect(thinCrowdPoints(points)).toEqual(points);
  });

  test('reduces 1,000 points to nearly the marker limit', () => {
    const { length } = thinCrowdPoints(createCrowdPoints(1000));

    expect(length).toBeLessThanOrEqual(MAX_CROWD_DOT_COUNT);
    expect(length).toBeGreaterThan(200);
  });

  test('keeps an isolated point', () => {
    const isolatedPoint = createCrowdPoint({ lat: 40.3 });

    expect(thinCrowdPoints([...createCrowdPoints(999), isolatedPoint])).toContain(isolatedPoint);
  });
});
