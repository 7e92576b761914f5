import { membershipChanged } from '../Store/lodges';
import { store } from '../Store/store';

export const membershipOf = (lodgeId) => store.getState().lodges.byId[lodgeId];

export const allMemberships = () => Object.values(store.getState().lodges.byId);

export const currentLodgeId = () => store.getState().lodges.currentId;

export const openLodgeIds = () => Object.keys(store.getState().sessions.open);

export const isOpen = (lodgeId) => openLodgeIds().includes(lodgeId);

export function updateMembership(lodgeId, changes) {
  store.dispatch(membershipChanged({ lodgeId, changes }));
}

/** Whether the sign-in that held when `earlier` was read holds still. Slow work asks before it acts. */
export function isStillSignedIn(earlier) {
  const present = membershipOf(earlier.lodgeId);
  return present?.status === 'active' && present.signedInAt === earlier.signedInAt;
}
