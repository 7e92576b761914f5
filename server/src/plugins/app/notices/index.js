import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';
import { toWireTime } from '#protocol/time';
import { newId } from '#server/random';
import { listOf } from '#server/schemas';
import { withTidyText } from '#server/typed/prose';
import { notice as noticeSchema } from './schemas.js';

const COLUMNS =
  'id, lodge_id AS lodgeId, title, body, min_degree AS minDegree, published_at AS publishedAt';

const toNotice = (row) => ({ ...row, publishedAt: toWireTime(row.publishedAt) });

async function notices(app) {
  const { database } = app;
  const selectVisible = database.prepare(`
    SELECT ${COLUMNS} FROM notices WHERE lodge_id = ? AND min_degree <= ?
    ORDER BY published_at DESC, rowid DESC`);
  const selectOne = database.prepare(
    `SELECT ${COLUMNS} FROM notices WHERE id = ? AND lodge_id = ?`,
  );
  const insert = database.prepare(`
    INSERT INTO notices VALUES (@id, @lodgeId, @title, @body, @minDegree, @publishedAt)`);
  const updateOne = database.prepare(`
    UPDATE notices SET title = @title, body = @body, min_degree = @minDegree WHERE id = @id`);
  const deleteOne = database.prepare('DELETE FROM notices WHERE id = ?');

  const visibleTo = ({ lodgeId, degree }) => selectVisible.all(lodgeId, degree).map(toNotice);

  function get({ lodgeId }, id) {
    const row = selectOne.get(id, lodgeId);
    if (!row) throw new Problem('not-found');
    return toNotice(row);
  }

  function noteChange(actor, verb, notice) {
    app.sync.touch('notices', actor.lodgeId);
    app.audit.record(actor, `${verb} the notice “${notice.title}”`);
    return notice;
  }

  app.sync.addCollection({
    name: 'notices',
    owner: 'lodge',
    schema: listOf(noticeSchema),
    load: visibleTo,
  });

  app.decorate('notices', {
    get,
    list: ({ lodgeId }) => visibleTo({ lodgeId, degree: Infinity }),

    publish: (actor, details) =>
      app.write(() => {
        const row = { minDegree: 1, ...withTidyText(details), id: newId(), lodgeId: actor.lodgeId };
        insert.run({ ...row, publishedAt: Date.now() });
        app.announcements.add({ ...row, itemType: 'notice', itemId: row.id });
        return noteChange(actor, 'Published', get(actor, row.id));
      }),

    update: (actor, id, changes) =>
      app.write(() => {
        const notice = { ...get(actor, id), ...withTidyText(changes) };
        updateOne.run(notice);
        app.announcements.setDegree(id, notice.minDegree);
        return noteChange(actor, 'Edited', notice);
      }),

    withdraw: (actor, id) =>
      app.write(() => {
        noteChange(actor, 'Withdrew', get(actor, id));
        deleteOne.run(id);
        app.announcements.remove(id);
      }),
  });
}

export default fastifyPlugin(notices, { name: 'notices', dependencies: ['sync'] });
