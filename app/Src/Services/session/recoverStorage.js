import { hasLodgeFolder } from '../../Device/files';
import { KEYS_MISSING } from '../../Helpers/signedOutReasons';
import { keysSetAside, signingKeys, storedSessions, unwrapKeys } from '../keychain';
import { allMemberships, membershipOf } from '../memberships';
import { dropUnusedBiometricKey, endSession } from './endSession';
import { finishWipe } from './wipe';

const LODGE_SHELVES = [storedSessions, unwrapKeys, signingKeys];

// iOS keeps keychain items when an app is deleted. Their lodge's folder does not outlive it.
async function purgeLeftovers(shelf) {
  for (const lodgeId of await shelf.ids()) {
    const isEndedSession = shelf === storedSessions && membershipOf(lodgeId)?.status !== 'active';
    if (isEndedSession || !(await hasLodgeFolder(lodgeId))) await shelf.delete(lodgeId);
  }
}

async function signOutIfKeyless({ lodgeId }) {
  const items = await Promise.all(LODGE_SHELVES.map((shelf) => shelf.read(lodgeId)));
  if (items.includes(null)) await endSession(lodgeId, KEYS_MISSING);
}

/**
 * Puts right what a kill, a reinstall or a restore left behind. A step that fails, as on a locked
 * phone in the background, must not keep the app from starting: the next start tries it again.
 */
export async function recoverStorage() {
  await Promise.allSettled(allMemberships().map(({ lodgeId }) => finishWipe(lodgeId)));
  await Promise.allSettled([...LODGE_SHELVES, keysSetAside].map(purgeLeftovers));
  await Promise.allSettled([...allMemberships().map(signOutIfKeyless), dropUnusedBiometricKey()]);
}
