import fs from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { dataFolderPaths } from '#server/data-folder';

/**
 * Runs `work` with the paths of an empty data folder inside the real one. Being on the same disk,
 * files move between the two by link or rename, whatever their size.
 */
export async function inStagingFolder(dataFolder, work) {
  const staging = dataFolderPaths(await fs.mkdtemp(path.join(dataFolder, 'staging-')));
  try {
    await fs.mkdir(staging.blobFolder, { mode: 0o700 });
    return await work(staging);
  } finally {
    await fs.rm(staging.dataFolder, { recursive: true, force: true });
  }
}

export function readDatabase(file, read) {
  const connection = new Database(file, { fileMustExist: true });
  try {
    return read(connection);
  } finally {
    connection.close();
  }
}

export const blobsNamedIn = (connection) =>
  connection.prepare('SELECT object_key AS objectKey, sha256, title FROM documents').all();
