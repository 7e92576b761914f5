import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { buildCore } from '#server/app';
import { blobsNamedIn, inStagingFolder, readDatabase } from './layout.js';

async function refuseToOverwrite({ dataFolder, databaseFile, blobFolder }) {
  const hasBlobs = existsSync(blobFolder) && (await fs.readdir(blobFolder)).length > 0;
  if (hasBlobs || existsSync(databaseFile) || existsSync(`${databaseFile}-wal`)) {
    throw new Error(
      `${dataFolder} already holds data, and a restore never overwrites it. ` +
        'Set CABLETOW_DATA to a new folder, and do not run "cabletow init" there.',
    );
  }
}

async function unpackWhole(file, staging) {
  const onlyFiles = (name, entry) => entry.type === 'File';
  await tar.extract({ file, cwd: staging.dataFolder, strict: true, filter: onlyFiles });

  const blobs = readDatabase(staging.databaseFile, (connection) => {
    const verdict = connection.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Error('its database is damaged');
    return blobsNamedIn(connection);
  });
  for (const { objectKey, sha256, title } of blobs) {
    const hash = createHash('sha256');
    await pipeline(createReadStream(path.join(staging.blobFolder, objectKey)), hash);
    if (hash.digest('base64url') !== sha256) throw new Error(`"${title}" is damaged`);
  }
}

// The backup cannot know who was signed out or revoked after it was taken.
async function endSessions(settings) {
  const app = await buildCore(settings, { logStream: process.stderr });
  try {
    await app.sessions.endAll();
  } finally {
    await app.close();
  }
}

export async function restore(settings, file) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  await refuseToOverwrite(settings);
  await fs.mkdir(settings.dataFolder, { recursive: true, mode: 0o700 });

  await inStagingFolder(settings.dataFolder, async (staging) => {
    await unpackWhole(file, staging).catch((cause) => {
      throw new Error(`${file} is not a whole Cabletow backup: ${cause.message}.`, { cause });
    });
    await endSessions({ ...settings, ...staging });

    // The database goes last: until it is there, the server will not start on half a restore.
    await fs.chmod(staging.databaseFile, 0o600);
    await fs.rename(staging.blobFolder, settings.blobFolder);
    await fs.rename(staging.databaseFile, settings.databaseFile);
  });
}
