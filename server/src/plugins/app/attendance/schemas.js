import { anyText, count, fields, flag, instant, listOf, orNull } from '#server/schemas';
import { event } from '../events/schemas.js';
import { guestFields, replyFields } from '../rsvps/schemas.js';

const totals = fields({
  attending: { ...count, description: 'Members' },
  guests: count,
  present: { ...count, description: 'Members and guests' },
  dining: { ...count, description: 'Members and guests: the number for the caterer' },
  apologies: count,
  noReply: count,
  guestsOverAllowance: { ...count, description: 'Booked before it was lowered, and still counted' },
  excluded: { ...count, description: 'Members who said yes but may no longer attend; not counted' },
});

const lines = listOf(
  fields({
    displayName: anyText,
    ...replyFields,
    guests: listOf(fields({ ...guestFields, overAllowance: flag })),
    updatedAt: orNull(instant),
    note: anyText,
  }),
);

export const eventWithTotals = fields({ ...event.properties, totals });

export const attendance = fields({
  event,
  totals,
  attending: lines,
  apologies: lines,
  noReply: lines,
  excluded: lines,
});
