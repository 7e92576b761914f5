import { Mutex } from 'async-mutex';

/** Makes `(lodgeId, task) => promise`, which runs one task at a time for each lodge. */
export function newLodgeMutex() {
  const mutexes = new Map();
  return (lodgeId, task) => {
    if (!mutexes.has(lodgeId)) mutexes.set(lodgeId, new Mutex());
    return mutexes.get(lodgeId).runExclusive(task);
  };
}
