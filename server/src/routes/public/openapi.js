export default async function openapiRoutes(app) {
  let document;

  app.get(
    '/openapi.json',
    {
      schema: {
        summary: 'Get this API’s OpenAPI document',
        response: { 200: { type: 'object', additionalProperties: true } },
      },
    },
    (request, reply) => {
      document ??= JSON.stringify(app.swagger());
      return reply.type('application/json; charset=utf-8').send(document);
    },
  );
}
