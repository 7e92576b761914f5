import FakeTimers from '@sinonjs/fake-timers';

// Date is global, so all servers in a process share one clock.
const movers = new Set();
let clock;

/** Moves Date, which goes on ticking. Timers stay real. */
export function moveClock(mover, ms) {
  clock ??= FakeTimers.install({ now: Date.now(), toFake: ['Date'], shouldAdvanceTime: true });
  movers.add(mover);
  clock.setSystemTime(Date.now() + ms);
}

export function releaseClock(mover) {
  movers.delete(mover);
  if (movers.size > 0) return;
  clock?.uninstall();
  clock = undefined;
}
