import { setTimeout as pause } from 'node:timers/promises';

export const PATIENCE = 30_000;

/** Waits until `check` neither throws nor returns false, and gives its result. */
export async function until(check) {
  const deadline = performance.now() + PATIENCE;
  for (;;) {
    try {
      const result = await check();
      if (result === false) throw new Error(`This never came true: ${check}`);
      return result;
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await pause(10);
  }
}
