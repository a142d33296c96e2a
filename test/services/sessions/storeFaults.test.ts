import { clearStoredData } from '../../../src/services/clearStoredData';
import { extractSessionId } from '../../../src/services/sessions/sessionKeys';
import type { NewReading } from '../../../src/types/session';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import {
  createNewSession,
  createTestReading,
  createTestReadings,
  createTestWaypoint,
  seedSession,
  SESSION_START_MS,
} from '../../support/sessionFixtures';
import {
  FAULT_KINDS,
  launchServices,
  readAllReadings,
  runWithFaultAtEachWrite,
  type FaultRun,
  type LaunchedServices,
} from '../../support/storageFaults';

const READINGS = createTestReadings(1002);
const BATCH_SIZE = 970;

/** Crosses flushes of the pending rows and the end of a chunk. Continues after a failed write. */
async function recordSession({ sessions }: LaunchedServices) {
  const acknowledgedReadings: NewReading[] = [];
  const ignoreFailure = () => undefined;
  await sessions.createSession(createNewSession({ id: 'walk' })).catch(ignoreFailure);
  const batches = [
    READINGS.slice(0, BATCH_SIZE),
    ...READINGS.slice(BATCH_SIZE).map((reading) => [reading]),
  ];
  for (const batch of batches) {
    await sessions
      .appendReadings('walk', batch)
      .then(() => acknowledgedReadings.push(...batch), ignoreFailure);
  }
  await sessions.saveWaypoint('walk', createTestWaypoint()).catch(ignoreFailure);
  await sessions.closeSession('walk', SESSION_START_MS + 2_000_000).catch(ignoreFailure);
  return acknowledgedReadings;
}

async function createStoreWithTwoSessions() {
  const services = launchServices();
  for (const id of ['first', 'second']) {
    await seedSession(services, { id, readings: READINGS, waypoints: [createTestWaypoint()] });
  }
  return services.platform.keyValueStore;
}

/** Every session is closed and complete, its counts agree, and every key belongs to a session. */
async function expectConsistentStore(services: LaunchedServices) {
  const sessions = await services.sessions.listSessions();
  const keys = await services.records.listKeys('session');
  expect(new Set(keys.map(extractSessionId))).toEqual(new Set(sessions.map(({ id }) => id)));

  for (const { id, readingCount, endedAt } of sessions) {
    const summaries = await services.sessions.readChunkSummaries(id);
    const chunkKeys = keys.filter((key) => key.includes(`/${id}/chunk/`));
    expect(endedAt).not.toBeNull();
    expect((await readAllReadings(services, id)).length).toBe(readingCount);
    expect(summaries.reduce((sum, summary) => sum + summary.readingCount, 0)).toBe(readingCount);
    expect(chunkKeys.length).toBeLessThanOrEqual(summaries.length);
  }
}

describe.each(FAULT_KINDS)('with %s at each write', (faultKind) => {
  describe('a recording', () => {
    let runs: FaultRun<NewReading[]>[];

    beforeAll(async () => {
      runs = await runWithFaultAtEachWrite(new FakeKeyValueStore(), faultKind, recordSession);
    });

    test('keeps exactly the acknowledged readings', async () => {
      const getTimes = (readings: NewReading[]) => readings.map(({ timeMs }) => timeMs).join();

      // The first write creates the session.
      for (const { restartedServices, outcome } of runs.slice(1)) {
        if (outcome.status === 'rejected') throw outcome.reason;
        const readings = await readAllReadings(restartedServices, 'walk');
        expect(getTimes(readings)).toBe(getTimes(outcome.value));
      }
    });

    test('leaves a consistent store', async () => {
      for (const { restartedServices } of runs) await expectConsistentStore(restartedServices);
    });
  });

  test('the recovery at launch can itself be interrupted', async () => {
    const earlierServices = launchServices();
    await seedSession(earlierServices, { readings: READINGS.slice(0, 1000), isOpen: true });

    const runs = await runWithFaultAtEachWrite(
      earlierServices.platform.keyValueStore,
      faultKind,
      ({ sessions }) => sessions.closeInterruptedSessions(),
    );

    for (const { restartedServices } of runs) await expectConsistentStore(restartedServices);
  });

  test('a rename rejects and keeps the old name', async () => {
    const runs = await runWithFaultAtEachWrite(
      await createStoreWithTwoSessions(),
      faultKind,
      ({ sessions }) => sessions.renameSession('first', 'Quarry'),
    );

    for (const { restartedServices, outcome } of runs) {
      const { sessions } = restartedServices;
      expect(outcome.status).toBe('rejected');
      expect(await sessions.findSession('first')).toMatchObject({ name: 'Test session' });
    }
  });

  describe.each([
    ['delete', ({ sessions }: LaunchedServices) => sessions.deleteSession('first')],
    ['clear', clearStoredData],
  ])('%s', (_name, operation) => {
    let runs: FaultRun<void>[];

    beforeAll(async () => {
      runs = await runWithFaultAtEachWrite(
        await createStoreWithTwoSessions(),
        faultKind,
        operation,
      );
    });

    test('rejects', () => {
      for (const { outcome } of runs) expect(outcome.status).toBe('rejected');
    });

    test('leaves each session whole or gone', async () => {
      for (const { restartedServices } of runs) await expectConsistentStore(restartedServices);
    });

    test('leaves the list equal to what a restart finds', async () => {
      for (const { services, restartedServices } of runs) {
        const expectedSessions = new Set(await restartedServices.sessions.listSessions());
        expect(new Set(await services.sessions.listSessions())).toEqual(expectedSessions);
      }
    });
  });
});

test('a session record never has a length that iOS stores in its manifest', async () => {
  const services = launchServices();
  const setItem = jest.spyOn(services.platform.keyValueStore, 'setItem');

  await recordSession(services);

  const recordWrites = setItem.mock.calls.filter(([key]) => key === 'session/walk');
  expect(Math.min(...recordWrites.map(([, value]) => value.length))).toBeGreaterThan(1024);
  expect(recordWrites).not.toHaveLength(0);
});

describe('in a full store', () => {
  async function fillStoreDuringRecording() {
    const services = launchServices();
    await seedSession(services, { id: 'walk', readings: READINGS, isOpen: true });
    services.platform.keyValueStore.isFull = true;
    return services;
  }

  test('an append rejects and the earlier readings open', async () => {
    const services = await fillStoreDuringRecording();

    await expect(services.sessions.appendReading('walk', createTestReading())).rejects.toThrow(
      'full',
    );
    expect(await readAllReadings(services, 'walk')).toHaveLength(READINGS.length);
  });

  test('a session that could not be closed stays closed through a later write', async () => {
    const { sessions, platform } = await fillStoreDuringRecording();
    await expect(sessions.closeSession('walk', SESSION_START_MS)).rejects.toThrow('full');
    platform.keyValueStore.isFull = false;

    await sessions.renameSession('walk', 'Quarry');

    expect(await sessions.findSession('walk')).toMatchObject({
      endedAt: '2027-01-10T09:00:00.000Z',
    });
  });

  test('a session can be deleted', async () => {
    const { sessions, platform } = await fillStoreDuringRecording();

    await sessions.deleteSession('walk');

    expect(platform.keyValueStore.entries.size).toBe(0);
  });
});
