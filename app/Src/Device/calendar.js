import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { DAY } from '#protocol/time';

// iOS cuts a longer search down to its first four years.
const LONGEST_SEARCH = 3 * 365 * DAY;

export const hasCalendarAccess = async () => (await Calendar.getCalendarPermissions()).granted;

export const askCalendarAccess = async () => (await Calendar.requestCalendarPermissions()).granted;

async function writableCalendars() {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

/** Resolves to false when the phone has no calendar that takes entries. */
export async function addCalendarEntry(entry) {
  const calendars = await writableCalendars();
  if (calendars.length === 0) return false;
  const usual =
    Platform.OS === 'ios'
      ? Calendar.getDefaultCalendarSync()
      : (calendars.find(({ isPrimary, isVisible }) => isPrimary && isVisible) ?? calendars[0]);
  // An alarm would put the title on the locked screen.
  await usual.createEvent({ ...entry, alarms: [] });
  return true;
}

/**
 * The entries between two moments whose notes hold `mark`, each with `update` and `delete`.
 * They are found by a mark because an entry's id can change when its calendar syncs.
 */
export async function findCalendarEntries(mark, from, to) {
  const found = new Map();
  for (const calendar of await writableCalendars()) {
    for (let start = from; start < to; start += LONGEST_SEARCH) {
      const end = Math.min(start + LONGEST_SEARCH, to);
      for (const entry of await calendar.listEvents(new Date(start), new Date(end))) {
        if (entry.notes?.includes(mark)) found.set(entry.id, entry);
      }
    }
  }
  return [...found.values()];
}
