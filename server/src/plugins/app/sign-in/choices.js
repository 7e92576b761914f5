import { Problem } from '#protocol/problem';
import { newAuthenticatorKey } from '../factors/authenticator.js';
import { hashNewPassword } from '../passwords/new-password.js';
import { advance, stepOf } from './steps.js';

// After a lost reply he may well type another password, and the last one must be the one in force.
const mayChoosePassword = (challenge) =>
  stepOf(challenge) === 'new-password' || (challenge.passwordChosen && !challenge.token);

function storeChosenPassword(app, challenge, hash) {
  const { memberId, resetting, passwordChosen } = challenge;
  app.passwords.store(memberId, hash, 'password-reset');
  // Until he has a second factor his slip still works, so that he can start again from it.
  if (app.members.byId(memberId).mfaEnrolled) app.passwords.dropTemporary(memberId);

  // Storing a password ends all of the member's challenges, so this one is saved again.
  if (passwordChosen) {
    app.challenges.save(challenge);
    return challenge;
  }
  app.activity.record(memberId, resetting ? 'password-reset' : 'password-chosen');
  return advance(app, challenge, { passwordChosen: true });
}

export async function choosePassword(app, { challengeId, password }) {
  const before = app.challenges.load(challengeId);
  if (!mayChoosePassword(before)) return before;

  const replacesOwn = before.resetting && !before.passwordChosen;
  const kind = (await app.passwords.compare(before.memberId, password))();
  const isCurrent = kind === 'own' ? replacesOwn : kind !== null;
  const currentPassword = isCurrent ? password : undefined;
  const hash = await hashNewPassword({ field: 'password', password, currentPassword });

  const after = await app.write(() => {
    const challenge = app.challenges.load(challengeId);
    return mayChoosePassword(challenge) ? storeChosenPassword(app, challenge, hash) : challenge;
  });
  if (replacesOwn) app.activity.mailNotice(before.memberId, 'password-reset');
  return after;
}

/** He may choose again until a code has proved the choice. */
export const chooseFactor = (app, { challengeId, method }) =>
  app.write(() => {
    const challenge = app.challenges.load(challengeId);
    const choosing = stepOf(challenge) === 'enrol' || challenge.factor?.enrolling;
    // The same choice again keeps its key, which he may have put in his authenticator already.
    if (!choosing || challenge.factor?.method === method) return challenge;

    if (!app.factors.methodsFor(app.members.byId(challenge.memberId)).includes(method)) {
      const message = 'The lodge cannot send your codes that way. Choose another.';
      throw Problem.invalid([{ field: 'method', message }]);
    }
    const key = method === 'authenticator' ? newAuthenticatorKey() : undefined;
    const chosen = {
      ...challenge,
      steps: challenge.steps.filter((step) => step !== 'enrol'),
      factor: { method, key, enrolling: true },
      sent: undefined,
    };
    app.challenges.save(chosen);
    return chosen;
  });
