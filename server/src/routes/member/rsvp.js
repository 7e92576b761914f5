import { replyOperation, rsvp } from '#server/plugins/app/rsvps/schemas';
import { idParams } from '#server/schemas';

export default async function rsvpRoutes(app) {
  app.put(
    '/events/:id/rsvp',
    {
      schema: {
        summary: 'Replace my reply to an event; a repeated operation gets its first answer',
        params: idParams,
        body: replyOperation,
        response: { 200: rsvp },
      },
    },
    async (request, reply) => {
      const json = await app.rsvps.change(request.caller, request.params.id, request.body);
      reply.type('application/json; charset=utf-8');
      return json;
    },
  );
}
