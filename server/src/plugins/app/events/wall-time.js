import { DateTime } from 'luxon';
import { Problem } from '#protocol/problem';

const EXAMPLE = 'Write it like 24 March 2027 18:30.';
const [FIRST_YEAR, LAST_YEAR] = [1970, 2200];

const INSTANT =
  /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(z|utc|[+-]\d\d(?::?\d\d)?)$/;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?/;
const CLOCK = /^(\d\d?)(?:[:.h]?(\d\d))?(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?|h|hrs)?$/;
const DATE_SHAPES = [
  /\b(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:t|\b)/,
  /\b(?<first>\d\d?)[-/.](?<second>\d\d?)[-/.](?<year>\d{4})\b/,
  /\b(?<day>\d\d?)[- /.]*(?<name>[a-z]{3,})[- /.]*(?<year>\d{4})\b/,
  /\b(?<name>[a-z]{3,})\.? (?<day>\d\d?) (?<year>\d{4})\b/,
];
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

class Unreadable extends Error {}

function readDate({ year, month, day, name, first, second }) {
  if (name) month = MONTHS.findIndex((whole) => whole.startsWith(name)) + 1;
  if (first) {
    [month, day] = [Math.min(first, second), Math.max(first, second)];
    if (day <= 12 && day !== month) {
      throw new Unreadable('could have its day or its month first. Write the month as a word.');
    }
  }
  return { year: Number(year), month: Number(month), day: Number(day) };
}

function readClock(text) {
  const [, hours, minute = 0, second = 0, half] = CLOCK.exec(text) ?? [];
  const hour = Number(hours);
  if (!hours || (half === 'a' && hour > 12)) throw new Unreadable(`cannot be read. ${EXAMPLE}`);
  if (!half && hours.length === 1 && hour > 0) {
    throw new Unreadable('could be morning or evening. Add am or pm.');
  }
  const onClock = half ? (hour === 12 ? 0 : hour) : hour;
  return {
    hour: half === 'p' && onClock < 12 ? onClock + 12 : onClock,
    minute: Number(minute),
    second: Number(second),
  };
}

function inZone(fields, zone) {
  const typed = DateTime.fromObject(fields, { zone: 'utc' });
  if (!typed.isValid) return typed;
  const moment = typed.setZone(zone, { keepLocalTime: true });
  if (moment.hour !== typed.hour || moment.minute !== typed.minute) {
    throw new Unreadable(`does not exist in ${zone}, because the clocks go forward then.`);
  }
  const [first, second] = moment.getPossibleOffsets();
  if (second) {
    const choices = [first, second].map((choice) => choice.toFormat("yyyy-MM-dd'T'HH:mmZZ"));
    throw new Unreadable(
      `comes twice in ${zone}, because the clocks go back then. Write ${choices.join(' or ')}.`,
    );
  }
  return moment;
}

function readWallTime(text, { zone, onDayOf, bareDateAt }) {
  const weekday = WEEKDAY.exec(text)?.[1];
  const plain = text
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(at|on|of|the)\b|[,@]| [-–] /g, ' ')
    .replace(/(12 ?)?(noon|midday)/, '12:00')
    .replace(/ +/g, ' ');
  const match = DATE_SHAPES.map((shape) => shape.exec(plain)).find(Boolean);
  if (!match && onDayOf === undefined) {
    throw new Unreadable(`needs a day, a month and a four-figure year. ${EXAMPLE}`);
  }
  const { year, month, day } = match
    ? readDate(match.groups)
    : DateTime.fromMillis(onDayOf, { zone });

  const clock = plain.replace(match?.[0] ?? '', '').trim() || bareDateAt;
  if (!clock) throw new Unreadable(`needs a time of day. ${EXAMPLE}`);
  const moment = inZone({ year, month, day, ...readClock(clock) }, zone);

  const trueDay = DateTime.utc(year, month, day, { locale: 'en' }).weekdayLong;
  if (weekday && trueDay && !trueDay.toLowerCase().startsWith(weekday)) {
    throw new Unreadable(`falls on a ${trueDay}.`);
  }
  return moment;
}

/**
 * Reads an instant, or a wall time in `zone` as people type it, into epoch milliseconds.
 * With `onDayOf` a time needs no date, and with `bareDateAt` a date needs no time.
 */
export function readTime(typed, { field, ...options }) {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  try {
    const [, date, clock, offset] = INSTANT.exec(text) ?? [];
    const moment = date
      ? DateTime.fromISO(`${date}T${clock}${offset.replace(/z|utc/, 'Z')}`)
      : readWallTime(text, options);
    if (!moment.isValid) throw new Unreadable('is not a real date and time.');
    if (moment.year < FIRST_YEAR || moment.year > LAST_YEAR) {
      throw new Unreadable(`must be between the years ${FIRST_YEAR} and ${LAST_YEAR}.`);
    }
    return moment.toMillis();
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    throw Problem.invalid([{ field, message: `${field} “${typed.trim()}” ${error.message}` }]);
  }
}

/** The value of a datetime-local field that shows this moment in `zone`. */
export const toWallTime = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), { zone }).toISO({ includeOffset: false }).slice(0, 16);

/** Moves `moment` as far on the wall clock as `to` is from `from`, whatever the clocks do between. */
export function moveAlong(moment, { from, to, zone }) {
  const onWall = (epochMs) =>
    DateTime.fromMillis(epochMs, { zone }).toUTC(0, { keepLocalTime: true });
  return onWall(moment)
    .plus(onWall(to) - onWall(from))
    .setZone(zone, { keepLocalTime: true })
    .toMillis();
}
