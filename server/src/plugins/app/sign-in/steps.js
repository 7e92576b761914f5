import { MINUTE } from '#protocol/time';
import { secondsUntil } from '#server/waits';
import { factorBudget, resetCodeBudget } from '../attempts/budgets.js';
import { ADDRESS_FIELDS, maskedAddressFor } from '../factors/addresses.js';
import { authenticatorUri } from '../factors/authenticator.js';

// The admin's token is in his last step, which is kept just long enough for a repeated request.
const ADMIN_STEP_LIFETIME = MINUTE;

export const stepOf = (challenge) => challenge.steps[0];

export const budgetOf = (challenge) =>
  stepOf(challenge) === 'reset-code' ? resetCodeBudget(challenge) : factorBudget(challenge);

export const awaitsSentCode = (challenge) =>
  stepOf(challenge) === 'reset-code' ||
  (stepOf(challenge) === 'mfa' && challenge.factor.method in ADDRESS_FIELDS);

const codeFacts = (app, challenge) => ({
  attemptsLeft: app.attempts.left(budgetOf(challenge)),
  resendAfter: awaitsSentCode(challenge) ? secondsUntil(challenge.sent?.resendAt ?? 0) : null,
});

const FACTS = {
  'reset-code': codeFacts,
  licence: (app, { memberId, recoveryCodes }) => ({ memberId, recoveryCodes }),
  admin: (app, { token, recoveryCodes }) => ({ token, recoveryCodes }),

  enrol(app, { memberId }) {
    const member = app.members.byId(memberId);
    const describe = (method) => ({ method, sentTo: maskedAddressFor(member, method) });
    return { methods: app.factors.methodsFor(member).map(describe) };
  },

  mfa(app, challenge) {
    const { method, key, enrolling = false } = challenge.factor;
    const member = app.members.byId(challenge.memberId);
    const names = { lodgeName: app.lodges.byId(member.lodgeId).name, username: member.username };
    return {
      ...codeFacts(app, challenge),
      method,
      enrolling,
      sentTo: maskedAddressFor(member, method),
      authenticator: key && { key, uri: authenticatorUri(key, names) },
    };
  },
};

/** What the caller is told about the step that he has reached. */
export function describeStep(app, challenge) {
  const step = stepOf(challenge);
  return { step, challengeId: challenge.id, ...FACTS[step]?.(app, challenge) };
}

/** Moves to the next step, inside a write. */
export function advance(app, challenge, changes) {
  const next = { ...challenge, ...changes, steps: challenge.steps.slice(1), sent: undefined };
  if (stepOf(next) === 'admin') {
    next.token = app.adminSessions.open(next.memberId);
    app.challenges.save(next, ADMIN_STEP_LIFETIME);
  } else {
    app.challenges.save(next);
  }
  return next;
}
