import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const OWNER_ONLY_FOLDER = { recursive: true, mode: 0o700 };
const NEW_OWNER_ONLY_FILE = { flag: 'wx', mode: 0o600, flush: true };

export const dataFolderPaths = (dataFolder) => ({
  dataFolder,
  databaseFile: path.join(dataFolder, 'cabletow.db'),
  blobFolder: path.join(dataFolder, 'blobs'),
});

/** Makes the data folder and master key. Returns false, and changes nothing, if data is there. */
export function createDataFolder({ databaseFile, blobFolder, masterKeyFile }) {
  if (fs.existsSync(databaseFile)) return false;
  fs.mkdirSync(blobFolder, OWNER_ONLY_FOLDER);
  if (!fs.existsSync(masterKeyFile)) {
    fs.mkdirSync(path.dirname(masterKeyFile), OWNER_ONLY_FOLDER);
    fs.writeFileSync(masterKeyFile, `${randomBytes(32).toString('hex')}\n`, NEW_OWNER_ONLY_FILE);
  }
  fs.writeFileSync(databaseFile, '', NEW_OWNER_ONLY_FILE);
  return true;
}

export function requireDataFolder({ dataFolder, databaseFile, masterKeyFile }) {
  if (!fs.existsSync(databaseFile)) {
    throw new Error(
      `There is no Cabletow data in ${dataFolder}. Run "cabletow init", or set CABLETOW_DATA.`,
    );
  }
  if (!fs.existsSync(masterKeyFile)) {
    throw new Error(
      `The master key ${masterKeyFile} is missing, and the data cannot be opened without it. ` +
        'Put it back, or set CABLETOW_MASTER_KEY_FILE.',
    );
  }
}
