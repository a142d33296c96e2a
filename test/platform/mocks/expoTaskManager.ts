/** Replaces expo-task-manager. Definitions live in the process; registrations are in expoLocation. */
type TaskExecutor = (body: { data: unknown; error: unknown }) => Promise<void>;

export const taskExecutors = new Map<string, TaskExecutor>();

export function defineTask(taskName: string, executor: TaskExecutor) {
  taskExecutors.set(taskName, executor);
}
