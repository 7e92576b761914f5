import fs from 'node:fs';
import path from 'node:path';

export const inRepository = (...parts) => path.join(import.meta.dirname, '..', ...parts);

export const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
