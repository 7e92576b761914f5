import { Problem } from '#protocol/problem';
import { HOUR, toWireTime } from '#protocol/time';
import { moveAlong, readTime, toWallTime } from './wall-time.js';

const USUAL_LENGTH = 3 * HOUR;
const END_OF_DAY = '23:59';

const refuse = (field, message) => Problem.invalid([{ field, message }]);

/** The three times of an event, from what was typed and, for an edit, what it had before. */
export function scheduleOf(input, zone, before) {
  const old = (field) => Date.parse(before[field]);

  function settle(field, { usual, ifKept, ...options }) {
    const typed = input[field];
    if (typed === undefined && before) return ifKept();
    if (!typed?.trim() && usual !== undefined) return usual;
    // A form sends back every time, less its seconds and its offset.
    if (before && typed === toWallTime(before[field], zone)) return old(field);
    return readTime(typed, { field, zone, ...options });
  }

  const startAt = settle('startAt', { ifKept: () => old('startAt') });
  const endAt = settle('endAt', {
    usual: startAt + USUAL_LENGTH,
    ifKept: () => old('endAt') + startAt - old('startAt'),
    onDayOf: startAt,
  });
  const deadline = settle('rsvpDeadline', {
    usual: startAt,
    ifKept: () =>
      startAt === old('startAt')
        ? old('rsvpDeadline')
        : moveAlong(old('rsvpDeadline'), { from: old('startAt'), to: startAt, zone }),
    bareDateAt: END_OF_DAY,
  });

  const isEndOfItsOwnDay = () =>
    toWallTime(deadline, zone) === toWallTime(startAt, zone).replace(/T.*/, `T${END_OF_DAY}`);
  const rsvpDeadline = deadline > startAt && isEndOfItsOwnDay() ? startAt : deadline;

  if (endAt <= startAt) throw refuse('endAt', 'endAt must be after the start.');
  if (rsvpDeadline > endAt) {
    throw refuse('rsvpDeadline', 'rsvpDeadline must not be after the event has ended.');
  }
  return {
    startAt: toWireTime(startAt),
    endAt: toWireTime(endAt),
    rsvpDeadline: toWireTime(rsvpDeadline),
  };
}
