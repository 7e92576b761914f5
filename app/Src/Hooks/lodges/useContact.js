import { useSelector } from 'react-redux';
import { useLodgeNow } from '../events/useLodgeNow';
import { useOnline } from '../useOnline';
import { useSync } from '../useSync';
import { useTimeFormat } from '../useTimeFormat';

const NO_EVENTS = [];

const OFFLINE = { icon: 'cloud-offline-outline', title: 'Offline', message: 'You are offline' };
const SUSPENDED = {
  icon: 'pause-circle-outline',
  title: 'Suspended',
  message: 'This lodge is suspended, so nothing can be sent.',
};

function troubleWith(lodge, online, failure) {
  if (lodge.suspended) return SUSPENDED;
  if (!online) return OFFLINE;
  if (!failure || failure.reason === 'offline') return null;
  return { icon: 'alert-circle-outline', title: 'Update failed', message: failure.message };
}

/** When the phone last heard from the lodge, and what stands in the way now. */
export function useContact(lodge) {
  const online = useOnline();
  const lastSyncAt = useSelector(({ lodges }) => lodges.byId[lodge.lodgeId]?.lastSyncAt ?? null);
  const syncing = useSelector(
    ({ sessions }) => !lastSyncAt && sessions.open[lodge.lodgeId]?.syncing,
  );
  const { failure } = useSync(lodge.lodgeId);
  const times = useTimeFormat();
  const now = Math.max(useLodgeNow(lodge, NO_EVENTS), lastSyncAt);

  const notYet = syncing ? 'Updating…' : 'Not updated yet';
  return {
    lastUpdated: lastSyncAt ? `Last updated ${times.ago(lastSyncAt, now)}` : notYet,
    trouble: troubleWith(lodge, online, failure),
  };
}
