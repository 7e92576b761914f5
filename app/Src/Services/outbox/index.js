import { newId } from '../../Device/crypto';
import { lodgeNow } from '../clock';
import { onLodge } from '../lifecycle';
import { syncLodge } from '../sync';
import { latestAbout, withEntry, withoutRefusal } from './queue';
import { countUnsent, readQueue, updateQueue } from './record';
import { sendWaiting, stopRetrying } from './send';

export { addOutboxKind } from './deliver';
export { EMPTY_QUEUE, latestAbout } from './queue';
export { readQueue };

/**
 * Queues a change to the thing that `key` names, and resolves once it is on disk. `compose` gets
 * the payload of the last unsent change to it, if any, and may throw to queue nothing.
 */
export async function enqueue(lodgeId, kind, key, compose) {
  await updateQueue(lodgeId, (queue) => {
    const payload = compose(latestAbout(queue.waiting, { kind, key })?.payload);
    const queuedAt = lodgeNow(lodgeId);
    return withEntry(queue, { id: newId(), kind, key, payload, queuedAt, attempted: false });
  });
  syncLodge(lodgeId);
}

export const dismissRefusal = (lodgeId, id) =>
  updateQueue(lodgeId, (queue) => withoutRefusal(queue, id));

export function startOutbox() {
  onLodge('opened', countUnsent);
  onLodge('beforeSync', sendWaiting);
  onLodge('closed', stopRetrying);
  onLodge('wiping', stopRetrying);
}
