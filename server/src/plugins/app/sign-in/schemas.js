import { FACTOR_METHODS, SIGN_IN_NAME_MAX_LENGTH } from '#protocol/sign-in';
import { anyText, choice, count, fields, flag, id, listOf, orNull, text } from '#server/schemas';
import { lodgeNumber } from '../lodges/schemas.js';
import { password } from '../passwords/schemas.js';

const username = text(SIGN_IN_NAME_MAX_LENGTH);
const method = choice(FACTOR_METHODS);
const code = text(40);
const sentTo = orNull(anyText);

export const login = fields({ lodgeId: id, username, password });
export const adminLogin = fields({ lodgeNumber, username, password });
export const forgottenPassword = fields({ lodgeId: id, username });
export const challengeOnly = fields({ challengeId: id });
export const resetCodeAnswer = fields({ challengeId: id, code });
export const passwordChoice = fields({ challengeId: id, password });
export const factorChoice = fields({ challengeId: id, method });
export const factorAnswer = fields({ challengeId: id }, { code, recoveryCode: code });

export const nextStep = fields(
  { step: choice(['reset-code', 'new-password', 'enrol', 'mfa', 'licence', 'admin', 'done']) },
  {
    challengeId: id,
    methods: listOf(fields({ method, sentTo })),
    method: choice([...FACTOR_METHODS, 'recovery']),
    sentTo,
    attemptsLeft: count,
    resendAfter: orNull(count),
    enrolling: flag,
    authenticator: fields({ uri: anyText, key: anyText }),
    memberId: id,
    recoveryCodes: listOf(anyText),
    token: anyText,
  },
);
