import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh';
const MINUTES_BETWEEN_RUNS = 60;

/** Call it from the entry point: the system starts the app for the task without drawing it. */
export function repeatInBackground(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // The user can forbid background work. Opening the app refreshes all the same.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS }).catch(() => undefined);
}
