import { DateTime } from 'luxon';

const ANSWERED_WITHIN_DAYS = 70;

// Dealt round the roll from a different place for each event. null is a member yet to answer.
const REPLIES = [
  { status: 'attending' },
  { status: 'attending', guests: [{ name: 'Robert Haldane' }] },
  null,
  { status: 'attending', dietaryNeeds: 'Vegetarian' },
  { status: 'declined' },
  { status: 'attending' },
  { status: 'attending', dining: false },
  null,
  {
    status: 'attending',
    guests: [{ name: 'Émile Fournier', dietaryNeeds: 'No shellfish' }, { name: 'John Reeve' }],
  },
  { status: 'attending' },
  { status: 'declined' },
  { status: 'attending', dietaryNeeds: 'Gluten free' },
  null,
  { status: 'attending' },
  { status: 'attending', guests: [{ name: 'Simon Achebe' }] },
  { status: 'attending' },
  null,
  { status: 'declined' },
  { status: 'attending' },
];

function timesOf({ inDays, from, to, closesDaysBefore }, zone) {
  const date = (days) => DateTime.now().setZone(zone).plus({ days }).toISODate();
  return {
    startAt: `${date(inDays)}T${from}`,
    endAt: `${date(inDays)}T${to}`,
    rsvpDeadline: date(inDays - closesDaysBefore),
  };
}

function addReplies(admin, event, roll, firstReply) {
  const invited = roll.filter(({ degree }) => degree >= event.minDegree);
  const answering = invited.map((member, place) => {
    const reply = REPLIES[(firstReply + place) % REPLIES.length];
    const guests = reply?.guests?.slice(0, event.guestAllowance);
    return (
      reply &&
      admin('PUT', `/admin/api/events/${event.id}/rsvps/${member.id}`, { ...reply, guests })
    );
  });
  return Promise.all(answering);
}

/** Publishes a sample lodge's year, with replies from `roll`. Gives the events by their keys. */
export async function addSampleEvents(admin, sample, { roll, summonsFileId }) {
  const events = {};
  for (const [place, [key, plan]] of Object.entries(sample.events).entries()) {
    const { when, hasSummons, later, cancelled, ...details } = plan;
    events[key] = await admin('POST', '/admin/api/events', {
      ...details,
      ...timesOf(when, sample.details.timeZone),
      ...(hasSummons && { summonsFileId }),
    });
    const path = `/admin/api/events/${events[key].id}`;
    if (when.inDays < ANSWERED_WITHIN_DAYS) await addReplies(admin, events[key], roll, place);
    if (later) events[key] = await admin('PATCH', path, later);
    if (cancelled) events[key] = await admin('POST', `${path}/cancel`, { reason: cancelled });
  }
  return events;
}
