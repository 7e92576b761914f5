import { membershipOf, updateMembership } from '../memberships';
import { readRecord, updateRecord } from '../records';
import { EMPTY_QUEUE } from './queue';

export const readQueue = (lodgeId) => readRecord(lodgeId, 'outbox') ?? EMPTY_QUEUE;

/** The count is kept outside the sealed record, so that a locked lodge can still show it. */
export function countUnsent(lodgeId, queue = readQueue(lodgeId)) {
  const unsentCount = new Set(queue.waiting.map(({ key }) => key)).size;
  if (membershipOf(lodgeId)?.unsentCount !== unsentCount) {
    updateMembership(lodgeId, { unsentCount });
  }
}

export async function updateQueue(lodgeId, change) {
  countUnsent(lodgeId, await updateRecord(lodgeId, 'outbox', (old) => change(old ?? EMPTY_QUEUE)));
}
