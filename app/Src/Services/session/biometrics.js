import { readBiometricKey, writeBiometricKey } from '../../Device/biometrics';
import { randomBytes } from '../../Device/crypto';
import { BIOMETRICS_CHANGED } from '../../Helpers/signedOutReasons';
import { saveState } from '../../Store/store';
import { storedSessions } from '../keychain';
import { updateMembership } from '../memberships';
import { vaultOf } from '../vault/openVaults';
import { KEY_BYTES, sealAsText, unsealText } from '../vault/sealing';
import { dropUnusedBiometricKey, endSession, enrolledLodges } from './endSession';

export { biometricKind } from '../../Device/biometrics';

const LABEL = 'vault key';

/**
 * One guarded key wraps every enrolled lodge's vault key, so one prompt opens them all. When the
 * phone has dropped it, those lodges are signed out and this gives null.
 */
export async function askForBiometricKey() {
  const key = await readBiometricKey();
  if (!key) {
    await Promise.all(
      enrolledLodges().map(({ lodgeId }) => endSession(lodgeId, BIOMETRICS_CHANGED)),
    );
  }
  return key;
}

export const openWithBiometricKey = async (session, key) =>
  session?.byBiometrics ? unsealText(key, LABEL, session.byBiometrics) : null;

async function newBiometricKey() {
  const key = randomBytes(KEY_BYTES);
  await writeBiometricKey(key);
  return key;
}

async function storeWrap(lodgeId, byBiometrics) {
  const session = await storedSessions.update(lodgeId, () => ({ byBiometrics }));
  updateMembership(lodgeId, { biometrics: Boolean(session?.byBiometrics) });
  await saveState();
  await dropUnusedBiometricKey();
}

export async function enableBiometrics(lodgeId) {
  const { vaultKey } = vaultOf(lodgeId);
  const sharedKey = enrolledLodges().length > 0 ? await askForBiometricKey() : null;
  const key = sharedKey ?? (await newBiometricKey());
  await storeWrap(lodgeId, await sealAsText(key, LABEL, vaultKey));
}

export const disableBiometrics = (lodgeId) => storeWrap(lodgeId, null);
