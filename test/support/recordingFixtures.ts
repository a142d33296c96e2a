import { createServices, type Services } from '../../src/services/createServices';
import type { Reading } from '../../src/types/session';
import { createFakePlatform } from '../fakes/createFakePlatform';

/** Starts a recording on a fake phone, without a user interface. */
export async function startTestRecording({
  platform = createFakePlatform(),
  intervalSec = 1,
} = {}) {
  const services = createServices(platform);
  await services.settings.updateSettings({ intervalSec });
  await services.recorder.startRecording();
  const [{ id: sessionId }] = await services.sessions.listSessions();
  return { ...services, platform, sessionId };
}

/** The stored readings of the newest session. */
export async function loadNewestReadings({ sessions }: Pick<Services, 'sessions'>) {
  const [{ id }] = await sessions.listSessions();
  const readings: Reading[] = [];
  await sessions.streamReadings(id, (chunk) => void readings.push(...chunk));
  return readings;
}
