import { EVENT_LIMITS } from '#protocol/events';
import { MAX_DIETARY_LENGTH, MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '#protocol/guests';
import { RSVP_STATUSES } from '#protocol/rsvp';
import { anyText, choice, count, fields, flag, id, instant, listOf } from '#server/schemas';

const status = choice(RSVP_STATUSES);

// The lengths are judged by the rule that the phone shares, which counts what can be seen.
const name = { ...anyText, description: `${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters` };
const diner = {
  dining: flag,
  dietaryNeeds: { ...anyText, description: `Up to ${MAX_DIETARY_LENGTH} characters` },
};
const party = {
  ...diner,
  guests: listOf(fields({ name }, { id, ...diner }), { maxItems: EVENT_LIMITS.guestAllowance }),
};

export const replyForMember = fields({ status }, party);
export const replyOperation = fields({ operationId: id, baseRevision: count, status }, party);

export const guestFields = { id, name, ...diner };
export const replyFields = { memberId: id, status, ...diner, byLodge: flag };

export const rsvp = fields(
  {
    eventId: id,
    ...replyFields,
    guests: listOf(fields(guestFields)),
    revision: count,
    updatedAt: instant,
  },
  {
    excludedFrom: {
      ...fields({ title: anyText, startAt: instant }),
      description: 'The event as I answered it, if it is now above my degree',
    },
  },
);
