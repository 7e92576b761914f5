import { DAY } from '#protocol/time';

const formatters = new Map();

// Hermes leans on each platform's own formatter, and the two agree only on `format` with numeric
// fields. So Intl supplies the digits here, and the words come from our own tables.
function newFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch {
    return null;
  }
}

function formatterFor(zone) {
  if (!formatters.has(zone)) formatters.set(zone, newFormatter(zone));
  return formatters.get(zone);
}

/** The zones are the system's, so an old phone lacks those named since its last update. */
export const phoneKnowsZone = (zone) => formatterFor(zone) !== null;

// An iPhone's own choice of a 12-hour clock can overrule `hour12`.
function hourOfDay(hour, text) {
  if (/pm/i.test(text)) return (hour % 12) + 12;
  return hour % (/am/i.test(text) ? 12 : 24);
}

/** What the calendar and the clock show at that moment in `zone`, or failing that on the phone. */
export function wallClock(at, zone) {
  const text = (formatterFor(zone) ?? formatterFor()).format(new Date(at));
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  const midnight = new Date(Date.UTC(year, month - 1, day));
  return {
    year,
    month,
    day,
    hour: hourOfDay(hour, text),
    minute,
    weekday: midnight.getUTCDay(),
    dayNumber: midnight.getTime() / DAY,
  };
}

/** "2027-03" for a UTC ISO time. No zone changes the month of a date well inside it. */
export function monthOf(wireTime, zone) {
  const utcDay = Number(wireTime.slice(8, 10));
  if (utcDay > 1 && utcDay < 28) return wireTime.slice(0, 7);
  const { year, month } = wallClock(wireTime, zone);
  return `${year}-${String(month).padStart(2, '0')}`;
}
