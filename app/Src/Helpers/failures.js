const UNREACHABLE_MESSAGES = {
  offline: 'You are offline. Connect to the internet and try again.',
  timeout: 'The lodge is taking too long to answer. Please try again.',
  'no-answer': 'Cannot reach the lodge: its server did not answer. Please try again.',
  certificate:
    'Cannot reach the lodge: its security certificate is not trusted. Check the date on this phone, or try another network.',
  intercepted:
    'Cannot reach the lodge: something else answered in its place. This Wi-Fi may need you to log in first.',
  cancelled: 'That was stopped before it finished.',
};

const PHONE_MESSAGES = {
  'already-added': 'This lodge is already on this phone.',
  'bad-number': 'That is not a lodge number.',
  'biometrics-refused': 'Your phone did not confirm that it is you, so nothing was changed.',
  'connection-needed': 'There was no connection, so this was not sent.',
  'disk-full': 'This phone’s storage is full, so nothing was saved. Free some space and try again.',
  'lodge-closed': 'This lodge is locked. Unlock it and try again.',
  'sign-in-needed': 'Please sign in again.',
  'storage-fault': 'This phone’s storage could not be used. Please try again.',
  'untrusted-lodge': 'This lodge’s server could not be trusted. Please tell your Secretary.',
  'wrong-unlock-password': 'That password is not right.',
};

/** The lodge's own answer never came, so whether it acted on the request is not known. */
export class Unreachable extends Error {
  constructor(reason) {
    super(UNREACHABLE_MESSAGES[reason]);
    this.name = 'Unreachable';
    this.kind = 'unreachable';
    this.reason = reason;
    this.facts = {};
  }
}

/** A refusal that the phone decides by itself, in the shape of the lodge's problems. */
export class PhoneProblem extends Error {
  constructor(kind, { detail, cause, ...facts } = {}) {
    super(detail ?? PHONE_MESSAGES[kind], { cause });
    this.name = 'PhoneProblem';
    this.kind = kind;
    this.facts = facts;
  }
}

export const fieldErrorsOf = (error) =>
  Object.fromEntries((error.facts?.errors ?? []).map(({ field, message }) => [field, message]));

/** A `catch` for work that will be tried again later. It lets a bug through. */
export function ignoreFailure(error) {
  if (!error.kind) throw error;
}
