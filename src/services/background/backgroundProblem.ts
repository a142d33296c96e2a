import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { Schedule } from './readingSchedule';
import type { TaskProblem } from './taskController';

/** The operating system may delay a fix, so one missed reading is not yet a stall. */
const MAX_WAIT_IN_INTERVALS = 2;
const WAIT_MARGIN_MIN = 5;

export type BackgroundProblem = TaskProblem | 'saveFailed' | 'stalled' | 'interrupted';

export interface BackgroundState {
  schedule: Schedule | null;
  taskProblem: TaskProblem | null;
  hasSaveFailed: boolean;
  intervalMin: number;
}

/** Returns the most serious reason that readings are missing or incomplete. */
export function findBackgroundProblem(
  { schedule, taskProblem, hasSaveFailed, intervalMin }: BackgroundState,
  timeMs: number,
): BackgroundProblem | null {
  const maxWaitMs = minutesToMilliseconds(MAX_WAIT_IN_INTERVALS * intervalMin + WAIT_MARGIN_MIN);
  if (taskProblem === 'servicesOff' || taskProblem === 'startFailed') return taskProblem;
  if (hasSaveFailed) return 'saveFailed';
  if (schedule && timeMs - schedule.waitStartMs > maxWaitMs) return 'stalled';
  // Opening the app restarts the task, which usually ends a stall before the user reaches Settings.
  if (schedule && schedule.lastWaitDurationMs > maxWaitMs) return 'interrupted';
  return taskProblem;
}
