const replaced = (what) => (was) => (was ? `${what} changed from ${was}` : `${what} added`);

const WORDING = {
  startAt: (was, event, times) => `Moved from ${times.dateTime(was)}`,
  endAt: (was, { endAt }) => `Now ends ${endAt > was ? 'later' : 'earlier'}`,
  rsvpDeadline: (was, { rsvpDeadline }) =>
    `RSVP now closes ${rsvpDeadline > was ? 'later' : 'sooner'}`,
  location: replaced('Place'),
  guestAllowance: (was, { guestAllowance }) =>
    `Guest allowance ${guestAllowance > was ? 'raised' : 'lowered'} from ${was} to ${guestAllowance}`,
  hasMeal: (was) => (was ? 'There is no longer a meal' : 'There is now a meal'),
  diningCost: replaced('Dining cost'),
  dress: replaced('Dress'),
  title: (was) => `Renamed from “${was}”`,
  type: () => 'Type of event changed',
  description: () => 'Description updated',
};

const MOVE_WITH_START = ['endAt', 'rsvpDeadline'];

/** A sentence for each thing that the lodge has changed since `seenAt`. */
export function changesInWords(event, seenAt, times) {
  if (event.cancelled) return [];
  const unseen = event.changes.filter(({ field, at }) => field in WORDING && at > (seenAt ?? ''));
  const hasMoved = unseen.some(({ field }) => field === 'startAt');
  return unseen
    .filter(({ field }) => !(hasMoved && MOVE_WITH_START.includes(field)))
    .map(({ field, was }) => WORDING[field](was, event, times));
}
