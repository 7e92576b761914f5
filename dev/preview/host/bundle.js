import fs from 'node:fs/promises';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { filesUnder } from '#dev/paths';
import { buildPreview } from './build.js';

const METRO_SCRIPT = '/app/index.bundle?platform=web&dev=false&minify=false&lazy=false';

async function builtBundle() {
  const folder = await buildPreview();
  const files = filesUnder(folder);
  const fileAt = ({ pathname }) => files.find((file) => file === path.join(folder, pathname));
  return {
    script: await fs.readFile(files.find((file) => file.endsWith('.js'))),
    asset: (url) => fs.readFile(fileAt(url)),
  };
}

async function watchedBundle(metroUrl) {
  async function download(address) {
    const reply = await fetch(new URL(address, metroUrl)).catch((cause) => {
      throw new Error(`Nothing answers at ${metroUrl}. Is "npm run watch" running?`, { cause });
    });
    if (reply.ok) return Buffer.from(await reply.arrayBuffer());
    const { message } = await reply.json();
    throw new Error(`The app does not build: ${stripVTControlCharacters(message)}`);
  }
  return {
    script: await download(METRO_SCRIPT),
    asset: ({ pathname, search }) => download(pathname + search),
  };
}

/** The app's script and assets: from a watching Metro if a setting names one, else built once. */
export function loadBundle() {
  const metroUrl = process.env.CABLETOW_METRO_URL;
  return metroUrl ? watchedBundle(metroUrl) : builtBundle();
}
