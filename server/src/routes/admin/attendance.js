import { attendance } from '#server/plugins/app/attendance/schemas';
import { replyForMember, rsvp } from '#server/plugins/app/rsvps/schemas';
import { anyText, fields, id, idParams } from '#server/schemas';

export default async function attendanceRoutes(app) {
  app.put(
    '/admin/api/events/:id/rsvps/:memberId',
    {
      schema: {
        summary: 'Answer for a member, after the deadline too',
        params: fields({ id, memberId: id }),
        body: replyForMember,
        response: { 200: rsvp },
      },
    },
    ({ actor, params, body }) => app.rsvps.answerFor(actor, params.id, params.memberId, body),
  );

  app.get(
    '/admin/api/events/:id/attendance',
    {
      schema: {
        summary: 'Get who is coming, with guests, dietary needs and totals',
        params: idParams,
        response: { 200: attendance },
      },
    },
    async ({ actor, params }) => app.attendance.of(actor, params.id),
  );

  app.get(
    '/admin/api/events/:id/attendance.csv',
    {
      schema: {
        summary: 'Get the attendance list for a spreadsheet',
        params: idParams,
        response: { 200: { content: { 'text/csv': { schema: anyText } } } },
      },
    },
    async ({ actor, params }, reply) => {
      const { fileName, text } = app.attendance.csv(actor, params.id);
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${fileName}"`);
      return text;
    },
  );
}
