// The native PDF view reads only from a file. Given bytes, react-native-pdf would write one itself
// and leave it behind, so the app owns that file, in its private cache.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { newId } from './crypto';

const viewerFolder = () => new Directory(Paths.cache, 'viewer');

function remove(entry) {
  if (entry.exists) entry.delete();
}

export const deleteViewerFiles = () => remove(viewerFolder());

/** Lets `fill(write)` write a new file, and returns its address. It lasts until `signal` aborts. */
export async function writeViewerFile(fill, signal) {
  const file = new File(viewerFolder(), `${newId()}.pdf`);
  file.create({ intermediates: true });
  signal.addEventListener('abort', () => remove(file));
  const handle = file.open(FileMode.Append);
  try {
    await fill((bytes) => {
      if (signal.aborted) throw new Error('The viewer has closed.');
      handle.writeBytes(bytes);
    });
    return file.uri;
  } catch (error) {
    remove(file);
    throw error;
  } finally {
    handle.close();
  }
}
