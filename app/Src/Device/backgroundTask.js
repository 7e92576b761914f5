import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'lodge-news';
const MINUTES_BETWEEN_RUNS = 60;

/** Call as the bundle loads: the system may start the app for the task alone, with no screens. */
export function defineBackgroundTask(work) {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK_NAME, () =>
    work().then(
      () => Success,
      () => Failed,
    ),
  );
}

export const scheduleBackgroundTask = () =>
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINUTES_BETWEEN_RUNS });
