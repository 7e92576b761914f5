import { useAction } from '../useAction';
import { useCountdown } from '../useCountdown';

/** Sends a password or a code. A lockout is no `failure`: it shows as the seconds in `lockedFor`. */
export function useAttempts(step, send) {
  const attempt = useAction((answer) =>
    send(answer).catch((failure) => {
      if (failure.kind !== 'locked-out') throw failure;
    }),
  );
  return { attempt, lockedFor: useCountdown(step.lockedUntil) };
}
