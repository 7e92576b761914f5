// When two members share a phone, what the absent one had stays sealed, in a folder named by his
// licence, until he signs in again.
import { deleteLodgeFolder, hasLodgeFolder, renameLodgeFolder } from '../../Device/files';
import { send } from '../client/send';
import { verdictIn } from '../client/lodgeKey';
import { keysSetAside, signingKeys, unwrapKeys } from '../keychain';
import { membershipOf } from '../memberships';
import { planFarewell, sendFarewells } from './farewells';

async function setAsideIn(lodgeId) {
  const all = await Promise.all((await keysSetAside.ids()).map(keysSetAside.read));
  return all.filter((keys) => keys?.lodgeId === lodgeId);
}

export async function setAside(lodgeId, keys) {
  const { licenceId } = keys.signing;
  await keysSetAside.write(licenceId, { lodgeId, ...keys });
  await renameLodgeFolder(lodgeId, licenceId);
  await signingKeys.delete(lodgeId);
}

/** Returns this member's keys, or undefined if nothing of his was set aside. */
export async function bringBack(lodgeId, memberId) {
  const keys = (await setAsideIn(lodgeId)).find(({ signing }) => signing.memberId === memberId);
  if (keys) {
    const { licenceId } = keys.signing;
    await unwrapKeys.write(lodgeId, keys.unwrap);
    await signingKeys.write(lodgeId, keys.signing);
    if (await hasLodgeFolder(licenceId)) await renameLodgeFolder(licenceId, lodgeId);
    await keysSetAside.delete(licenceId);
  }
  return keys;
}

async function discard(lodge, { signing }) {
  await deleteLodgeFolder(signing.licenceId);
  await planFarewell(lodge, signing);
  await keysSetAside.delete(signing.licenceId);
}

export async function discardAllSetAside(lodge) {
  for (const keys of await setAsideIn(lodge.lodgeId)) await discard(lodge, keys);
}

export async function discardRevokedSetAside(lodgeId) {
  const lodge = membershipOf(lodgeId);
  for (const keys of await setAsideIn(lodgeId)) {
    const answer = await send(lodge, { path: '/licence/status' }, keys.signing).catch((no) => no);
    if (answer.kind === 'revoked' && (await verdictIn(answer, lodge, keys.signing.licenceId))) {
      await discard(lodge, keys);
      await sendFarewells();
    }
  }
}
