import { addPage } from '#server/pages/forms';

const EVENTS_SHOWN = 3;

export default async function overviewPage(app) {
  addPage(app, '/admin', { summary: 'Show what needs doing' }, ({ actor }, reply) =>
    reply.page('overview', {
      members: app.members.list(actor).filter(({ endedAt }) => !endedAt),
      uninvited: app.invitations.invitees(actor).length,
      unanswered: app.feedback.list(actor).filter(({ status }) => status === 'sent').length,
      events: app.events.list(actor, { when: 'upcoming', first: EVENTS_SHOWN }),
    }),
  );

  for (const path of ['/', '/admin/']) {
    addPage(app, path, { summary: 'Go to the first page' }, (request, reply) =>
      reply.redirect('/admin'),
    );
  }
}
