import { createIdealSample, type Attitude } from '../../dev/simulation/attitude';
import { createOrientationFilter } from '../../src/geomagnetism/orientationFilter';
import { normalizeSignedAngle } from '../../src/utils/angles';

const FIELD = { x: 20_000, y: 0, z: 48_000 };
const LEVEL: Attitude = { heading: 0, pitch: 0, roll: 0 };
const SAMPLE_INTERVAL_MS = 20;

function filterAttitudes(attitudes: Partial<Attitude>[]) {
  const filter = createOrientationFilter();
  return attitudes.map((attitude, index) => {
    const sample = createIdealSample(index * SAMPLE_INTERVAL_MS, FIELD, { ...LEVEL, ...attitude });
    return filter.estimateOrientation(sample)!;
  });
}

it('reports the first sample without smoothing', () => {
  const [orientation] = filterAttitudes([{ heading: 200 }]);

  expect(orientation).toMatchObject({
    magneticHeading: expect.closeTo(200),
    f: expect.closeTo(52_000),
  });
});

it('reduces a jitter of ±3° to less than ±0.5°', () => {
  const jitter = Array.from({ length: 100 }, (_, index) => ({ heading: index % 2 ? 97 : 103 }));

  const errors = filterAttitudes([{ heading: 100 }, ...jitter]).map(
    ({ magneticHeading }) => magneticHeading - 100,
  );

  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.5);
});

it.each([60, -60])('has no lag in a turn of %d° a second', (degreesPerSecond) => {
  const attitudes = Array.from({ length: 51 }, (_, index) => ({
    heading: 100 + (degreesPerSecond * index) / 50,
  }));

  expect(filterAttitudes(attitudes).at(-1)?.magneticHeading).toBeCloseTo(100 + degreesPerSecond);
});

it('does not overshoot the end of a turn', () => {
  const orientations = filterAttitudes([{ heading: 100 }, ...Array(100).fill({ heading: 140 })]);

  expect(Math.max(...orientations.map(({ magneticHeading }) => magneticHeading))).toBeCloseTo(140);
});

it('goes from 359° to 1° through north', () => {
  const orientations = filterAttitudes([{ heading: 359 }, ...Array(100).fill({ heading: 1 })]);

  const offsets = orientations.map(({ magneticHeading }) => normalizeSignedAngle(magneticHeading));
  expect(offsets.at(-1)).toBeCloseTo(1);
  expect(Math.max(...offsets.map(Math.abs))).toBeCloseTo(1);
});

it('holds the heading of an upright phone from 80° to 100° of tilt', () => {
  // The 20° take one second.
  const attitudes = Array.from({ length: 51 }, (_, index) => ({
    heading: 90,
    pitch: 80 + 0.4 * index,
  }));

  const errors = filterAttitudes(attitudes).map(({ magneticHeading }) => magneticHeading - 90);

  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1);
});

it.each([
  { attitude: { pitch: 10 }, pitch: 10, roll: 0, tilt: 10 },
  { attitude: { roll: -20 }, pitch: 0, roll: -20, tilt: 20 },
  { attitude: { pitch: 90 }, pitch: 90, roll: 0, tilt: 90 },
  { attitude: { roll: 180 }, pitch: 0, roll: 0, tilt: 180 },
])('measures pitch, roll and tilt at $attitude', ({ attitude, pitch, roll, tilt }) => {
  expect(filterAttitudes([attitude])[0]).toMatchObject({
    pitch: expect.closeTo(pitch),
    roll: expect.closeTo(roll),
    tilt: expect.closeTo(tilt),
  });
});

describe.each([
  ['free fall', { acceleration: { x: 0, y: 0, z: 0 } }],
  ['a NaN acceleration', { acceleration: { x: NaN, y: 0, z: 1 } }],
  ['a zero field', { magneticField: { x: 0, y: 0, z: 0 } }],
  ['a NaN field', { magneticField: { x: NaN, y: 20_000, z: -48_000 } }],
])('a sample with %s', (_name, fault) => {
  const createSample = (timestampMs: number) =>
    createIdealSample(timestampMs, FIELD, { ...LEVEL, heading: 30 });

  it('gives no orientation', () => {
    const filter = createOrientationFilter();

    expect(filter.estimateOrientation({ ...createSample(0), ...fault })).toBeNull();
  });

  it('does not affect the next sample', () => {
    const filter = createOrientationFilter();
    filter.estimateOrientation(createSample(0));
    filter.estimateOrientation({ ...createSample(20), ...fault });

    expect(filter.estimateOrientation(createSample(40))?.magneticHeading).toBeCloseTo(30);
  });
});
