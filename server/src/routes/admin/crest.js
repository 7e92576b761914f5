import { CREST_TYPES, crestTooLarge, MAX_CREST_BYTES } from '#server/plugins/app/lodges/crests';
import { lodgeDetails } from '#server/plugins/app/lodges/schemas';

const response = { 200: lodgeDetails };

export default async function crestRoutes(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  app.put(
    '/admin/api/lodge/crest',
    {
      bodyLimit: MAX_CREST_BYTES,
      errorHandler(error) {
        throw error.statusCode === 413 ? crestTooLarge() : error;
      },
      schema: {
        summary: 'Set the crest; the body is a PNG, JPEG or WebP picture of up to 1 MB',
        consumes: CREST_TYPES,
        response,
      },
    },
    ({ actor, body = Buffer.alloc(0) }) => app.lodges.setCrest(actor, body),
  );

  app.delete(
    '/admin/api/lodge/crest',
    { schema: { summary: 'Remove the crest', response } },
    ({ actor }) => app.lodges.setCrest(actor, null),
  );
}
