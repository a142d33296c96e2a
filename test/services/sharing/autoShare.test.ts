import { seedSession } from '../../support/sessionFixtures';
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

/** Appends readings and reports them, as the recorder and the background task do. */
async function growSession(app: Process, readingCount: number) {
  await app.appendReadings(readingCount);
  await app.sharing.queueAutomaticShare(SESSION_ID);
  await settleUploads();
}

/** A background session with readings 0 to 2 from before auto-share was turned on. */
async function launchWithAutoShare() {
  const app = await launchWithSession({ source: 'background', hasSharingConsent: false });
  await app.sharing.enableAutoShare();
  return app;
}

test('nothing is sent while auto-share is off', async () => {
  const app = await launchWithSession({ source: 'background' });

  await growSession(app, 1);

  expect(app.server.requests).toHaveLength(0);
});

test('turning it on sends no stored session', async () => {
  const app = await launchWithSession();

  await app.sharing.enableAutoShare();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(app.server.requests).toHaveLength(0);
});

test('a session recorded afterwards is sent whole', async () => {
  const app = await launchWithAutoShare();
  const { id } = await seedSession(app);

  await app.sharing.queueAutomaticShare(id);
  await settleUploads();

  expect(app.server.getStoredReadingIds()).toEqual([`${id}:0`, `${id}:1`, `${id}:2`]);
});

test('the earlier part of a background session is not sent', async () => {
  const app = await launchWithAutoShare();

  await growSession(app, 1);
  await growSession(app, 1);

  expect(app.getStoredSequences()).toEqual([3, 4]);
});

test('the earlier part of a recording in progress is not sent', async () => {
  const app = await launchWithSession({ isOpen: true });
  await app.sharing.enableAutoShare();

  await growSession(app, 2);

  expect(app.getStoredSequences()).toEqual([3, 4]);
});

test('readings from a time when it was off are not sent', async () => {
  const app = await launchWithAutoShare();
  await growSession(app, 1);
  await app.sharing.disableAutoShare();
  await growSession(app, 2);

  await app.sharing.enableAutoShare();
  await growSession(app, 1);

  expect(app.getStoredSequences()).toEqual([3, 6]);
});

test('a later manual share sends the earlier part too', async () => {
  const app = await launchWithAutoShare();
  await growSession(app, 1);

  await app.shareAndSettle();

  expect(app.getStoredSequences().sort()).toEqual(listSequences(0, 4));
});

test('Retry of an automatic upload does not send the earlier part', async () => {
  const app = await launchWithAutoShare();
  app.server.behavior = 400;
  await growSession(app, 1);
  app.server.behavior = 200;

  await app.sharing.retryShare(SESSION_ID);
  await settleUploads();

  expect(app.getStoredSequences()).toEqual([3]);
});

test('readings of a cancelled upload are not sent when the session grows', async () => {
  const app = await launchWithAutoShare();
  app.server.behavior = 503;
  await app.shareAndSettle();
  await app.sharing.cancelShare(SESSION_ID);
  app.server.behavior = 200;

  await growSession(app, 1);

  expect(app.getStoredSequences()).toEqual([3]);
});

test('a reading that arrives during an upload is sent too', async () => {
  const app = await launchWithAutoShare();
  app.server.latencyMs = 1000;
  await growSession(app, 1);

  await growSession(app, 1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getStoredSequences()).toEqual([3, 4]);
});

test('a new reading does not retry an upload that the server refused', async () => {
  const app = await launchWithAutoShare();
  app.server.behavior = 400;
  await growSession(app, 1);

  await growSession(app, 1);

  expect(app.server.requests).toHaveLength(1);
});

test('a new reading restarts an upload whose retries ran out', async () => {
  const app = await launchWithAutoShare();
  app.server.behavior = 503;
  await growSession(app, 1);
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);
  app.server.behavior = 200;

  await growSession(app, 1);

  expect(app.getStoredSequences()).toEqual([3, 4]);
});

test('turning it off cancels its queued uploads', async () => {
  const app = await launchWithAutoShare();
  app.server.behavior = 503;
  await growSession(app, 1);

  await app.sharing.disableAutoShare();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect((await app.getShare()).state).toBe('local');
  expect(app.server.requests).toHaveLength(1);
});

test('turning it off keeps an upload that the user queued', async () => {
  const app = await launchWithAutoShare();
  app.server.behavior = 503;
  await app.shareAndSettle();

  await app.sharing.disableAutoShare();

  expect((await app.getShare()).state).toBe('queued');
});

test('turning it on keeps an upload of the user that is waiting for a network', async () => {
  const app = await launchWithSession({ source: 'background' });
  app.platform.connectivity.setConnected(false);
  await app.shareAndSettle();
  await jest.advanceTimersByTimeAsync(40 * MINUTE_MS);

  await app.sharing.enableAutoShare();
  app.platform.connectivity.setConnected(true);
  await settleUploads();

  expect(app.getStoredSequences()).toEqual([0, 1, 2]);
});

test('readings between a waiting Share and turning it on are not sent', async () => {
  const app = await launchWithSession({ source: 'background' });
  app.platform.connectivity.setConnected(false);
  await app.shareAndSettle();
  await growSession(app, 2);
  await app.sharing.enableAutoShare();
  await growSession(app, 1);

  app.platform.connectivity.setConnected(true);
  await settleUploads();
  await growSession(app, 1);

  expect(app.getStoredSequences()).toEqual([0, 1, 2, 5, 6]);
});

test('a cancellation that the process did not finish is completed at the next launch', async () => {
  const app = await launchWithAutoShare();
  app.platform.connectivity.setConnected(false);
  await growSession(app, 1);
  app.platform.keyValueStore.stopWritesAfter(1);
  await expect(app.sharing.disableAutoShare()).rejects.toThrow('Injected failure');

  const nextApp = await relaunch(app);

  expect((await nextApp.getShare()).state).toBe('local');
  expect(nextApp.server.requests).toHaveLength(0);
});

test.each([0, 1])('a failure of write %i leaves it off', async (successfulWriteCount) => {
  const app = await launchWithSession({ source: 'background' });
  app.platform.keyValueStore.failOneWriteAfter(successfulWriteCount);

  await expect(app.sharing.enableAutoShare()).rejects.toThrow('Injected failure');

  expect((await app.settings.loadSettings()).autoShare).toBe(false);
});
