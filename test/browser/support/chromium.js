import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { requireProgram } from '#dev/setup/programs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** The one that CABLETOW_CHROMIUM names, else the first on PATH, else Playwright's own. */
function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return (
    process.env.CABLETOW_CHROMIUM || [...onPath, chromium.executablePath()].find(fs.existsSync)
  );
}

export const requireChromium = () =>
  requireProgram({
    name: 'Chromium',
    isPresent: findChromium,
    debianPackage: 'chromium',
    unprivilegedInstall: 'npx playwright-core install chromium',
  });

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error('Chromium is needed. Install it, or name it in CABLETOW_CHROMIUM.');
  }
  return chromium.launch({ executablePath, args: QUIET_FLAGS });
}
