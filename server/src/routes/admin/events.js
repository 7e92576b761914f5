import { eventWithTotals } from '#server/plugins/app/attendance/schemas';
import {
  event,
  eventCancellation,
  eventEdit,
  eventQuery,
  newEvent,
} from '#server/plugins/app/events/schemas';
import { idParams, listOf, orNull } from '#server/schemas';

const aboutOne = (summary, more) => ({
  schema: { summary, params: idParams, response: { 200: event }, ...more },
});

export default async function eventRoutes(app) {
  app.get(
    '/admin/api/events',
    {
      schema: {
        summary: 'List the events, each with its totals',
        querystring: eventQuery,
        response: { 200: listOf(eventWithTotals) },
      },
    },
    async ({ actor, query }) => app.events.list(actor, query),
  );

  app.post(
    '/admin/api/events',
    { schema: { summary: 'Publish an event', body: newEvent, response: { 201: event } } },
    async ({ actor, body }, reply) => reply.code(201).send(await app.events.publish(actor, body)),
  );

  app.get('/admin/api/events/:id', aboutOne('Get an event'), async ({ actor, params }) =>
    app.events.get(actor, params.id),
  );

  app.patch(
    '/admin/api/events/:id',
    aboutOne('Change an event; members are told what changed', { body: eventEdit }),
    ({ actor, params, body }) => app.events.edit(actor, params.id, body),
  );

  app.post(
    '/admin/api/events/:id/cancel',
    aboutOne('Cancel an event', { body: orNull(eventCancellation) }),
    ({ actor, params, body }) => app.events.cancel(actor, params.id, body),
  );
}
