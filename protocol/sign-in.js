import { DAY, MINUTE, SECOND } from './time.js';

export const FACTOR_METHODS = ['authenticator', 'sms', 'email'];
export const PLATFORMS = ['ios', 'android'];

export const CODE_DIGITS = 6;
export const CODE_ATTEMPTS = 3;
export const CODE_LIFETIME = 5 * MINUTE;
export const RESEND_PAUSE = 30 * SECOND;
export const LOCKOUT = 5 * MINUTE;

export const SESSION_IDLE_LIMIT = 14 * DAY;
export const TEMPORARY_PASSWORD_LIFETIME = 7 * DAY;

export const SIGN_IN_NAME_MAX_LENGTH = 254;
export const DEVICE_NAME_MAX_LENGTH = 100;

/** A code as copied from a slip or a message, less its case, spaces, dashes and invisible marks. */
export const tidyCode = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toLowerCase();

/** Usernames and e-mail addresses ignore case, stray spaces and a keyboard's curled apostrophe. */
export const tidySignInName = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
