import { MAX_READING_COUNT } from '../../../src/services/sessions/sessionRepository';
import {
  createNewSession,
  createTestReading,
  createTestReadings,
  createTestWaypoint,
  NO_POSITION,
  seedSession,
  SESSION_START_MS,
} from '../../support/sessionFixtures';
import { launchServices, readAllReadings, restartServices } from '../../support/storageFaults';

describe('readings', () => {
  test('are rounded to 1 nT, 1e-6° and 0.1 m', async () => {
    const services = launchServices();
    const reading = createTestReading({
      lat: -33.86881249,
      lon: 151.20929551,
      altM: -12.34,
      horizAccM: 4.26,
      z: -51_400.6,
      h: 24_900.4,
      f: 57_120.2,
      modelF: 56_000.4,
      quality: 'fair',
    });
    const { id } = await seedSession(services, { readings: [reading] });

    expect(await readAllReadings(await restartServices(services), id)).toEqual([
      {
        sequence: 0,
        timeMs: SESSION_START_MS,
        lat: -33.868812,
        lon: 151.209296,
        altM: -12.3,
        horizAccM: 4.3,
        z: -51_401,
        h: 24_900,
        f: 57_120,
        modelF: 56_000,
        diffPct: 2,
        quality: 'fair',
      },
    ]);
  });

  test('keep null for a missing position and model value', async () => {
    const services = launchServices();
    const nullFields = { ...NO_POSITION, modelF: null, diffPct: null };
    const { id } = await seedSession(services, { readings: [createTestReading(nullFields)] });

    expect(await readAllReadings(services, id)).toMatchObject([nullFields]);
  });

  test('are stored in call order when appends overlap', async () => {
    const services = launchServices();
    const { id } = await services.sessions.createSession(createNewSession({ id: 'a' }));
    const readings = createTestReadings(1100);

    await Promise.all(readings.map((reading) => services.sessions.appendReading(id, reading)));

    expect(await readAllReadings(services, id)).toMatchObject(readings);
  });

  test('determine the count and the mean F of their session', async () => {
    const readings = createTestReadings(2500, (index) => ({ f: 50_000 + 2 * index }));

    const session = await seedSession(launchServices(), { readings });

    expect(session).toMatchObject({ readingCount: 2500, meanF: 52_499 });
  });

  test.each([{ f: NaN }, { lat: NaN }, { z: Infinity }])('are refused with %p', async (fields) => {
    const services = launchServices();
    const { id } = await seedSession(services, { isOpen: true });

    await expect(services.sessions.appendReading(id, createTestReading(fields))).rejects.toThrow(
      'not finite',
    );
    expect(await readAllReadings(services, id)).toHaveLength(3);
  });

  test('are refused for a deleted session, which does not reappear', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { isOpen: true });
    await services.sessions.deleteSession(id);

    await expect(services.sessions.appendReading(id, createTestReading())).rejects.toThrow(id);
    expect(services.platform.keyValueStore.entries.size).toBe(0);
  });
});

describe('streamReadings', () => {
  test('lets timers run between chunks', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { readings: createTestReadings(1001) });
    const events: string[] = [];

    await services.sessions.streamReadings(id, () => {
      if (events.push('chunk') === 1) setTimeout(() => events.push('timer'), 0);
    });

    expect(events).toEqual(['chunk', 'timer', 'chunk']);
  });

  test('stops on abort', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { readings: createTestReadings(3000) });
    const controller = new AbortController();
    const onChunk = jest.fn(() => controller.abort());

    await services.sessions.streamReadings(id, onChunk, { signal: controller.signal });

    expect(onChunk).toHaveBeenCalledTimes(1);
  });

  test('rejects when the session is deleted meanwhile', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { readings: createTestReadings(3000) });

    const stream = services.sessions.streamReadings(id, () => services.sessions.deleteSession(id));

    await expect(stream).rejects.toThrow('Session does not exist');
  });
});

describe('sessions', () => {
  test('are listed newest first after a restart', async () => {
    const services = launchServices();
    for (const day of ['02', '03', '01']) {
      await seedSession(services, { name: day, startedAt: `2027-01-${day}T00:00:00.000Z` });
    }

    const sessions = await (await restartServices(services)).sessions.listSessions();

    expect(sessions.map(({ name }) => name)).toEqual(['03', '02', '01']);
  });

  test('are listed at launch without a read of any chunk', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { readings: createTestReadings(2500) });

    const { platform } = await restartServices(services);

    expect(platform.keyValueStore.readKeys).toEqual([`session/${id}`]);
  });

  test('are listed on the next call after the store failed to list its keys', async () => {
    const { platform } = launchServices();
    await seedSession(launchServices(platform.keyValueStore));
    const { sessions } = launchServices(platform.keyValueStore);
    jest.spyOn(platform.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));

    await expect(sessions.listSessions()).rejects.toThrow('I/O error');
    expect(await sessions.listSessions()).toHaveLength(1);
  });

  test('keep a rename that is made while they record', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { isOpen: true });

    await Promise.all([
      services.sessions.renameSession(id, '  Quarry '),
      services.sessions.appendReading(id, createTestReading()),
    ]);

    const { sessions } = await restartServices(services);
    expect(await sessions.findSession(id)).toMatchObject({ name: 'Quarry', readingCount: 4 });
  });

  test.each([
    ['blank', '  '],
    ['too long', 'x'.repeat(101)],
  ])('refuse a name that is %s', async (_description, name) => {
    const services = launchServices();
    const { id } = await seedSession(services);

    await expect(services.sessions.renameSession(id, name)).rejects.toThrow();
  });

  test('do not reappear when share progress arrives after their deletion', async () => {
    const services = launchServices();
    const { id } = await seedSession(services);
    await services.sessions.deleteSession(id);

    await services.sessions.updateShareProgress(id, { state: 'uploaded' });

    expect(services.platform.keyValueStore.entries.size).toBe(0);
  });
});

describe('closeInterruptedSessions', () => {
  test('closes the session of a dead process at its last reading', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { readings: createTestReadings(60), isOpen: true });

    const { sessions } = launchServices(services.platform.keyValueStore);

    expect(await sessions.closeInterruptedSessions()).toMatchObject([
      { id, readingCount: 60, endedAt: '2027-01-10T09:01:00.000Z' },
    ]);
  });

  test('leaves a session of the running process open', async () => {
    const services = launchServices();
    await seedSession(services, { isOpen: true });

    expect(await services.sessions.closeInterruptedSessions()).toEqual([]);
  });

  test('ignores a background session', async () => {
    const services = launchServices();
    await seedSession(services, { source: 'background', isOpen: true });

    const { sessions } = launchServices(services.platform.keyValueStore);

    expect(await sessions.closeInterruptedSessions()).toEqual([]);
  });
});

describe('a background session', () => {
  test('ends at its last reading', async () => {
    const session = await seedSession(launchServices(), { source: 'background', isOpen: true });

    expect(session.endedAt).toBe('2027-01-10T09:00:03.000Z');
  });

  test('grows from fresh processes while a foreground session records', async () => {
    const services = launchServices();
    const { sessions, platform } = services;
    await sessions.createSession(createNewSession({ id: 'walk' }));
    await sessions.createSession(createNewSession({ id: 'daily', source: 'background' }));
    const readings = createTestReadings(60);

    for (const reading of readings) {
      await Promise.all([
        sessions.appendReading('walk', reading),
        launchServices(platform.keyValueStore).sessions.appendReading('daily', reading),
      ]);
    }

    expect(await readAllReadings(services, 'walk')).toMatchObject(readings);
    expect(await readAllReadings(services, 'daily')).toMatchObject(readings);
  });

  test('keeps the readings of another process when it is renamed', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { source: 'background' });
    const headlessServices = launchServices(services.platform.keyValueStore);
    await headlessServices.sessions.appendReading(id, createTestReading());

    await services.sessions.renameSession(id, 'Commute');

    expect(await readAllReadings(services, id)).toHaveLength(4);
  });
});

describe('waypoints', () => {
  const first = createTestWaypoint({ id: 'b', timeMs: 1000 });
  const second = createTestWaypoint({ id: 'a', timeMs: 2000 });

  test('are listed oldest first', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { waypoints: [second, first] });

    expect(await services.sessions.listWaypoints(id)).toEqual([first, second]);
  });

  test('are replaced by ID', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { waypoints: [first, { ...first, note: 'Pipe' }] });

    expect(await services.sessions.listWaypoints(id)).toEqual([{ ...first, note: 'Pipe' }]);
  });

  test('are deleted one at a time', async () => {
    const services = launchServices();
    const { id } = await seedSession(services, { waypoints: [first, second] });

    await services.sessions.deleteWaypoint(id, first.id);

    expect(await services.sessions.listWaypoints(id)).toEqual([second]);
  });

  test('are refused for a deleted session', async () => {
    await expect(launchServices().sessions.saveWaypoint('gone', first)).rejects.toThrow('gone');
  });
});

describe('a session of 200,000 readings with the longest values', () => {
  const services = launchServices();
  const { keyValueStore } = services.platform;
  const getValueSizes = () => [...keyValueStore.entries.values()].map(({ length }) => length);

  beforeAll(async () => {
    const fields = { lat: -64.123456, lon: -170.123456, altM: 8848.8, horizAccM: 499.9 };
    const readings = createTestReadings(MAX_READING_COUNT, (index) => ({
      ...fields,
      z: -60_000 - (index % 977),
      h: 20_000 + (index % 311),
      f: 63_000 + (index % 499),
    }));
    await seedSession(services, { id: 'large', readings, isOpen: true });
  });

  test('takes at most 80 bytes a reading', () => {
    const totalBytes = getValueSizes().reduce((sum, size) => sum + size);

    expect(totalBytes / MAX_READING_COUNT).toBeLessThanOrEqual(80);
  });

  test('has no value over 1 MB', () => {
    expect(Math.max(...getValueSizes())).toBeLessThanOrEqual(1_000_000);
  });

  test('is summarized without a read of any chunk', async () => {
    keyValueStore.readKeys.length = 0;

    expect(await services.sessions.readChunkSummaries('large')).toHaveLength(200);
    expect(keyValueStore.readKeys.filter((key) => key.includes('/chunk/'))).toEqual([]);
  });

  test('refuses another reading', async () => {
    await expect(services.sessions.appendReading('large', createTestReading())).rejects.toThrow(
      'exceeds 200000 readings',
    );
  });
});
