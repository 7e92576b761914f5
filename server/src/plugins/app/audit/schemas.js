import { anyText, count, fields, instant } from '#server/schemas';

export const auditQuery = fields({}, { before: { ...count, maximum: Number.MAX_SAFE_INTEGER } });

export const auditEntry = fields({ id: count, at: instant, actorName: anyText, summary: anyText });
