// The native PDF view reads only from a file. Given bytes, react-native-pdf would write one itself
// and leave it behind, so the app owns that file, in its private cache.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

const viewerFolder = () => new Directory(Paths.cache, 'viewer');

async function remove(entry) {
  if (entry.exists) entry.delete();
}

export const deleteViewerFiles = () => remove(viewerFolder());

export const deleteViewerFile = (name) => remove(new File(viewerFolder(), name));

/** Lets `fill(write)` write a new file, and returns its address. */
export async function writeViewerFile(name, fill) {
  const file = new File(viewerFolder(), name);
  file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  return file.uri;
}
