import { ignoreFailure } from '../Helpers/failures';
import { deviceRequest } from './client';
import { isStillSignedIn, membershipOf, updateMembership } from './memberships';
import { lockIfIdle } from './session/lock';

/**
 * Asks with the device key alone, so that a locked or signed-out phone still learns that it is
 * revoked. Resolves to the routes of new items, or null if there is no live session or no answer.
 */
export async function checkStatus(lodgeId) {
  const membership = membershipOf(lodgeId);
  if (!membership?.licenceId) return null;

  const after = membership.routeCursor;
  const request = { path: '/licence/status', query: { after } };
  const reply = await deviceRequest(membership, request).catch(ignoreFailure);
  if (!reply || !isStillSignedIn(membership)) return null;

  // The reply has corrected the clock, which may show that the lodge was not idle after all.
  lockIfIdle(lodgeId);
  const syncedMeanwhile = membershipOf(lodgeId).routeCursor !== after;
  if (!syncedMeanwhile) updateMembership(lodgeId, { newRoutes: reply.data.routes });
  return reply.data;
}
