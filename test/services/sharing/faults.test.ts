import { getChunkKey } from '../../../src/services/sessions/sessionKeys';
import {
  launchWithSession,
  listSequences,
  MINUTE_MS,
  relaunch,
  SESSION_ID,
  settleUploads,
  installFakeClock,
  type Process,
} from './sharingHarness';

installFakeClock();

const READING_COUNT = 4100;
const ALL_SEQUENCES = listSequences(0, READING_COUNT);
/** The write that queues the session, and one after each of its three batches. */
const WRITE_INDEXES = [0, 1, 2, 3];

describe('store faults', () => {
  test('WRITE_INDEXES covers every write of a share', async () => {
    const app = await launchWithSession({ readingCount: READING_COUNT });
    const initialWriteCount = app.platform.keyValueStore.writeCount;

    await app.shareAndSettle();

    expect(app.platform.keyValueStore.writeCount - initialWriteCount).toBe(WRITE_INDEXES.length);
  });

  test('a share that cannot be stored is refused and sends nothing', async () => {
    const app = await launchWithSession();
    app.platform.keyValueStore.failOneWriteAfter(WRITE_INDEXES[0]);

    await expect(app.sharing.shareSession(SESSION_ID)).rejects.toThrow('Injected failure');
    await settleUploads();

    expect(app.server.requests).toHaveLength(0);
  });

  test.each(WRITE_INDEXES.slice(1))(
    'after write %i fails, the upload completes by itself',
    async (writeIndex) => {
      const app = await launchWithSession({ readingCount: READING_COUNT });
      app.platform.keyValueStore.failOneWriteAfter(writeIndex);

      await app.shareAndSettle();
      await jest.advanceTimersByTimeAsync(MINUTE_MS + 100);

      expect((await app.getShare()).state).toBe('uploaded');
      expect(app.getStoredSequences()).toEqual(ALL_SEQUENCES);
    },
  );

  test.each(WRITE_INDEXES.slice(1))(
    'after the process stops at write %i, the next one completes the upload',
    async (writeIndex) => {
      const app = await launchWithSession({ readingCount: READING_COUNT });
      app.platform.keyValueStore.stopWritesAfter(writeIndex);
      await app.shareAndSettle();

      const nextApp = await relaunch(app);

      expect((await nextApp.getShare()).state).toBe('uploaded');
      expect([...new Set([...app.getStoredSequences(), ...nextApp.getStoredSequences()])]).toEqual(
        ALL_SEQUENCES,
      );
    },
  );

  test('a full store is reported and retried once a minute', async () => {
    const app = await launchWithSession();
    app.platform.keyValueStore.stopWritesAfter(1);

    await app.shareAndSettle();
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(app.store.get(app.sharing.hasStorageErrorAtom)).toBe(true);
    expect(app.server.requests).toHaveLength(4);
  });

  test('an unreadable chunk is counted, and the rest is sent', async () => {
    const app = await launchWithSession({ readingCount: READING_COUNT });
    await app.platform.keyValueStore.setItem(getChunkKey(SESSION_ID, 1), '{');

    await app.shareAndSettle();

    expect(await app.getShare()).toMatchObject({ state: 'uploaded', unreadableReadingCount: 1000 });
    expect(app.getStoredSequences()).toEqual([
      ...listSequences(0, 1000),
      ...listSequences(2000, READING_COUNT),
    ]);
  });
});

describe('server faults', () => {
  test('after a lost response, the same readings are sent again under the same IDs', async () => {
    const app = await launchWithSession();
    app.server.behavior = 'lostResponse';
    await app.shareAndSettle();
    app.server.behavior = 200;

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    const [firstShare, secondShare] = app.server.acceptedShares;
    expect(secondShare).toEqual(firstShare);
    expect((await app.getShare()).state).toBe('uploaded');
  });

  test.each([['<html></html>'], [{ accepted: 'all' }], [{ accepted: 2 }]])(
    'the response %j does not advance the cursor past three readings',
    async (body) => {
      const app = await launchWithSession();
      app.server.responseBodyOverride = body;

      await app.shareAndSettle();

      expect(await app.getShare()).toMatchObject({ state: 'queued', nextSequence: 0 });
    },
  );
});

describe.each([
  ['cancelling', (app: Process) => app.sharing.cancelShare(SESSION_ID)],
  ['deleting the session', (app: Process) => app.sessions.deleteSession(SESSION_ID)],
  ['clearing all data', (app: Process) => app.sessions.deleteAllSessions()],
])('%s during an upload', (_name, interrupt) => {
  async function interruptFirstRequest() {
    const app = await launchWithSession({ readingCount: READING_COUNT });
    app.server.latencyMs = 1000;
    await app.shareAndSettle();
    await interrupt(app);
    return app;
  }

  test('aborts the request', async () => {
    const app = await interruptFirstRequest();

    expect(app.server.requests[0].signal?.aborted).toBe(true);
  });

  test('is followed by no request and no write', async () => {
    const app = await interruptFirstRequest();
    const { writeCount } = app.platform.keyValueStore;

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(app.server.requests).toHaveLength(1);
    expect(app.platform.keyValueStore.writeCount).toBe(writeCount);
  });
});

test('deleting a session between two of its chunks is no storage error', async () => {
  const app = await launchWithSession({ readingCount: READING_COUNT });
  await app.sharing.shareSession(SESSION_ID);

  await app.sessions.deleteSession(SESSION_ID);
  await settleUploads();

  expect(app.store.get(app.sharing.hasStorageErrorAtom)).toBe(false);
  expect(app.server.requests).toHaveLength(0);
});
