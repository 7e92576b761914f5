import { monthOf } from '../wallClock';
import { takesReplies } from './phases';
import { statusIn } from './replies';

export const EVENT_FILTERS = {
  all: () => true,
  unanswered: (event, replies, now) =>
    statusIn(replies, event) === 'none' && takesReplies(event, now),
  attending: (event, replies) => statusIn(replies, event) === 'attending',
};

/** The rows of a list: each event, with a heading before the first of each month. */
export function underMonthHeadings(events, zoneOf) {
  const months = new Set();
  const rows = [];
  for (const event of events) {
    const month = monthOf(event.startAt, zoneOf(event));
    if (!months.has(month)) rows.push({ id: month, heads: event });
    months.add(month);
    rows.push(event);
  }
  return rows;
}

export const byStart = (a, b) => Number(a.startAt > b.startAt) - Number(a.startAt < b.startAt);

/**
 * For events sorted by start, those of other lodges that each overlaps, by its id. One that is
 * cancelled, or that he has declined, is in nothing's way.
 */
export function clashesAmong(events, replies) {
  const live = events.filter(
    (event) => !event.cancelled && statusIn(replies, event) !== 'declined',
  );
  const clashes = new Map();
  const note = (event, other) => clashes.set(event.id, [...(clashes.get(event.id) ?? []), other]);

  live.forEach((event, index) => {
    for (let later = index + 1; live[later]?.startAt < event.endAt; later += 1) {
      if (live[later].lodgeId === event.lodgeId) continue;
      note(event, live[later]);
      note(live[later], event);
    }
  });
  return clashes;
}
