import { randomInt } from 'node:crypto';
import fastifyPlugin from 'fastify-plugin';
import { LRUCache } from 'lru-cache';

const CACHE_BYTES = 16 * 1024 * 1024;
const NEVER_CHANGED = '0';

// Random rather than counted, so that a tag from before a restore never matches one after it.
const newMark = () => randomInt(2 ** 48 - 1).toString(36);

async function sync(app) {
  const collections = [];
  const selectMarks = app.database
    .prepare('SELECT collection, mark FROM sync_marks WHERE owner_id IN (?, ?)')
    .raw();
  const replaceMark = app.database.prepare('REPLACE INTO sync_marks VALUES (?, ?, ?)');
  const serialised = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (part, key) => part.length + key.length,
  });

  function serialise({ name, owner, load }, mark, caller) {
    const ownerId = owner === 'lodge' ? caller.lodgeId : caller.memberId;
    const key = `${name} ${ownerId} ${caller.degree} ${mark}`;
    let part = serialised.get(key);
    if (!part) {
      part = Buffer.from(`,"${name}":${JSON.stringify(load(caller))}`);
      serialised.set(key, part);
    }
    return part;
  }

  // One read transaction, because the command may write between the marks and the lists.
  const changesSince = app.database.transaction((caller, since = '') => {
    const markByName = new Map(selectMarks.all(caller.lodgeId, caller.memberId));
    const marks = collections.map(({ name }) => markByName.get(name) ?? NEVER_CHANGED);
    const viewer = `${caller.memberId}-${caller.degree}-${collections.length}`;
    const [knownViewer, ...knownMarks] = since.split('.');

    const parts = collections.flatMap((collection, index) =>
      knownViewer === viewer && knownMarks[index] === marks[index]
        ? []
        : [serialise(collection, marks[index], caller)],
    );
    const tag = [viewer, ...marks].join('.');
    return Buffer.concat([Buffer.from(`{"tag":"${tag}"`), ...parts, Buffer.from('}')]);
  });

  app.decorate('sync', {
    collections,

    /**
     * `owner` is 'lodge' for what every member of a degree sees alike, and 'member' for his own.
     * `load(caller)` returns the whole collection as that caller may see it.
     */
    addCollection({ name, owner, schema, load }) {
      collections.push({ name, owner, schema, load });
      collections.sort((a, b) => (a.name < b.name ? -1 : 1));
    },

    /** Call inside the write that changes a collection. */
    touch(name, ownerId) {
      replaceMark.run(ownerId, name, newMark());
    },

    /** A JSON body with the new tag and, whole, each collection that differs from `since`. */
    changesSince,
  });
}

export default fastifyPlugin(sync, { name: 'sync' });
