import { CONTENT_KEY_HEADER } from '#protocol/content-keys';
import { DOCUMENT_KINDS } from '#server/plugins/app/documents/kinds';
import { blobQuery } from '#server/plugins/app/documents/schemas';
import { idParams } from '#server/schemas';

const BLOB_TYPE = 'application/octet-stream';

const ciphertext = (description) => ({
  description,
  content: { [BLOB_TYPE]: { schema: { type: 'string', format: 'binary' } } },
});

export default async function blobRoutes(app) {
  for (const { itemType, collection } of DOCUMENT_KINDS) {
    app.get(
      `/${collection}/:id/blob`,
      {
        schema: {
          summary: `Download a ${itemType} as an age file, whole or one Range at a time`,
          description: `The reply with the last byte has the key, wrapped for this device, in ${CONTENT_KEY_HEADER}.`,
          params: idParams,
          querystring: blobQuery,
          response: { 200: ciphertext('The whole file'), 206: ciphertext('The range') },
        },
      },
      async ({ caller, params, query, headers: { range } }, reply) => {
        const part = await app[collection].deliver(caller, params.id, { ...query, range });
        const { start, end, sizeBytes, wrappedKey, bytes } = part;
        if (wrappedKey) reply.header(CONTENT_KEY_HEADER, wrappedKey);
        if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
        return reply
          .headers({ 'accept-ranges': 'bytes', 'content-length': end - start + 1 })
          .type(BLOB_TYPE)
          .send(bytes);
      },
    );
  }
}
