import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { buildPreview } from '#dev/preview/host/build';
import { requireProgram } from '#dev/setup/programs';
import { PROJECT_ROOT, succeeds } from '#dev/setup/run-program';
import { requireChromium } from './browser/support/chromium.js';

const testFilesIn = (folder) =>
  fs
    .readdirSync(path.join(PROJECT_ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

const nodeTests = (folders, atOnce = os.availableParallelism()) =>
  succeeds(
    `node --test --test-reporter=spec --test-concurrency=${atOnce} ` +
      folders.flatMap(testFilesIn).join(' '),
  );

const stages = {
  lint: () => succeeds('npm run --silent lint'),
  server: () => nodeTests(['protocol', 'server', 'test/server']),
  app: () => succeeds('npx jest -c test/app/jest.config.cjs'),
  browser: () => buildPreview().then(() => nodeTests(['test/browser'], 2)),
  release: () => nodeTests(['test/release'], 2),
};

const asked = process.argv.slice(2);
const unknown = asked.filter((name) => !(name in stages));
if (unknown.length > 0) {
  console.error(
    `No stage is called ${unknown[0]}. Choose from: ${Object.keys(stages).join(', ')}.`,
  );
  process.exit(1);
}

requireChromium();
requireProgram({
  name: 'age',
  debianPackage: 'age',
  isPresent: () => succeeds('age --version', { quiet: true }),
});

const failed = [];
for (const name of asked.length > 0 ? asked : Object.keys(stages)) {
  console.log(`\n=== ${name} ===`);
  if (!(await stages[name]())) failed.push(name);
}
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nEvery stage passed.');
process.exit(failed.length > 0 ? 1 : 0);
