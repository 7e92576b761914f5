import { confirmationBudget } from '../attempts/budgets.js';
import { hashNewPassword } from './new-password.js';

export function passwordChange(app) {
  const selectLast = app.database.prepare(`
    SELECT request_id AS requestId, signed_out_devices AS signedOutDevices FROM password_changes
    WHERE member_id = ?`);
  const replaceLast = app.database.prepare('REPLACE INTO password_changes VALUES (?, ?, ?)');

  async function apply(caller, { requestId, currentPassword, newPassword }) {
    const { memberId, licenceId } = caller;
    app.attempts.assertAllowed(confirmationBudget(caller));
    const hash = await hashNewPassword({
      field: 'newPassword',
      password: newPassword,
      currentPassword,
    });

    const proof = { password: currentPassword, field: 'currentPassword' };
    const answer = await app.passwords.writeConfirmed(caller, proof, () => {
      const signedOutDevices = app.passwords.store(memberId, hash, 'password-changed', licenceId);
      replaceLast.run(memberId, requestId, signedOutDevices);
      app.sync.touch('member', memberId);
      app.activity.record(memberId, 'password-changed', licenceId);
      return { signedOutDevices };
    });
    app.activity.mailNotice(memberId, 'password-changed', licenceId);
    return answer;
  }

  async function change(caller, request) {
    const isRepeat = () => selectLast.get(caller.memberId)?.requestId === request.requestId;
    try {
      if (!isRepeat()) return await apply(caller, request);
    } catch (error) {
      // A retry can be overtaken by the first sending, which makes its current password wrong.
      if (error.kind !== 'wrong-password' || !isRepeat()) throw error;
    }
    // A repeat is believed only if the password that it sets is the one in force.
    const proof = { password: request.newPassword, field: 'currentPassword' };
    const { signedOutDevices } = selectLast.get(caller.memberId);
    return app.passwords.writeConfirmed(caller, proof, () => ({ signedOutDevices }));
  }

  return {
    change,

    /** A phone that was killed during a change learns from this which password is in force. */
    lastChangeId: (memberId) => selectLast.get(memberId)?.requestId ?? null,
  };
}
