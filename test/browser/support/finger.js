import { setTimeout as pause } from 'node:timers/promises';

// Each a little more than the app allows between the halves of a double tap.
const GAP_MS = 520;
const GAP_DP = 25;

const areLevel = (a, b) => a.y < b.y + b.height + GAP_DP && b.y < a.y + a.height + GAP_DP;

/** Gives `tap(locator)`, which never taps one spot twice so fast that the app counts one tap. */
export function newFinger() {
  let last = null;
  return async (target, click = () => target.click()) => {
    await target.hover();
    const box = await target.boundingBox();
    if (last && (!box || !last.box || areLevel(box, last.box))) await last.rested;
    await click();
    last = { box, rested: pause(GAP_MS) };
  };
}
