import { createIdealSample } from '../../../dev/simulation/attitude';
import {
  createFieldSampler,
  type FieldSampler,
} from '../../../src/services/recording/fieldSampler';
import type { SensorSample } from '../../../src/types/platform';

const FIELD = { x: 20_000, y: 0, z: 48_000 };
const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

function createSamples(startMs: number, endMs: number, stepMs = 20) {
  return Array.from({ length: Math.floor((endMs - startMs) / stepMs) + 1 }, (_, index) =>
    createIdealSample(startMs + index * stepMs, FIELD, { heading: 30, pitch: 10, roll: -5 }),
  );
}

function collectFields(samples: SensorSample[], sampler: FieldSampler = createFieldSampler(1000)) {
  return samples.flatMap((sample) => sampler.addSample(sample) ?? []);
}

test('intervals do not drift when the sample period does not divide them', () => {
  expect(collectFields(createSamples(0, 100_030, 47))).toHaveLength(100);
});

test('a gap yields no interval', () => {
  const samples = [...createSamples(0, 1980), ...createSamples(62_000, 64_000)];

  expect(collectFields(samples).map(({ sampleCount }) => sampleCount)).toEqual([50, 50, 50, 50]);
});

test('timestamps that restart at a lower value start a new interval', () => {
  const samples = [...createSamples(90_000, 90_980), ...createSamples(0, 1000)];

  expect(collectFields(samples).map(({ sampleCount }) => sampleCount)).toEqual([50, 50]);
});

describe.each<[string, Partial<SensorSample>]>([
  ['a NaN magnetic field', { magneticField: { x: NaN, y: 1, z: 1 } }],
  ['an infinite magnetic field', { magneticField: { x: Infinity, y: 1, z: 1 } }],
  ['a zero magnetic field', { magneticField: ZERO_VECTOR }],
  ['a NaN acceleration', { acceleration: { x: 0, y: NaN, z: 1 } }],
  ['free fall', { acceleration: ZERO_VECTOR }],
])('with %s', (_name, fault) => {
  test('the remaining samples give the true field', () => {
    const samples = createSamples(0, 1000).map((sample, index) =>
      index < 30 ? { ...sample, ...fault } : sample,
    );

    expect(collectFields(samples)).toEqual([
      {
        z: expect.closeTo(48_000),
        h: expect.closeTo(20_000),
        f: expect.closeTo(52_000),
        sampleCount: 20,
      },
    ]);
  });

  test('an interval without a valid sample yields nothing', () => {
    const samples = createSamples(0, 3000).map((sample) => ({ ...sample, ...fault }));

    expect(collectFields(samples)).toEqual([]);
  });
});

test.each([
  [980, undefined],
  [1000, 51],
])('finishing an interval after %i ms gives the sample count %s', (durationMs, expectedCount) => {
  const sampler = createFieldSampler(60_000);
  collectFields(createSamples(0, durationMs), sampler);

  expect(sampler.finishInterval()?.sampleCount).toBe(expectedCount);
});
