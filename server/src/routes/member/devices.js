import { ownDevice } from '#server/plugins/app/licences/schemas';
import { confirmation, signedOut } from '#server/plugins/app/passwords/schemas';
import { idParams, listOf, noContent } from '#server/schemas';

export default async function ownDeviceRoutes(app) {
  app.get(
    '/devices',
    {
      schema: { summary: 'List my devices, this one first', response: { 200: listOf(ownDevice) } },
    },
    async ({ caller }) => app.ownDevices.list(caller),
  );

  app.post(
    '/devices/sign-out-others',
    {
      schema: {
        summary: 'Sign out all my other devices',
        body: confirmation,
        response: { 200: signedOut },
      },
    },
    ({ caller, body }) => app.ownDevices.signOutOthers(caller, body),
  );

  app.post(
    '/devices/:id/sign-out',
    {
      schema: {
        summary: 'Sign out one of my devices',
        params: idParams,
        body: confirmation,
        response: { 200: signedOut },
      },
    },
    ({ caller, params, body }) => app.ownDevices.signOut(caller, params.id, body),
  );

  app.post(
    '/devices/:id/remove',
    {
      schema: {
        summary: 'Revoke one of my devices, which wipes itself when it next calls',
        params: idParams,
        body: confirmation,
        response: { 204: noContent },
      },
    },
    async ({ caller, params, body }, reply) => {
      await app.ownDevices.remove(caller, params.id, body);
      return reply.code(204).send();
    },
  );
}
