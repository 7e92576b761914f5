import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';
import { HOUR } from '#protocol/time';
import { digestOf } from '#server/digest';
import { newToken } from '#server/random';

export const ADMIN_SESSION_LIFETIME = 12 * HOUR;

async function adminSessions(app) {
  const { database } = app;
  const selectActor = database.prepare(`
    SELECT lodge_id AS lodgeId, member_id AS memberId, display_name AS name
    FROM admin_sessions JOIN members ON members.id = member_id
    WHERE token_digest = ? AND expires_at > ? AND is_admin AND ended_at IS NULL`);
  const insert = database.prepare('INSERT INTO admin_sessions VALUES (?, ?, ?)');
  const deleteOne = database.prepare('DELETE FROM admin_sessions WHERE token_digest = ?');
  const deleteExpired = database.prepare('DELETE FROM admin_sessions WHERE expires_at <= ?');
  const deleteOfMember = database.prepare('DELETE FROM admin_sessions WHERE member_id = ?');
  const deleteAll = database.prepare('DELETE FROM admin_sessions');

  app.decorate('adminSessions', {
    open(memberId) {
      const token = newToken();
      deleteExpired.run(Date.now());
      insert.run(digestOf(token), memberId, Date.now() + ADMIN_SESSION_LIFETIME);
      app.activity.record(memberId, 'admin-signed-in');
      return token;
    },

    actorOf(token) {
      const actor = selectActor.get(digestOf(token), Date.now());
      if (!actor) throw new Problem('signed-out');
      app.lodges.assertOpen(actor.lodgeId, { toAdmin: true });
      return actor;
    },

    signOut: (token) => app.write(() => deleteOne.run(digestOf(token))),
    endFor: (memberId) => deleteOfMember.run(memberId),
    endAll: () => deleteAll.run(),
  });
}

export default fastifyPlugin(adminSessions, { name: 'admin-sessions' });
