import { stepAfterRefusal, stepFrom } from '../../Helpers/signInSteps';
import { lockoutBegan, lockoutEnded } from '../../Store/install';
import { saveState, store } from '../../Store/store';
import { send } from '../client/send';
import { heedRefusal } from '../client/verdicts';
import { signingKeys } from '../keychain';
import { membershipOf } from '../memberships';
import { admitMember, obtainLicence } from './licence';
import { amendFlow, currentAttempt, enterStep } from './signInFlow';

export { beginSignIn, endSignIn } from './signInFlow';

function showStep(attempt, step) {
  store.dispatch(lockoutEnded(attempt.flow.lodge.lodgeId));
  enterStep(attempt, stepFrom(step));
}

async function noteRefusal(attempt, refusal) {
  const { lodge, username } = attempt.flow;
  const step = stepAfterRefusal(attempt.flow, refusal);
  if (step.step === 'credentials') attempt.password = null;
  if (refusal.kind === 'locked-out') {
    store.dispatch(lockoutBegan({ lodge, username, lockedUntil: step.lockedUntil }));
    await saveState();
  }
  enterStep(attempt, step);
}

async function finish(attempt) {
  const { flow, password } = attempt;
  const firstOnPhone = membershipOf(flow.lodge.lodgeId)?.memberId !== flow.memberId;
  const grant = await obtainLicence(flow, password);
  attempt.password = null;
  admitMember(flow, grant);
  enterStep(attempt, { step: 'done', recoveryCodes: flow.recoveryCodes, firstOnPhone });
  await saveState();
}

/** `ask(flow)` gets the next step from the lodge. */
async function advance(ask) {
  const attempt = currentAttempt();
  try {
    showStep(attempt, await ask(attempt.flow));
    const wasCancelled = attempt !== currentAttempt();
    if (attempt.flow.step === 'licence' && !wasCancelled) await finish(attempt);
  } catch (error) {
    await noteRefusal(attempt, error);
    throw error;
  }
}

// A licensed phone signs, which gives it an allowance of tries that no stranger can use up.
async function openChallenge(lodge, path, fields) {
  const { lodgeId } = lodge;
  const membership = membershipOf(lodgeId);
  const keys = membership?.licenceId ? await signingKeys.read(lodgeId) : null;
  const request = { method: 'POST', path, body: { lodgeId, ...fields } };
  try {
    return (await send(lodge, request, keys?.licenceToken && keys)).data;
  } catch (error) {
    throw keys && error.kind === 'revoked' ? await heedRefusal(membership, error) : error;
  }
}

function begin(path, typedName, password) {
  const attempt = currentAttempt();
  const username = typedName.trim();
  attempt.password = password;
  amendFlow(attempt, { username });
  return advance(({ lodge }) => openChallenge(lodge, path, { username, password }));
}

const answer = (path, fields) =>
  advance(async ({ lodge, challengeId }) => {
    const request = { method: 'POST', path, body: { challengeId, ...fields } };
    return (await send(lodge, request)).data;
  });

export const submitCredentials = ({ username, password }) =>
  begin('/auth/login', username, password);

export const forgotPassword = (username) => begin('/auth/forgot', username);

export const submitResetCode = (code) => answer('/auth/reset-code', { code });

export function submitNewPassword(password) {
  currentAttempt().password = password;
  return answer('/auth/new-password', { password });
}

export const chooseFactor = (method) => answer('/auth/enrol', { method });

export const submitCode = (code) => answer('/auth/mfa', { code });

export const submitRecoveryCode = (recoveryCode) => answer('/auth/mfa', { recoveryCode });

export const resendCode = () => answer('/auth/mfa/resend');

export const claimLicence = () => advance((flow) => flow);
