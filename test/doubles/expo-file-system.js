import { posix as path } from 'node:path';
import { hardware } from '#test/app/support/hardware';

export const disk = hardware.state('expo-file-system', () => ({
  files: new Map(),
  folders: new Set(['/', '/document', '/cache']),
  leftOutOfBackups: new Set(),
  free: 8 * 1024 ** 3,
}));

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa' };

function demand(condition, message) {
  if (!condition) throw new Error(message);
}

function setContents(name, bytes) {
  disk.free += (disk.files.get(name)?.length ?? 0) - (bytes?.length ?? 0);
  if (bytes) disk.files.set(name, bytes);
  else disk.files.delete(name);
}

/** Writes as much as fits, and says whether that was all. */
function writeAt(name, offset, bytes) {
  hardware.write();
  const fitting = bytes.subarray(0, disk.free);
  const old = disk.files.get(name);
  const parts = [old.subarray(0, offset), fitting, old.subarray(offset + fitting.length)];
  setContents(name, Buffer.concat(parts));
  return fitting.length === bytes.length;
}

class Entry {
  constructor(...parts) {
    const names = parts.map((part) => (part.uri ?? part).replace('file://', ''));
    this.path = path.resolve(path.join(...names));
  }

  get name() {
    return path.basename(this.path);
  }

  get hasParent() {
    return disk.folders.has(path.dirname(this.path));
  }
}

export class File extends Entry {
  get uri() {
    return `file://${this.path}`;
  }

  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.length ?? 0;
  }

  create({ overwrite, intermediates } = {}) {
    if (intermediates) new Directory(this, '..').create({ intermediates, idempotent: true });
    demand(this.hasParent, 'The folder does not exist.');
    demand(overwrite || !this.exists, 'The file already exists.');
    hardware.write();
    setContents(this.path, Buffer.alloc(0));
  }

  /** Not atomic on either platform, and Android says nothing when only a part fits. */
  write(content) {
    this.create({ overwrite: true });
    const isWhole = writeAt(this.path, 0, Buffer.from(content));
    demand(isWhole || (hardware.platform === 'android' && this.size > 0), 'No space left.');
  }

  async bytes() {
    demand(this.exists, 'The file does not exist.');
    return new Uint8Array(disk.files.get(this.path));
  }

  delete() {
    demand(this.exists, 'The file does not exist.');
    hardware.write();
    setContents(this.path, null);
  }

  /** Both platforms overwrite by deleting first. */
  moveSync(destination, { overwrite } = {}) {
    demand(this.exists, 'The file does not exist.');
    demand(overwrite || !destination.exists, 'The destination already exists.');
    if (destination.exists) destination.delete();
    hardware.write();
    setContents(destination.path, disk.files.get(this.path));
    setContents(this.path, null);
    this.path = destination.path;
  }

  rename(name) {
    this.moveSync(new File(this, '..', name));
  }

  open(mode = FileMode.ReadWrite) {
    demand(this.exists, 'The file does not exist.');
    const name = this.path;
    return {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length) {
        const bytes = disk.files.get(name).subarray(this.offset, this.offset + length);
        this.offset += bytes.length;
        return new Uint8Array(bytes);
      },
      writeBytes(bytes) {
        demand(mode !== FileMode.ReadOnly, 'The file was opened read-only.');
        demand(bytes.constructor.name === 'Uint8Array', 'The native side takes no Buffer.');
        demand(!disk.files.has(name) || writeAt(name, this.offset, bytes), 'No space left.');
        this.offset += bytes.length;
      },
      close() {},
    };
  }
}

export class Directory extends Entry {
  get uri() {
    return `file://${this.path}/`;
  }

  get exists() {
    return disk.folders.has(this.path);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists) return demand(idempotent, 'The folder already exists.');
    if (intermediates) new Directory(this, '..').create({ intermediates, idempotent: true });
    demand(this.hasParent, 'The parent folder does not exist.');
    hardware.write();
    disk.folders.add(this.path);
  }

  list() {
    demand(this.exists, 'The folder does not exist.');
    const children = (names) => [...names].filter((name) => path.dirname(name) === this.path);
    return [
      ...children(disk.folders).map((name) => new Directory(name)),
      ...children(disk.files.keys()).map((name) => new File(name)),
    ];
  }

  rename(name) {
    const renamed = new Directory(this, '..', name);
    const files = this.list();
    renamed.create();
    for (const file of files) {
      disk.files.set(new File(renamed, file.name).path, disk.files.get(file.path));
      disk.files.delete(file.path);
    }
    disk.folders.delete(this.path);
    this.path = renamed.path;
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    hardware.write();
    disk.folders.delete(this.path);
  }
}

export const Paths = {
  document: new Directory('/document'),
  cache: new Directory('/cache'),
  get availableDiskSpace() {
    return disk.free;
  },
};
