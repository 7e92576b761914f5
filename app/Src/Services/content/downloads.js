import { deleteFile } from '../../Device/files';
import { PhoneProblem } from '../../Helpers/failures';
import { store } from '../../Store/store';
import { transferChanged, transfersDropped } from '../../Store/transfers';
import { syncLodge } from '../sync';
import { blobNameOf } from './blobs';
import { findItem, keepCopy } from './copies';
import { fetchBlob } from './fetchBlob';

const LIST_IS_STALE = ['not-found', 'outdated-version'];

const underWay = new Map();

const keyOf = (lodgeId, itemId) => `${lodgeId}/${itemId}`;

async function transfer(lodgeId, itemType, item, signal) {
  const report = (state) =>
    store.dispatch(transferChanged({ lodgeId, itemId: item.id, transfer: state }));
  const onProgress = (fraction) => report({ percent: Math.floor(fraction * 100) });

  onProgress(0);
  try {
    await keepCopy(lodgeId, item, await fetchBlob(lodgeId, itemType, item, { signal, onProgress }));
    report(undefined);
  } catch (error) {
    if (LIST_IS_STALE.includes(error.kind)) await syncLodge(lodgeId);
    // Half a download must not take the room that his replies need.
    if (error.kind === 'disk-full') await deleteFile(lodgeId, blobNameOf(item));
    const { message } = error.kind ? error : new PhoneProblem('storage-fault');
    report(signal.aborted ? undefined : { failure: message });
  }
}

/** Starts or resumes a download, or joins the one under way. Its outcome goes to the store. */
export async function download(lodgeId, itemType, itemId) {
  const key = keyOf(lodgeId, itemId);
  const item = findItem(lodgeId, itemType, itemId);
  if (item && !underWay.has(key)) {
    const stopper = new AbortController();
    const ended = transfer(lodgeId, itemType, item, stopper.signal);
    underWay.set(key, { lodgeId, stopper, ended: ended.finally(() => underWay.delete(key)) });
  }
  await underWay.get(key)?.ended;
}

export function stopDownload(lodgeId, itemId) {
  underWay.get(keyOf(lodgeId, itemId))?.stopper.abort();
}

export function stopDownloadsOf(lodgeId) {
  for (const running of underWay.values()) {
    if (running.lodgeId === lodgeId) running.stopper.abort();
  }
  store.dispatch(transfersDropped(lodgeId));
}
