import { isTaskDefined } from 'expo-task-manager';
import { hardware } from '#test/app/support/hardware';

const { registered } = hardware.state('expo-background-task', () => ({ registered: new Set() }));

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name) {
  if (!isTaskDefined(name)) throw new Error(`The task ${name} is not defined.`);
  registered.add(name);
}
