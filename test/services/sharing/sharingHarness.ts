import { createServices } from '../../../src/services/createServices';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { createTestReadings, seedSession } from '../../support/sessionFixtures';

export const MINUTE_MS = 60_000;
export const SESSION_ID = 'session-1';

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());
}

/** Long enough for an upload, which sets a zero timer between chunks, and shorter than any timeout. */
export async function settleUploads() {
  await jest.advanceTimersByTimeAsync(100);
}

/** The services of one process, with shortcuts for the session under test. */
export function createProcess(platform: FakePlatform) {
  const services = createServices(platform);
  const server = platform.backendServer;
  return {
    ...services,
    platform,
    server,
    getShare: async () => (await services.sessions.findSession(SESSION_ID))!.share,
    getStoredSequences: () => server.getStoredReadingIds().map((id) => Number(id.split(':')[1])),
    appendReadings: (readingCount: number) =>
      services.sessions.appendReadings(SESSION_ID, createTestReadings(readingCount)),
    async shareAndSettle() {
      await services.sharing.shareSession(SESSION_ID);
      await settleUploads();
    },
  };
}

export type Process = ReturnType<typeof createProcess>;

interface LaunchOptions {
  readingCount?: number;
  source?: 'foreground' | 'background';
  isOpen?: boolean;
  hasSharingConsent?: boolean;
  /** False leaves the service as the background task finds it. */
  isStarted?: boolean;
}

/** A process with one stored session. */
export async function launchWithSession({
  readingCount = 3,
  source = 'foreground',
  isOpen = false,
  hasSharingConsent = true,
  isStarted = true,
}: LaunchOptions = {}) {
  const app = createProcess(createFakePlatform());
  await app.settings.updateSettings({ hasSharingConsent });
  await seedSession(app, {
    id: SESSION_ID,
    source,
    isOpen,
    readings: createTestReadings(readingCount),
  });
  const stop = isStarted ? app.sharing.start() : () => {};
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, stop };
}

/** Ends the process, and starts another, online, on its stored data and a new fake server. */
export async function relaunch(app: Process & { stop: () => void }) {
  app.stop();
  const nextApp = createProcess(createFakePlatform(app.platform.keyValueStore.clone()));
  nextApp.sharing.start();
  await settleUploads();
  return nextApp;
}

export function listSequences(start: number, end: number) {
  return Array.from({ length: end - start }, (_, index) => start + index);
}
