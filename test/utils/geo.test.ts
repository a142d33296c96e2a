import * as fc from 'fast-check';

import {
  computeBounds,
  computeDistanceM,
  containsPoint,
  createBoundsAround,
  getBoundsCenter,
  intersectsBounds,
  mergeBounds,
  scaleBounds,
  WORLD_BOUNDS,
} from '../../src/utils/geo';

const FIJI = { minLat: -20, minLon: 177, maxLat: -15, maxLon: -178 };
const createBand = (minLon: number, maxLon: number) => ({ ...FIJI, minLon, maxLon });

test.each([
  ['a degree of latitude', { lat: 40, lon: -105 }, { lat: 41, lon: -105 }, 111_195],
  ['a degree across the antimeridian', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111_195],
  ['antipodes', { lat: 10, lon: 20 }, { lat: -10, lon: -160 }, 20_015_114],
])('the distance of %s is right to the meter', (_name, from, to, expectedM) => {
  expect(Math.abs(computeDistanceM(from, to) - expectedM)).toBeLessThan(1);
});

describe('computeBounds', () => {
  test('is null without points', () => {
    expect(computeBounds([])).toBeNull();
  });

  test.each([
    [[-105, -104, -106], -106, -104],
    [[179, -179, 178], 178, -179],
    [[-100, 0, 100], -100, 100],
    [[-170, 60, 170], 60, -170],
    [[5], 5, 5],
  ])('takes the narrowest span for the longitudes %j', (longitudes, minLon, maxLon) => {
    expect(computeBounds(longitudes.map((lon) => ({ lat: 0, lon })))).toMatchObject({
      minLon,
      maxLon,
    });
  });

  test('contains each of its points', () => {
    const coordinates = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(coordinates, { minLength: 1 }), (points) => {
        const bounds = computeBounds(points)!;
        expect(points.filter((point) => !containsPoint(bounds, point))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [[FIJI, createBand(170, 172)], createBand(170, -178)],
  [[FIJI, createBand(-179, -170)], createBand(177, -170)],
  [[createBand(-10, 100), createBand(90, 0)], createBand(-180, 180)],
])('mergeBounds joins areas across the antimeridian, case %#', (areas, expectedBounds) => {
  expect(mergeBounds(areas)).toEqual(expectedBounds);
});

test.each([
  [179, true],
  [-179, true],
  [0, false],
])('containsPoint at longitude %i across the antimeridian is %s', (lon, expected) => {
  expect(containsPoint(FIJI, { lat: -17, lon })).toBe(expected);
});

test.each([
  [createBand(-179, -170), true],
  [createBand(178, 179), true],
  [WORLD_BOUNDS, true],
  [createBand(-170, 170), false],
  [{ ...FIJI, minLat: 0, maxLat: 5 }, false],
])('intersectsBounds of Fiji and %j is %s', (bounds, expected) => {
  expect(intersectsBounds(FIJI, bounds)).toBe(expected);
});

test('the center of an area across the antimeridian lies inside it', () => {
  expect(getBoundsCenter(FIJI)).toEqual({ lat: -17.5, lon: 179.5 });
});

test('scaling wraps at the antimeridian', () => {
  expect(scaleBounds(createBand(170, 178), 2)).toMatchObject({ minLon: 166, maxLon: -178 });
});

test('the area around a pole has every longitude', () => {
  expect(createBoundsAround({ lat: 90, lon: 0 }, 1000)).toMatchObject({
    maxLat: 90,
    minLon: -180,
    maxLon: 180,
  });
});
