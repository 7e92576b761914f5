import { notifyManager } from '@tanstack/react-query';
import { listFiles, readFile, writeFile } from '../Device/files';
import { utf8Text } from '../Device/utf8';
import { toBytes } from '../Helpers/bytes';
import { PhoneProblem } from '../Helpers/failures';
import { queryClient, recordKey } from '../Store/queryClient';
import { newLodgeMutex } from './lodgeMutex';
import { openVaults, vaultOf } from './vault/openVaults';
import { seal, unseal } from './vault/sealing';

export const SYNC_TAG = 'syncTag';

const FILE_PREFIX = 'record.';

const inTurn = newLodgeMutex();
const labelOf = (lodgeId, name) => `record ${lodgeId} ${name}`;

export const readRecord = (lodgeId, name) => queryClient.getQueryData(recordKey(lodgeId, name));

export function cacheRecords(lodgeId, entries) {
  notifyManager.batch(() => {
    for (const [name, value] of entries) queryClient.setQueryData(recordKey(lodgeId, name), value);
  });
}

/** Writes each changed record to disk in the order given, and only then shows them, together. */
export async function updateRecords(lodgeId, changes) {
  const vault = vaultOf(lodgeId);
  const isStillOpen = () => openVaults.get(lodgeId) === vault;

  await inTurn(lodgeId, async () => {
    if (!isStillOpen()) throw new PhoneProblem('lodge-closed');
    const changed = Object.entries(changes)
      .map(([name, change]) => [name, change(readRecord(lodgeId, name))])
      .filter(([name, value]) => value !== undefined && value !== readRecord(lodgeId, name));

    const written = [];
    try {
      for (const [name, value] of changed) {
        const bytes = toBytes(JSON.stringify(value));
        const sealed = await seal(vault.vaultKey, labelOf(lodgeId, name), bytes);
        await writeFile(lodgeId, FILE_PREFIX + name, sealed);
        written.push([name, value]);
      }
    } finally {
      if (isStillOpen()) cacheRecords(lodgeId, written);
    }
  });
}

export async function updateRecord(lodgeId, name, change) {
  let next;
  await updateRecords(lodgeId, { [name]: (old) => (next = change(old)) });
  return next;
}

async function unsealRecord(lodgeId, vaultKey, fileName) {
  const name = fileName.slice(FILE_PREFIX.length);
  const bytes = await unseal(vaultKey, labelOf(lodgeId, name), await readFile(lodgeId, fileName));
  return bytes && [name, JSON.parse(utf8Text([bytes]))];
}

/** Every record as `[name, value]`. If one is damaged, the next sync fetches everything afresh. */
export const unsealRecords = (lodgeId, vaultKey) =>
  inTurn(lodgeId, async () => {
    const files = (await listFiles(lodgeId)).filter((name) => name.startsWith(FILE_PREFIX));
    const entries = await Promise.all(files.map((file) => unsealRecord(lodgeId, vaultKey, file)));
    const whole = entries.filter(Boolean);
    return whole.length === files.length ? whole : whole.filter(([name]) => name !== SYNC_TAG);
  });

export { inTurn as betweenRecordWrites };
