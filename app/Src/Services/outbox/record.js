import { membershipOf, updateMembership } from '../memberships';
import { readRecord, updateRecord } from '../records';
import { EMPTY_QUEUE } from './queue';

export const readQueue = (lodgeId) => readRecord(lodgeId, 'outbox') ?? EMPTY_QUEUE;

/** The count is kept outside the sealed record, so that a locked lodge can still show it. */
export async function updateQueue(lodgeId, change) {
  const queue = await updateRecord(lodgeId, 'outbox', (old) => change(old ?? EMPTY_QUEUE));
  const unsentCount = queue.waiting.length;
  if (membershipOf(lodgeId)?.unsentCount !== unsentCount)
    updateMembership(lodgeId, { unsentCount });
}
