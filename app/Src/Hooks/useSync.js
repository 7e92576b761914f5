import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { syncLodge } from '../Services/sync';

/** `refreshing` follows only the member's own pull, while `syncing` follows every sync. */
export function useSync(lodgeId) {
  const [refreshing, setRefreshing] = useState(false);
  const lastSyncAt = useSelector((state) => state.lodges.byId[lodgeId]?.lastSyncAt ?? null);
  const syncing = useSelector((state) => state.sessions.open[lodgeId]?.syncing ?? false);
  const failure = useSelector((state) => state.sessions.open[lodgeId]?.failure ?? null);

  const refresh = useCallback(() => {
    setRefreshing(true);
    return syncLodge(lodgeId).finally(() => setRefreshing(false));
  }, [lodgeId]);

  return { refresh, refreshing, syncing, lastSyncAt, failure };
}
