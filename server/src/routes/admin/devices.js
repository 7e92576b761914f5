import { lodgeDevice } from '#server/plugins/app/licences/schemas';
import { idParams, listOf } from '#server/schemas';

export default async function deviceRoutes(app) {
  app.get(
    '/admin/api/devices',
    { schema: { summary: 'List the lodge’s devices', response: { 200: listOf(lodgeDevice) } } },
    async ({ actor }) => app.licences.list(actor),
  );

  app.post(
    '/admin/api/devices/:id/revoke',
    {
      schema: {
        summary: 'Revoke a device, which wipes itself when it next calls',
        params: idParams,
        response: { 200: lodgeDevice },
      },
    },
    ({ actor, params }) => app.licences.revoke(actor, params.id),
  );
}
