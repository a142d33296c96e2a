import { containsPoint, createBoundsAround, WORLD_BOUNDS } from '../../src/utils/geo';
import { computeGraticule } from '../../src/utils/graticule';
import {
  fitCamera,
  getVisibleBounds,
  projectToCoordinates,
  projectToScreen,
  zoomCamera,
} from '../../src/utils/mapCamera';

const SIZE = { width: 360, height: 500 };
const FIJI = { minLat: -20, minLon: 177, maxLat: -15, maxLon: -178 };

test('an area across the antimeridian is drawn in one piece', () => {
  const camera = fitCamera(FIJI, SIZE);

  expect(projectToScreen(camera, { lat: -17, lon: 177 }).x).toBeCloseTo(0);
  expect(projectToScreen(camera, { lat: -17, lon: -178 }).x).toBeCloseTo(360);
});

test('zooming keeps the position under the focus', () => {
  const camera = fitCamera(FIJI, SIZE);
  const focus = { x: 40, y: 420 };

  const point = projectToScreen(zoomCamera(camera, 3, focus), projectToCoordinates(camera, focus));

  expect(point).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});

test('zooming out stops at one whole world', () => {
  const camera = zoomCamera(fitCamera(FIJI, SIZE), 1e-6, { x: 180, y: 250 });

  expect(getVisibleBounds(camera)).toMatchObject({ minLon: -180, maxLon: 180 });
});

test('a survey beyond the 85° limit of web maps is still in view', () => {
  const station = { lat: -89.9, lon: 139 };

  const visibleBounds = getVisibleBounds(fitCamera(createBoundsAround(station, 100), SIZE));

  expect(containsPoint(visibleBounds, station)).toBe(true);
  expect(visibleBounds.maxLat).toBeLessThan(-89.89);
});

test('the graticule of the world has lines at round degrees', () => {
  const { meridians, parallels } = computeGraticule(fitCamera(WORLD_BOUNDS, SIZE));

  expect(meridians.map(({ degrees }) => degrees)).toEqual([-180, -120, -60, 0, 60, 120, -180]);
  expect(parallels.map(({ degrees }) => degrees)).toEqual([-60, -30, 0, 30, 60]);
});

test('the graticule continues across the antimeridian', () => {
  const { meridians } = computeGraticule(fitCamera(FIJI, SIZE));

  expect(meridians.map(({ degrees }) => degrees)).toEqual([177, 178, 179, -180, -179, -178]);
});
