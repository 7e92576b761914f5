import { anyText, fields, text } from '#server/schemas';

// Straight to the socket, because joining the cached lists would copy them all for each member.
function sendJsonParts(reply, parts) {
  const length = parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0);
  reply.type('application/json; charset=utf-8').header('content-length', length).hijack();
  reply.raw.writeHead(200, reply.getHeaders());
  for (const part of parts) reply.raw.write(part);
  reply.raw.end();
}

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
    ({ caller, query }, reply) => sendJsonParts(reply, app.sync.changesSince(caller, query.since)),
  );
}
