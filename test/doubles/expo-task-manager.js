import { hardware } from '#test/app/support/hardware';

const { registered } = hardware.state('expo-background-task', () => ({ registered: new Set() }));
const defined = new Set();

// A test plays the system's wake-up with `phone.emit('background-task')`.
export function defineTask(name, run) {
  defined.add(name);
  hardware.on('background-task', () => registered.has(name) && run({ data: null, error: null }));
}

export const isTaskDefined = (name) => defined.has(name);
