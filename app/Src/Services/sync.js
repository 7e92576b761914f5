import { BRANDING_FIELDS, pick } from '../Helpers/lodgeFields';
import { syncBegan, syncEnded } from '../Store/sessions';
import { store } from '../Store/store';
import { getFromLodge } from './client';
import { lodgeNow } from './clock';
import { announce } from './lifecycle';
import { newLodgeMutex } from './lodgeMutex';
import { updateMembership } from './memberships';
import { readRecord, SYNC_TAG, updateRecord, updateRecords } from './records';
import { vaultOf } from './vault/openVaults';

const UNEXPECTED = { kind: 'unexpected', message: 'The lodge could not be updated. Try again.' };

const inTurn = newLodgeMutex();
const waiting = new Map();

async function storeChanges(lodgeId, { tag, ...collections }) {
  if (tag === readRecord(lodgeId, SYNC_TAG)) return;
  // No tag stands while the collections are part old and part new, in case the app is killed.
  await updateRecord(lodgeId, SYNC_TAG, () => null);
  const changes = Object.entries(collections).map(([name, value]) => [name, () => value]);
  if (collections.lodge) updateMembership(lodgeId, pick(collections.lodge, BRANDING_FIELDS));
  await updateRecords(lodgeId, { ...Object.fromEntries(changes), [SYNC_TAG]: () => tag });
}

async function exchange(lodgeId) {
  vaultOf(lodgeId);
  await announce('beforeSync', lodgeId);
  const since = readRecord(lodgeId, SYNC_TAG);
  await storeChanges(lodgeId, await getFromLodge(lodgeId, '/sync', { since }));
  updateMembership(lodgeId, { lastSyncAt: lodgeNow(lodgeId), newRoutes: [] });
  await announce('synced', lodgeId);
  return null;
}

const describe = ({ kind, reason = null, message }) =>
  kind ? { kind, reason, message } : UNEXPECTED;

async function runSync(lodgeId) {
  waiting.delete(lodgeId);
  store.dispatch(syncBegan(lodgeId));
  const failure = await exchange(lodgeId).catch(describe);
  store.dispatch(syncEnded({ lodgeId, failure }));
  return failure;
}

/**
 * Sends what is queued and fetches what has changed. Resolves to the failure, or null. Syncs of a
 * lodge never overlap, and all calls made during one share the next.
 */
export function syncLodge(lodgeId) {
  if (!waiting.has(lodgeId)) {
    const run = inTurn(lodgeId, () => runSync(lodgeId));
    waiting.set(lodgeId, run);
  }
  return waiting.get(lodgeId);
}
