import { addPage } from '#server/pages/forms';
import { AUDIT_PAGE_SIZE } from '#server/plugins/app/audit/index';
import { auditQuery } from '#server/plugins/app/audit/schemas';

export default async function logPage(app) {
  addPage(
    app,
    '/admin/log',
    { summary: 'Show who did what', query: auditQuery },
    (request, reply) => {
      const entries = app.audit.list(request.actor, request.query);
      return reply.page('log', { entries, hasOlder: entries.length === AUDIT_PAGE_SIZE });
    },
  );
}
