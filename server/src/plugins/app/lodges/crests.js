import { fileTypeFromBuffer } from 'file-type';
import { Problem } from '#protocol/problem';
import { newId } from '#server/random';

export const MAX_CREST_BYTES = 1024 * 1024;
export const CREST_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

const refusal = (kind, message) => Problem.invalid([{ field: 'crest', message }], kind);

export const crestTooLarge = () => refusal('too-large', 'A crest may be at most 1 MB.');

/** The type comes from the bytes, never from a file name or a header. */
export async function readCrest(image) {
  if (image.length > MAX_CREST_BYTES) throw crestTooLarge();
  const mimeType = (await fileTypeFromBuffer(image))?.mime;
  if (!CREST_TYPES.includes(mimeType)) {
    throw refusal('unsupported-type', 'A crest must be a PNG, JPEG or WebP picture.');
  }
  return { mimeType, image };
}

export function crestStore(app, table) {
  const select = app.database.prepare(
    'SELECT mime_type AS mimeType, image FROM crests WHERE id = ?',
  );
  const insert = app.database.prepare('INSERT INTO crests VALUES (?, ?, ?, ?)');
  const remove = app.database.prepare('DELETE FROM crests WHERE lodge_id = ?');

  return {
    get(crestId) {
      const crest = select.get(crestId);
      if (!crest) throw new Problem('not-found');
      return crest;
    },

    /** Each picture gets a new id, and so a new address, which lets phones cache it for good. */
    replace(lodgeId, crest) {
      const crestId = crest ? newId() : null;
      remove.run(lodgeId);
      if (crest) insert.run(crestId, lodgeId, crest.mimeType, crest.image);
      table.change(lodgeId, { crestId });
    },
  };
}
