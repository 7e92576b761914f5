import { counted } from '#protocol/counted';
import { EVENT_TYPES } from '#protocol/events';
import { allowanceInWords, deadlinePassed } from '#protocol/rsvp';
import { closesSoon, hasEnded, takesReplies } from './phases';

export const NOT_SENT = 'Not sent yet';
export const SAVED = 'Saved. The lodge has your reply';

export const typeInWords = ({ type }) => EVENT_TYPES[type] ?? EVENT_TYPES.other;

const namesOf = (guests) => guests.map(({ name }) => name).join(', ');

export const guestsInWords = (guests) =>
  `${guests.length > 1 ? 'guests' : 'guest'} (${namesOf(guests)})`;

export const withGuests = ({ guests }) =>
  guests.length > 0 ? ` with ${counted(guests.length, 'guest')}` : '';

/** Where he stands with an event, as `{ text, tone, icon }`. */
export function standingOf(event, reply, now) {
  if (event.cancelled) return { text: 'Cancelled', tone: 'error', icon: 'close-circle' };
  if (reply.status === 'attending') {
    const text = (hasEnded(event, now) ? 'Booked' : 'Attending') + withGuests(reply);
    return { text, tone: 'success', icon: 'checkmark-circle' };
  }
  if (reply.status === 'declined')
    return { text: 'Apologies', tone: 'neutral', icon: 'remove-circle' };
  return takesReplies(event, now)
    ? { text: 'Reply needed', tone: 'primary', icon: 'mail-unread' }
    : { text: 'No reply', tone: 'neutral', icon: 'ellipse-outline' };
}

/** Attend books his dinner too, so the card names its cost beforehand and his choice afterwards. */
export function diningInWords({ hasMeal, diningCost }, { status, dining }) {
  if (!hasMeal || status === 'declined') return null;
  if (status === 'none') return diningCost ? `Dining: ${diningCost}` : 'Meal served';
  if (!dining) return 'You are not dining';
  return diningCost ? `You are dining: ${diningCost}` : 'You are dining';
}

export const deadlineInWords = (event, now, times) =>
  deadlinePassed(event, now)
    ? 'RSVP closed'
    : `RSVP closes ${times.until(event.rsvpDeadline, now)}`;

/** For a reply that has not been sent: a warning once its deadline is near, else null. */
export function unsentWarning(event, now, times) {
  if (closesSoon(event, now)) {
    return `Replies close ${times.until(event.rsvpDeadline, now)}. Find signal before then, or ring the Secretary.`;
  }
  return deadlinePassed(event, now) && !event.cancelled
    ? 'Replies have closed, and the lodge has not confirmed yours. Please tell the Secretary.'
    : null;
}

export function overAllowanceInWords(event, { guests }) {
  if (event.cancelled || guests.length <= event.guestAllowance) return null;
  const allowed = allowanceInWords(event.guestAllowance);
  return `You have booked ${counted(guests.length, 'guest')}, but the lodge now allows ${allowed}.`;
}

export function refusalInWords({ reason, payload: { reply, title } }) {
  const party = reply.guests.length > 0 ? ` with ${namesOf(reply.guests)}` : '';
  const wanted = reply.status === 'attending' ? `attending${party}` : 'apologies';
  return `${reason.replace(/\.?$/, '.')} Your change to “${title}” (${wanted}) has been undone.`;
}

export function exclusionInWords({ guests, excludedFrom: { title, startAt } }, times) {
  const party = guests.length > 0 ? ` and your ${guestsInWords(guests)}` : '';
  return `“${title}” on ${times.date(startAt)} is now for a higher degree than yours. You${party} are no longer counted, and the Secretary can see this.`;
}
