import { launchServices, readAllReadings } from '../../support/storageFaults';

const FIRST_CHUNK_ROWS = Array.from(
  { length: 1000 },
  (_, index) =>
    `[${1799571600000 + index * 1000},48000,20000,52000,0,52000,40015000,-105270500,16552,40]`,
);

/** What phones hold. Never edit these values: a change of format needs a migration instead. */
const FROZEN_ENTRIES: [string, string][] = [
  [
    'session/s1',
    '{"version":1,"data":{"id":"s1","name":"Quarry","startedAt":"2027-01-10T09:00:00.000Z","endedAt":"2027-01-10T09:16:41.000Z","intervalSec":1,"accuracyMode":"balanced","source":"background","share":{"state":"queued","nextSequence":1000,"skippedReadingCount":10,"unreadableReadingCount":0,"failedAttemptCount":1,"nextAttemptAt":"2027-01-10T10:00:00.000Z","hasFailedOffline":true,"isAutomatic":true},"readingCount":1002,"sumF":52104000,"pendingRows":[[1799572601000,45600,19000,49400,2,null,null,null,null,null]]}}',
  ],
  ['session-content/s1/chunk/0', `{"version":1,"data":[${FIRST_CHUNK_ROWS.join(',')}]}`],
  [
    'session-content/s1/chunk/1',
    '{"version":1,"data":[[1799572600000,-50400,21000,54600,1,50000,-33868812,151209296,-123,43]]}',
  ],
  [
    'session-content/s1/summaries/0',
    '{"version":1,"data":[{"chunkIndex":0,"firstSequence":0,"readingCount":1000,"minTimeMs":1799571600000,"maxTimeMs":1799572599000,"bounds":{"minLat":40.015,"minLon":-105.2705,"maxLat":40.015,"maxLon":-105.2705},"gapEndSequences":[],"representativeRows":[[0,[1799571600000,48000,20000,52000,0,52000,40015000,-105270500,16552,40]],[999,[1799572599000,48000,20000,52000,0,52000,40015000,-105270500,16552,40]]]}]}',
  ],
  [
    'session-content/s1/waypoint/w1',
    '{"version":1,"data":{"id":"w1","timeMs":1799571605000,"lat":40.015,"lon":-105.2705,"note":"Gate"}}',
  ],
];

async function launchOnFrozenStore() {
  const services = launchServices();
  await services.platform.keyValueStore.multiSet(FROZEN_ENTRIES);
  return services;
}

test('a session record of format version 1 opens', async () => {
  const { sessions } = await launchOnFrozenStore();

  expect(await sessions.listSessions()).toEqual([
    {
      id: 's1',
      name: 'Quarry',
      startedAt: '2027-01-10T09:00:00.000Z',
      endedAt: '2027-01-10T09:16:41.000Z',
      intervalSec: 1,
      accuracyMode: 'balanced',
      source: 'background',
      readingCount: 1002,
      meanF: 52_000,
      share: {
        state: 'queued',
        nextSequence: 1000,
        endSequence: null,
        autoShareStartSequence: 0,
        skippedReadingCount: 10,
        unreadableReadingCount: 0,
        hasFailedOffline: true,
        failedAttemptCount: 1,
        nextAttemptAt: '2027-01-10T10:00:00.000Z',
        isAutomatic: true,
      },
    },
  ]);
});

test('chunks and pending rows of format version 1 open', async () => {
  const readings = await readAllReadings(await launchOnFrozenStore(), 's1');

  expect(readings.slice(999)).toMatchObject([
    { sequence: 999, f: 52_000, quality: 'good' },
    {
      sequence: 1000,
      timeMs: Date.parse('2027-01-10T09:16:40Z'),
      z: -50_400,
      h: 21_000,
      f: 54_600,
      modelF: 50_000,
      diffPct: 9.2,
      quality: 'fair',
      lat: -33.868812,
      lon: 151.209296,
      altM: -12.3,
      horizAccM: 4.3,
    },
    { sequence: 1001, f: 49_400, modelF: null, lat: null, quality: 'poor' },
  ]);
});

test('a summary page of format version 1 opens without its chunk', async () => {
  const { sessions, platform } = await launchOnFrozenStore();

  const [summary] = await sessions.readChunkSummaries('s1');

  expect(summary.representativeReadings).toMatchObject([{ sequence: 0 }, { sequence: 999 }]);
  expect(platform.keyValueStore.readKeys).not.toContain('session-content/s1/chunk/0');
});

test('a waypoint of format version 1 opens', async () => {
  const { sessions } = await launchOnFrozenStore();

  expect(await sessions.listWaypoints('s1')).toEqual([
    { id: 'w1', timeMs: 1799571605000, lat: 40.015, lon: -105.2705, note: 'Gate' },
  ]);
});
