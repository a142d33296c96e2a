import { classifyQuality, computeDiffPct } from '../../src/geomagnetism/quality';

test.each([
  [52_500, 'good'],
  [47_500, 'good'],
  [52_501, 'fair'],
  [42_500, 'fair'],
  [57_500, 'fair'],
  [57_501, 'poor'],
])('F %i against a model of 50,000 is %s', (f, expectedQuality) => {
  expect(classifyQuality(computeDiffPct(f, 50_000), 50)).toBe(expectedQuality);
});

test.each([
  [4, 'poor'],
  [5, 'good'],
])('a matching reading from %i samples is %s', (sampleCount, expectedQuality) => {
  expect(classifyQuality(0, sampleCount)).toBe(expectedQuality);
});
