import { DAY } from '#protocol/time';
import { hardware } from '#test/app/support/hardware';

const LONGEST_IOS_SEARCH = 4 * 365 * DAY;

const state = hardware.state('expo-calendar', () => ({
  allowsWhenAsked: true,
  granted: false,
  calendars: [
    { id: 'holidays', allowsModifications: false, isPrimary: false, isVisible: true },
    { id: 'family', allowsModifications: true, isPrimary: false, isVisible: true },
    { id: 'own', allowsModifications: true, isPrimary: true, isVisible: true },
  ],
  entries: [],
  lastId: 0,
}));
const onIos = hardware.platform === 'ios';

function requireAccess() {
  if (!state.granted) throw new Error('CALENDAR permission is required to do this operation.');
}

function change(entries) {
  requireAccess();
  hardware.write();
  state.entries = entries;
}

function checked(entry) {
  // iOS refuses a zone that the system does not know, as its formatter does.
  if (onIos) new Intl.DateTimeFormat('en', { timeZone: entry.timeZone }).format();
  // Android reads dates in this one form.
  for (const date of [entry.startDate, entry.endDate]) {
    if (new Date(date).toISOString() !== date)
      throw new Error(`Date '${date}' could not be parsed`);
  }
  return entry;
}

const eventObject = (entry) => ({
  ...entry,
  update: async (details) =>
    change(
      state.entries.map((each) => (each.id === entry.id ? checked({ ...each, ...details }) : each)),
    ),
  delete: async () => change(state.entries.filter(({ id }) => id !== entry.id)),
});

const calendarObject = ({ id, allowsModifications, ...androidOnly }) => ({
  id,
  allowsModifications,
  ...(!onIos && androidOnly),

  async createEvent(details) {
    if (!allowsModifications) throw new Error('Event could not be created');
    state.lastId += 1;
    const entry = checked({ ...details, id: String(state.lastId), calendarId: id });
    change([...state.entries, entry]);
    return eventObject(entry);
  },

  async listEvents(from, to) {
    requireAccess();
    const until = onIos ? Math.min(to, from.getTime() + LONGEST_IOS_SEARCH) : to;
    return state.entries
      .filter(({ calendarId }) => calendarId === id)
      .filter(
        ({ startDate, endDate }) => Date.parse(startDate) <= until && Date.parse(endDate) >= from,
      )
      .map(eventObject);
  },
});

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };

export const getCalendarPermissions = async () => ({ granted: state.granted });

export async function requestCalendarPermissions() {
  state.granted ||= state.allowsWhenAsked;
  return getCalendarPermissions();
}

export async function getCalendars(type) {
  requireAccess();
  if (onIos && type !== EntityTypes.EVENT) throw new Error('REMINDERS permission is required.');
  return state.calendars.map(calendarObject);
}

export function getDefaultCalendarSync() {
  if (!onIos) throw new Error('Calendar.getDefaultCalendar is not available on android.');
  requireAccess();
  return calendarObject(state.calendars.find(({ isPrimary }) => isPrimary));
}
