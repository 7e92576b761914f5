import { FACTOR_METHODS, SIGN_IN_NAME_MAX_LENGTH } from '#protocol/sign-in';
import {
  anyText,
  choice,
  count,
  degree,
  fields,
  flag,
  id,
  instant,
  orNull,
  text,
} from '#server/schemas';

const displayName = text(120);
const extras = {
  username: text(SIGN_IN_NAME_MAX_LENGTH, 0),
  email: orNull(text(SIGN_IN_NAME_MAX_LENGTH, 0)),
  mobile: orNull(text(40, 0)),
  isAdmin: flag,
};

export const newMember = fields({ displayName, degree }, extras);
export const memberChanges = fields({}, { displayName, degree, ...extras });

const identity = {
  id,
  lodgeId: id,
  displayName,
  degree,
  mfaEnrolled: flag,
  mfaMethod: orNull(choice(FACTOR_METHODS)),
  username: anyText,
};

/** What a member sees of himself. */
export const memberProfile = fields({
  ...identity,
  recoveryCodesLeft: count,
  passwordChangeId: orNull(id),
});

/** What an admin sees of him. */
export const memberDetails = fields({
  ...identity,
  email: orNull(anyText),
  mobile: orNull(anyText),
  isAdmin: flag,
  addedAt: instant,
  endedAt: orNull(instant),
  passwordState: choice(['none', 'temporary', 'own']),
  temporaryPasswordExpiresAt: orNull(instant),
});

export const invitedMember = fields({ member: memberDetails, temporaryPassword: anyText });
