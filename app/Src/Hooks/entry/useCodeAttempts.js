import { useState } from 'react';
import { CODE_ATTEMPTS } from '#protocol/sign-in';
import { SECOND } from '#protocol/time';
import useAction from '../useAction';
import useCountdown from '../useCountdown';

/** Sends a code, and keeps what the lodge says of the attempts left and of a lockout. */
export default function useCodeAttempts(step, sendCode) {
  const [heard, setHeard] = useState({});
  const lockedFor = useCountdown(Math.max(step.lockedUntil ?? 0, heard.lockedUntil ?? 0));

  const check = useAction(async (code) => {
    try {
      await sendCode(code);
    } catch (failure) {
      if (failure.kind === 'wrong-code') setHeard({ attemptsLeft: failure.facts.attemptsLeft });
      if (failure.kind !== 'locked-out') throw failure;
      const lockedUntil = Date.now() + failure.facts.retryAfter * SECOND;
      setHeard({ attemptsLeft: CODE_ATTEMPTS, lockedUntil });
    }
  });

  return { check, lockedFor, attemptsLeft: heard.attemptsLeft ?? step.attemptsLeft };
}
