import fastifyPlugin from 'fastify-plugin';
import { FACTOR_METHODS } from '#protocol/sign-in';
import { addressFor } from './addresses.js';
import { stepOfCode } from './authenticator.js';
import { recoveryCodeStore } from './recovery-codes.js';

const purposeOf = (memberId) => `authenticator ${memberId}`;

async function factors(app) {
  const { database } = app;
  const recoveryCodes = recoveryCodeStore(app);
  const select = database.prepare(`
    SELECT sealed_key AS sealedKey, last_step_at AS lastStepAt FROM second_factors
    WHERE member_id = ?`);
  const replace = database.prepare('REPLACE INTO second_factors VALUES (?, ?, ?, 0)');
  const updateStep = database.prepare(
    'UPDATE second_factors SET last_step_at = ? WHERE member_id = ?',
  );
  const remove = database.prepare('DELETE FROM second_factors WHERE member_id = ?');

  const canSend = (method) => (method === 'sms' ? app.sms : app.mail).available;

  app.decorate('factors', {
    recoveryCodes,

    methodsFor: (member) =>
      FACTOR_METHODS.filter(
        (method) => method === 'authenticator' || (canSend(method) && addressFor(member, method)),
      ),

    enrol(memberId, { method, key }) {
      replace.run(memberId, method, key ? app.masterKey.seal(key, purposeOf(memberId)) : null);
      app.sync.touch('member', memberId);
    },

    remove(memberId) {
      remove.run(memberId);
      recoveryCodes.discard(memberId);
    },

    /** Accepts each step once, and none older than the last that it accepted. */
    spendAuthenticatorCode(memberId, code) {
      const { sealedKey, lastStepAt } = select.get(memberId);
      const key = app.masterKey.open(sealedKey, purposeOf(memberId)).toString();
      const stepAt = stepOfCode(key, code);
      if (stepAt === null || stepAt <= lastStepAt) return false;
      updateStep.run(stepAt, memberId);
      return true;
    },

    renewRecoveryCodes: (caller, proof) =>
      app.passwords.writeConfirmed(caller, proof, () => {
        app.activity.record(caller.memberId, 'recovery-codes-renewed', caller.licenceId);
        return { recoveryCodes: recoveryCodes.renew(caller.memberId) };
      }),
  });
}

export default fastifyPlugin(factors, { name: 'factors' });
