import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { Problem } from '#protocol/problem';
import { CODE_DIGITS, RESEND_PAUSE } from '#protocol/sign-in';
import { SECOND } from '#protocol/time';
import { refusalFor } from '#server/waits';
import { noResetMail, resetMail, signInMail, signInText } from './code-messages.js';
import { awaitsSentCode, budgetOf, describeStep, stepOf } from './steps.js';

// Well inside the app's own 20 seconds, so that the member is told the cause.
const SEND_DEADLINE = 10 * SECOND;

const newCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

function drawCode(app, challengeId) {
  const challenge = app.challenges.load(challengeId);
  if (!awaitsSentCode(challenge)) return null;
  const budget = budgetOf(challenge);
  app.attempts.assertAllowed(budget);

  const now = Date.now();
  const wait = (challenge.sent?.resendAt ?? now) - now;
  if (wait > 0) throw refusalFor(wait, 'rate-limited', 'A code has only just been sent.');
  const sendId = app.attempts.spendSend(budget);
  challenge.sent = { code: newCode(), at: now, resendAt: now + RESEND_PAUSE };
  app.challenges.save(challenge);
  return { challenge, sendId };
}

// The code stays good, because a slow mail server may deliver it yet.
function refund(app, { challenge: { id }, sendId }) {
  app.attempts.refundSend(sendId);
  const challenge = app.challenges.load(id);
  if (challenge.sent)
    app.challenges.save({ ...challenge, sent: { ...challenge.sent, resendAt: 0 } });
}

async function deliver(app, challenge) {
  const { factor, sent } = challenge;
  const member = app.members.byId(challenge.memberId);
  const lodge = app.lodges.byId(challenge.lodgeId);

  if (stepOf(challenge) === 'reset-code') {
    // The reply waits only for what every name gets, so neither time nor failure gives one away.
    await app.mail.checkConnection();
    const mail = factor ? resetMail(sent.code, lodge) : noResetMail(lodge);
    if (member?.email) app.mail.sendLater({ to: member.email, ...mail });
  } else if (factor.method === 'sms') {
    await app.sms.send({ to: member.mobile, text: signInText(sent.code) });
  } else {
    await app.mail.send({ to: member.email, ...signInMail(sent.code, lodge) });
  }
}

async function missDeadline() {
  await delay(SEND_DEADLINE, null, { ref: false });
  throw new Error('The sender did not answer in time.');
}

async function drawAndDeliver(app, challengeId) {
  const drawn = await app.write(() => drawCode(app, challengeId));
  if (!drawn) return;
  try {
    await Promise.race([deliver(app, drawn.challenge), missDeadline()]);
  } catch (error) {
    // A gateway's error may quote the message.
    const cause = String(error).replaceAll(drawn.challenge.sent.code, '[code]');
    app.log.warn({ cause }, 'A code could not be sent');
    await app.write(() => refund(app, drawn));
    throw new Problem('code-not-sent');
  }
}

/** A refusal carries the step as `next`, so that he can ask again or use a recovery code. */
export async function sendCode(app, challengeId) {
  const currentStep = () => describeStep(app, app.challenges.load(challengeId));
  try {
    await drawAndDeliver(app, challengeId);
  } catch (error) {
    if (['code-not-sent', 'rate-limited'].includes(error.kind)) error.facts.next = currentStep();
    throw error;
  }
  return currentStep();
}
