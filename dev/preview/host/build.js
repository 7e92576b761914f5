import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { runExpo } from '#dev/expo';
import { filesUnder, inRepository } from '#dev/paths';
import { PREVIEW_SETTINGS } from './build-settings.js';

const BUILDS = inRepository('.cache', 'preview');
const SOURCE_FOLDERS = ['app/Src', 'protocol', 'dev/preview', 'dev/push'];

function fingerprintOfSources() {
  const besideSrc = fs.readdirSync(inRepository('app')).filter((name) => /\.js(on)?$/.test(name));
  const files = [
    inRepository('package-lock.json'),
    ...besideSrc.map((name) => inRepository('app', name)),
    ...SOURCE_FOLDERS.flatMap((folder) => filesUnder(inRepository(folder))),
  ];
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(fs.readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

/** Gives the folder that holds the web build of today's sources, and builds it if need be. */
export async function buildPreview() {
  const folder = path.join(BUILDS, fingerprintOfSources());
  if (fs.existsSync(folder)) return folder;

  console.error('Building the preview. The first time takes a minute or two.');
  const unfinished = inRepository('.cache', `preview-${process.pid}`);
  try {
    await runExpo(
      ['export', '--platform', 'web', '--no-minify', '--output-dir', unfinished],
      PREVIEW_SETTINGS,
    );
    // Test files run side by side, so another may have finished the same build first.
    if (!fs.existsSync(folder)) {
      fs.rmSync(BUILDS, { recursive: true, force: true });
      fs.mkdirSync(BUILDS);
      fs.renameSync(unfinished, folder);
    }
    return folder;
  } finally {
    fs.rmSync(unfinished, { recursive: true, force: true });
  }
}
