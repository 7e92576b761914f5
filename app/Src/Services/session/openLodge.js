import { lodgeOpened } from '../../Store/sessions';
import { store } from '../../Store/store';
import { announce } from '../lifecycle';
import { cacheRecords } from '../records';
import { syncLodge } from '../sync';
import { openVaults } from '../vault/openVaults';

/** Shows what the phone holds at once, and lets the sync follow. */
export function openLodge(lodgeId, { vaultKey, sessionToken, records }) {
  if (openVaults.has(lodgeId)) return;
  openVaults.set(lodgeId, { vaultKey, sessionToken });
  cacheRecords(lodgeId, records);
  store.dispatch(lodgeOpened(lodgeId));
  announce('opened', lodgeId);
  syncLodge(lodgeId);
}
