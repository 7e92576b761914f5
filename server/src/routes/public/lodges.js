import { INSTALL_HEADER } from '#protocol/headers';
import { CREST_TYPES } from '#server/plugins/app/lodges/crests';
import { lodgeEntry, lodgeNumber } from '#server/plugins/app/lodges/schemas';
import { fields, id, idParams } from '#server/schemas';

const picture = {
  description: 'The picture',
  content: Object.fromEntries(
    CREST_TYPES.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]),
  ),
};

export default async function lodgeRoutes(app) {
  app.get(
    '/lodges/lookup',
    {
      // The install comes first, so that one phone's refused tries cost its neighbours nothing.
      onRequest: [app.rateLimits.lookupsOfInstall, app.rateLimits.lookupsOfAddress],
      schema: {
        summary: 'Find a lodge by its number',
        headers: { type: 'object', properties: { [INSTALL_HEADER]: id } },
        querystring: fields({ number: lodgeNumber }),
        response: { 200: lodgeEntry },
      },
    },
    async (request) => app.lodges.lookUp(request.query.number),
  );

  app.get(
    '/crests/:id',
    { schema: { summary: 'Get a lodge’s crest', params: idParams, response: { 200: picture } } },
    async (request, reply) => {
      const { mimeType, image } = app.lodges.crest(request.params.id);
      return reply
        .type(mimeType)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('x-content-type-options', 'nosniff')
        .send(image);
    },
  );
}
