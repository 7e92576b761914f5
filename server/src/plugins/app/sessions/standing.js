import { Problem } from '#protocol/problem';
import { SESSION_IDLE_LIMIT } from '#protocol/sign-in';
import { SIGN_OUT_REASONS } from '#protocol/signing';

const hasExpired = ({ lastUsedAt }) => Date.now() >= lastUsedAt + SESSION_IDLE_LIMIT;
const signedOut = (reason) =>
  new Problem('signed-out', { reason, detail: SIGN_OUT_REASONS[reason] });

export const isSessionLive = (session) => !session.endedBecause && !hasExpired(session);

/** Why a device may not act with this token, in the order of VERDICT_KINDS; null if it may. */
export function refusalOf(standing, tokenDigest) {
  if (standing.revokedAt) return new Problem('revoked');
  if (standing.suspendedBy) return new Problem('lodge-suspended');
  if (standing.endedBecause) return signedOut(standing.endedBecause);
  if (tokenDigest !== standing.tokenDigest) return signedOut('signed-out');
  return hasExpired(standing) ? new Problem('session-expired') : null;
}
