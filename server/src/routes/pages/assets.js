import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { fields } from '#server/schemas';

const FOLDERS = {
  '/admin/assets': path.join(import.meta.dirname, '../../pages/assets'),
  '/admin/assets/fonts': path.dirname(fileURLToPath(import.meta.resolve('@fontsource/poppins'))),
};

const params = fields({
  '*': { type: 'string', pattern: '^(files/)?[a-z0-9-]+\\.(css|js|png|woff2?)$' },
});

export default async function assetRoutes(app) {
  await app.register(fastifyStatic, { serve: false, maxAge: '1h' });

  for (const [prefix, folder] of Object.entries(FOLDERS)) {
    app.get(
      `${prefix}/*`,
      {
        schema: { summary: 'Get a style sheet, font or picture of the pages', params },
        config: { signedOut: true },
      },
      (request, reply) => reply.sendFile(request.params['*'], folder),
    );
  }
}
