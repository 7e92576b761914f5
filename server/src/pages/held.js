import { LRUCache } from 'lru-cache';
import { HOUR } from '#protocol/time';
import { newId } from '#server/random';

/**
 * Keeps what one page made for the next, for the admin who made it: for an hour, sealed, and in
 * memory only, since it may hold temporary passwords.
 */
export function heldForAnHour({ masterKey }) {
  const held = new LRUCache({
    maxSize: 16 * 1024 * 1024,
    sizeCalculation: ({ sealed }) => sealed.length,
    ttl: HOUR,
    ttlAutopurge: true,
  });

  return {
    put({ memberId }, value) {
      const id = newId();
      held.set(id, { memberId, sealed: masterKey.seal(JSON.stringify(value), id) });
      return id;
    },

    get({ memberId }, id) {
      const found = held.get(id);
      return found?.memberId === memberId ? JSON.parse(masterKey.open(found.sealed, id)) : null;
    },

    idsOf: ({ memberId }) => [...held.keys()].filter((id) => held.peek(id)?.memberId === memberId),
  };
}
