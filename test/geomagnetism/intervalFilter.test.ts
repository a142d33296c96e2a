import { filterInterval } from '../../src/geomagnetism/intervalFilter';
import { toRadians } from '../../src/utils/angles';

function createField(f: number, dipDeg = 60) {
  return { x: f * Math.cos(toRadians(dipDeg)), y: 0, z: f * Math.sin(toRadians(dipDeg)) };
}

test('F is the median magnitude', () => {
  const fields = [50_000, 50_100, 51_000].map((f) => createField(f));

  expect(filterInterval(fields).f).toBeCloseTo(50_100);
});

test('a sample beyond 3 standard deviations is dropped before the median', () => {
  const fields = Array.from({ length: 19 }, (_, index) => createField(50_000 + 10 * index));

  // With the spike kept, the median would be 50,095.
  expect(filterInterval([...fields, createField(90_000)]).f).toBeCloseTo(50_090);
});

test('errors in the dip angle do not change F', () => {
  const fields = [40, 50, 70, 80].map((dipDeg) => createField(52_000, dipDeg));

  expect(filterInterval(fields).f).toBeCloseTo(52_000);
});

test('H and Z follow from F and the median dip angle', () => {
  const { z, h } = filterInterval([20, 30, 70].map((dipDeg) => createField(52_000, dipDeg)));

  expect({ z, h }).toEqual({ z: expect.closeTo(26_000), h: expect.closeTo(45_033.32) });
});

test('identical samples are all kept', () => {
  const fields = Array.from({ length: 50 }, () => createField(52_000.1));

  expect(filterInterval(fields)).toMatchObject({ f: expect.closeTo(52_000.1), sampleCount: 50 });
});
