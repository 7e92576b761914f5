import { ignoreFailure } from '../Helpers/failures';

const handlers = {
  opened: new Set(),
  beforeSync: new Set(),
  synced: new Set(),
  closed: new Set(),
  wiping: new Set(),
};

export function onLodge(moment, handler) {
  handlers[moment].add(handler);
  return () => handlers[moment].delete(handler);
}

/** One area's failure stops neither the other areas nor the lock, sync or wipe that is under way. */
export async function announce(moment, lodgeId) {
  const runs = [...handlers[moment]].map(async (handler) => handler(lodgeId));
  runs.forEach((run) => run.catch(ignoreFailure));
  await Promise.allSettled(runs);
}
