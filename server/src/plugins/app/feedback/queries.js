import { toWireTime } from '#protocol/time';

const COLUMNS = `
  f.id, f.lodge_id AS lodgeId, f.member_id AS memberId, f.category, f.subject, f.body,
  f.ref_type AS refType, f.ref_id AS refId, iif(f.reply IS NULL, 'sent', 'answered') AS status,
  f.reply, f.created_at AS createdAt, f.answered_at AS answeredAt`;

// Only admins get the linked item's title: a member could name an item above his degree.
const RECEIVED = `
  SELECT ${COLUMNS}, m.display_name AS memberName, coalesce(e.title, d.title) AS refTitle
  FROM feedback f
  JOIN members m ON m.id = f.member_id
  LEFT JOIN events e ON e.id = f.ref_id AND e.lodge_id = f.lodge_id
  LEFT JOIN documents d ON d.id = f.ref_id AND d.lodge_id = f.lodge_id
  WHERE f.lodge_id = ?`;

const toFeedback = (row) =>
  row && { ...row, createdAt: toWireTime(row.createdAt), answeredAt: toWireTime(row.answeredAt) };

export function feedbackQueries(database) {
  const selectOfMember = database.prepare(`
    SELECT ${COLUMNS} FROM feedback f WHERE member_id = ? ORDER BY created_at DESC, rowid DESC`);
  const selectOfLodge = database.prepare(`
    ${RECEIVED} ORDER BY f.reply IS NOT NULL, f.created_at DESC, f.rowid DESC`);
  const selectOne = database.prepare(`${RECEIVED} AND f.id = ?`);
  const selectSentAt = database
    .prepare('SELECT created_at FROM feedback WHERE member_id = ? ORDER BY 1 DESC LIMIT 1 OFFSET ?')
    .pluck();
  const insert = database.prepare(`
    INSERT INTO feedback VALUES (@lodgeId, @id, @memberId, @category, @subject, @body, @refType,
      @refId, @createdAt, NULL, NULL)`);
  const updateReply = database.prepare(`
    UPDATE feedback SET reply = ?, answered_at = ? WHERE lodge_id = ? AND id = ?`);

  return {
    ofMember: (memberId) => selectOfMember.all(memberId).map(toFeedback),
    ofLodge: (lodgeId) => selectOfLodge.all(lodgeId).map(toFeedback),
    find: (lodgeId, id) => toFeedback(selectOne.get(lodgeId, id)),
    timeOfNthNewest: (memberId, nth) => selectSentAt.get(memberId, nth - 1),
    insert: (feedback) => insert.run({ ...feedback, createdAt: Date.now() }),
    setReply: (lodgeId, id, reply) => updateReply.run(reply, Date.now(), lodgeId, id),
  };
}
