import { deleteBiometricKey } from '../../Device/biometrics';
import { saveState } from '../../Store/store';
import { storedSessions } from '../keychain';
import { allMemberships, membershipOf, updateMembership } from '../memberships';
import { lockLodge } from './lock';

export const enrolledLodges = () => allMemberships().filter(({ biometrics }) => biometrics);

export async function dropUnusedBiometricKey() {
  if (enrolledLodges().length === 0) await deleteBiometricKey();
}

/** Drops the token and every copy of the vault key. The sealed data waits for the next sign-in. */
export async function endSession(lodgeId, signedOutReason) {
  if (membershipOf(lodgeId)?.status !== 'active') return;
  updateMembership(lodgeId, { status: 'signedOut', signedOutReason, biometrics: false });
  lockLodge(lodgeId);
  await storedSessions.delete(lodgeId);
  await saveState();
  await dropUnusedBiometricKey();
}
