import { deadlinePassed } from '#protocol/rsvp';
import { DAY, toWireTime } from '#protocol/time';

const SOON = 2 * DAY;

export const takesReplies = (event, now) => !event.cancelled && !deadlinePassed(event, now);

export const closesSoon = (event, now) =>
  takesReplies(event, now) && deadlinePassed(event, now + SOON);

export const hasEnded = (event, now) => Date.parse(event.endAt) <= now;

export const isUnderWay = (event, now) =>
  !event.cancelled && Date.parse(event.startAt) <= now && !hasEnded(event, now);

// The rest go through whole lists, so they compare wire times as text and parse none.

export function upcoming(events, now) {
  const wireNow = toWireTime(now);
  return events.filter(({ endAt }) => endAt > wireNow);
}

export function past(events, now) {
  const wireNow = toWireTime(now);
  return events.filter(({ endAt }) => endAt <= wireNow).reverse();
}

/** The first deadline, start or end after `now`, or `latest` if that comes sooner. */
export function nextTurn(events, now, latest) {
  const wireNow = toWireTime(now);
  let next = toWireTime(latest);
  for (const { rsvpDeadline, startAt, endAt } of events) {
    for (const moment of [rsvpDeadline, startAt, endAt]) {
      if (moment > wireNow && moment < next) next = moment;
    }
  }
  return Date.parse(next);
}
