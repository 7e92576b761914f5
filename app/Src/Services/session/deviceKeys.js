import { createLodgeFolder } from '../../Device/files';
import { newSigningKeys, newUnwrapKeys } from '../../Device/keys';
import { signingKeys, unwrapKeys } from '../keychain';
import { membershipOf } from '../memberships';
import { endSession } from './endSession';
import { bringBack, setAside } from './setAside';
import { wipeForNewKeys } from './wipe';

// Stored before they are used, so that a retry after a lost reply or a kill gets the same licence.
async function newDeviceKeys(lodgeId, memberId) {
  const signing = { ...(await newSigningKeys()), memberId };
  const unwrap = await newUnwrapKeys();
  await createLodgeFolder(lodgeId);
  await unwrapKeys.write(lodgeId, unwrap);
  await signingKeys.write(lodgeId, signing);
  return { signing, unwrap };
}

async function makeWay(lodgeId, held) {
  await endSession(lodgeId, null);
  if (held.signing?.licenceId && held.unwrap) await setAside(lodgeId, held);
  if (membershipOf(lodgeId)) await wipeForNewKeys(lodgeId);
}

/** The keys that this member has used for the lodge on this phone, or else new ones. */
export async function deviceKeysFor(lodgeId, memberId) {
  const held = { signing: await signingKeys.read(lodgeId), unwrap: await unwrapKeys.read(lodgeId) };
  const own = held.signing?.memberId === memberId && held.unwrap ? held : null;
  if (!own) await makeWay(lodgeId, held);
  return (await bringBack(lodgeId, memberId)) ?? own ?? newDeviceKeys(lodgeId, memberId);
}
