import { MAX_DOCUMENT_BYTES, MEGABYTE } from '#protocol/content';
import { Problem } from '#protocol/problem';
import { DOCUMENT_KINDS } from '#server/plugins/app/documents/kinds';
import { refusePastLimit } from '#server/plugins/app/documents/upload';
import { idParams } from '#server/schemas';

async function withBody({ raw, headers }, work) {
  try {
    refusePastLimit(Number(headers['content-length']));
    if (headers['content-type']?.startsWith('multipart/')) {
      throw new Problem('unsupported-type', { detail: 'Send the file itself, not a form.' });
    }
    return await work(raw);
  } catch (error) {
    if (error === raw.errored) throw new Problem('bad-request', { detail: 'The upload was cut.' });
    // Many clients read no reply until they have sent the whole body, so the rest is thrown away.
    raw.resume();
    throw error;
  }
}

export default async function documentUploadRoutes(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, body, leaveUnread) => leaveUnread());

  for (const { itemType, collection, takesMarkdown, schemas } of DOCUMENT_KINDS) {
    const formats = takesMarkdown ? 'PDF or UTF-8 Markdown' : 'PDF';
    const description = `The body is the ${formats} itself, up to ${MAX_DOCUMENT_BYTES / MEGABYTE} MB.`;

    app.post(
      `/admin/api/${collection}`,
      {
        schema: {
          summary: `Publish a ${itemType}`,
          description,
          querystring: schemas.details,
          response: { 201: schemas.item },
        },
      },
      (request, reply) => {
        reply.code(201);
        return withBody(request, (body) =>
          app[collection].publish(request.actor, request.query, body),
        );
      },
    );

    app.put(
      `/admin/api/${collection}/:id/blob`,
      {
        schema: {
          summary: `Replace a ${itemType} with its next version`,
          description,
          params: idParams,
          response: { 200: schemas.item },
        },
      },
      (request) =>
        withBody(request, (body) =>
          app[collection].replace(request.actor, request.params.id, body),
        ),
    );
  }
}
