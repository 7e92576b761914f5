import fastifyPlugin from 'fastify-plugin';
import { deviceLists } from './devices.js';
import { licenceIssuing } from './issuing.js';
import { ownDevices } from './own-devices.js';

async function licences(app) {
  const devices = deviceLists(app);
  const markRevoked = app.database.prepare(
    'UPDATE licences SET revoked_at = ?, sealed_vault_key = NULL WHERE id = ?',
  );
  const markWiped = app.database.prepare(`
    UPDATE licences SET wiped_at = @now, last_seen_at = @now
    WHERE id = @licenceId AND wiped_at IS NULL`);

  /** Returns false if the licence was revoked already. */
  function withdraw({ id: licenceId, memberId, revokedAt }, activityKind) {
    if (revokedAt) return false;
    markRevoked.run(Date.now(), licenceId);
    app.sessions.end({ memberId, licenceId }, 'signed-out');
    app.activity.record(memberId, activityKind, licenceId);
    return true;
  }

  app.decorate('ownDevices', ownDevices(app, devices, withdraw));

  app.decorate('licences', {
    ...licenceIssuing(app),
    deviceNameOf: devices.nameOf,
    list: (actor) => devices.ofLodge(actor.lodgeId),

    revoke: (actor, licenceId) =>
      app.write(() => {
        const device = devices.getOfLodge(actor.lodgeId, licenceId);
        if (withdraw(device, 'device-revoked')) {
          app.audit.record(
            actor,
            `Revoked “${device.deviceName}”, a device of ${device.memberName}`,
          );
        }
        return devices.getOfLodge(actor.lodgeId, licenceId);
      }),

    revokeAllOf(memberId) {
      for (const device of devices.ofMember(memberId)) withdraw(device, 'device-revoked');
    },

    /** The phone holds nothing of the lodge any more, whether by its owner's choice or by a wipe. */
    surrender: ({ memberId, licenceId }) =>
      app.write(() => {
        withdraw(devices.getOfMember(memberId, licenceId), 'device-removed');
        markWiped.run({ licenceId, now: Date.now() });
      }),
  });
}

export default fastifyPlugin(licences, { name: 'licences' });
