import { passwordFault } from '#protocol/passwords';
import { Problem } from '#protocol/problem';
import { CLOCK_TOLERANCE } from '#protocol/signing';
import { newId } from '../../Device/crypto';
import { PhoneProblem } from '../../Helpers/failures';
import { postToLodge } from '../client';
import { lodgeNow } from '../clock';
import { checkConnection } from '../connection';
import { storedSessions } from '../keychain';
import { readRecord } from '../records';
import { vaultOf } from '../vault/openVaults';
import { openWithPassword, passwordWrapsOf, wrapUnderPassword } from '../vault/passwordWraps';

// The secure store suits about 2 KB an item.
const MOST_UNCONFIRMED = 4;

// By then the lodge would refuse the request's signature, should it still arrive.
const NEVER_ARRIVED_AFTER = 2 * CLOCK_TOLERANCE;

const updateUnconfirmed = (lodgeId, change) =>
  storedSessions.update(lodgeId, (session) => ({
    byUnconfirmedPasswords: change(session.byUnconfirmedPasswords).slice(-MOST_UNCONFIRMED),
  }));

const without = (wraps, { requestId }) => wraps.filter((wrap) => wrap.requestId !== requestId);

const confirm = (lodgeId, wrap, keep = () => []) =>
  storedSessions.update(lodgeId, (session) => ({
    byPassword: wrap,
    byUnconfirmedPasswords: keep(session.byUnconfirmedPasswords),
  }));

/**
 * The vault key is wrapped under the new password before the lodge is asked. Whatever becomes of
 * the reply or of the app, the password that the lodge holds then unlocks this phone.
 */
export async function changePassword(lodgeId, { currentPassword, newPassword }) {
  const message = passwordFault(newPassword, currentPassword);
  if (message) throw Problem.invalid([{ field: 'newPassword', message }]);
  if (!(await checkConnection())) throw new PhoneProblem('connection-needed');

  const session = await storedSessions.read(lodgeId);
  const vault = vaultOf(lodgeId);
  // A retry is known by its password, and goes out under the id of the first try.
  const earlierTries = vault.lastTry ? [vault.lastTry] : session.byUnconfirmedPasswords;
  const retried = await openWithPassword(earlierTries, newPassword);
  const wrap = {
    requestId: newId(),
    ...(retried?.wrap ?? (await wrapUnderPassword(vault.vaultKey, newPassword))),
    askedAt: lodgeNow(lodgeId),
  };
  vault.lastTry = wrap;

  // Otherwise whoever found the phone unlocked could give himself a password for it.
  if (await openWithPassword(passwordWrapsOf(session), currentPassword)) {
    await updateUnconfirmed(lodgeId, (wraps) => [...without(wraps, wrap), wrap]);
  }

  try {
    const body = { requestId: wrap.requestId, currentPassword, newPassword };
    const result = await postToLodge(lodgeId, '/auth/password', body);
    await confirm(lodgeId, wrap);
    vault.lastTry = null;
    return result;
  } catch (error) {
    const surelyRefused = error.status < 500 && !retried;
    if (surelyRefused) {
      vault.lastTry = null;
      await updateUnconfirmed(lodgeId, (wraps) => without(wraps, wrap));
    }
    throw error;
  }
}

/** After a sync: the member's record names the change that the lodge last accepted. */
export async function settlePasswordChanges(lodgeId) {
  const unconfirmed = (await storedSessions.read(lodgeId))?.byUnconfirmedPasswords ?? [];
  if (unconfirmed.length === 0) return;

  const acceptedId = readRecord(lodgeId, 'member')?.passwordChangeId;
  if (acceptedId === undefined) return;
  const accepted = unconfirmed.find(({ requestId }) => requestId === acceptedId);
  const since = accepted?.askedAt ?? lodgeNow(lodgeId) - NEVER_ARRIVED_AFTER;
  const stillPossible = (wraps) => wraps.filter(({ askedAt }) => askedAt > since);
  await (accepted
    ? confirm(lodgeId, accepted, stillPossible)
    : updateUnconfirmed(lodgeId, stillPossible));
}
