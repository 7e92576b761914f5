import { EVENT_LIMITS, EVENT_TYPES, TOLD_FIELDS } from '#protocol/events';
import {
  anyText,
  choice,
  count,
  degree,
  fields,
  flag,
  id,
  instant,
  listOf,
  orNull,
  text,
} from '#server/schemas';

const type = choice(Object.keys(EVENT_TYPES));
const typedTime = (minLength, more) => ({
  ...text(80, minLength),
  description: `An instant (2027-03-24T18:30:00Z) or the lodge’s time (24 March 2027 6.30pm). ${more}`,
});

const essentials = {
  title: text(EVENT_LIMITS.title),
  startAt: typedTime(1, 'An end or a deadline left out of an edit moves with it.'),
};
const details = {
  type,
  description: text(EVENT_LIMITS.description, 0),
  location: text(EVENT_LIMITS.location, 0),
  dress: text(EVENT_LIMITS.dress, 0),
  diningCost: text(EVENT_LIMITS.diningCost, 0),
  hasMeal: flag,
  endAt: orNull(typedTime(0, 'By default three hours after the start.')),
  rsvpDeadline: orNull(
    typedTime(0, 'A date alone means the end of that day. By default the start.'),
  ),
  guestAllowance: { ...count, maximum: EVENT_LIMITS.guestAllowance },
  minDegree: degree,
  summonsFileId: orNull(text(64, 0)),
};

export const newEvent = fields(essentials, details);
export const eventEdit = fields({}, { ...essentials, ...details });
export const eventCancellation = fields({}, { reason: text(EVENT_LIMITS.cancelReason, 0) });
export const eventQuery = fields({}, { when: choice(['upcoming', 'past', 'all']) });

export const event = fields({
  ...essentials,
  ...details,
  id,
  lodgeId: id,
  startAt: instant,
  endAt: instant,
  rsvpDeadline: instant,
  publishedAt: instant,
  cancelled: flag,
  cancelReason: anyText,
  changes: listOf(fields({ field: choice(TOLD_FIELDS), was: {}, at: instant })),
});
