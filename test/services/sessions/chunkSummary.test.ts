import { isGap } from '../../../src/services/sessions/isGap';
import type { NewReading } from '../../../src/types/session';
import {
  createTestReadings,
  NO_POSITION,
  seedSession,
  SESSION_START_MS,
} from '../../support/sessionFixtures';
import { launchServices } from '../../support/storageFaults';

async function summarizeReadings(readings: NewReading[], isOpen = false) {
  const services = launchServices();
  const { id } = await seedSession(services, { readings, isOpen });
  return services.sessions.readChunkSummaries(id);
}

async function findRepresentativeSequences(overrides: Record<number, Partial<NewReading>>) {
  const [summary] = await summarizeReadings(createTestReadings(1000, (index) => overrides[index]));
  return summary.representativeReadings.map(({ sequence }) => sequence);
}

function createReadingsWithGapBefore(gapEndSequence: number) {
  return createTestReadings(2000, (index) => ({
    timeMs: SESSION_START_MS + index * 1000 + (index >= gapEndSequence ? 60_000 : 0),
  }));
}

test('a summary has the count, time range and bounds of its chunk', async () => {
  const [summary] = await summarizeReadings(createTestReadings(1000));

  expect(summary).toMatchObject({
    readingCount: 1000,
    minTimeMs: SESSION_START_MS + 1000,
    maxTimeMs: SESSION_START_MS + 1_000_000,
    bounds: { minLat: 40.015, maxLat: 40.02499, minLon: -105.2705, maxLon: -105.2705 },
  });
});

test('a summary has no bounds when no reading has a position', async () => {
  const [summary] = await summarizeReadings(createTestReadings(1000, () => NO_POSITION));

  expect(summary.bounds).toBeNull();
});

test('the summaries of a session that still records cover every reading', async () => {
  const summaries = await summarizeReadings(createTestReadings(1007), true);

  expect(summaries).toMatchObject([
    { chunkIndex: 0, firstSequence: 0, readingCount: 1000 },
    { chunkIndex: 1, firstSequence: 1000, readingCount: 7 },
  ]);
});

test.each(['f', 'z', 'h'])('the extremes of %s are representative readings', async (field) => {
  const overrides = { 200: { [field]: 90_000 }, 700: { [field]: 1000 } };

  expect(await findRepresentativeSequences(overrides)).toEqual([0, 200, 700, 999]);
});

test('the highest F with a position is representative beside a higher one without', async () => {
  const overrides = { 200: { f: 90_000, ...NO_POSITION }, 300: { f: 60_000 } };

  expect(await findRepresentativeSequences(overrides)).toEqual([0, 200, 300, 999]);
});

test.each([
  ['inside a chunk', 400],
  ['between two chunks', 1000],
])('a gap %s is reported', async (_description, gapEndSequence) => {
  const summaries = await summarizeReadings(createReadingsWithGapBefore(gapEndSequence));

  expect(summaries.flatMap(({ gapEndSequences }) => gapEndSequences)).toEqual([gapEndSequence]);
});

test('both sides of a gap are representative readings', async () => {
  const [summary] = await summarizeReadings(createReadingsWithGapBefore(400));

  expect(summary.representativeReadings.map(({ sequence }) => sequence)).toEqual([
    0, 399, 400, 999,
  ]);
});

test.each([
  ['the interval', 5000, false],
  ['a late timer', 7000, false],
  ['one missing reading', 10_000, true],
  ['a clock that was set back', -1000, true],
])('isGap at a 5 s interval, for %s (%i ms), is %s', (_description, spacingMs, expected) => {
  expect(isGap(SESSION_START_MS, SESSION_START_MS + spacingMs, 5)).toBe(expected);
});
