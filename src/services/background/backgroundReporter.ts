import { atom, type Atom } from 'jotai/vanilla';

import type { AppLifecycle, Unsubscribe } from '../../types/platform';
import type { PositionService } from '../position/positionService';
import {
  createBackgroundJob,
  type BackgroundJob,
  type BackgroundJobDependencies,
} from './backgroundJob';
import type { BackgroundState } from './backgroundProblem';
import { createReadingSchedule } from './readingSchedule';
import { createTaskController, type TaskController } from './taskController';

export type AccessResult = 'granted' | 'denied' | 'servicesOff';

export interface BackgroundReporter
  extends Pick<BackgroundJob, 'handleFix'>, Pick<TaskController, 'isPermissionRevokedAtom'> {
  stateAtom: Atom<BackgroundState>;
  /** Unix time. Null when no background reading is stored. */
  lastReadingTimeAtom: Atom<number | null>;
  /** At launch: checks the permission and restarts or stops the task, then follows the settings. */
  start(): Unsubscribe;
  /** The first step of turning reporting on. Both systems ask for this before they offer "always". */
  requestForegroundAccess(): Promise<AccessResult>;
  /** Requests the "always" permission, and turns reporting on if it is granted. */
  turnOn(): Promise<AccessResult>;
  setIntervalMin(intervalMin: number): Promise<void>;
}

function waitUntilActive(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isActive()) return resolve();
    const unsubscribe = lifecycle.subscribe((isActive) => {
      if (!isActive) return;
      unsubscribe();
      resolve();
    });
  });
}

export function createBackgroundReporter(
  dependencies: BackgroundJobDependencies & { position: PositionService },
): BackgroundReporter {
  const { platform, settings, sessions, position } = dependencies;
  const { location, lifecycle, clock } = platform;
  const schedule = createReadingSchedule(dependencies);
  const job = createBackgroundJob(dependencies, schedule);
  const controller = createTaskController(dependencies);

  return {
    handleFix: job.handleFix,
    isPermissionRevokedAtom: controller.isPermissionRevokedAtom,

    stateAtom: atom((get) => ({
      schedule: get(schedule.scheduleAtom),
      taskProblem: get(controller.taskProblemAtom),
      hasSaveFailed: get(job.hasSaveFailedAtom),
      intervalMin: get(settings.settingsAtom).backgroundIntervalMin,
    })),

    lastReadingTimeAtom: atom((get) => {
      const newestSession = get(sessions.sessionsAtom)?.find(
        ({ source, readingCount }) => source === 'background' && readingCount > 0,
      );
      return newestSession?.endedAt ? Date.parse(newestSession.endedAt) : null;
    }),

    start() {
      void schedule.loadSchedule();
      return controller.start();
    },

    async requestForegroundAccess() {
      if (!(await location.hasServicesEnabled())) return 'servicesOff';
      const { status } = await position.requestAccess();
      await waitUntilActive(lifecycle);
      return status === 'granted' ? 'granted' : 'denied';
    },

    async turnOn() {
      // Android 11 and later answer in the system settings, so the request's result can be stale.
      await location.requestBackgroundPermission();
      await waitUntilActive(lifecycle);
      if ((await location.getBackgroundPermission()).status !== 'granted') return 'denied';
      await schedule.restartWait(clock.getTimeMs());
      await settings.updateSettings({ backgroundOn: true });
      return 'granted';
    },

    async setIntervalMin(backgroundIntervalMin) {
      await schedule.restartWait(clock.getTimeMs());
      await settings.updateSettings({ backgroundIntervalMin });
    },
  };
}
