import { DAY, HOUR, MINUTE, toWireTime } from '#protocol/time';

const [FIRST_WAKING_HOUR, LAST_WAKING_HOUR, EVENING] = [8, 20, 19];

// These show on a locked screen, so they name no lodge, event, place or person.
const KINDS = {
  unanswered: {
    title: 'An invitation closes soon',
    body: 'You have not replied yet. Tap to answer.',
    before: 'rsvpDeadline',
    leads: [DAY, 3 * HOUR],
    isWanted: (reply) => !reply || reply.status === 'none',
  },
  unsent: {
    title: 'Your reply has not been sent',
    body: 'Replies close soon. Open the app where you have signal.',
    before: 'rsvpDeadline',
    leads: [DAY, 3 * HOUR, 30 * MINUTE],
    isWanted: (reply) => reply?.pendingSync,
  },
  attending: {
    title: 'You have an event coming up',
    body: 'Tap for the time and place.',
    before: 'startAt',
    leads: [DAY, 3 * HOUR],
    isWanted: (reply) => reply?.status === 'attending',
  },
};

/** A moment in the night moves back to the evening before. */
function inWakingHours(at) {
  const moment = new Date(at);
  const hour = moment.getHours();
  if (hour >= FIRST_WAKING_HOUR && hour <= LAST_WAKING_HOUR) return at;
  if (hour < FIRST_WAKING_HOUR) moment.setDate(moment.getDate() - 1);
  return moment.setHours(EVENING, 0, 0, 0);
}

/** Each reminder that a lodge's events call for. `at` is by the phone's clock, which rings it. */
export function remindersFor(events, replies, { lodgeNow, phoneNow }) {
  const phoneAhead = Math.round((phoneNow - lodgeNow) / MINUTE) * MINUTE;
  const wireNow = toWireTime(lodgeNow);

  const remindersOf = (event) =>
    Object.entries(KINDS).flatMap(([kind, { title, body, before, leads, isWanted }]) => {
      if (!isWanted(replies.get(event.id))) return [];
      const ringAt = (lead) => inWakingHours(Date.parse(event[before]) + phoneAhead - lead);
      const lead = leads.find((each) => ringAt(each) > phoneNow);
      return lead ? [{ kind, eventId: event.id, at: ringAt(lead), title, body }] : [];
    });

  return events.filter((event) => !event.cancelled && event.endAt > wireNow).flatMap(remindersOf);
}
