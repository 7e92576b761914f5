import { PhoneProblem } from '../../Helpers/failures';
import { KEYS_MISSING, TOO_MANY_PASSWORDS } from '../../Helpers/signedOutReasons';
import { storedSessions } from '../keychain';
import { isStillSignedIn, membershipOf } from '../memberships';
import { unsealRecords } from '../records';
import { checkStatus } from '../status';
import { openWithPassword, passwordWrapsOf } from '../vault/passwordWraps';
import { askForBiometricKey, disableBiometrics, openWithBiometricKey } from './biometrics';
import { endSession, enrolledLodges } from './endSession';
import { lockIfIdle } from './lock';
import { openLodge } from './openLodge';
import { sessionTokenOf } from './storedSession';

const PASSWORD_TRIES = 10;

async function unlock(membership, session, vaultKey) {
  const { lodgeId } = membership;
  if (session.passwordTries > 0) await storedSessions.update(lodgeId, () => ({ passwordTries: 0 }));
  const sessionToken = await sessionTokenOf(session, vaultKey);
  const records = await unsealRecords(lodgeId, vaultKey);
  if (isStillSignedIn(membership)) openLodge(lodgeId, { vaultKey, sessionToken, records });
}

async function demandSignIn(lodgeId, reason) {
  await endSession(lodgeId, reason);
  throw new PhoneProblem('sign-in-needed');
}

/** Unlocking is decrypting: it needs no network, and no password is stored to compare with. */
export async function unlockWithPassword(lodgeId, password) {
  const membership = membershipOf(lodgeId);
  if (membership?.status !== 'active' || lockIfIdle(lodgeId)) {
    throw new PhoneProblem('sign-in-needed');
  }

  // Counted before it is judged, so that killing the app wins no free guess.
  const session = await storedSessions.update(lodgeId, ({ passwordTries }) => ({
    passwordTries: passwordTries + 1,
  }));
  if (!session) return demandSignIn(lodgeId, KEYS_MISSING);

  const attemptsLeft = PASSWORD_TRIES - session.passwordTries;
  const opened = attemptsLeft >= 0 && (await openWithPassword(passwordWrapsOf(session), password));
  if (opened) return unlock(membership, session, opened.vaultKey);
  if (attemptsLeft <= 0) return demandSignIn(lodgeId, TOO_MANY_PASSWORDS);

  // He may be typing a password that he set on another device, which the lodge can tell us.
  checkStatus(lodgeId);
  throw new PhoneProblem('wrong-unlock-password', { attemptsLeft });
}

async function unlockEnrolled(membership, key) {
  const { lodgeId } = membership;
  if (lockIfIdle(lodgeId)) return;
  const session = await storedSessions.read(lodgeId);
  const vaultKey = await openWithBiometricKey(session, key);
  await (vaultKey ? unlock(membership, session, vaultKey) : disableBiometrics(lodgeId));
}

export async function unlockWithBiometrics() {
  try {
    const key = await askForBiometricKey();
    if (!key) return 'changed';
    await Promise.all(enrolledLodges().map((membership) => unlockEnrolled(membership, key)));
    return 'unlocked';
  } catch (error) {
    if (error.kind === 'biometrics-refused') return 'cancelled';
    throw error;
  }
}
