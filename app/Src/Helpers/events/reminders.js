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

const byMoment = (a, b) => Number(a.moment > b.moment) - Number(a.moment < b.moment);

/** The `most` soonest reminders for a lodge's events. `at` is by the phone's clock, which rings it. */
export function remindersFor(events, replies, { lodgeNow, phoneNow }, most) {
  const phoneAhead = Math.round((phoneNow - lodgeNow) / MINUTE) * MINUTE;
  const wireNow = toWireTime(lodgeNow);

  const momentsOf = ([kind, { before, isWanted }]) =>
    events
      .filter(
        (event) => !event.cancelled && event[before] > wireNow && isWanted(replies.get(event.id)),
      )
      .map((event) => ({ kind, eventId: event.id, moment: event[before] }));

  function reminderOf({ kind, eventId, moment }) {
    const { title, body, leads } = KINDS[kind];
    const at = leads
      .map((lead) => inWakingHours(Date.parse(moment) + phoneAhead - lead))
      .find((ringAt) => ringAt > phoneNow);
    return at ? [{ kind, eventId, at, title, body }] : [];
  }

  return Object.entries(KINDS).flatMap(momentsOf).sort(byMoment).slice(0, most).flatMap(reminderOf);
}
