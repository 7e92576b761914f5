import { SESSION_IDLE_LIMIT } from '#protocol/sign-in';
import { MINUTE } from '#protocol/time';
import { onAppState } from '../../Device/appState';
import { forgetQueries } from '../../Store/queryClient';
import { lodgeClosed } from '../../Store/sessions';
import { store } from '../../Store/store';
import { lodgeNow } from '../clock';
import { announce } from '../lifecycle';
import { allMemberships, membershipOf, openLodgeIds, updateMembership } from '../memberships';
import { openVaults } from '../vault/openVaults';

const LOCK_AFTER = 5 * MINUTE;
const CLOCK_CORRECTION = MINUTE;

export function lockLodge(lodgeId) {
  if (!openVaults.delete(lodgeId)) return;
  store.dispatch(lodgeClosed(lodgeId));
  forgetQueries(lodgeId);
  announce('closed', lodgeId);
}

const lockAll = () => openLodgeIds().forEach(lockLodge);

/** Asks for a sign-in after 14 days without contact. It deletes nothing: the clock may be wrong. */
export function lockIfIdle(lodgeId) {
  const { status, signedInAt, lastSyncAt } = membershipOf(lodgeId);
  const silence = lodgeNow(lodgeId) - Math.max(signedInAt, lastSyncAt);
  const idle = status === 'active' && silence >= SESSION_IDLE_LIMIT;
  updateMembership(lodgeId, { idle });
  if (idle) lockLodge(lodgeId);
  return idle;
}

const lockIdleLodges = () => allMemberships().forEach(({ lodgeId }) => lockIfIdle(lodgeId));

// A suspended app runs no timers, so the time away is measured on its return.
export function startAutoLock() {
  let leftAt = Date.now();
  lockIdleLodges();
  onAppState((inForeground) => {
    if (!inForeground) {
      leftAt = Date.now();
      return;
    }
    const away = Date.now() - leftAt;
    const clockWasTurnedBack = away < -CLOCK_CORRECTION;
    if (away >= LOCK_AFTER || clockWasTurnedBack) lockAll();
    lockIdleLodges();
  });
}
