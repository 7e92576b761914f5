import { ignoreFailure } from '../../Helpers/failures';
import { send } from '../client/send';
import { signingKeys } from '../keychain';
import { membershipOf } from '../memberships';
import { openVaults } from '../vault/openVaults';
import { endSession } from './endSession';

const LOGOUT = { method: 'POST', path: '/auth/logout' };

/** The lodge is told if it can be reached. If not, its session lapses: the token is gone. */
export async function signOut(lodgeId) {
  const membership = membershipOf(lodgeId);
  const sessionToken = openVaults.get(lodgeId)?.sessionToken;
  await endSession(lodgeId, null);
  const keys = sessionToken && (await signingKeys.read(lodgeId));
  if (keys) send(membership, LOGOUT, { ...keys, sessionToken }).catch(ignoreFailure);
}
