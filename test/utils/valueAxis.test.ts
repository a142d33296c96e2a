import * as fc from 'fast-check';

import { computeValueAxis } from '../../src/utils/valueAxis';

const OPTIONS = { minSpan: 200, minTickCount: 3 };
const fieldValues = fc.array(fc.integer({ min: -100_000, max: 100_000 }), { minLength: 1 });

test('labels round values', () => {
  expect(computeValueAxis([49_900, 53_700], OPTIONS).ticks).toEqual([
    50_000, 51_000, 52_000, 53_000,
  ]);
});

test('centers a constant value in the minimum span', () => {
  expect(computeValueAxis([52_000], OPTIONS)).toMatchObject({ min: 51_900, max: 52_100 });
});

test('holds every value', () => {
  fc.assert(
    fc.property(fieldValues, (values) => {
      const { min, max } = computeValueAxis(values, OPTIONS);
      expect(values.filter((value) => value <= min || value >= max)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('has from the minimum number of ticks to twice as many', () => {
  fc.assert(
    fc.property(fieldValues, (values) => {
      expect([3, 4, 5, 6]).toContain(computeValueAxis(values, OPTIONS).ticks.length);
    }),
    { seed: 1 },
  );
});
