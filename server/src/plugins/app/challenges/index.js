import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';
import { MINUTE } from '#protocol/time';
import { digestOf } from '#server/digest';
import { newToken } from '#server/random';

// Long enough to install an authenticator, or to copy out the recovery codes.
const STEP_LIFETIME = 30 * MINUTE;

const purposeOf = (idDigest) => `challenge ${idDigest}`;

/**
 * A challenge is a sign-in under way:
 *   steps      what is left to do, the current step first
 *   lodgeId, memberId, claimant, licenceId   who is signing in, and whose budgets he spends
 *   resetting  he has forgotten his password
 *   factor     { method, key, enrolling }: the second factor being asked for
 *   sent       { code, at, resendAt }: the code last sent for the current step
 *   passwordChosen, recoveryCodes, token     what earlier steps left for later ones
 */
async function challenges(app) {
  const { database } = app;
  const select = database
    .prepare('SELECT sealed_state FROM challenges WHERE id_digest = ? AND expires_at > ?')
    .pluck();
  const replace = database.prepare('REPLACE INTO challenges VALUES (?, ?, ?, ?, ?)');
  const deleteExpired = database.prepare('DELETE FROM challenges WHERE expires_at <= ?');
  const deleteOfMember = database.prepare('DELETE FROM challenges WHERE member_id = ?');
  const deleteOfDevice = database.prepare(
    'DELETE FROM challenges WHERE member_id = ? AND licence_id = ?',
  );
  const deleteAll = database.prepare('DELETE FROM challenges');

  app.decorate('challenges', {
    create(state) {
      deleteExpired.run(Date.now());
      return { ...state, id: newToken() };
    },

    save({ id, ...state }, lifetime = STEP_LIFETIME) {
      const idDigest = digestOf(id);
      const sealed = app.masterKey.seal(JSON.stringify(state), purposeOf(idDigest));
      replace.run(idDigest, state.memberId, state.licenceId, Date.now() + lifetime, sealed);
    },

    load(id) {
      const idDigest = digestOf(id);
      const sealed = select.get(idDigest, Date.now());
      if (!sealed) throw new Problem('challenge-over');
      const state = JSON.parse(app.masterKey.open(sealed, purposeOf(idDigest)));
      app.lodges.assertOpen(state.lodgeId, { toAdmin: state.steps.includes('admin') });
      return { ...state, id };
    },

    endFor: (memberId) => deleteOfMember.run(memberId),
    endForDevice: ({ memberId, licenceId }) => deleteOfDevice.run(memberId, licenceId),
    endAll: () => deleteAll.run(),
  });
}

export default fastifyPlugin(challenges, { name: 'challenges' });
