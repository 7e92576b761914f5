import { hardware } from '#test/app/support/hardware';
import { Directory, disk } from './expo-file-system';

async function excludeFromBackupKey(path) {
  const folder = new Directory(path);
  if (!path.startsWith('/') || !folder.exists) throw new Error('The file does not exist.');
  hardware.write();
  disk.leftOutOfBackups.add(folder.path);
}

export default { ios: { excludeFromBackupKey } };
