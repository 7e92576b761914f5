import { Mutex } from 'async-mutex';
import { DAY } from '#protocol/time';
import {
  addCalendarEntry,
  askCalendarAccess,
  findCalendarEntries,
  hasCalendarAccess,
} from '../../Device/calendar';
import { phoneKnowsZone } from '../../Helpers/wallClock';
import { membershipOf } from '../memberships';
import { readRecord, updateRecord } from '../records';
import { eventOf } from './stored';

const NEARBY = 31 * DAY;
const A_DECADE = 3653 * DAY;

const inTurn = new Mutex();

const markOf = (lodgeId, eventId = '') => `cabletow/${lodgeId}/${eventId}`;

function zoneOf(lodgeId) {
  const { timeZone } = membershipOf(lodgeId);
  return phoneKnowsZone(timeZone) ? timeZone : 'UTC';
}

// A calendar may be shared or copied to a cloud, so the description and the guests stay out of it.
const entryFor = (lodgeId, event) => ({
  title: event.cancelled ? `Cancelled: ${event.title}` : event.title,
  startDate: event.startAt,
  endDate: event.endAt,
  timeZone: zoneOf(lodgeId),
  location: event.location,
  notes: `Cabletow keeps this entry up to date.\n${markOf(lodgeId, event.id)}`,
});

const writtenEntries = (lodgeId) => readRecord(lodgeId, 'calendarEntries') ?? {};

const noteEntry = (lodgeId, eventId, entry) =>
  updateRecord(lodgeId, 'calendarEntries', ({ [eventId]: old, ...others } = {}) =>
    entry ? { ...others, [eventId]: entry } : others,
  );

// Another phone that shares the calendar may have moved the entry already.
function findNear(lodgeId, eventId, ...entries) {
  const starts = entries.map(({ startDate }) => Date.parse(startDate));
  const [from, to] = [Math.min(...starts) - NEARBY, Math.max(...starts) + NEARBY];
  return findCalendarEntries(markOf(lodgeId, eventId), from, to);
}

/** Deletes the entry if `wanted` is null. One that he has deleted himself stays deleted. */
async function rewrite(lodgeId, eventId, written, wanted) {
  const found = await findNear(lodgeId, eventId, written, wanted ?? written);
  const { notes, ...details } = wanted ?? {};
  for (const entry of found) await (wanted ? entry.update(details) : entry.delete());
  await noteEntry(lodgeId, eventId, found.length > 0 ? wanted : null);
}

/** Resolves with 'added', 'not-allowed' or 'no-calendar'. */
export async function addToCalendar(lodgeId, eventId) {
  const entry = entryFor(lodgeId, eventOf(lodgeId, eventId));
  if (!(await askCalendarAccess())) return 'not-allowed';
  return inTurn.runExclusive(async () => {
    const isThere = (await findNear(lodgeId, eventId, entry)).length > 0;
    if (!isThere && !(await addCalendarEntry(entry))) return 'no-calendar';
    await noteEntry(lodgeId, eventId, entry);
    return 'added';
  });
}

export const removeFromCalendar = (lodgeId, eventId) =>
  inTurn.runExclusive(async () => {
    if (!(await askCalendarAccess())) return 'not-allowed';
    const written = writtenEntries(lodgeId)[eventId];
    if (written) await rewrite(lodgeId, eventId, written, null);
    return 'removed';
  });

export const followCalendar = (lodgeId) =>
  inTurn.runExclusive(async () => {
    // Read in one go: were the lodge to lock part-way, its events would seem to have gone.
    const outdated = Object.entries(writtenEntries(lodgeId))
      .map(([eventId, written]) => {
        const event = eventOf(lodgeId, eventId);
        return [eventId, written, event ? entryFor(lodgeId, event) : null];
      })
      .filter(([, written, wanted]) => JSON.stringify(written) !== JSON.stringify(wanted));
    if (outdated.length === 0 || !(await hasCalendarAccess())) return;
    for (const change of outdated) await rewrite(lodgeId, ...change);
  });

/** Needs nothing from the lodge's sealed records, so it works on one that is locked. */
export const clearCalendar = (lodgeId) =>
  inTurn.runExclusive(async () => {
    if (!(await hasCalendarAccess())) return;
    const now = Date.now();
    const entries = await findCalendarEntries(markOf(lodgeId), now - A_DECADE, now + A_DECADE);
    for (const entry of entries) await entry.delete();
  });
