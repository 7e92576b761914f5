import { toWireTime } from '#protocol/time';

const FIELDS = `r.event_id AS eventId, r.member_id AS memberId, r.status, r.dining,
  r.dietary_needs AS dietaryNeeds, r.guests, r.revision, r.updated_at AS updatedAt,
  r.by_lodge AS byLodge`;

const toRsvp = (row) => ({
  ...row,
  dining: Boolean(row.dining),
  guests: JSON.parse(row.guests),
  updatedAt: toWireTime(row.updatedAt),
  byLodge: Boolean(row.byLodge),
});

export function rsvpTable(database) {
  const selectStanding = database.prepare(`
    SELECT e.id, e.title, e.start_at AS startAt, e.rsvp_deadline AS rsvpDeadline, e.cancelled,
      e.guest_allowance AS guestAllowance, e.min_degree AS minDegree,
      ifnull(r.revision, 0) AS revision, ifnull(r.guests, '[]') AS guests
    FROM events e LEFT JOIN rsvps r ON r.member_id = ? AND r.event_id = e.id
    WHERE e.id = ? AND e.lodge_id = ?`);
  const selectOne = database.prepare(
    `SELECT ${FIELDS} FROM rsvps r WHERE member_id = ? AND event_id = ?`,
  );
  const selectForEvent = database.prepare(`SELECT ${FIELDS} FROM rsvps r WHERE event_id = ?`);
  const selectForMember = database.prepare(`
    SELECT ${FIELDS}, e.min_degree > @degree AS isAbove, r.known_title AS title,
      r.known_start_at AS startAt
    FROM rsvps r JOIN events e ON e.id = r.event_id
    WHERE r.member_id = @memberId AND (e.min_degree <= @degree OR r.status = 'attending')`);
  const upsert = database.prepare(`
    INSERT INTO rsvps (member_id, event_id, revision, status, dining, dietary_needs, guests,
      updated_at, by_lodge, known_title, known_start_at)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET revision = excluded.revision, status = excluded.status,
      dining = excluded.dining, dietary_needs = excluded.dietary_needs, guests = excluded.guests,
      updated_at = excluded.updated_at, by_lodge = excluded.by_lodge,
      known_title = excluded.known_title, known_start_at = excluded.known_start_at`);

  return {
    /** All that judging a member's reply needs: the event's terms and his reply so far. */
    standing(lodgeId, eventId, memberId) {
      const row = selectStanding.get(memberId, eventId, lodgeId);
      return (
        row && {
          memberId,
          event: row,
          before: { revision: row.revision, guests: JSON.parse(row.guests) },
        }
      );
    },

    find(memberId, eventId) {
      const row = selectOne.get(memberId, eventId);
      return row ? toRsvp(row) : null;
    },

    forEvent: (eventId) => selectForEvent.all(eventId).map(toRsvp),

    forMember: ({ memberId, degree }) =>
      selectForMember.all({ memberId, degree }).map(({ isAbove, title, startAt, ...row }) => ({
        ...toRsvp(row),
        ...(isAbove && { excludedFrom: { title, startAt: toWireTime(startAt) } }),
      })),

    save({ memberId, event, before }, { status, dining, dietaryNeeds, guests }, byLodge) {
      const [revision, now] = [before.revision + 1, Date.now()];
      upsert.run(
        [memberId, event.id, revision],
        [status, Number(dining), dietaryNeeds, JSON.stringify(guests)],
        [now, Number(byLodge), event.title, event.startAt],
      );
      const updatedAt = toWireTime(now);
      const reply = { status, dining, dietaryNeeds, guests };
      return { eventId: event.id, memberId, ...reply, revision, updatedAt, byLodge };
    },
  };
}
