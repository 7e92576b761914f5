import { toWireTime } from '#protocol/time';

const NO_LIMIT = -1;

const COLUMNS = {
  id: 'id',
  lodgeId: 'lodge_id',
  type: 'type',
  title: 'title',
  description: 'description',
  startAt: 'start_at',
  endAt: 'end_at',
  location: 'location',
  rsvpDeadline: 'rsvp_deadline',
  guestAllowance: 'guest_allowance',
  minDegree: 'min_degree',
  dress: 'dress',
  hasMeal: 'has_meal',
  diningCost: 'dining_cost',
  summonsFileId: 'summons_file_id',
  publishedAt: 'published_at',
  cancelled: 'cancelled',
  cancelReason: 'cancel_reason',
  changes: 'changes',
};

const eachColumn = (write) =>
  Object.entries(COLUMNS)
    .map(([field, column]) => write(column, field))
    .join(', ');

const convert = (event, { time, flag, list }) => ({
  ...event,
  startAt: time(event.startAt),
  endAt: time(event.endAt),
  rsvpDeadline: time(event.rsvpDeadline),
  publishedAt: time(event.publishedAt),
  hasMeal: flag(event.hasMeal),
  cancelled: flag(event.cancelled),
  changes: list(event.changes),
});
const toEvent = (row) => convert(row, { time: toWireTime, flag: Boolean, list: JSON.parse });
const toRow = (event) => convert(event, { time: Date.parse, flag: Number, list: JSON.stringify });

export function eventTable(database) {
  const select = `SELECT ${eachColumn((column, field) => `${column} AS ${field}`)} FROM events`;
  const selectOne = database.prepare(`${select} WHERE lodge_id = ? AND id = ?`);
  const selectSome = database.prepare(`${select}
    WHERE lodge_id = ? AND min_degree <= ? AND end_at > ? AND end_at <= ?
    ORDER BY start_at, rowid LIMIT ?`);
  const upsert = database.prepare(`
    INSERT INTO events (${eachColumn((column) => column)})
    VALUES (${eachColumn((column, field) => `@${field}`)})
    ON CONFLICT (id) DO UPDATE SET ${eachColumn((column, field) => `${column} = @${field}`)}`);

  return {
    find(lodgeId, id) {
      const row = selectOne.get(lodgeId, id);
      return row && toEvent(row);
    },
    list: (
      lodgeId,
      { degree = Infinity, endsAfter = -Infinity, endsBy = Infinity, first = NO_LIMIT },
    ) => selectSome.all(lodgeId, degree, endsAfter, endsBy, first).map(toEvent),
    save: (event) => upsert.run(toRow(event)),
  };
}
