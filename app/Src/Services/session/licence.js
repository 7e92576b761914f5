import { isId } from '#protocol/ids';
import { LICENCE_TYPE } from '#protocol/signing';
import { deleteFile, listFiles } from '../../Device/files';
import { phoneIdentity } from '../../Device/identity';
import { fromBase64Url } from '../../Helpers/bytes';
import { PhoneProblem } from '../../Helpers/failures';
import { membershipStored } from '../../Store/lodges';
import { store } from '../../Store/store';
import { signedByLodge } from '../client/lodgeKey';
import { send } from '../client/send';
import { clockOffsetOf, lodgeNow } from '../clock';
import { signingKeys } from '../keychain';
import { membershipOf } from '../memberships';
import { unsealRecords } from '../records';
import { deviceKeysFor } from './deviceKeys';
import { lockLodge } from './lock';
import { openLodge } from './openLodge';
import { storeSession } from './storedSession';
import { switchLodge } from './switchLodge';
import { emptyMembership } from './wipe';

async function requestLicence({ lodge, challengeId, memberId }, { signing, unwrap }) {
  const devicePublicKey = signing.publicKey;
  const body = {
    challengeId,
    devicePublicKey,
    unwrapPublicKey: unwrap.publicKey,
    ...phoneIdentity,
  };
  const request = { method: 'POST', path: '/licence', body };
  const { data } = await send(lodge, request, { privateKey: signing.privateKey });

  const expected = { licenceId: data.licenceId, lodgeId: lodge.lodgeId, memberId, devicePublicKey };
  const licence = await signedByLodge(lodge, data.licenceToken, LICENCE_TYPE, expected);
  if (!isId(licence?.licenceId)) throw new PhoneProblem('untrusted-lodge');
  return data;
}

async function deleteAllFiles(lodgeId) {
  for (const name of await listFiles(lodgeId)) await deleteFile(lodgeId, name);
}

/** Gets this phone's licence, checks it against the pinned key, and stores what unlocks the lodge. */
export async function obtainLicence(flow, password) {
  const { lodgeId } = flow.lodge;
  const keys = await deviceKeysFor(lodgeId, flow.memberId);
  const { licenceId, licenceToken, sessionToken, ...grant } = await requestLicence(flow, keys);
  const vaultKey = fromBase64Url(grant.vaultKey);

  // A new licence has a new vault key, so nothing that an earlier one sealed can be opened again.
  if (licenceId !== keys.signing.licenceId) await deleteAllFiles(lodgeId);
  await signingKeys.update(lodgeId, () => ({ licenceId, licenceToken }));
  await storeSession(lodgeId, { vaultKey, sessionToken, password });
  lockLodge(lodgeId);
  const records = [...(await unsealRecords(lodgeId, vaultKey)), ['member', grant.member]];
  return { licenceId, vaultKey, sessionToken, records };
}

/** Lists the lodge, opens it and makes it current, all in one moment. */
export function admitMember({ lodge, username, memberId }, { licenceId, ...vault }) {
  const { lodgeId } = lodge;
  const earlier = membershipOf(lodgeId);
  store.dispatch(
    membershipStored({
      ...(earlier?.licenceId === licenceId ? earlier : emptyMembership(lodge)),
      status: 'active',
      memberId,
      licenceId,
      username,
      signedInAt: lodgeNow(lodgeId),
      clockOffset: clockOffsetOf(lodgeId),
      signedOutReason: null,
      biometrics: false,
      suspended: false,
      idle: false,
      wiping: null,
    }),
  );
  openLodge(lodgeId, vault);
  switchLodge(lodgeId);
}
