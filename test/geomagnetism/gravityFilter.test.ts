import { createGravityFilter } from '../../src/geomagnetism/gravityFilter';

const FACE_UP = { x: 0, y: 0, z: 1 };
const UPRIGHT = { x: 0, y: 1, z: 0 };

function createSettledFilter() {
  const filter = createGravityFilter();
  filter.estimateGravity(FACE_UP, 0);
  return filter;
}

test('the first estimate is the first acceleration', () => {
  expect(createGravityFilter().estimateGravity(UPRIGHT, 5000)).toEqual(UPRIGHT);
});

test.each([20, 50])('a step is 63%% complete after 0.2 s with samples every %i ms', (stepMs) => {
  const filter = createSettledFilter();
  for (let timestampMs = stepMs; timestampMs < 200; timestampMs += stepMs) {
    filter.estimateGravity(UPRIGHT, timestampMs);
  }

  expect(filter.estimateGravity(UPRIGHT, 200)?.y).toBeCloseTo(0.632, 3);
});

test('the attitude from before a gap is forgotten', () => {
  expect(createSettledFilter().estimateGravity(UPRIGHT, 60_000)).toEqual(UPRIGHT);
});

describe.each([
  ['free fall', { x: 0.02, y: -0.05, z: 0.1 }],
  ['a zero vector', { x: 0, y: 0, z: 0 }],
  ['NaN', { x: NaN, y: 0, z: 1 }],
])('%s', (_name, acceleration) => {
  test('gives no estimate', () => {
    expect(createSettledFilter().estimateGravity(acceleration, 20)).toBeNull();
  });

  test('does not affect later estimates', () => {
    const filter = createSettledFilter();
    filter.estimateGravity(acceleration, 20);

    expect(filter.estimateGravity(FACE_UP, 40)).toEqual(FACE_UP);
  });
});
