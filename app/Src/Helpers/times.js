import { counted } from '#protocol/counted';
import { DAY, HOUR, MINUTE, SECOND } from '#protocol/time';
import { phoneKnowsZone, wallClock } from './wallClock';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const DAYS_TOLD_BY_COUNT = 7;

const twoDigits = (number) => String(number).padStart(2, '0');

export function waitInWords(ms) {
  if (ms <= MINUTE - SECOND) return counted(Math.max(1, Math.ceil(ms / SECOND)), 'second');
  if (ms <= 90 * MINUTE) return counted(Math.ceil(ms / MINUTE), 'minute');
  return counted(Math.ceil(ms / HOUR), 'hour');
}

export function countdown(ms) {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** Words for moments (ISO text or epoch milliseconds) as they are in the lodge's zone. */
export function timeWording({ phoneZone, lodgeZone = phoneZone, twelveHour }) {
  const dateOf = ({ day, month, year }) => `${day} ${MONTHS[month - 1]} ${year}`;
  const dayOf = (wall) => `${WEEKDAYS[wall.weekday]} ${dateOf(wall)}`;
  const shortDayOf = ({ weekday, day, month }) =>
    `${WEEKDAYS[weekday]} ${day} ${MONTHS[month - 1]}`;
  const timeOf = ({ hour, minute }) =>
    twelveHour
      ? `${hour % 12 || 12}:${twoDigits(minute)}\u00a0${hour < 12 ? 'am' : 'pm'}`
      : `${twoDigits(hour)}:${twoDigits(minute)}`;

  // A phone that cannot tell the lodge's time shows its own, and always says so.
  const knowsLodgeTime = phoneKnowsZone(lodgeZone);
  const inLodge = (at) => wallClock(at, knowsLodgeTime ? lodgeZone : phoneZone);
  const onPhone = (at) => wallClock(at, phoneZone);
  const readsAlike = (at) => knowsLodgeTime && timeOf(inLodge(at)) === timeOf(onPhone(at));

  return {
    date: (at) => dateOf(inLodge(at)),
    day: (at) => dayOf(inLodge(at)),
    time: (at) => timeOf(inLodge(at)),

    dateTime(at) {
      const wall = inLodge(at);
      return `${dayOf(wall)}, ${timeOf(wall)}`;
    },

    /** As on the leaf of a desk calendar. */
    leaf(at) {
      const { day, month } = inLodge(at);
      return { day, month: MONTHS[month - 1].slice(0, 3) };
    },

    month(at) {
      const { month, year } = inLodge(at);
      return `${MONTHS[month - 1]} ${year}`;
    },

    /** "18:30 to 22:00", naming the last day too when it is not the first. */
    hours(startAt, endAt) {
      const [start, end] = [inLodge(startAt), inLodge(endAt)];
      const lastDay = start.dayNumber === end.dayNumber ? '' : ` on ${shortDayOf(end)}`;
      return `${timeOf(start)} to ${timeOf(end)}${lastDay}`;
    },

    /** Null where the phone's clock will read the same as the lodge's at that moment. */
    onPhone(at) {
      if (phoneZone === lodgeZone) return null;
      const [lodge, phone] = [inLodge(at), onPhone(at)];
      if (lodge.dayNumber !== phone.dayNumber) {
        return `${shortDayOf(phone)}, ${timeOf(phone)} your time`;
      }
      return readsAlike(at) ? null : `${timeOf(phone)} your time`;
    },

    /** For a moment to come. Today and tomorrow are the reader's, so they go by the phone's zone. */
    until(at, now = Date.now()) {
      const wall = onPhone(at);
      const days = wall.dayNumber - onPhone(now).dayNumber;
      if (days >= DAYS_TOLD_BY_COUNT) return `on ${shortDayOf(inLodge(at))}`;
      if (days > 1) return `in ${days} days`;
      const whose = readsAlike(at) ? '' : ' your time';
      return `${days === 1 ? 'tomorrow' : 'today'} at ${timeOf(wall)}${whose}`;
    },

    ago(at, now = Date.now()) {
      const elapsed = now - new Date(at).getTime();
      if (elapsed < MINUTE) return 'just now';
      if (elapsed < HOUR) return `${counted(Math.floor(elapsed / MINUTE), 'minute')} ago`;
      if (elapsed < DAY) return `${counted(Math.floor(elapsed / HOUR), 'hour')} ago`;
      const days = onPhone(now).dayNumber - onPhone(at).dayNumber;
      if (days >= DAYS_TOLD_BY_COUNT) return `on ${dateOf(inLodge(at))}`;
      return days > 1 ? `${days} days ago` : 'yesterday';
    },
  };
}
