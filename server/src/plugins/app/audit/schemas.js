import { anyText, count, fields, instant } from '#server/schemas';

export const auditQuery = fields({}, { before: count });

export const auditEntry = fields({ id: count, at: instant, actorName: anyText, summary: anyText });
