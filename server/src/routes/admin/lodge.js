import { lodgeChanges, lodgeDetails } from '#server/plugins/app/lodges/schemas';

const response = { 200: lodgeDetails };

export default async function lodgeRoutes(app) {
  app.get(
    '/admin/api/lodge',
    { schema: { summary: 'Get the lodge’s details', response } },
    async ({ actor }) => app.lodges.get(actor),
  );

  app.patch(
    '/admin/api/lodge',
    {
      schema: {
        summary: 'Change the lodge’s name, time zone, colours or contact',
        body: lodgeChanges,
        response,
      },
    },
    ({ actor, body }) => app.lodges.update(actor, body),
  );

  app.post(
    '/admin/api/lodge/suspend',
    { schema: { summary: 'Shut members out for now, wiping nothing', response } },
    ({ actor }) => app.lodges.suspend(actor),
  );

  app.post(
    '/admin/api/lodge/resume',
    { schema: { summary: 'Let members in again', response } },
    ({ actor }) => app.lodges.resume(actor),
  );
}
