import { SECOND } from '#protocol/time';
import { membershipOf, updateMembership } from './memberships';

const DRIFT_WORTH_STORING = 2 * SECOND;

const offsets = new Map();

export const clockOffsetOf = (lodgeId) =>
  offsets.get(lodgeId) ?? membershipOf(lodgeId)?.clockOffset ?? 0;

/** The time by the lodge's server, which deadlines and signatures go by. */
export const lodgeNow = (lodgeId) => Date.now() + clockOffsetOf(lodgeId);

export function setLodgeTime(lodgeId, serverTime) {
  const clockOffset = serverTime - Date.now();
  offsets.set(lodgeId, clockOffset);
  const stored = membershipOf(lodgeId)?.clockOffset ?? clockOffset;
  if (Math.abs(clockOffset - stored) > DRIFT_WORTH_STORING) {
    updateMembership(lodgeId, { clockOffset });
  }
}
