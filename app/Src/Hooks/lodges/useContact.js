import { useEffect, useReducer } from 'react';
import { SECOND } from '#protocol/time';
import { lodgeNow } from '../../Services/clock';
import { useOnline } from '../useOnline';
import { useSync } from '../useSync';
import { useTimeFormat } from '../useTimeFormat';

const REWORD_EVERY = 20 * SECOND;

const OFFLINE = { icon: 'cloud-offline-outline', message: 'You are offline' };
const SUSPENDED = {
  icon: 'pause-circle-outline',
  message: 'This lodge is suspended. Nothing can be sent or received.',
};

function troubleWith(lodge, online, failure) {
  if (lodge.suspended) return SUSPENDED;
  if (!online) return OFFLINE;
  if (!failure || failure.reason === 'offline') return null;
  return { icon: 'alert-circle-outline', message: failure.message };
}

/** When the phone last heard from the lodge, and what stands in the way now. */
export default function useContact(lodge) {
  const online = useOnline();
  const { lastSyncAt, syncing, failure } = useSync(lodge.lodgeId);
  const times = useTimeFormat();
  const [, reword] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(reword, REWORD_EVERY);
    return () => clearInterval(timer);
  }, []);

  const notYet = syncing ? 'Updating…' : 'Not updated yet';
  return {
    lastUpdated: lastSyncAt
      ? `Last updated ${times.ago(lastSyncAt, lodgeNow(lodge.lodgeId))}`
      : notYet,
    trouble: troubleWith(lodge, online, failure),
  };
}
