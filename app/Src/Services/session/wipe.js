import { deleteLodgeFolder } from '../../Device/files';
import { LODGE_FIELDS, pick } from '../../Helpers/lodgeFields';
import { lockoutEnded } from '../../Store/install';
import { membershipRemoved, membershipStored } from '../../Store/lodges';
import { saveState, store } from '../../Store/store';
import { signingKeys, storedSessions, unwrapKeys } from '../keychain';
import { announce } from '../lifecycle';
import { newLodgeMutex } from '../lodgeMutex';
import { membershipOf, updateMembership } from '../memberships';
import { betweenRecordWrites } from '../records';
import { dropUnusedBiometricKey } from './endSession';
import { planFarewell, sendFarewells } from './farewells';
import { lockLodge } from './lock';
import { discardAllSetAside } from './setAside';
import { currentFlow, endSignIn } from './signInFlow';
import { switchLodge } from './switchLodge';

const inTurn = newLodgeMutex();

/** A lodge as it stands on the phone with no member's data in it. */
export const emptyMembership = (lodge, status) => ({
  ...pick(lodge, LODGE_FIELDS),
  status,
  username: '',
  signedOutReason: null,
  biometrics: false,
  lastSyncAt: null,
  unsentCount: 0,
  unreadCount: 0,
  newRoutes: [],
});

async function retireSigningKeys(membership) {
  const keys = await signingKeys.read(membership.lodgeId);
  if (keys?.licenceId) await planFarewell(membership, keys, membership.status === 'revoked');
  await signingKeys.delete(membership.lodgeId);
}

/** Every step can be done twice, so a wipe that a kill cut short is simply run again. */
export const finishWipe = (lodgeId) =>
  inTurn(lodgeId, async () => {
    const membership = membershipOf(lodgeId);
    if (!membership?.wiping) return;

    await storedSessions.delete(lodgeId);
    await unwrapKeys.delete(lodgeId);
    await dropUnusedBiometricKey();
    await announce('wiping', lodgeId);
    await betweenRecordWrites(lodgeId, () => deleteLodgeFolder(lodgeId));
    if (membership.wiping !== 'replaced') await discardAllSetAside(membership);
    await retireSigningKeys(membership);

    const { wiping, status } = membershipOf(lodgeId);
    store.dispatch(lockoutEnded(lodgeId));
    if (wiping === 'removed') store.dispatch(membershipRemoved(lodgeId));
    else store.dispatch(membershipStored(emptyMembership(membership, status)));
    await saveState();
    sendFarewells();
  });

async function wipe(lodgeId, cause) {
  const isRevoked = cause === 'revoked' || membershipOf(lodgeId)?.status === 'revoked';
  const status = isRevoked ? 'revoked' : 'signedOut';
  updateMembership(lodgeId, { wiping: cause, status, biometrics: false });
  lockLodge(lodgeId);
  if (cause !== 'replaced' && currentFlow()?.lodge.lodgeId === lodgeId) endSignIn();
  await saveState();
  await finishWipe(lodgeId);
}

export const removeLodge = (lodgeId) => wipe(lodgeId, 'removed');

/** For when another member signs in, or the keys to what is stored are gone. */
export const wipeForNewKeys = (lodgeId) => wipe(lodgeId, 'replaced');

/** The lodge stays listed, empty, until the member has seen why. */
export function wipeRevokedLodge(lodgeId) {
  switchLodge(lodgeId);
  return wipe(lodgeId, 'revoked');
}
