import { PhoneProblem } from '../../Helpers/failures';
import { signingKeys } from '../keychain';
import { isStillSignedIn, membershipOf, updateMembership } from '../memberships';
import { vaultOf } from '../vault/openVaults';
import { send } from './send';
import { heedRefusal } from './verdicts';

async function licensedRequest(membership, request, sessionToken) {
  const keys = await signingKeys.read(membership.lodgeId);
  if (!keys?.licenceToken) throw new PhoneProblem('lodge-closed');
  try {
    const reply = await send(membership, request, { ...keys, sessionToken });
    if (membership.suspended) updateMembership(membership.lodgeId, { suspended: false });
    return reply;
  } catch (error) {
    throw await heedRefusal(membership, error);
  }
}

/** A request as this phone, which works while the lodge is locked or signed out. */
export const deviceRequest = (membership, request) => licensedRequest(membership, request);

/** A request as the member, to a lodge that is unlocked. */
export async function lodgeRequest(lodgeId, request) {
  const membership = membershipOf(lodgeId);
  const reply = await licensedRequest(membership, request, vaultOf(lodgeId).sessionToken);
  if (!isStillSignedIn(membership)) throw new PhoneProblem('lodge-closed');
  return reply;
}

export const getFromLodge = async (lodgeId, path, query) =>
  (await lodgeRequest(lodgeId, { path, query })).data;

export const postToLodge = async (lodgeId, path, body) =>
  (await lodgeRequest(lodgeId, { method: 'POST', path, body })).data;
