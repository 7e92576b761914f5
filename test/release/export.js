import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { runExpo } from '#dev/expo';
import { RELEASE_SETTINGS } from './settings.js';

export const PLATFORMS = ['ios', 'android'];
export const MOST_BYTES = 6_000_000;
// Hermes's compiler is not published for Linux on Arm.
export const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Both phones' release bundles, which `build()` puts in a temporary folder. */
export function releaseExport() {
  const output = fs.mkdtempSync(path.join(os.tmpdir(), 'cabletow-bundles-'));
  const read = (file) => fs.readFileSync(path.join(output, file));
  const words = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', output, '--source-maps', '--dump-assetmap'],
    ...(HAS_COMPILER ? [] : ['--no-bytecode']),
  ];
  return {
    read,
    build: () => runExpo(words, RELEASE_SETTINGS),
    bundleFileOf: (platform) => JSON.parse(read('metadata.json')).fileMetadata[platform].bundle,
    remove: () => fs.rmSync(output, { recursive: true }),
  };
}
