import fastifyPlugin from 'fastify-plugin';
import { routeCursor } from './schemas.js';

const MOST_ROUTES = 100;

async function announcements(app) {
  const { database } = app;
  const insert = database.prepare(`
    INSERT INTO announcements VALUES (@lodgeId, @position, @itemType, @itemId, @minDegree)`);
  const updateDegree = database.prepare(
    'UPDATE announcements SET min_degree = ? WHERE item_id = ?',
  );
  const deleteByItem = database.prepare('DELETE FROM announcements WHERE item_id = ?');
  const selectNewest = database
    .prepare('SELECT coalesce(max(position), 0) FROM announcements WHERE lodge_id = ?')
    .pluck();
  const selectAfter = database.prepare(`
    SELECT lodge_id AS lodgeId, item_type AS itemType, item_id AS itemId FROM announcements
    WHERE lodge_id = ? AND position > ? AND min_degree <= ?
    ORDER BY position DESC LIMIT ${MOST_ROUTES}`);

  app.sync.addCollection({
    name: 'routeCursor',
    owner: 'lodge',
    schema: routeCursor,
    load: ({ lodgeId }) => selectNewest.get(lodgeId),
  });

  app.decorate('announcements', {
    /** Call inside the write that publishes the item. */
    add({ lodgeId, itemType, itemId, minDegree }) {
      // Never behind the clock, so that cursors from before a restore still find what is new.
      const position = Math.max(selectNewest.get(lodgeId) + 1, Date.now());
      deleteByItem.run(itemId);
      insert.run({ lodgeId, position, itemType, itemId, minDegree });
      app.sync.touch('routeCursor', lodgeId);
      app.push.sendAfterCommit({ lodgeId, itemType, itemId });
    },

    /** Call inside the write that changes who may see the item. */
    setDegree: (itemId, minDegree) => updateDegree.run(minDegree, itemId),

    /** Call inside the write that withdraws the item. */
    remove: (itemId) => deleteByItem.run(itemId),

    /** A phone with no cursor yet has nothing to catch up on. */
    since: database.transaction(({ lodgeId, degree }, after) => ({
      routes: after === undefined ? [] : selectAfter.all(lodgeId, after, degree).reverse(),
      routeCursor: selectNewest.get(lodgeId),
    })),
  });
}

export default fastifyPlugin(announcements, { name: 'announcements', dependencies: ['sync'] });
