import fs from 'node:fs/promises';
import { wrapContentKey } from '#protocol/content-keys';
import { Problem } from '#protocol/problem';
import { readRange } from '../blobs/read-range.js';

const ONE_RANGE = /^bytes=(?:(\d+)-(\d*)|-(\d+))$/;

function bytesAskedFor(range = 'bytes=0-', sizeBytes) {
  const [matched, from, to, suffix] = ONE_RANGE.exec(range) ?? [];
  const start = suffix ? Math.max(sizeBytes - suffix, 0) : Number(from);
  const end = Math.min(to || Infinity, sizeBytes - 1);
  if (!matched || start > end) {
    const detail = `Ask for one range within the file’s ${sizeBytes} bytes, such as bytes=0-1023.`;
    throw new Problem('bad-range', { detail });
  }
  return { start, end };
}

function refuseIfReplaced(error) {
  throw error.code === 'ENOENT' ? new Problem('outdated-version') : error;
}

/** Hands a member's device the ciphertext of one kind of document, and its key. */
export function delivery(app, queries) {
  function wrapKeyFor({ lodgeId, licenceId }, { id, version, objectKey }) {
    const contentKey = app.blobs.keyOf({ objectKey, sealedKey: queries.sealedKeyOf(id) });
    const publicKey = Buffer.from(app.licences.unwrapKeyOf(licenceId), 'base64url');
    return wrapContentKey(contentKey, publicKey, { lodgeId, licenceId, itemId: id, version });
  }

  return async function deliver(caller, id, { version, range }) {
    const item = queries.find(caller.lodgeId, id);
    if (!item || item.minDegree > caller.degree) throw new Problem('not-found');
    if (version !== undefined && version !== item.version) throw new Problem('outdated-version');

    const { sizeBytes, objectKey } = item;
    const { start, end } = bytesAskedFor(range, sizeBytes);
    const wrappedKey = end === sizeBytes - 1 ? await wrapKeyFor(caller, item) : null;
    const blob = await fs.open(app.blobs.pathOf(objectKey)).catch(refuseIfReplaced);
    try {
      app.sessions.assertLive(caller);
    } catch (refusal) {
      await blob.close();
      throw refusal;
    }
    return { start, end, sizeBytes, wrappedKey, bytes: readRange(blob, start, end) };
  };
}
