import { stringify } from 'csv-stringify/sync';
import { toWallTime } from '../events/wall-time.js';
import { ATTENDANCE_GROUPS } from './tally.js';

const COLUMNS = {
  name: 'Name',
  host: 'Guest of',
  reply: 'Reply',
  present: 'Attending',
  dining: 'Dining',
  dietaryNeeds: 'Dietary needs',
  note: 'Note',
};

function rowsOf(line, group) {
  const isCounted = group === 'attending';
  const seat = ({ dining, dietaryNeeds }) => ({
    reply: ATTENDANCE_GROUPS[group],
    present: Number(isCounted),
    dining: Number(isCounted && dining),
    dietaryNeeds,
  });
  return [
    { name: line.displayName, ...seat(line), note: line.note },
    ...line.guests.map((guest) => ({
      name: guest.name,
      host: line.displayName,
      ...seat(guest),
      note: guest.overAllowance ? 'Over the allowance' : '',
    })),
  ];
}

function totalRow({ present, dining, attending, guests, apologies, noReply }) {
  const note = `Members ${attending}, guests ${guests}, apologies ${apologies}, no reply ${noReply}`;
  return { name: 'Total', present, dining, note };
}

function fileNameOf({ title, startAt }, zone) {
  const words = title
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  const date = toWallTime(startAt, zone).slice(0, 10);
  return `${['attendance', date, ...(words ?? []).slice(0, 6)].join('-')}.csv`;
}

/** One row for each person, guests under their host. The byte-order mark tells Excel it is UTF-8. */
export function attendanceCsv(attendance, zone) {
  const rows = Object.keys(ATTENDANCE_GROUPS).flatMap((group) =>
    attendance[group].flatMap((line) => rowsOf(line, group)),
  );
  const text = stringify([...rows, totalRow(attendance.totals)], {
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    // Where Excel's list separator is a semicolon, a formula could also begin after one.
    cast: { string: (cell) => cell.replace(/(?<=[;\t\r\n][\s"]*)[=+@-]/g, "'$&") },
  });
  return { fileName: fileNameOf(attendance.event, zone), text };
}
