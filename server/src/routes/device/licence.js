import { newRoutes, routeCursor } from '#server/plugins/app/announcements/schemas';
import { fields, noContent } from '#server/schemas';

export default async function licenceRoutes(app) {
  app.get(
    '/licence/status',
    {
      schema: {
        summary: 'Learn whether this device is still signed in, and which items are new',
        querystring: fields({}, { after: routeCursor }),
        response: { 200: newRoutes },
      },
    },
    async ({ caller, query }) => {
      app.sessions.assertLive(caller);
      return app.announcements.since(caller, query.after);
    },
  );

  async function surrender({ caller }, reply) {
    await app.licences.surrender(caller);
    return reply.code(204).send();
  }

  app.post(
    '/licence/wiped',
    {
      config: { evenIfRevoked: true },
      schema: {
        summary: 'Confirm that this device has wiped the lodge',
        response: { 204: noContent },
      },
    },
    surrender,
  );

  app.delete(
    '/licence',
    { schema: { summary: 'Give up this device’s licence', response: { 204: noContent } } },
    surrender,
  );
}
