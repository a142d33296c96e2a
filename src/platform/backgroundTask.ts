import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTask } from '../types/platform';
import { convertLocation, NATIVE_ACCURACIES } from './locationConversion';

/** The operating system persists this name; a build that changes it loses the registration. */
const TASK_NAME = 'background-reading';

/** Null when iOS reports a location error. */
type TaskData = { locations: Location.LocationObject[] } | null;

export function createBackgroundTask(): BackgroundTask {
  return {
    define(handler) {
      TaskManager.defineTask<TaskData>(TASK_NAME, async ({ data }) => {
        const newestLocation = data?.locations?.at(-1);
        if (newestLocation) await handler(convertLocation(newestLocation));
      });
    },

    start: ({ intervalMs, accuracyMode, notificationTitle, notificationBody }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: NATIVE_ACCURACIES[accuracyMode],
        // Android only, and lost when a new process restores the task.
        timeInterval: intervalMs,
        distanceInterval: 0,
        // Android delivers background sensor events only under a foreground service.
        foregroundService: { notificationTitle, notificationBody },
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      }),

    async stop() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
