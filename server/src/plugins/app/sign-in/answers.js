import { Problem } from '#protocol/problem';
import { CODE_LIFETIME, tidyCode } from '#protocol/sign-in';
import { isSameSecret } from '#server/digest';
import { stepOfCode } from '../factors/authenticator.js';
import { advance, awaitsSentCode, budgetOf, stepOf } from './steps.js';

function isRightSentCode(app, challenge, code) {
  const { sent, factor } = challenge;
  if (sent && Date.now() < sent.at + CODE_LIFETIME) {
    // With no factor this is a reset that nobody may finish, even by a lucky guess.
    return isSameSecret(code, sent.code) && factor !== null;
  }
  // No code could have been right, so this costs no attempt.
  throw new Problem('wrong-code', {
    detail: 'That code has run out. Ask for a new one.',
    attemptsLeft: app.attempts.left(budgetOf(challenge)),
  });
}

function isRightAnswer(app, challenge, { code, recoveryCode }) {
  const { memberId, factor } = challenge;
  if (code === undefined) {
    const allowed = stepOf(challenge) === 'mfa' && !factor.enrolling;
    return allowed && app.factors.recoveryCodes.spend(memberId, recoveryCode);
  }
  if (awaitsSentCode(challenge)) return isRightSentCode(app, challenge, code);
  if (factor.method === 'recovery') return false;
  return factor.enrolling
    ? stepOfCode(factor.key, code) !== null
    : app.factors.spendAuthenticatorCode(memberId, code);
}

function finishEnrolment(app, challenge, code) {
  const { memberId, licenceId, factor, steps } = challenge;
  app.factors.enrol(memberId, factor);
  if (factor.key) app.factors.spendAuthenticatorCode(memberId, code);
  // Another sign-in must neither enrol over this factor nor finish with the old one.
  app.challenges.endFor(memberId);

  if (steps.includes('done')) {
    app.activity.record(memberId, 'second-factor-changed', licenceId);
    return advance(app, challenge, { factor: null });
  }
  app.passwords.dropTemporary(memberId);
  const recoveryCodes = app.factors.recoveryCodes.renew(memberId);
  return advance(app, challenge, { factor: null, recoveryCodes });
}

/** Judges a code typed at `step`. A challenge that is at another step is left as it is. */
export async function answerStep(app, step, { challengeId, code, recoveryCode }) {
  if ((code === undefined) === (recoveryCode === undefined)) {
    throw Problem.invalid([{ field: 'code', message: 'Give either a code or a recovery code.' }]);
  }
  const answer = { code: code && tidyCode(code), recoveryCode };

  const { before, after } = await app.attempts.write(() => {
    const challenge = app.challenges.load(challengeId);
    if (stepOf(challenge) !== step) return { before: challenge };
    const refusal = app.attempts.judge(budgetOf(challenge), {
      isRight: () => isRightAnswer(app, challenge, answer),
      refuse: (attemptsLeft) => new Problem('wrong-code', { attemptsLeft }),
    });
    if (refusal) return refusal;
    const { enrolling } = challenge.factor;
    return {
      after: enrolling ? finishEnrolment(app, challenge, answer.code) : advance(app, challenge),
    };
  });

  if (after && stepOf(after) === 'done') {
    app.activity.mailNotice(after.memberId, 'second-factor-changed', after.licenceId);
  }
  return after ?? before;
}
