// Runs before the packages are there, so it may import only Node's own modules.
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, succeeds } from './run-program.js';

// npm writes this file last, so an interrupted install does not pass for a whole one.
const finished = fs.existsSync(path.join(PROJECT_ROOT, 'node_modules/.package-lock.json'));

if (!finished || !succeeds('npm ls --include=dev', { quiet: true })) {
  console.log('Installing packages. The first time takes a few minutes.');
  if (!succeeds('npm ci --include=dev')) process.exit(1);
}
