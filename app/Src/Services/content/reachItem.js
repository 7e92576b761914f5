import { Problem } from '#protocol/problem';
import { syncLodge } from '../sync';
import { findItem } from './copies';

/** Syncs, and resolves with why the item cannot open, or null. One that is here waits for nothing. */
export async function reachItem({ lodgeId, itemType, itemId }) {
  const isHere = () => findItem(lodgeId, itemType, itemId) !== undefined;
  const syncing = syncLodge(lodgeId);
  if (isHere()) return null;
  const failure = await syncing;
  return isHere() ? null : (failure ?? new Problem('not-found'));
}
