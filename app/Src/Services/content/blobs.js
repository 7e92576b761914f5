import { MEGABYTE } from '#protocol/content';
import { fileSize, freeSpace, readRange } from '../../Device/files';
import { startSha256 } from '../../Device/sha256';
import { toBase64Url } from '../../Helpers/bytes';
import { PhoneProblem } from '../../Helpers/failures';
import { sizeInWords } from '../../Helpers/sizeInWords';

export const BLOB_PREFIX = 'blob.';

export const blobNameOf = ({ objectKey }) => BLOB_PREFIX + objectKey;

export async function requireRoom(bytes) {
  const missing = bytes - (await freeSpace());
  if (missing > 0) {
    const detail = `There is not enough space on this phone. Free ${sizeInWords(missing)} and try again.`;
    throw new PhoneProblem('no-room', { detail });
  }
}

export async function isWhole(lodgeId, blob) {
  const name = blobNameOf(blob);
  if ((await fileSize(lodgeId, name)) !== blob.sizeBytes) return false;
  const hash = startSha256();
  for (let offset = 0; offset < blob.sizeBytes; offset += MEGABYTE) {
    hash.add(await readRange(lodgeId, name, offset, MEGABYTE));
  }
  return toBase64Url(await hash.finish()) === blob.sha256;
}
