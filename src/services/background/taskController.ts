import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';

import type { Unsubscribe } from '../../types/platform';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CoreDependencies } from '../coreDependencies';
import type { Settings } from '../settings/settingsSchema';
import type { SettingsService } from '../settings/settingsService';

/**
 * Android delivers each fix with a varying delay. Without a margin about half of them would arrive
 * just under one interval after the previous one, too early for a reading.
 */
export const FIX_INTERVAL_MARGIN_MS = 15_000;

export type TaskProblem = 'servicesOff' | 'startFailed' | 'approximate';

/** Keeps the operating system's location task in step with the settings and the permission. */
export interface TaskController {
  taskProblemAtom: Atom<TaskProblem | null>;
  /** Set when a revoked permission has turned reporting off. The dialog that says so resets it. */
  isPermissionRevokedAtom: PrimitiveAtom<boolean>;
  start(): Unsubscribe;
}

export function createTaskController({
  platform,
  store,
  i18n,
  settings,
}: CoreDependencies & { settings: SettingsService }): TaskController {
  const { backgroundTask, location, lifecycle } = platform;
  const taskProblemAtom = atom<TaskProblem | null>(null);
  const isPermissionRevokedAtom = atom(false);
  const taskSettingsKeyAtom = atom((get) => {
    const { backgroundOn, backgroundIntervalMin, accuracyMode } = get(settings.settingsAtom);
    return [backgroundOn, backgroundIntervalMin, accuracyMode].join();
  });
  const enqueue = createSerialQueue();

  function startTask({ backgroundIntervalMin, accuracyMode }: Settings): Promise<void> {
    return backgroundTask.start({
      intervalMs: minutesToMilliseconds(backgroundIntervalMin) + FIX_INTERVAL_MARGIN_MS,
      accuracyMode,
      notificationTitle: i18n.t('background:notification.title'),
      notificationBody: i18n.t('background:notification.body', { minutes: backgroundIntervalMin }),
    });
  }

  async function applySettings(): Promise<TaskProblem | null> {
    const currentSettings = await settings.loadSettings();
    if (!currentSettings.backgroundOn) {
      await backgroundTask.stop();
      return null;
    }
    // Android refuses to start a foreground service from the background.
    if (!lifecycle.isActive()) return null;
    // Checked first, because iOS reports the permission as denied while the services are off.
    if (!(await location.hasServicesEnabled())) return 'servicesOff';

    // Starting the task does not check the background permission.
    if ((await location.getBackgroundPermission()).status !== 'granted') {
      await backgroundTask.stop();
      await settings.updateSettings({ backgroundOn: false });
      store.set(isPermissionRevokedAtom, true);
      return null;
    }
    await startTask(currentSettings);
    return (await location.getForegroundPermission()).isApproximate ? 'approximate' : null;
  }

  function synchronizeTask(): void {
    void enqueue(applySettings)
      .catch((): TaskProblem => 'startFailed')
      .then((problem) => store.set(taskProblemAtom, problem));
  }

  return {
    taskProblemAtom,
    isPermissionRevokedAtom,

    // A task that Android restored has lost its interval, and after a reboot its foreground service
    // too, so it is started again whenever the app becomes active.
    start() {
      synchronizeTask();
      const stopObservingSettings = store.sub(taskSettingsKeyAtom, synchronizeTask);
      const stopObservingLifecycle = lifecycle.subscribe((isActive) => {
        if (isActive) synchronizeTask();
      });
      return () => {
        stopObservingSettings();
        stopObservingLifecycle();
      };
    },
  };
}
