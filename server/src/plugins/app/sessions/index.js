import fastifyPlugin from 'fastify-plugin';
import { digestOf } from '#server/digest';
import { newToken } from '#server/random';
import { admission } from './admission.js';
import { isSessionLive } from './standing.js';

const END = 'UPDATE sessions SET ended_because = ? WHERE ended_because IS NULL';

async function sessions(app) {
  const replace = app.database.prepare('REPLACE INTO sessions VALUES (?, ?, ?, ?, NULL)');
  const endEvery = app.database.prepare(END);
  const endOne = app.database.prepare(`${END} AND licence_id = ?`);
  const endOthers = app.database.prepare(
    `${END} AND member_id = ? AND licence_id IS NOT ? RETURNING last_used_at AS lastUsedAt`,
  );

  function end(device, reason) {
    endOne.run(reason, device.licenceId);
    app.challenges.endForDevice(device);
  }

  app.decorate('sessions', {
    ...admission(app),
    end,

    open({ memberId, licenceId }) {
      const token = newToken();
      replace.run(licenceId, memberId, digestOf(token), Date.now());
      return token;
    },

    signOut: (caller) =>
      app.sessions.writeAs(caller, () => {
        end(caller, 'signed-out');
        app.activity.record(caller.memberId, 'signed-out', caller.licenceId);
      }),

    /**
     * Ends a member's sessions, as an admin too, and his sign-ins under way with their codes.
     * Returns how many devices that signed out.
     */
    endFor(memberId, reason, keptLicenceId = null) {
      app.adminSessions.endFor(memberId);
      app.challenges.endFor(memberId);
      return endOthers.all(reason, memberId, keptLicenceId).filter(isSessionLive).length;
    },

    /** For a restore from backup, which would otherwise bring ended sessions back to life. */
    endAll: () =>
      app.write(() => {
        app.adminSessions.endAll();
        app.challenges.endAll();
        endEvery.run('restored');
      }),
  });
}

export default fastifyPlugin(sessions, { name: 'sessions' });
