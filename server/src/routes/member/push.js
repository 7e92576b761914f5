import { fields, noContent, text } from '#server/schemas';

export default async function pushRoutes(app) {
  app.put(
    '/push',
    {
      schema: {
        summary: 'Have this lodge’s pushes sent to this device, at its channel’s address',
        body: fields({ address: text(2048) }),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await app.push.subscribe(request.caller, request.body.address);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/push',
    {
      schema: { summary: 'Stop this lodge’s pushes to this device', response: { 204: noContent } },
    },
    async (request, reply) => {
      await app.push.unsubscribe(request.caller);
      return reply.code(204).send();
    },
  );
}
