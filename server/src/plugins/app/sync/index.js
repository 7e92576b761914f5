import { randomInt } from 'node:crypto';
import fastifyPlugin from 'fastify-plugin';
import { LRUCache } from 'lru-cache';

const CACHE_BYTES = 16 * 1024 * 1024;
const NEVER_CHANGED = '0';
const MARKS_OF = 'SELECT collection, mark FROM sync_marks WHERE owner_id = ?';

// Random rather than counted, so that a tag from before a restore never matches one after it.
const newMark = () => randomInt(2 ** 48 - 1).toString(36);

async function sync(app) {
  const collections = [];
  const selectMarks = app.database
    .prepare(`SELECT json_group_object(collection, mark) FROM (${MARKS_OF} UNION ALL ${MARKS_OF})`)
    .pluck();
  const replaceMark = app.database.prepare('REPLACE INTO sync_marks VALUES (?, ?, ?)');
  const serialised = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (part, key) => part.length + key.length,
  });

  /** His present tag, and for each collection that differs from `since` the key of its JSON. */
  function compare({ lodgeId, memberId, degree }, since) {
    const markByName = JSON.parse(selectMarks.get(lodgeId, memberId));
    const marks = collections.map(({ name }) => markByName[name] ?? NEVER_CHANGED);
    const viewer = `${memberId}-${degree}-${collections.length}`;
    const tag = `${viewer}.${marks.join('.')}`;
    const changed = [];
    if (tag === since) return { tag, changed };

    const [knownViewer, ...knownMarks] = since.split('.');
    collections.forEach(({ name, owner, load }, index) => {
      if (knownViewer === viewer && knownMarks[index] === marks[index]) return;
      const key = `${name} ${owner === 'lodge' ? lodgeId : memberId} ${degree} ${marks[index]}`;
      changed.push({ name, load, key });
    });
    return { tag, changed };
  }

  function serialise({ name, load, key }, caller) {
    const part = Buffer.from(`,"${name}":${JSON.stringify(load(caller))}`);
    serialised.set(key, part);
    return part;
  }

  const bodyOf = ({ tag, changed }, partFor) => [`{"tag":"${tag}"`, ...changed.map(partFor), '}'];
  const cached = ({ key }) => serialised.get(key);

  // One read transaction, because the command may write between the marks and the lists.
  const loadChanges = app.database.transaction((caller, since) =>
    bodyOf(compare(caller, since), (change) => cached(change) ?? serialise(change, caller)),
  );

  function changesSince(caller, since = '') {
    const parts = bodyOf(compare(caller, since), cached);
    return parts.every(Boolean) ? parts : loadChanges(caller, since);
  }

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

    /** The parts of a JSON body: the new tag and, whole, each collection that differs from `since`. */
    changesSince,
  });
}

export default fastifyPlugin(sync, { name: 'sync' });
