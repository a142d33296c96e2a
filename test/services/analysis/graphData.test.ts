import { loadGraphData } from '../../../src/services/analysis/graphData';
import { loadSessionSnapshot } from '../../../src/services/analysis/sessionSnapshot';
import { createTimeRange, getFullTimeRange } from '../../../src/services/analysis/timeRange';
import { getChunkKey } from '../../../src/services/sessions/sessionKeys';
import type { NewReading } from '../../../src/types/session';
import { createTestReadings, SESSION_START_MS } from '../../support/sessionFixtures';
import { seedSnapshot } from './snapshotFixtures';

const getTimeMs = (index: number) => SESSION_START_MS + (index + 1) * 1000;
const createRipple = (index: number) => ({
  f: 52_000 + ((index * 37) % 101),
  z: 48_000 + ((index * 53) % 103),
  h: 20_000 + ((index * 71) % 107),
});

async function loadSegments(readings: NewReading[]) {
  const { snapshot } = await seedSnapshot(readings);
  return (await loadGraphData(snapshot, getFullTimeRange(snapshot))).segments;
}

describe('a session of 200,000 readings with one spike and one gap', () => {
  const SPIKE_INDEX = 123_457;
  const GAP_END_INDEX = 150_500;
  let seeded: Awaited<ReturnType<typeof seedSnapshot>>;
  const loadFullGraph = () => loadGraphData(seeded.snapshot, getFullTimeRange(seeded.snapshot));
  const loadZoomedGraph = () =>
    loadGraphData(seeded.snapshot, { startMs: getTimeMs(4900), endMs: getTimeMs(5099) });

  beforeAll(async () => {
    seeded = await seedSnapshot(
      createTestReadings(200_000, (index) => ({
        ...createRipple(index),
        ...(index === SPIKE_INDEX && { f: 58_000 }),
        timeMs: getTimeMs(index) + (index >= GAP_END_INDEX ? 60_000 : 0),
      })),
    );
  });

  test('draws at most 600 points', async () => {
    const pointCount = (await loadFullGraph()).segments.flat().length;
    expect(pointCount).toBeLessThanOrEqual(600);
    expect(pointCount).toBeGreaterThan(300);
  });

  test('draws the spike', async () => {
    expect((await loadFullGraph()).segments.flat()).toContainEqual(
      expect.objectContaining({ sequence: SPIKE_INDEX, f: 58_000 }),
    );
  });

  test('breaks the line at the gap only', async () => {
    const { segments } = await loadFullGraph();
    expect(segments.map((segment) => segment[0].sequence)).toEqual([0, GAP_END_INDEX]);
  });

  test('loads no chunk for the first graph', async () => {
    const chunkIndexes = await seeded.listChunkReads(async () => {
      await loadSessionSnapshot(seeded.services.sessions, seeded.snapshot.sessionId);
      await loadFullGraph();
    });
    expect(chunkIndexes).toEqual([]);
  });

  test('loads only the chunks in a zoomed range', async () => {
    expect(await seeded.listChunkReads(loadZoomedGraph)).toEqual([4, 5]);
  });

  test('draws every reading of a zoomed range', async () => {
    expect((await loadZoomedGraph()).segments.flat()).toHaveLength(200);
  });
});

test('draws only stored readings, in sequence order', async () => {
  const points = (await loadSegments(createTestReadings(3000, createRipple))).flat();

  const sequences = points.map((point) => point.sequence);
  expect(sequences).toEqual([...new Set(sequences)].sort((a, b) => a - b));
  expect(points).toMatchObject(sequences.map(createRipple));
});

test.each(['f', 'z', 'h'] as const)('keeps a dip of %s', async (component) => {
  const segments = await loadSegments(
    createTestReadings(3000, (index) => ({
      ...createRipple(index),
      ...(index === 1234 && { [component]: 10_000 }),
    })),
  );
  expect(segments.flat().map((point) => point[component])).toContain(10_000);
});

test('keeps both sides of a gap when it downsamples', async () => {
  const readings = createTestReadings(3000, createRipple);
  readings.splice(1500, 60);

  const [first, second] = await loadSegments(readings);

  expect([first.at(-1)?.timeMs, second[0].timeMs]).toEqual([getTimeMs(1499), getTimeMs(1560)]);
});

test('stays within 600 points when every tenth reading is missing', async () => {
  const readings = createTestReadings(5000, createRipple).filter((_, index) => index % 10 !== 0);
  expect((await loadSegments(readings)).flat().length).toBeLessThanOrEqual(600);
});

test('breaks the line where the clock was set back', async () => {
  const segments = await loadSegments(
    createTestReadings(20, (index) => ({ timeMs: getTimeMs(index < 12 ? index : index - 3600) })),
  );
  expect(segments.map((segment) => segment.length)).toEqual([12, 8]);
});

test('shows an unreadable chunk as a gap', async () => {
  const { services, snapshot } = await seedSnapshot(createTestReadings(2500));
  await services.platform.keyValueStore.setItem(getChunkKey(snapshot.sessionId, 1), '{');

  const { segments } = await loadGraphData(snapshot, getFullTimeRange(snapshot));

  expect(segments.map((segment) => segment[0].sequence)).toEqual([0, 2000]);
});

describe('the time range', () => {
  test('is centered on a single reading', async () => {
    const { snapshot } = await seedSnapshot(createTestReadings(1));
    expect(getFullTimeRange(snapshot)).toEqual({ startMs: getTimeMs(-1), endMs: getTimeMs(1) });
  });

  test.each([
    ['is centered on the requested time', 50, 20, [40, 60]],
    ['stops at the first reading', 2, 20, [0, 20]],
    ['stops at the last reading', 99, 20, [79, 99]],
    ['spans at least ten intervals', 50, 1, [45, 55]],
    ['spans at most the session', 50, Infinity, [0, 99]],
  ])('%s', async (_name, centerIndex, durationSec, [startIndex, endIndex]) => {
    const { snapshot } = await seedSnapshot(createTestReadings(100));
    expect(createTimeRange(snapshot, getTimeMs(centerIndex), durationSec * 1000)).toEqual({
      startMs: getTimeMs(startIndex),
      endMs: getTimeMs(endIndex),
    });
  });
});
