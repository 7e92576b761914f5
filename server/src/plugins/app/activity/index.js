import fastifyPlugin from 'fastify-plugin';
import { toWireTime } from '#protocol/time';
import { ACTIVITY_SUMMARIES } from './kinds.js';
import { noticeMail } from './notice-mail.js';

const ENTRIES_KEPT = 50;

/** What has happened to a member's account, for him to check. */
async function activity(app) {
  const insert = app.database.prepare(
    'INSERT INTO activity (member_id, at, kind, device_name) VALUES (?, ?, ?, ?)',
  );
  const trim = app.database.prepare(`
    DELETE FROM activity WHERE id IN (
      SELECT id FROM activity WHERE member_id = ? ORDER BY id DESC LIMIT -1 OFFSET ${ENTRIES_KEPT})`);
  const select = app.database.prepare(`
    SELECT id, at, kind, device_name AS deviceName FROM activity
    WHERE member_id = ? ORDER BY id DESC`);

  const deviceNameOf = (licenceId) => (licenceId ? app.licences.deviceNameOf(licenceId) : null);

  app.decorate('activity', {
    /** Call inside the write that it describes. */
    record(memberId, kind, licenceId) {
      insert.run(memberId, Date.now(), kind, deviceNameOf(licenceId));
      trim.run(memberId);
    },

    /** Call after that write. A failure to send undoes nothing. */
    mailNotice(memberId, kind, licenceId) {
      const member = app.members.byId(memberId);
      if (!app.mail.available || !member.email || member.endedAt) return;
      const lodge = app.lodges.byId(member.lodgeId);
      app.mail.sendLater(noticeMail({ member, lodge, kind, deviceName: deviceNameOf(licenceId) }));
    },

    list: (caller) =>
      select
        .all(caller.memberId)
        .map((row) => ({ ...row, at: toWireTime(row.at), summary: ACTIVITY_SUMMARIES[row.kind] })),
  });
}

export default fastifyPlugin(activity, { name: 'activity' });
