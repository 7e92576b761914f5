import { useCallback, useSyncExternalStore } from 'react';
import { SECOND } from '#protocol/time';

const TICK = SECOND / 4;

const secondsUntil = (moment) => Math.max(0, Math.ceil(((moment ?? 0) - Date.now()) / SECOND));

/** Whole seconds left until `moment`. It reads the clock, so time spent in another app counts. */
export function useCountdown(moment) {
  const subscribe = useCallback(
    (notify) => {
      if (secondsUntil(moment) === 0) return () => {};
      const timer = setInterval(() => {
        if (secondsUntil(moment) === 0) clearInterval(timer);
        notify();
      }, TICK);
      return () => clearInterval(timer);
    },
    [moment],
  );

  return useSyncExternalStore(subscribe, () => secondsUntil(moment));
}
