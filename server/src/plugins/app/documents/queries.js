import { toWireTime } from '#protocol/time';

const COLUMNS = `
  id, lodge_id AS lodgeId, title, category, min_degree AS minDegree, version,
  mime_type AS mimeType, size_bytes AS sizeBytes, object_key AS objectKey, sha256,
  published_at AS publishedAt`;

const toItem = ({ category, publishedAt, ...row }) => ({
  ...row,
  ...(category && { category }),
  publishedAt: toWireTime(publishedAt),
});

export function documentQueries(database, itemType) {
  const selectVisible = database.prepare(`
    SELECT ${COLUMNS} FROM documents WHERE lodge_id = ? AND item_type = ? AND min_degree <= ?
    ORDER BY published_at DESC, rowid DESC`);
  const selectOne = database.prepare(`
    SELECT ${COLUMNS} FROM documents WHERE id = ? AND lodge_id = ? AND item_type = ?`);
  const selectKey = database.prepare('SELECT sealed_key FROM documents WHERE id = ?').pluck();
  const insert = database.prepare(`
    INSERT INTO documents VALUES (@id, @lodgeId, @itemType, @title, @category, @minDegree,
      @publishedAt, 1, @mimeType, @objectKey, @sizeBytes, @sha256, @sealedKey)`);
  const updateDetails = database.prepare(`
    UPDATE documents SET title = @title, category = @category, min_degree = @minDegree
    WHERE id = @id`);
  const updateBlob = database.prepare(`
    UPDATE documents SET version = version + 1, published_at = @publishedAt, mime_type = @mimeType,
      object_key = @objectKey, size_bytes = @sizeBytes, sha256 = @sha256, sealed_key = @sealedKey
    WHERE id = @id`);
  const deleteOne = database.prepare('DELETE FROM documents WHERE id = ?');

  return {
    visibleTo: ({ lodgeId, degree }) => selectVisible.all(lodgeId, itemType, degree).map(toItem),
    find: (lodgeId, id) => selectOne.all(id, lodgeId, itemType).map(toItem)[0],
    sealedKeyOf: (id) => selectKey.get(id),
    insert: (item) => insert.run({ category: null, ...item, itemType, publishedAt: Date.now() }),
    updateDetails: (item) => updateDetails.run({ category: null, ...item }),
    updateBlob: (id, blob) => updateBlob.run({ ...blob, id, publishedAt: Date.now() }),
    remove: (id) => deleteOne.run(id),
  };
}
