import { Problem } from '#protocol/problem';
import { MINUTE, SECOND } from '#protocol/time';
import { isOnline } from '../connection';
import { isOpen } from '../memberships';
import { syncLodge } from '../sync';
import { deliver, takeNext } from './deliver';
import { withHoldUp } from './queue';
import { readQueue, updateQueue } from './record';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = MINUTE;

const retries = new Map();

export function stopRetrying(lodgeId) {
  clearTimeout(retries.get(lodgeId)?.timer);
  retries.delete(lodgeId);
}

function planRetry(lodgeId, failures) {
  const last = retries.get(lodgeId);
  stopRetrying(lodgeId);
  if (failures.length === 0 || !isOpen(lodgeId)) return;
  const pause = last ? Math.min(2 * last.pause, LONGEST_PAUSE) : FIRST_PAUSE;
  const askedFor = Math.min(...failures.map(({ facts }) => facts?.retryAfter ?? 0)) * SECOND;
  const timer = setTimeout(() => syncLodge(lodgeId), Math.max(pause, askedFor));
  retries.set(lodgeId, { timer, pause });
}

/**
 * Sends what is waiting, in order. A change that the lodge puts off holds back only later changes
 * to the same thing. This runs only as the first half of a sync: were the two to overlap, an older
 * list could land after a change was saved, and hide it.
 */
export async function sendWaiting(lodgeId) {
  const putOff = new Map();
  const isDue = ({ key }) => !putOff.has(key);

  while (isOnline() && readQueue(lodgeId).waiting.some(isDue)) {
    let entry;
    try {
      entry = await takeNext(lodgeId, isDue);
      await deliver(lodgeId, entry);
    } catch (failure) {
      putOff.set(entry?.key, failure);
      if (!(failure instanceof Problem)) break;
    }
  }
  planRetry(lodgeId, [...putOff.values()]);
  if (putOff.size > 0) await updateQueue(lodgeId, withHoldUp);
}
