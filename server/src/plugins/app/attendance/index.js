import fastifyPlugin from 'fastify-plugin';
import { attendanceCsv } from './csv.js';
import { rollOf, tally } from './tally.js';

async function attendance(app) {
  const selectMembers = app.database.prepare(`
    SELECT id AS memberId, display_name AS displayName, degree, ended_at AS endedAt
    FROM members WHERE lodge_id = ?`);

  function tallierFor(actor) {
    const roll = rollOf(selectMembers.all(actor.lodgeId));
    return (event) => tally(event, roll, app.rsvps.to(event.id));
  }

  function of(actor, eventId) {
    const event = app.events.get(actor, eventId);
    return { event, ...tallierFor(actor)(event) };
  }

  app.decorate('attendance', {
    of,
    csv: (actor, eventId) =>
      attendanceCsv(of(actor, eventId), app.lodges.byId(actor.lodgeId).timeZone),

    withTotals(actor, events) {
      const tallyOf = tallierFor(actor);
      return events.map((event) => ({ ...event, totals: tallyOf(event).totals }));
    },
  });
}

export default fastifyPlugin(attendance, { name: 'attendance' });
