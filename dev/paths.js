import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './setup/run-program.js';

export const inRepository = (...parts) => path.join(PROJECT_ROOT, ...parts);

export const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
