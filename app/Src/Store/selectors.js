import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { IDLE } from '../Helpers/signedOutReasons';

const withAccess = weakMapMemoize((membership, isOpen) => {
  if (membership.status !== 'active') return { ...membership, access: membership.status };
  if (membership.idle) return { ...membership, access: 'signedOut', signedOutReason: IDLE };
  return { ...membership, access: isOpen ? 'open' : 'locked' };
});

const withoutTallies = weakMapMemoize(
  ({ lastSyncAt, unsentCount, unreadCount, newRoutes, routeCursor, ...rest }) => rest,
);

export function selectLodge({ lodges, sessions }, lodgeId) {
  const membership = lodges.byId[lodgeId];
  return membership ? withAccess(membership, lodgeId in sessions.open) : null;
}

/** Leaves out the tallies that each sync and reply changes, which would redraw every screen. */
export function selectSteadyLodge(state, lodgeId) {
  const lodge = selectLodge(state, lodgeId);
  return lodge && withoutTallies(lodge);
}

export const selectCurrentLodge = (state) => selectSteadyLodge(state, state.lodges.currentId);

export const selectLodges = createSelector(
  [(state) => state.lodges.byId, (state) => state.sessions.open],
  (byId, open) => Object.values(byId).map((each) => withAccess(each, each.lodgeId in open)),
);

export const selectOnline = (state) => state.sessions.online;
