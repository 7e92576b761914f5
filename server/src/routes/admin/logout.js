import { bearerToken } from '#server/access';
import { noContent } from '#server/schemas';

export default async function logoutRoutes(app) {
  app.post(
    '/admin/api/logout',
    { schema: { summary: 'End this admin session', response: { 204: noContent } } },
    async (request, reply) => {
      await app.adminSessions.signOut(bearerToken(request));
      return reply.code(204).send();
    },
  );
}
