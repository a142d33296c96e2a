import {
  launchWithSession,
  listSequences,
  MINUTE_MS,
  relaunch,
  SESSION_ID,
  settleUploads,
  installFakeClock,
} from './sharingHarness';

installFakeClock();

describe('requests', () => {
  test('a request holds the contributor ID, the session ID and the readings, and nothing else', async () => {
    const app = await launchWithSession({ readingCount: 1 });

    await app.shareAndSettle();

    expect(JSON.parse(app.server.requests[0].data)).toEqual({
      contributorId: (await app.settings.loadSettings()).contributorId,
      sessionId: SESSION_ID,
      readings: [
        {
          id: `${SESSION_ID}:0`,
          sessionId: SESSION_ID,
          t: '2027-01-10T09:00:01.000Z',
          lat: 40.015,
          lon: -105.2705,
          altM: 1655.2,
          horizAccM: 4,
          bx: 20_000,
          by: 0,
          bz: 48_000,
          z: 48_000,
          h: 20_000,
          f: 52_000,
          modelF: 52_000,
          diffPct: 0,
          quality: 'good',
        },
      ],
    });
  });

  test('a long session goes in batches of at most 2,000 readings', async () => {
    const app = await launchWithSession({ readingCount: 4500 });

    await app.shareAndSettle();

    expect(app.server.acceptedShares.map(({ readings }) => readings.length)).toEqual([
      2000, 2000, 500,
    ]);
    expect(app.getStoredSequences()).toEqual(listSequences(0, 4500));
  });

  test('nothing is sent without consent', async () => {
    const app = await launchWithSession({ hasSharingConsent: false });

    await expect(app.sharing.shareSession(SESSION_ID)).rejects.toThrow('hasSharingConsent');
    await app.sessions.updateShareProgress(SESSION_ID, { state: 'queued' });
    await app.sharing.runDueUploads();

    expect(app.server.requests).toHaveLength(0);
  });

  test('a double tap sends the session once', async () => {
    const app = await launchWithSession();

    await Promise.all([app.sharing.shareSession(SESSION_ID), app.sharing.shareSession(SESSION_ID)]);
    await settleUploads();

    expect(app.server.requests).toHaveLength(1);
  });

  test('sharing a session that grew after its upload sends only the new readings', async () => {
    const app = await launchWithSession({ source: 'background' });
    await app.shareAndSettle();
    await app.appendReadings(2);

    await app.shareAndSettle();

    expect(app.server.acceptedShares[1].readings.map(({ id }) => id)).toEqual([
      `${SESSION_ID}:3`,
      `${SESSION_ID}:4`,
    ]);
  });

  test('readings recorded after Share are not sent with the queued upload', async () => {
    const app = await launchWithSession({ source: 'background' });
    app.platform.connectivity.setConnected(false);
    await app.shareAndSettle();
    await app.appendReadings(2);

    app.platform.connectivity.setConnected(true);
    await settleUploads();

    expect(app.getStoredSequences()).toEqual([0, 1, 2]);
  });

  test('the upload of a session that is still recording ends', async () => {
    const app = await launchWithSession({ isOpen: true });
    app.server.latencyMs = 1000;
    await app.shareAndSettle();

    await app.appendReadings(1);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await app.getShare()).toMatchObject({ state: 'uploaded', nextSequence: 3 });
  });
});

describe('retries', () => {
  test.each([
    ['503', 503, 0],
    ['a timeout', 'timeout', 15_000],
  ] as const)(
    'after %s, retries follow 1, 5 and 30 minutes after each failure',
    async (_name, behavior, requestMs) => {
      const app = await launchWithSession();
      app.server.behavior = behavior;
      await app.sharing.shareSession(SESSION_ID);

      for (const [index, delayMin] of [1, 5, 30].entries()) {
        await jest.advanceTimersByTimeAsync(requestMs + delayMin * MINUTE_MS - 1);
        expect(app.server.requests).toHaveLength(index + 1);
        await jest.advanceTimersByTimeAsync(1);
        expect(app.server.requests).toHaveLength(index + 2);
      }
    },
  );

  test('the upload fails, for good, after the third retry', async () => {
    const app = await launchWithSession();
    app.server.behavior = 503;
    await app.shareAndSettle();

    await jest.advanceTimersByTimeAsync(24 * 60 * MINUTE_MS);

    expect((await app.getShare()).state).toBe('failed');
    expect(app.server.requests).toHaveLength(4);
  });

  test('a 4xx fails at once and is not retried, not even on a regained connection', async () => {
    const app = await launchWithSession();
    app.server.behavior = 400;
    await app.shareAndSettle();
    expect((await app.getShare()).state).toBe('failed');

    app.platform.connectivity.setConnected(false);
    app.platform.connectivity.setConnected(true);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(app.server.requests).toHaveLength(1);
  });

  test('a successful request resets the attempt count', async () => {
    const app = await launchWithSession({ readingCount: 2500 });
    app.server.behavior = 503;
    await app.shareAndSettle();
    Object.assign(app.server, { behavior: 200, latencyMs: 1000 });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    app.server.behavior = 503;
    await jest.advanceTimersByTimeAsync(2000);

    expect(await app.getShare()).toMatchObject({ nextSequence: 2000, failedAttemptCount: 1 });
  });

  test('a regained connection triggers an attempt ahead of the schedule', async () => {
    const app = await launchWithSession();
    app.server.behavior = 503;
    await app.shareAndSettle();
    app.server.behavior = 200;

    app.platform.connectivity.setConnected(false);
    app.platform.connectivity.setConnected(true);
    await settleUploads();

    expect((await app.getShare()).state).toBe('uploaded');
  });

  test('a flaky network does not use up the retries', async () => {
    const app = await launchWithSession();
    app.server.behavior = 503;
    await app.shareAndSettle();

    for (let count = 0; count < 5; count++) {
      app.platform.connectivity.setConnected(false);
      app.platform.connectivity.setConnected(true);
      await settleUploads();
    }

    expect(await app.getShare()).toMatchObject({ state: 'queued', failedAttemptCount: 1 });
  });

  test('an upload whose retries ran out offline resumes when the network returns', async () => {
    const app = await launchWithSession();
    app.platform.connectivity.setConnected(false);
    await app.shareAndSettle();
    await jest.advanceTimersByTimeAsync(120 * MINUTE_MS);
    expect((await app.getShare()).state).toBe('failed');

    app.platform.connectivity.setConnected(true);
    await settleUploads();

    expect((await app.getShare()).state).toBe('uploaded');
  });

  test('acceptance check 8: an attempt that fails as the network returns is repeated after a minute', async () => {
    const app = await launchWithSession();
    app.platform.connectivity.setConnected(false);
    await app.shareAndSettle();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    app.server.behavior = 503;
    app.platform.connectivity.setConnected(true);
    await settleUploads();
    app.server.behavior = 200;

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect((await app.getShare()).state).toBe('uploaded');
  });

  test('acceptance check 8: an attempt without a network is not reported as uploading', async () => {
    const app = await launchWithSession();
    app.platform.connectivity.setConnected(false);
    jest.spyOn(app.platform.backend, 'shareReadings').mockReturnValue(new Promise(() => {}));

    await app.shareAndSettle();

    expect(app.store.get(app.sharing.uploadingSessionIdAtom)).toBeNull();
  });

  test('setting the clock back does not postpone a retry', async () => {
    const app = await launchWithSession();
    app.server.behavior = 503;
    await app.shareAndSettle();
    app.server.behavior = 200;

    jest.setSystemTime(new Date('2026-01-10T12:00:00Z'));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect((await app.getShare()).state).toBe('uploaded');
  });

  test('a retry that fell due during a suspension runs on return to the foreground', async () => {
    const app = await launchWithSession();
    app.server.behavior = 503;
    await app.shareAndSettle();
    app.server.behavior = 200;

    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
    app.platform.lifecycle.setActive(true);
    await settleUploads();

    expect((await app.getShare()).state).toBe('uploaded');
  });
});

describe('after a restart', () => {
  test('the upload resumes at its cursor', async () => {
    const app = await launchWithSession({ readingCount: 2500 });
    app.server.latencyMs = 1000;
    await app.shareAndSettle();
    app.server.behavior = 'timeout';
    await jest.advanceTimersByTimeAsync(1000);

    const nextApp = await relaunch(app);

    expect(nextApp.getStoredSequences()).toEqual(listSequences(2000, 2500));
  });

  test('a retry after a server error keeps its time', async () => {
    const app = await launchWithSession();
    app.server.behavior = 503;
    await app.shareAndSettle();

    const nextApp = await relaunch(app);
    expect(nextApp.server.requests).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect((await nextApp.getShare()).state).toBe('uploaded');
  });

  test('an upload that failed offline goes at once if the network returned meanwhile', async () => {
    const app = await launchWithSession();
    app.platform.connectivity.setConnected(false);
    await app.shareAndSettle();
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    const nextApp = await relaunch(app);

    expect((await nextApp.getShare()).state).toBe('uploaded');
  });
});

describe('the background task', () => {
  test('uploads without a started service', async () => {
    const app = await launchWithSession({ isStarted: false });
    await app.sharing.shareSession(SESSION_ID);

    await app.sharing.runDueUploads();

    expect((await app.getShare()).state).toBe('uploaded');
  });

  test('ends at its deadline without counting a failed attempt', async () => {
    const app = await launchWithSession({ isStarted: false });
    app.server.behavior = 'timeout';
    await app.sharing.shareSession(SESSION_ID);
    const controller = new AbortController();

    const run = app.sharing.runDueUploads(controller.signal);
    await settleUploads();
    controller.abort();
    await run;
    await settleUploads();

    expect(await app.getShare()).toMatchObject({ state: 'queued', failedAttemptCount: 0 });
  });

  test('does not repeat a batch that the foreground is sending', async () => {
    const app = await launchWithSession();
    app.server.latencyMs = 1000;
    await app.shareAndSettle();

    const run = app.sharing.runDueUploads();
    await jest.advanceTimersByTimeAsync(1000);
    await run;

    expect(app.server.requests).toHaveLength(1);
  });

  test('meets its deadline while the foreground is still sending', async () => {
    const app = await launchWithSession();
    app.server.behavior = 'timeout';
    await app.shareAndSettle();
    const controller = new AbortController();

    const run = app.sharing.runDueUploads(controller.signal);
    controller.abort();
    await run;

    expect(app.store.get(app.sharing.uploadingSessionIdAtom)).toBe(SESSION_ID);
  });
});
