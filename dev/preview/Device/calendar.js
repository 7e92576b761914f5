import { addControls } from '../Phone/controls';

const entries = new Set();
let allowed = true;

addControls({
  allowCalendar(answer) {
    allowed = answer;
  },
});

export const hasCalendarAccess = async () => allowed;

export const askCalendarAccess = hasCalendarAccess;

export async function addCalendarEntry(details) {
  const entry = {
    ...details,
    update: async (changes) => Object.assign(entry, changes),
    delete: async () => entries.delete(entry),
  };
  entries.add(entry);
  return true;
}

export const findCalendarEntries = async (mark) =>
  [...entries].filter(({ notes }) => notes.includes(mark));
