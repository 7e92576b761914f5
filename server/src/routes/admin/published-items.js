import { DOCUMENT_KINDS } from '#server/plugins/app/documents/kinds';
import { notice, noticeChanges, noticeDetails } from '#server/plugins/app/notices/schemas';
import { idParams, listOf, noContent } from '#server/schemas';

const KINDS = [
  ...DOCUMENT_KINDS,
  { itemType: 'notice', collection: 'notices', schemas: { item: notice, changes: noticeChanges } },
];

export default async function publishedItemRoutes(app) {
  app.post(
    '/admin/api/notices',
    { schema: { summary: 'Publish a notice', body: noticeDetails, response: { 201: notice } } },
    (request, reply) => {
      reply.code(201);
      return app.notices.publish(request.actor, request.body);
    },
  );

  for (const { itemType, collection, schemas } of KINDS) {
    app.get(
      `/admin/api/${collection}`,
      {
        schema: {
          summary: `List the ${collection}, newest first`,
          response: { 200: listOf(schemas.item) },
        },
      },
      async (request) => app[collection].list(request.actor),
    );

    app.patch(
      `/admin/api/${collection}/:id`,
      {
        schema: {
          summary: `Edit a ${itemType}’s details`,
          params: idParams,
          body: schemas.changes,
          response: { 200: schemas.item },
        },
      },
      (request) => app[collection].update(request.actor, request.params.id, request.body),
    );

    app.delete(
      `/admin/api/${collection}/:id`,
      {
        schema: {
          summary: `Withdraw a ${itemType}; phones drop it at their next sync`,
          params: idParams,
          response: { 204: noContent },
        },
      },
      async (request, reply) => {
        await app[collection].withdraw(request.actor, request.params.id);
        return reply.code(204).send();
      },
    );
  }
}
