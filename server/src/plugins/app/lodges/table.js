import { Problem } from '#protocol/problem';

const SELECT = `
  SELECT id, number, name, time_zone AS timeZone, primary_color AS primaryColor,
    accent_color AS accentColor, secretary_name AS secretaryName, secretary_email AS secretaryEmail,
    secretary_phone AS secretaryPhone, crest_id AS crestId, public_key AS publicKey,
    suspended_by AS suspendedBy
  FROM lodges`;

export function lodgeTable(app) {
  const selectById = app.database.prepare(`${SELECT} WHERE id = ?`);
  const selectByNumber = app.database.prepare(`${SELECT} WHERE number = ?`);
  const selectAll = app.database.prepare(`${SELECT} ORDER BY number`);
  const insert = app.database.prepare(`
    INSERT INTO lodges (id, number, name, time_zone, primary_color, accent_color, secretary_name,
      secretary_email, secretary_phone, public_key, sealed_private_key)
    VALUES (@id, @number, @name, @timeZone, @primaryColor, @accentColor, @secretaryName,
      @secretaryEmail, @secretaryPhone, @publicKey, @sealedPrivateKey)`);
  const update = app.database.prepare(`
    UPDATE lodges SET name = @name, time_zone = @timeZone, primary_color = @primaryColor,
      accent_color = @accentColor, secretary_name = @secretaryName,
      secretary_email = @secretaryEmail, secretary_phone = @secretaryPhone, crest_id = @crestId,
      suspended_by = @suspendedBy
    WHERE id = @id`);

  function get(lodgeId) {
    const row = selectById.get(lodgeId);
    if (!row) throw new Problem('unknown-lodge');
    return row;
  }

  return {
    get,
    findByNumber: (number) => selectByNumber.get(number),
    all: () => selectAll.all(),
    insert: (row) => insert.run(row),

    change(lodgeId, changes) {
      update.run({ ...get(lodgeId), ...changes });
      app.sync.touch('lodge', lodgeId);
    },

    toEntry: (row) => ({
      lodgeId: row.id,
      lodgeNumber: row.number,
      name: row.name,
      crestUrl: row.crestId && `${app.publicUrl()}/crests/${row.crestId}`,
      primaryColor: row.primaryColor,
      accentColor: row.accentColor,
      apiBase: app.publicUrl(),
      timeZone: row.timeZone,
      secretary: { name: row.secretaryName, email: row.secretaryEmail, phone: row.secretaryPhone },
      signingKey: JSON.parse(row.publicKey),
    }),
  };
}
