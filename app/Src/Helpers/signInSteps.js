import { CODE_ATTEMPTS } from '#protocol/sign-in';
import { SECOND } from '#protocol/time';

const inSeconds = (seconds) => (typeof seconds === 'number' ? Date.now() + seconds * SECOND : null);

/** A step that the lodge has named, with its wait as a moment on this phone's clock. */
export const stepFrom = ({ resendAfter, ...step }) => ({
  ...step,
  resendAt: inSeconds(resendAfter),
  refusal: null,
});

/** Where a refusal leaves him. A code that could not be sent still leads to its step. */
export function stepAfterRefusal(step, refusal) {
  const { kind, facts } = refusal;
  if (facts?.next) return { ...stepFrom(facts.next), unsent: refusal };
  if (kind === 'challenge-over') return { step: 'credentials', refusal };
  return {
    ...step,
    refusal,
    ...(kind === 'wrong-code' && { attemptsLeft: facts.attemptsLeft }),
    ...(kind === 'locked-out' && {
      attemptsLeft: CODE_ATTEMPTS,
      lockedUntil: inSeconds(facts.retryAfter),
    }),
  };
}

export const hasTimedOut = (step) => step.refusal?.kind === 'challenge-over';
