import { Problem } from '#protocol/problem';
import { claimantOf, factorBudget, passwordBudget, resetCodeBudget } from '../attempts/budgets.js';

/** Who the caller says he is. `device` is the licensed phone that signed the request, if one did. */
function claimOf(app, { lodgeId, username, device, toAdmin }) {
  app.lodges.assertOpen(lodgeId, { toAdmin });
  const member = app.members.findByName(lodgeId, username);
  const memberId = member && !member.endedAt && (member.isAdmin || !toAdmin) ? member.id : null;
  return {
    lodgeId,
    memberId,
    claimant: claimantOf(lodgeId, username),
    licenceId: device?.memberId === memberId ? device.licenceId : null,
  };
}

function open(app, state) {
  const challenge = app.challenges.create(state);
  app.challenges.save(challenge);
  return challenge;
}

function openAfterPassword(app, claim, { isTemporary, lastStep }) {
  app.attempts.assertAllowed(factorBudget(claim));
  const { mfaMethod: method } = app.members.byId(claim.memberId);
  const choosing = isTemporary ? ['new-password'] : [];
  const steps = method ? ['mfa', ...choosing] : [...choosing, 'enrol', 'mfa'];
  return open(app, { ...claim, steps: [...steps, lastStep], factor: method && { method } });
}

export async function beginWithPassword(app, { password, ...who }) {
  const claim = claimOf(app, who);
  const budget = passwordBudget(claim);
  app.attempts.assertAllowed(budget);
  const kindOfPassword = await app.passwords.compare(claim.memberId, password);

  return app.attempts.write(() => {
    // His membership may have ended while the hash was worked out.
    const kind = claimOf(app, who).memberId === claim.memberId ? kindOfPassword() : null;
    const refusal = app.attempts.judge(budget, {
      isRight: () => kind !== null,
      refuse: () => new Problem('wrong-credentials'),
    });
    if (refusal) return refusal;
    if (kind === 'expired') return new Problem('password-expired');
    const lastStep = who.toAdmin ? 'admin' : 'licence';
    return openAfterPassword(app, claim, { isTemporary: kind === 'temporary', lastStep });
  });
}

/** Every name gets a challenge. Only a member who can finish it is mailed its code. */
export function beginReset(app, who) {
  return app.write(() => {
    const claim = claimOf(app, who);
    if (!app.mail.available) throw new Problem('reset-unavailable');
    app.attempts.assertAllowed(resetCodeBudget(claim));

    const { email, mfaMethod } = app.members.byId(claim.memberId) ?? {};
    // One mailbox is never both factors.
    const method = mfaMethod === 'email' ? 'recovery' : mfaMethod;
    return open(app, {
      ...claim,
      resetting: true,
      steps: ['reset-code', 'mfa', 'new-password', 'licence'],
      factor: email && method ? { method } : null,
    });
  });
}

export function beginFactorChange(app, caller, proof) {
  const { lodgeId, memberId, licenceId } = caller;
  return app.passwords.writeConfirmed(caller, proof, () =>
    open(app, { lodgeId, memberId, licenceId, steps: ['enrol', 'mfa', 'done'] }),
  );
}
