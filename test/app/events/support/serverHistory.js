import Database from 'better-sqlite3';

const noteWrite = (when, oldGuests) => `
  CREATE TRIGGER note_${when} AFTER ${when} ON rsvps BEGIN
    INSERT INTO history
    SELECT id, NULL, new.revision, new.status, new.dining, new.guests, ${oldGuests}, new.by_lodge,
      guest_allowance, cancelled OR new.updated_at >= rsvp_deadline
    FROM events WHERE id = new.event_id;
  END;`;

/** Has the server's database note every write to a reply, with the event's terms at that moment. */
export async function watchHistory(server) {
  await server.call(
    'app.database.exec',
    `CREATE TABLE history (eventId, operationId, revision, status, dining, guests, oldGuests,
      byLodge, allowance, wasClosed);
    CREATE INDEX history_by_event ON history (eventId);
    ${noteWrite('insert', "'[]'")}
    ${noteWrite('update', 'old.guests')}
    CREATE TRIGGER note_operation AFTER INSERT ON rsvp_answers WHEN new.slot >= 0 BEGIN
      UPDATE history SET operationId = new.operation_id
      WHERE eventId = +new.event_id AND revision = new.answer ->> 'revision';
    END;`,
  );
  const [{ file }] = await server.call('app.database.pragma', 'database_list');
  const database = new Database(file, { readonly: true });
  const select = database.prepare('SELECT * FROM history WHERE eventId = ? ORDER BY revision');

  return {
    close: () => database.close(),
    of: (event) =>
      select.all(event.id).map((row) => ({
        ...row,
        dining: Boolean(row.dining),
        guests: JSON.parse(row.guests),
        oldGuests: JSON.parse(row.oldGuests),
      })),
  };
}
