import { EVENT_TYPES } from '#protocol/events';
import { NO_REPLY } from '#protocol/rsvp';
import { addForm, addPage } from '#server/pages/forms';
import { linkToEvent } from '#server/pages/links';
import { ATTENDANCE_GROUPS } from '#server/plugins/app/attendance/tally';
import { replyForMember } from '#server/plugins/app/rsvps/schemas';

const STATUSES = { attending: 'Attending', declined: 'Apologies', none: 'No reply' };
const GUEST_FIELD = /^guests\.(\d+)\.(\w+)$/;

const mealFields = (prefix) => [
  { name: `${prefix}dietaryNeeds`, label: 'Dietary needs', optional: true, half: true },
  { name: `${prefix}dining`, label: 'Dining', type: 'checkbox' },
];

function replyForm({ hasMeal, guestAllowance }, { guests, ...reply }) {
  const fields = [
    { name: 'status', label: 'His answer', type: 'radio', options: Object.entries(STATUSES) },
    ...(hasMeal ? mealFields('') : []),
  ];
  const values = { ...reply, dining: reply.dining || reply.status !== 'attending' };
  for (let place = 0; place < Math.max(guestAllowance, guests.length); place += 1) {
    const prefix = `guests.${place}.`;
    fields.push(
      { heading: `Guest ${place + 1}` },
      { name: `${prefix}name`, label: 'Guest’s name', optional: true, half: true },
      ...(hasMeal ? mealFields(prefix) : []),
    );
    for (const [name, value] of Object.entries(guests[place] ?? { dining: true })) {
      values[prefix + name] = value;
    }
  }
  return { fields, values };
}

/** Lays the form over what was saved, so that a guest keeps his id. Empty places are still there. */
function replyOf(input, saved) {
  const reply = { guests: saved.guests.map((guest) => ({ ...guest })) };
  for (const [field, value = ''] of Object.entries(input)) {
    const [, place, name = field] = GUEST_FIELD.exec(field) ?? [];
    const owner = place ? (reply.guests[place] ??= {}) : reply;
    owner[name] = value;
  }
  return reply;
}

export default async function attendancePages(app) {
  const savedReply = ({ id, memberId }) =>
    app.rsvps.to(id).find((reply) => reply.memberId === memberId) ?? NO_REPLY;

  const showing = { summary: 'Show an event and who is coming' };
  addPage(app, '/admin/events/:id', showing, ({ actor, params }, reply) => {
    const attendance = app.attendance.of(actor, params.id);
    return reply.page('event', {
      attendance,
      groups: ATTENDANCE_GROUPS,
      typeName: EVENT_TYPES[attendance.event.type],
      back: { href: '/admin/events', label: 'Events' },
    });
  });

  const download = { summary: 'Download the attendance list' };
  addPage(app, '/admin/events/:id/attendance.csv', download, ({ actor, params }, reply) => {
    const { fileName, text } = app.attendance.csv(actor, params.id);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(text);
  });

  addForm(app, '/admin/events/:id/replies/:memberId', {
    summary: 'Answer for a member',
    describe({ actor, params }) {
      const event = app.events.get(actor, params.id);
      return {
        title: `Answer for ${app.members.get(actor, params.memberId).displayName}`,
        intro: 'You can do this after the deadline too. He sees the answer in his app.',
        back: linkToEvent(event),
        ...replyForm(event, savedReply(params)),
        button: 'Save his answer',
      };
    },
    async submit(input, { actor, params }) {
      const { guests: places, ...own } = replyOf(input, savedReply(params));
      const guests = places.filter(({ name }) => name);
      try {
        const reply = app.checkInput(replyForMember, { ...own, guests });
        await app.rsvps.answerFor(actor, params.id, params.memberId, reply);
      } catch (error) {
        // A refusal counts the guests who have names, and the form counts its places.
        const toPlace = (_, index, name) => `guests.${places.indexOf(guests[index])}.${name}`;
        for (const fault of error.facts?.errors ?? []) {
          fault.field = fault.field.replace(GUEST_FIELD, toPlace);
        }
        throw error;
      }
      return { outcome: 'His answer is saved.' };
    },
  });
}
