import { computeColorScale, getScaleColor } from '../../../src/services/analysis/colorScale';

const ANOMALIES = [-420, -130, -20, 0, 40, 90, 250, 260, 270, 280];

test('centers a diverging scale on zero', () => {
  const scale = computeColorScale(ANOMALIES, 'diverging');
  expect(getScaleColor(scale, 0).fraction).toBe(0.5);
});

test.each([
  ['diverging', 30_000, { min: -300, max: 300 }],
  ['sequential', 30_000, { min: -200, max: 300 }],
  ['diverging', -30_000, { min: -500, max: 500 }],
] as const)('is not widened as a %s scale by a spike of %i nT', (ramp, spike, expectedRange) => {
  expect(computeColorScale([...ANOMALIES, spike], ramp)).toMatchObject(expectedRange);
});

test('gives a value beyond the range the color of its end', () => {
  const scale = computeColorScale(ANOMALIES, 'diverging');
  expect(getScaleColor(scale, 30_000).fraction).toBe(1);
});

test('has a range for a single value', () => {
  expect(computeColorScale([52_040], 'sequential')).toMatchObject({ min: 52_000, max: 52_100 });
});
