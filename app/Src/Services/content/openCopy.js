import { PDF_TYPE } from '#protocol/content';
import { unwrapContentKey } from '#protocol/content-keys';
import { newId } from '../../Device/crypto';
import { readRange } from '../../Device/files';
import { utf8Text } from '../../Device/utf8';
import { deleteViewerFile, writeViewerFile } from '../../Device/viewerFiles';
import { paginate } from '../../Helpers/book/paginate';
import { decryptAge } from '../../Helpers/decryptAge';
import { PhoneProblem } from '../../Helpers/failures';
import { unwrapKeysOf } from '../keychain';
import { membershipOf } from '../memberships';
import { blobNameOf, isWhole, requireRoom } from './blobs';
import { discardCopy } from './copies';

async function decryptCopy(lodgeId, copy, onChunk) {
  const { id: itemId, version, wrappedKey, sizeBytes } = copy;
  const binding = { lodgeId, licenceId: membershipOf(lodgeId).licenceId, itemId, version };
  const contentKey = await unwrapContentKey(wrappedKey, await unwrapKeysOf(lodgeId), binding);
  const read = (offset, length) => readRange(lodgeId, blobNameOf(copy), offset, length);
  await decryptAge({ contentKey, sizeBytes, read }, onChunk);
}

async function openMarkdown(lodgeId, copy) {
  const chunks = [];
  await decryptCopy(lodgeId, copy, (chunk) => chunks.push(chunk));
  return paginate(utf8Text(chunks));
}

async function openPdf(lodgeId, copy, signal) {
  const name = `${newId()}.pdf`;
  const fill = (write) =>
    decryptCopy(lodgeId, copy, (chunk) => {
      if (signal.aborted) throw new Error('The viewer has closed.');
      write(chunk);
    });

  signal.addEventListener('abort', () => deleteViewerFile(name));
  try {
    return { uri: await writeViewerFile(name, fill) };
  } catch (error) {
    await deleteViewerFile(name);
    throw error;
  }
}

/**
 * A Markdown book gives `{ pages, contents }`, held in memory only. A PDF gives the `{ uri }` of a
 * file that is deleted as soon as `signal` aborts.
 */
export async function openCopy(lodgeId, copy, signal) {
  const isPdf = copy.mimeType === PDF_TYPE;
  if (isPdf) await requireRoom(copy.sizeBytes);
  try {
    return await (isPdf ? openPdf : openMarkdown)(lodgeId, copy, signal);
  } catch (cause) {
    if (!signal.aborted && !(await isWhole(lodgeId, copy))) await discardCopy(lodgeId, copy);
    const detail = 'Go back and open it again. If that fails too, tell your Secretary.';
    throw new PhoneProblem('damaged', { detail, cause });
  }
}
