import { createWriteStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { blobsNamedIn, inStagingFolder, readDatabase } from './layout.js';

const SNAPSHOT_TRIES = 20;

// A running server may withdraw a blob between the snapshot and its link: then both are redone.
async function snapshot(app, staging, triesLeft = SNAPSHOT_TRIES) {
  await fs.rm(staging.databaseFile, { force: true });
  app.database.prepare('VACUUM INTO ?').run(staging.databaseFile);

  const blobs = readDatabase(staging.databaseFile, blobsNamedIn);
  const staged = ({ objectKey }) => path.join(staging.blobFolder, objectKey);
  for (const blob of blobs.filter((each) => !existsSync(staged(each)))) {
    try {
      await fs.link(app.blobs.pathOf(blob.objectKey), staged(blob));
    } catch (error) {
      if (error.code !== 'ENOENT') throw error;
      if (triesLeft > 1) return snapshot(app, staging, triesLeft - 1);
      throw new Error(`The stored file of "${blob.title}" is missing. Replace or withdraw it.`, {
        cause: error,
      });
    }
  }
  return [staging.databaseFile, ...blobs.map(staged)];
}

/** Writes the database, as it is at one moment, and every blob that it names to a tar file. */
export async function backUp(app, file) {
  if (existsSync(file)) throw new Error(`${file} is already there. Choose another name.`);
  if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}.`);

  const unfinished = `${file}.part`;
  try {
    await inStagingFolder(app.settings.dataFolder, async (staging) => {
      const cwd = staging.dataFolder;
      const entries = (await snapshot(app, staging)).map((entry) => path.relative(cwd, entry));
      await pipeline(
        tar.create({ cwd, portable: true, strict: true }, entries),
        createWriteStream(unfinished, { mode: 0o600, flush: true }),
      );
    });
    await fs.rename(unfinished, file);
  } finally {
    await fs.rm(unfinished, { force: true });
  }
}
