import fastifyPlugin from 'fastify-plugin';
import { toWireTime } from '#protocol/time';

export const AUDIT_PAGE_SIZE = 100;

async function audit(app) {
  const insert = app.database.prepare(`
    INSERT INTO audit_entries (lodge_id, at, actor_id, actor_name, summary) VALUES (?, ?, ?, ?, ?)`);
  const selectPage = app.database.prepare(`
    SELECT id, at, actor_name AS actorName, summary FROM audit_entries
    WHERE lodge_id = ? AND id < ? ORDER BY id DESC LIMIT ${AUDIT_PAGE_SIZE}`);

  app.decorate('audit', {
    /** Call inside the write that it describes. */
    record(actor, summary) {
      insert.run(actor.lodgeId, Date.now(), actor.memberId, actor.name, summary);
    },

    list: (actor, { before = Number.MAX_SAFE_INTEGER } = {}) =>
      selectPage.all(actor.lodgeId, before).map((row) => ({ ...row, at: toWireTime(row.at) })),
  });
}

export default fastifyPlugin(audit, { name: 'audit' });
