import { COLLECTION_OF, MEGABYTE } from '#protocol/content';
import { CONTENT_KEY_HEADER } from '#protocol/content-keys';
import { appendFile, deleteFile, fileSize } from '../../Device/files';
import { PhoneProblem } from '../../Helpers/failures';
import { lodgeRequest } from '../client';
import { blobNameOf, isWhole, requireRoom } from './blobs';

// Small enough to arrive within the client's timeout on a weak signal.
const RANGE_BYTES = MEGABYTE / 2;
const SPARE_BYTES = 50 * MEGABYTE;

const damaged = () =>
  new PhoneProblem('damaged', { detail: 'The download was damaged on its way. Please try again.' });

async function fetchRange(lodgeId, itemType, { id, version, sizeBytes }, start, signal) {
  const length = Math.min(RANGE_BYTES, sizeBytes - start);
  const { data, headers } = await lodgeRequest(lodgeId, {
    path: `/${COLLECTION_OF[itemType]}/${encodeURIComponent(id)}/blob`,
    query: { version },
    headers: { range: `bytes=${start}-${start + length - 1}` },
    responseType: 'arraybuffer',
    signal,
  });
  if (signal.aborted || data.length !== length) throw damaged();
  return { bytes: data, wrappedKey: headers[CONTENT_KEY_HEADER] };
}

/** Fetches what the phone lacks of an item's blob, checks it whole, and returns its wrapped key. */
export async function fetchBlob(lodgeId, itemType, item, { signal, onProgress }) {
  await requireRoom(item.sizeBytes + SPARE_BYTES);
  const name = blobNameOf(item);
  let held = await fileSize(lodgeId, name);
  let range;
  do {
    onProgress(held / item.sizeBytes);
    // The key comes with the last byte, so that byte is asked for even if it is here already.
    const start = Math.min(held, item.sizeBytes - 1);
    range = await fetchRange(lodgeId, itemType, item, start, signal);
    if (start === held) await appendFile(lodgeId, name, range.bytes);
    held = start + range.bytes.length;
  } while (held < item.sizeBytes);

  if (range.wrappedKey && (await isWhole(lodgeId, item))) return range.wrappedKey;
  await deleteFile(lodgeId, name);
  throw damaged();
}
