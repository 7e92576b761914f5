import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './setup/run-program.js';

const folder = path.resolve(process.argv[2] ?? path.join(PROJECT_ROOT, 'dist'));
fs.mkdirSync(folder, { recursive: true });
const packed = execFileSync('npm', ['pack', '--silent', '--pack-destination', folder], {
  cwd: PROJECT_ROOT,
  encoding: 'utf8',
});
console.log(path.join(folder, packed.trim()));
