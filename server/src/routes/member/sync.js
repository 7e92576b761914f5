import { anyText, fields, text } from '#server/schemas';

export default async function syncRoutes(app) {
  const collections = app.sync.collections.map(({ name, schema }) => [name, schema]);

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Get each collection that has changed, filtered by my degree',
        querystring: fields({}, { since: text(512, 0) }),
        response: { 200: fields({ tag: anyText }, Object.fromEntries(collections)) },
      },
    },
    (request, reply) =>
      reply
        .type('application/json; charset=utf-8')
        .send(app.sync.changesSince(request.caller, request.query.since)),
  );
}
