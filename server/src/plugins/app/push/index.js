import { setImmediate as nextTurn } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import fastifyPlugin from 'fastify-plugin';

// Joined to the announcement, so that a write that was undone reaches nobody.
const RECIPIENTS = `
  SELECT p.address, l.platform FROM announcements a
  JOIN lodges ON lodges.id = a.lodge_id AND lodges.suspended_by IS NULL
  JOIN push_addresses p ON p.lodge_id = a.lodge_id
  JOIN licences l ON l.id = p.licence_id AND l.revoked_at IS NULL
  JOIN sessions s ON s.licence_id = l.id AND s.ended_because IS NULL
  JOIN members m ON m.id = l.member_id AND m.ended_at IS NULL AND m.degree >= a.min_degree
  WHERE a.item_id = ?`;

async function push(app) {
  const { pushModule } = app.settings;
  const send = pushModule && (await import(pathToFileURL(pushModule))).default;

  const selectRecipients = app.database.prepare(RECIPIENTS);
  const replaceAddress = app.database.prepare('REPLACE INTO push_addresses VALUES (?, ?, ?)');
  const deleteAddress = app.database.prepare('DELETE FROM push_addresses WHERE licence_id = ?');
  const underWay = new Set();

  async function sendToAll(route) {
    const sends = selectRecipients.all(route.itemId).map(async (to) => send({ ...to, route }));
    const failures = (await Promise.allSettled(sends)).filter(
      ({ status }) => status === 'rejected',
    );
    if (failures.length > 0) {
      throw new Error(`${failures.length} of ${sends.length} failed`, {
        cause: failures[0].reason,
      });
    }
  }

  // The command closes as soon as it has published.
  app.addHook('onClose', () => Promise.all(underWay));

  app.decorate('push', {
    subscribe: (caller, address) =>
      app.sessions.writeAs(caller, () =>
        replaceAddress.run(caller.licenceId, caller.lodgeId, address),
      ),

    unsubscribe: (caller) =>
      app.sessions.writeAs(caller, () => deleteAddress.run(caller.licenceId)),

    /** Call inside the write that announces the item. Nothing waits for the pushes. */
    sendAfterCommit(route) {
      if (!send) return;
      const sending = nextTurn(route)
        .then(sendToAll)
        .catch((err) => app.log.warn({ err }, 'Pushes were not sent'))
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    },
  });
}

export default fastifyPlugin(push, { name: 'push' });
