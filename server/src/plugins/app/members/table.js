import { toWireTime } from '#protocol/time';

const SELECT = `
  SELECT id, lodge_id AS lodgeId, display_name AS displayName, degree, username, email, mobile,
    is_admin AS isAdmin, added_at AS addedAt, ended_at AS endedAt, method AS mfaMethod,
    CASE WHEN password_hash IS NOT NULL THEN 'own'
      WHEN temporary_password_hash IS NOT NULL THEN 'temporary' ELSE 'none' END AS passwordState,
    temporary_password_expires_at AS temporaryPasswordExpiresAt
  FROM members LEFT JOIN second_factors ON member_id = id`;

const { compare } = new Intl.Collator('en');

const toMember = (row) =>
  row && {
    ...row,
    isAdmin: row.isAdmin === 1,
    mfaEnrolled: row.mfaMethod !== null,
    addedAt: toWireTime(row.addedAt),
    endedAt: toWireTime(row.endedAt),
    temporaryPasswordExpiresAt: toWireTime(row.temporaryPasswordExpiresAt),
  };

const toRow = (member) => ({ ...member, isAdmin: member.isAdmin ? 1 : 0 });

export function memberTable({ database }) {
  const selectById = database.prepare(`${SELECT} WHERE id = ?`);
  const selectOfLodge = database.prepare(`${SELECT} WHERE lodge_id = ?`);
  const selectByUsername = database.prepare(`${SELECT} WHERE lodge_id = ? AND username = ?`);
  const selectByEmail = database.prepare(
    `${SELECT} WHERE lodge_id = ? AND email = ? AND ended_at IS NULL LIMIT 2`,
  );
  const selectOtherAdmin = database.prepare(
    'SELECT 1 FROM members WHERE lodge_id = ? AND id != ? AND is_admin AND ended_at IS NULL',
  );
  const insert = database.prepare(`
    INSERT INTO members (id, lodge_id, username, display_name, degree, email, mobile, is_admin, added_at)
    VALUES (@id, @lodgeId, @username, @displayName, @degree, @email, @mobile, @isAdmin, @now)`);
  const update = database.prepare(`
    UPDATE members SET username = @username, display_name = @displayName, degree = @degree,
      email = @email, mobile = @mobile, is_admin = @isAdmin
    WHERE id = @id`);
  const updateEnd = database.prepare('UPDATE members SET ended_at = ? WHERE id = ?');

  return {
    find: (memberId) => toMember(selectById.get(memberId)),
    findByUsername: (lodgeId, username) => toMember(selectByUsername.get(lodgeId, username)),

    /** An address that two members share names neither. */
    findByEmail(lodgeId, email) {
      const rows = selectByEmail.all(lodgeId, email);
      return rows.length === 1 ? toMember(rows[0]) : undefined;
    },

    ofLodge: (lodgeId) =>
      selectOfLodge
        .all(lodgeId)
        .map(toMember)
        .sort((a, b) => compare(a.displayName, b.displayName) || compare(a.username, b.username)),

    hasOtherAdmin: ({ lodgeId, id }) => selectOtherAdmin.get(lodgeId, id) !== undefined,
    insert: (member) =>
      insert.run({ email: null, mobile: null, ...toRow(member), now: Date.now() }),
    update: (member) => update.run(toRow(member)),
    setEndedAt: (memberId, endedAt) => updateEnd.run(endedAt, memberId),
  };
}
