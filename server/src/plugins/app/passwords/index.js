import fastifyPlugin from 'fastify-plugin';
import { TEMPORARY_PASSWORD_LIFETIME } from '#protocol/sign-in';
import { newPrintedCode } from '#server/printed-codes';
import { passwordChange } from './change.js';
import { passwordConfirmation } from './confirmation.js';
import { ownPasswords, temporaryPasswords } from './hashing.js';

async function passwords(app) {
  const select = app.database.prepare(`
    SELECT password_hash AS own, temporary_password_hash AS temporary,
      temporary_password_expires_at AS expiresAt
    FROM members WHERE id = ?`);
  const updateOwn = app.database.prepare('UPDATE members SET password_hash = ? WHERE id = ?');
  const updateTemporary = app.database.prepare(`
    UPDATE members SET temporary_password_hash = ?, temporary_password_expires_at = ? WHERE id = ?`);

  /** Every change and reset comes through here, so each ends what the old password had opened. */
  function store(memberId, hash, reason, keptLicenceId) {
    updateOwn.run(hash, memberId);
    app.attempts.forgive(memberId);
    return app.sessions.endFor(memberId, reason, keptLicenceId);
  }

  app.decorate('passwords', {
    ...passwordChange(app),
    store,
    writeConfirmed: passwordConfirmation(app),
    dropTemporary: (memberId) => updateTemporary.run(null, null, memberId),

    async newTemporary() {
      const temporaryPassword = newPrintedCode();
      return { temporaryPassword, hash: await temporaryPasswords.hash(temporaryPassword) };
    },

    storeTemporary(memberId, hash) {
      store(memberId, null, 'password-reset');
      updateTemporary.run(hash, Date.now() + TEMPORARY_PASSWORD_LIFETIME, memberId);
    },

    /**
     * Resolves to a function that says what the typed password is: 'own', 'temporary', 'expired'
     * or null. Call it inside the write that relies on it, as the password may change meanwhile.
     */
    async compare(memberId, typed) {
      const before = select.get(memberId);
      const [isOwn, isTemporary] = await Promise.all([
        ownPasswords.matches(before?.own, typed),
        temporaryPasswords.matches(before?.temporary, typed),
      ]);
      return () => {
        const stored = select.get(memberId);
        if (isOwn && stored.own === before.own) return 'own';
        if (!isTemporary || stored.temporary !== before.temporary) return null;
        return Date.now() < stored.expiresAt ? 'temporary' : 'expired';
      };
    },
  });
}

export default fastifyPlugin(passwords, { name: 'passwords' });
