import { auditEntry, auditQuery } from '#server/plugins/app/audit/schemas';
import { listOf } from '#server/schemas';

export default async function auditRoutes(app) {
  app.get(
    '/admin/api/log',
    {
      schema: {
        summary: 'List who did what, newest first, 100 entries at a time',
        querystring: auditQuery,
        response: { 200: listOf(auditEntry) },
      },
    },
    async (request) => app.audit.list(request.actor, request.query),
  );
}
