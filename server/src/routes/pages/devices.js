import { Problem } from '#protocol/problem';
import { addForm, addPage } from '#server/pages/forms';

export default async function devicePages(app) {
  addPage(app, '/admin/devices', { summary: 'List the devices' }, ({ actor }, reply) =>
    reply.page('devices', { devices: app.licences.list(actor) }),
  );

  addForm(app, '/admin/devices/:id/revoke', {
    summary: 'Revoke a device',
    describe({ actor, params }) {
      const device = app.licences.list(actor).find(({ id }) => id === params.id);
      if (!device) throw new Problem('not-found');
      return {
        title: `Revoke “${device.deviceName}”?`,
        back: { href: '/admin/devices', label: 'Devices' },
        explanation:
          'It is refused at once, and wipes this lodge’s data when it next connects. ' +
          `${device.memberName} stays a member, and can sign in again with his password and a code.`,
        button: 'Revoke the device',
        danger: true,
      };
    },
    async submit(input, { actor, params }) {
      await app.licences.revoke(actor, params.id);
      return { outcome: 'The device is revoked.' };
    },
  });
}
