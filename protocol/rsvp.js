import { dietaryNeedsFault, guestNameFault, passesAllowance } from './guests.js';
import { Problem } from './problem.js';

export const RSVP_STATUSES = ['attending', 'declined', 'none'];

export const NO_REPLY = Object.freeze({
  status: 'none',
  dining: false,
  dietaryNeeds: '',
  guests: Object.freeze([]),
});

// `dining` is kept where there is no meal too, so that a meal added later counts everyone in.
const tidyDiner = ({ dining = true, dietaryNeeds = '' }) => ({
  dining,
  dietaryNeeds: dietaryNeeds.trim(),
});

/** A reply in the form that is stored. Whoever is not attending brings no guests. */
export function tidyReply({ status, guests = [], ...diner }) {
  if (status !== 'attending') return { ...NO_REPLY, status };
  return {
    status,
    ...tidyDiner(diner),
    guests: guests.map((guest) => ({ id: guest.id, name: guest.name.trim(), ...tidyDiner(guest) })),
  };
}

export const deadlinePassed = (event, now) => now >= new Date(event.rsvpDeadline).getTime();

export function allowanceInWords(allowance) {
  if (allowance === 0) return 'no guests';
  return `${allowance} ${allowance === 1 ? 'guest' : 'guests'} for each member`;
}

function fieldErrors({ dietaryNeeds, guests }) {
  const names = guests.map(({ name }) => name);
  const ids = guests.map(({ id }) => id);
  return [
    { field: 'dietaryNeeds', message: dietaryNeedsFault(dietaryNeeds) },
    ...guests.flatMap((guest, index) =>
      Object.entries({
        name: guestNameFault(guest.name, names.slice(0, index)),
        dietaryNeeds: dietaryNeedsFault(guest.dietaryNeeds),
        id: ids.indexOf(guest.id) < index && 'Each guest needs an id of his own.',
      }).map(([field, message]) => ({ field: `guests.${index}.${field}`, message })),
    ),
  ].filter(({ message }) => message);
}

/**
 * The Problem that stands in the way of changing `before` to the tidy `reply`, or null.
 * The deadline binds members, and not the lodge when it answers for one.
 */
export function replyRefusal({ event, before, reply, now, byLodge = false }) {
  if (event.cancelled) return new Problem('event-cancelled');
  if (!byLodge && deadlinePassed(event, now)) {
    return new Problem('rsvp-closed', { detail: 'RSVP closed before this reached the lodge.' });
  }
  const errors = fieldErrors(reply);
  if (errors.length > 0) return Problem.invalid(errors);
  if (passesAllowance(event.guestAllowance, reply.guests, before.guests)) {
    const detail = `The lodge allows ${allowanceInWords(event.guestAllowance)} at this event.`;
    return new Problem('too-many-guests', { detail });
  }
  return null;
}
