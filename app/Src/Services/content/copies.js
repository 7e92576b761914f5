import { COLLECTION_OF } from '#protocol/content';
import { deleteFile, listFiles } from '../../Device/files';
import { lastPagesPruned } from '../../Store/reading';
import { store } from '../../Store/store';
import { readRecord, updateRecord } from '../records';
import { BLOB_PREFIX, blobNameOf } from './blobs';

/** The record of whole, checked downloads, by item id. A blob that it does not name is partial. */
export const COPIES = 'downloads';

export const findItem = (lodgeId, itemType, itemId) =>
  readRecord(lodgeId, COLLECTION_OF[itemType])?.find(({ id }) => id === itemId);

const dropCopies = (lodgeId, isUnwanted) =>
  updateRecord(lodgeId, COPIES, (copies) => {
    const all = Object.entries(copies ?? {});
    const kept = all.filter(([, copy]) => !isUnwanted(copy));
    return kept.length === all.length ? copies : Object.fromEntries(kept);
  });

/** Deletes the keys and then the blobs of what he may no longer see, and superseded blobs. */
export async function pruneCopies(lodgeId) {
  const lists = [readRecord(lodgeId, 'books'), readRecord(lodgeId, 'files')];
  if (lists.includes(undefined)) return;
  const items = lists.flat();
  const keptIds = items.map(({ id }) => id);
  const names = await listFiles(lodgeId);

  const copies = await dropCopies(lodgeId, ({ id }) => !keptIds.includes(id));
  store.dispatch(lastPagesPruned({ lodgeId, keptIds }));

  const wanted = new Set([...items, ...Object.values(copies ?? {})].map(blobNameOf));
  for (const name of names) {
    if (name.startsWith(BLOB_PREFIX) && !wanted.has(name)) await deleteFile(lodgeId, name);
  }
}

export async function keepCopy(lodgeId, item, wrappedKey) {
  const { id, version, mimeType, objectKey, sizeBytes, sha256 } = item;
  const copy = { id, version, mimeType, objectKey, sizeBytes, sha256, wrappedKey };
  await updateRecord(lodgeId, COPIES, (copies) => ({ ...copies, [id]: copy }));
  await pruneCopies(lodgeId);
}

export async function discardCopy(lodgeId, copy) {
  await deleteFile(lodgeId, blobNameOf(copy));
  await dropCopies(lodgeId, ({ objectKey }) => objectKey === copy.objectKey);
}
