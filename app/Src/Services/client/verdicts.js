import { Problem } from '#protocol/problem';
import { SIGN_OUT_REASONS, VERDICT_KINDS } from '#protocol/signing';
import { Unreachable } from '../../Helpers/failures';
import { isStillSignedIn, membershipOf, updateMembership } from '../memberships';
import { endSession } from '../session/endSession';
import { wipeRevokedLodge } from '../session/wipe';
import { verdictIn } from './lodgeKey';

const WAY_BACK = 'Sign out of this lodge, then sign in again.';

// A slow reply may be about a session or licence that has since been replaced.
async function carryOut(membership, { kind, message }) {
  const { lodgeId, licenceId } = membership;
  if (kind === 'revoked') {
    if (membershipOf(lodgeId)?.licenceId === licenceId) await wipeRevokedLodge(lodgeId);
  } else if (kind === 'lodge-suspended') {
    updateMembership(lodgeId, { suspended: true });
  } else if (isStillSignedIn(membership)) {
    await endSession(lodgeId, { kind, message });
  }
}

/** Signs out or wipes, but only on a true verdict. Returns the error that the caller should see. */
export async function heedRefusal(membership, error) {
  const { kind } = error;
  if (kind === 'unknown-licence')
    return new Problem(kind, { detail: `${error.message} ${WAY_BACK}` });
  if (!VERDICT_KINDS.includes(kind)) return error;

  const verdict = await verdictIn(error, membership, membership.licenceId);
  if (!verdict) return new Unreachable('intercepted');

  const { reason } = verdict;
  const problem = new Problem(kind, { reason, detail: SIGN_OUT_REASONS[reason] });
  await carryOut(membership, problem);
  return problem;
}
