import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { isId } from '#protocol/ids';
import { PhoneProblem } from '../Helpers/failures';

const NAME_PATTERN = /^[\w-][\w.-]*$/;
const UNFINISHED = '~unfinished';
const FINISHED = '~finished';
const NEARLY_FULL_BYTES = 1024 * 1024;

const allLodgesFolder = () => new Directory(Paths.document, 'lodges');

function folderOf(lodgeId) {
  if (!isId(lodgeId)) throw new TypeError('A lodge’s folder is named by its id.');
  return new Directory(allLodgesFolder(), lodgeId);
}

// Replacing a file takes the platform two steps, so a kill between them leaves the last one to do.
function fileOf(lodgeId, name) {
  if (!NAME_PATTERN.test(name)) throw new TypeError('A file’s name cannot hold a path.');
  const file = new File(folderOf(lodgeId), name);
  const finished = new File(file.uri + FINISHED);
  if (finished.exists) finished.moveSync(file, { overwrite: true });
  return file;
}

function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

// The platforms word their errors in the phone's language, so the cause is read from the disk.
function writeFailure(cause, bytes) {
  const isFull = Paths.availableDiskSpace < bytes.length + NEARLY_FULL_BYTES;
  return new PhoneProblem(isFull ? 'disk-full' : 'storage-fault', { cause });
}

function deleteIfThere(entry) {
  if (entry.exists) entry.delete();
}

/** Writes never make the folder, so one that comes after a wipe fails and leaves nothing. */
export async function createLodgeFolder(lodgeId) {
  try {
    folderOf(lodgeId).create({ intermediates: true, idempotent: true });
  } catch (error) {
    throw writeFailure(error, []);
  }
  // Android's backups are turned off for the whole app, in its manifest.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(allLodgesFolder().uri.replace('file://', ''));
  }
}

export const hasLodgeFolder = async (lodgeId) => folderOf(lodgeId).exists;

export const renameLodgeFolder = async (id, newId) => folderOf(id).rename(folderOf(newId).name);

export const deleteLodgeFolder = async (lodgeId) => deleteIfThere(folderOf(lodgeId));

export async function listFiles(lodgeId) {
  const folder = folderOf(lodgeId);
  const names = folder.exists ? folder.list().map(({ name }) => name.replace(FINISHED, '')) : [];
  return [...new Set(names)].filter((name) => NAME_PATTERN.test(name));
}

export async function readFile(lodgeId, name) {
  const file = fileOf(lodgeId, name);
  return file.exists ? file.bytes() : null;
}

export const readRange = async (lodgeId, name, offset, length) =>
  withHandle(fileOf(lodgeId, name), FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });

/** Whenever the app is killed, the file holds all of the old bytes or all of the new. */
export async function writeFile(lodgeId, name, bytes) {
  const file = fileOf(lodgeId, name);
  const draft = new File(file.uri + UNFINISHED);
  try {
    draft.write(bytes);
    // Android reports no error for a write that a full disk cut short.
    if (draft.size !== bytes.length) throw new Error('The file was cut short.');
    draft.rename(name + FINISHED);
  } catch (error) {
    deleteIfThere(draft);
    throw writeFailure(error, bytes);
  }
  draft.moveSync(file, { overwrite: true });
}

export async function appendFile(lodgeId, name, bytes) {
  const file = fileOf(lodgeId, name);
  try {
    if (!file.exists) file.create();
    // Through a handle, because File.write's own append cannot report a full disk on iOS.
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  } catch (error) {
    throw writeFailure(error, bytes);
  }
}

export async function fileSize(lodgeId, name) {
  const file = fileOf(lodgeId, name);
  return file.exists ? file.size : 0;
}

export const deleteFile = async (lodgeId, name) => deleteIfThere(fileOf(lodgeId, name));

export const freeSpace = async () => Paths.availableDiskSpace;
