import { Problem } from '#protocol/problem';
import { stepOf } from './steps.js';

function loadFinished(app, challengeId) {
  const challenge = app.challenges.load(challengeId);
  if (stepOf(challenge) === 'licence') return challenge;
  throw new Problem('challenge-over', {
    detail: 'This sign-in is not finished. Please start again.',
  });
}

// A repeat after a lost reply gets the first answer, but only with the same key.
function repeatGrant(app, { memberId, licenceId, token }, { devicePublicKey }) {
  const sameDevice = app.licences.findId(memberId, devicePublicKey) === licenceId;
  if (!sameDevice || !app.sessions.isLive(licenceId, token)) throw new Problem('challenge-over');
  return { licenceId, sessionToken: token };
}

function firstGrant(app, { id, lodgeId, memberId, steps }, draft) {
  const licenceId = app.licences.grant(draft);
  const token = app.sessions.open({ memberId, licenceId });
  app.activity.record(
    memberId,
    licenceId === draft.licenceId ? 'new-device' : 'signed-in',
    licenceId,
  );
  app.challenges.save({ id, lodgeId, memberId, steps, licenceId, token });
  return { licenceId, sessionToken: token };
}

/** The last step on a phone: its licence, a session and the vault key. */
export async function claimLicence(app, { challengeId, ...device }) {
  const { lodgeId, memberId } = loadFinished(app, challengeId);
  const draft = await app.licences.draft({ ...device, lodgeId, memberId });

  const answer = await app.write(() => {
    const challenge = loadFinished(app, challengeId);
    const grant = (challenge.token ? repeatGrant : firstGrant)(app, challenge, draft);
    const secrets = app.licences.secretsOf(grant.licenceId);
    return { ...grant, ...secrets, member: app.members.profile(memberId) };
  });

  if (answer.licenceId === draft.licenceId) {
    app.activity.mailNotice(memberId, 'new-device', answer.licenceId);
  }
  return answer;
}
