import { problemKinds } from '#protocol/problem';

const reason = (kind, message) => ({ kind, message });

export const IDLE = reason('session-expired', problemKinds['session-expired'].title);

export const BIOMETRICS_CHANGED = reason(
  'biometrics-changed',
  'The fingerprints or faces on this phone have changed. Sign in with your password and a code.',
);

export const TOO_MANY_PASSWORDS = reason(
  'too-many-passwords',
  'The wrong password was entered too many times. Sign in with your password and a code.',
);

export const KEYS_MISSING = reason(
  'keys-missing',
  'This phone does not hold this lodge’s keys. Please sign in again.',
);
