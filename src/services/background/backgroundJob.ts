import { isSameDay } from 'date-fns/isSameDay';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { atom, type Atom } from 'jotai/vanilla';

import type { LocationFix } from '../../types/location';
import type { Session } from '../../types/session';
import type { CoreDependencies } from '../coreDependencies';
import { createReading } from '../recording/createReading';
import { isLastChunkReadable } from '../recording/isLastChunkReadable';
import type { SessionRepository } from '../sessions/sessionRepository';
import type { Settings } from '../settings/settingsSchema';
import type { SettingsService } from '../settings/settingsService';
import type { SharingService } from '../sharing/sharingService';
import { measureBurst } from './measureBurst';
import type { ReadingSchedule } from './readingSchedule';

/** Android ends a job after 15 s, which include the start of the JavaScript runtime. */
export const JOB_DEADLINE_MS = 11_000;

export interface BackgroundJobDependencies extends CoreDependencies {
  settings: SettingsService;
  sessions: SessionRepository;
  sharing: SharingService;
}

export interface BackgroundJob {
  /** True from a failed write until the next stored reading. */
  hasSaveFailedAtom: Atom<boolean>;
  /** The body of the background task. It needs no user interface, and awaits every write. */
  handleFix(fix: LocationFix): Promise<void>;
}

export function createBackgroundJob(
  { platform, store, i18n, formatter, settings, sessions, sharing }: BackgroundJobDependencies,
  schedule: ReadingSchedule,
): BackgroundJob {
  const hasSaveFailedAtom = atom(false);
  let isRunning = false;

  async function findOrCreateDailySession(
    timeMs: number,
    { backgroundIntervalMin, accuracyMode }: Settings,
  ): Promise<Session> {
    const dailySessions = (await sessions.listSessions()).filter(
      ({ source, startedAt }) => source === 'background' && isSameDay(startedAt, timeMs),
    );
    for (const session of dailySessions) {
      if (await isLastChunkReadable(sessions, session)) return session;
    }
    return sessions.createSession({
      // Not derived from the date: the server would take the readings of a session that replaces a
      // deleted one for duplicates.
      id: platform.generateId(),
      name: i18n.t('background:sessionName', { date: formatter.formatDayAndMonth(timeMs) }),
      startedAt: new Date(timeMs).toISOString(),
      intervalSec: minutesToSeconds(backgroundIntervalMin),
      accuracyMode,
      source: 'background',
    });
  }

  async function takeReadingIfDue(fix: LocationFix, intervalMin: number): Promise<void> {
    const timeMs = platform.clock.getTimeMs();
    if (!(await schedule.isReadingDue(timeMs, minutesToMilliseconds(intervalMin)))) return;

    const field = await measureBurst(platform.sensors);
    // The user may have turned reporting off during the burst.
    const currentSettings = await settings.loadSettings();
    if (!field || !currentSettings.backgroundOn) return;

    await schedule.startInterval(timeMs);
    const session = await findOrCreateDailySession(timeMs, currentSettings);
    const { accuracyMode } = currentSettings;
    await sessions.appendReading(session.id, createReading(field, { fix, accuracyMode, timeMs }));
    store.set(hasSaveFailedAtom, false);
    await sharing.queueAutomaticShare(session.id);
  }

  async function runJob(fix: LocationFix, deadlineSignal: AbortSignal): Promise<void> {
    const { backgroundOn, backgroundIntervalMin } = await settings.loadSettings();
    // The process ended between storing the setting and stopping the task.
    if (!backgroundOn) return platform.backgroundTask.stop();

    await takeReadingIfDue(fix, backgroundIntervalMin).catch(() =>
      store.set(hasSaveFailedAtom, true),
    );
    await sharing.runDueUploads(deadlineSignal);
  }

  return {
    hasSaveFailedAtom,

    async handleFix(fix) {
      // Fixes can arrive every second, while a job takes several.
      if (isRunning) return;
      isRunning = true;
      const controller = new AbortController();
      const deadlineTimer = setTimeout(() => controller.abort(), JOB_DEADLINE_MS);
      try {
        await runJob(fix, controller.signal);
      } finally {
        clearTimeout(deadlineTimer);
        isRunning = false;
      }
    },
  };
}
