import { PhoneProblem } from '../../../app/Src/Helpers/failures';
import { addControls } from '../Phone/controls';

let freeBytes = 8 * 1024 ** 3;
addControls({ setFreeSpace: (bytes) => (freeBytes = bytes) });

function nullIfMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

const root = () => navigator.storage.getDirectory();
const folderOf = async (lodgeId, options) => (await root()).getDirectoryHandle(lodgeId, options);
const handleOf = async (lodgeId, name, options) =>
  (await folderOf(lodgeId)).getFileHandle(name, options);
const fileOf = (lodgeId, name) =>
  handleOf(lodgeId, name)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);
const bytesOf = async (blob) => blob && new Uint8Array(await blob.arrayBuffer());

async function write(lodgeId, name, data, position) {
  if (data.length > freeBytes) throw new PhoneProblem('disk-full');
  try {
    const handle = await handleOf(lodgeId, name, { create: true });
    const stream = await handle.createWritable({ keepExistingData: position > 0 });
    await stream.write({ type: 'write', position, data });
    await stream.close();
  } catch (cause) {
    throw new PhoneProblem('storage-fault', { cause });
  }
}

export const createLodgeFolder = (lodgeId) => folderOf(lodgeId, { create: true });

export const hasLodgeFolder = (lodgeId) => folderOf(lodgeId).catch(nullIfMissing).then(Boolean);

export const deleteLodgeFolder = async (lodgeId) =>
  (await root()).removeEntry(lodgeId, { recursive: true }).catch(nullIfMissing);

export async function listFiles(lodgeId) {
  const folder = await folderOf(lodgeId).catch(nullIfMissing);
  const names = folder ? await Array.fromAsync(folder.keys()) : [];
  return names.filter((name) => !name.endsWith('.crswap'));
}

export async function renameLodgeFolder(id, newId) {
  const folder = await createLodgeFolder(newId);
  for (const name of await listFiles(id)) await (await handleOf(id, name)).move(folder);
  await deleteLodgeFolder(id);
}

export const readFile = async (lodgeId, name) => bytesOf(await fileOf(lodgeId, name));

export const readRange = async (lodgeId, name, offset, length) =>
  bytesOf((await fileOf(lodgeId, name)).slice(offset, offset + length));

export const fileSize = async (lodgeId, name) => (await fileOf(lodgeId, name))?.size ?? 0;

export const writeFile = (lodgeId, name, bytes) => write(lodgeId, name, bytes, 0);

export const appendFile = async (lodgeId, name, bytes) =>
  write(lodgeId, name, bytes, await fileSize(lodgeId, name));

export const deleteFile = (lodgeId, name) =>
  folderOf(lodgeId)
    .then((folder) => folder.removeEntry(name))
    .catch(nullIfMissing);

export const freeSpace = async () => freeBytes;
