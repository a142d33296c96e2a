import { createReading } from '../../../src/services/recording/createReading';
import type { AccuracyMode, LocationFix } from '../../../src/types/location';
import { NO_POSITION } from '../../support/sessionFixtures';

const TIME_MS = Date.parse('2017-01-01T00:00:00Z');
const FIELD = { z: 48_000, h: 20_000, f: 52_000, sampleCount: 50 };
const POSITION = { lat: 40, lon: -105, altM: 274, horizAccM: 4 };
const MINUTE_MS = 60_000;

function createReadingWithFix(changes: Partial<LocationFix>, accuracyMode: AccuracyMode = 'high') {
  const fix = { ...POSITION, timeMs: TIME_MS, ...changes };
  return createReading(FIELD, { fix, accuracyMode, timeMs: TIME_MS });
}

test('a GPS altitude of 274 m at (40, −105) gives a model F of 52,245', () => {
  expect(createReadingWithFix({}).modelF).toBeCloseTo(52_245, 0);
});

test('a current fix is the position of the reading', () => {
  expect(createReadingWithFix({})).toMatchObject({
    ...POSITION,
    diffPct: expect.closeTo(0.47),
    quality: 'good',
  });
});

test.each<[AccuracyMode, number | null, number | null]>([
  ['high', 100, 40],
  ['high', 101, null],
  ['balanced', 500, 40],
  ['balanced', 501, null],
  ['low', 500, 40],
  ['low', 501, null],
  ['low', null, null],
])('in %s mode, an accuracy of %s m gives the latitude %s', (mode, horizAccM, expectedLat) => {
  expect(createReadingWithFix({ horizAccM }, mode).lat).toBe(expectedLat);
});

test('a fix 30 s old is still the position', () => {
  expect(createReadingWithFix({ timeMs: TIME_MS - 30_000 })).toMatchObject(POSITION);
});

test.each<[string, Partial<LocationFix>]>([
  ['an inaccurate fix', { horizAccM: 3000 }],
  ['a fix 31 s old', { timeMs: TIME_MS - 31_000 }],
  ['a fix an hour old', { timeMs: TIME_MS - 60 * MINUTE_MS }],
  ['a fix from before the clock was set back 10 min', { timeMs: TIME_MS + 10 * MINUTE_MS }],
])('%s serves the model check but is not the position', (_name, changes) => {
  expect(createReadingWithFix(changes)).toMatchObject({
    ...NO_POSITION,
    modelF: expect.closeTo(52_245, 0),
    quality: 'good',
  });
});

test.each<[string, Partial<LocationFix>]>([
  ['a fix 61 min old', { timeMs: TIME_MS - 61 * MINUTE_MS }],
  ['a fix from before the clock was set back 2 h', { timeMs: TIME_MS + 120 * MINUTE_MS }],
])('%s leaves the reading unchecked and poor', (_name, changes) => {
  expect(createReadingWithFix(changes)).toMatchObject({
    ...NO_POSITION,
    modelF: null,
    diffPct: null,
    quality: 'poor',
  });
});
