import {
  createNewSession,
  createTestReading,
  createTestReadings,
  createTestWaypoint,
  seedSession,
} from '../../support/sessionFixtures';
import { launchServices, readAllReadings, restartServices } from '../../support/storageFaults';

const SESSION_KEY = 'session/walk';
const MIDDLE_CHUNK_KEY = 'session-content/walk/chunk/1';
const LAST_CHUNK_KEY = 'session-content/walk/chunk/2';
const SUMMARY_PAGE_KEY = 'session-content/walk/summaries/0';
const INVALID_JSON = '{"version":1,"da';

async function launchWithCorruptValue(key: string, value = INVALID_JSON) {
  const services = launchServices();
  const waypoints = [createTestWaypoint({ id: 'a' }), createTestWaypoint({ id: 'b' })];
  await seedSession(services, { id: 'walk', readings: createTestReadings(2500), waypoints });
  await seedSession(services, { id: 'other' });
  await services.platform.keyValueStore.setItem(key, value);
  return restartServices(services);
}

describe('a corrupt chunk', () => {
  test.each([
    ['invalid JSON', INVALID_JSON],
    ['an unknown version', '{"version":2,"data":[]}'],
    ['a row of the wrong shape', '{"version":1,"data":[[1,2,"3"]]}'],
    ['too few rows', '{"version":1,"data":[]}'],
  ])('with %s is counted and skipped', async (_description, value) => {
    const { sessions } = await launchWithCorruptValue(MIDDLE_CHUNK_KEY, value);
    const firstSequences: number[] = [];

    const result = await sessions.streamReadings('walk', ([{ sequence }]) => {
      firstSequences.push(sequence);
    });

    expect(result).toEqual({ unreadableReadingCount: 1000 });
    expect(firstSequences).toEqual([0, 2000]);
  });

  test('marks its session as damaged', async () => {
    const { sessions, store } = await launchWithCorruptValue(MIDDLE_CHUNK_KEY);

    expect(await sessions.readChunk('walk', 1)).toBeNull();
    expect(store.get(sessions.damageAtom).damagedSessionIds).toEqual(new Set(['walk']));
  });

  test('is not overwritten by later readings', async () => {
    const { sessions, platform } = await launchWithCorruptValue(LAST_CHUNK_KEY);
    await sessions.appendReadings('walk', createTestReadings(25));

    await expect(sessions.appendReading('walk', createTestReading())).rejects.toThrow('unreadable');
    expect(await platform.keyValueStore.getItem(LAST_CHUNK_KEY)).toBe(INVALID_JSON);
  });
});

describe('a corrupt summary page', () => {
  test('is made up for by the chunks', async () => {
    const intactServices = await launchWithCorruptValue('unrelated');
    const { sessions } = await launchWithCorruptValue(SUMMARY_PAGE_KEY);

    expect(await sessions.readChunkSummaries('walk')).toEqual(
      await intactServices.sessions.readChunkSummaries('walk'),
    );
  });

  test('is reported', async () => {
    const { sessions, records, store } = await launchWithCorruptValue(SUMMARY_PAGE_KEY);

    await sessions.readChunkSummaries('walk');

    expect(store.get(records.unreadableKeysAtom)).toEqual([SUMMARY_PAGE_KEY]);
  });
});

test('a corrupt waypoint does not hide the others', async () => {
  const { sessions } = await launchWithCorruptValue('session-content/walk/waypoint/a');

  expect(await sessions.listWaypoints('walk')).toMatchObject([{ id: 'b' }]);
});

describe('a corrupt session record', () => {
  test('is reported', async () => {
    const { sessions, store } = await launchWithCorruptValue(SESSION_KEY);

    expect(store.get(sessions.damageAtom).unreadableSessionCount).toBe(1);
  });

  test('does not keep other sessions from opening', async () => {
    const services = await launchWithCorruptValue(SESSION_KEY);

    expect(await services.sessions.listSessions()).toMatchObject([{ id: 'other' }]);
    expect(await readAllReadings(services, 'other')).toHaveLength(3);
  });

  test('keeps its chunks through the removal of orphans', async () => {
    const { platform } = await launchWithCorruptValue(SESSION_KEY);

    expect(platform.keyValueStore.entries.has(MIDDLE_CHUNK_KEY)).toBe(true);
  });

  test('is not overwritten by a new session with its ID', async () => {
    const { sessions } = await launchWithCorruptValue(SESSION_KEY);

    await expect(sessions.createSession(createNewSession({ id: 'walk' }))).rejects.toThrow(
      'exists',
    );
  });

  test('is deleted with its content on request', async () => {
    const { sessions, platform } = await launchWithCorruptValue(SESSION_KEY);

    await sessions.deleteUnreadableSessions();

    expect(new Set(await platform.keyValueStore.getAllKeys())).toEqual(
      new Set(['session/other', 'session-content/other/chunk/0']),
    );
  });
});

test('a session whose first read failed is not deleted as unreadable', async () => {
  const { keyValueStore } = (await launchWithCorruptValue('unrelated')).platform;
  const { sessions } = launchServices(keyValueStore);
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  expect(await sessions.listSessions()).toHaveLength(1);

  await sessions.deleteUnreadableSessions();

  expect(await sessions.listSessions()).toHaveLength(2);
});
