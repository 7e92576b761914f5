import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { syncLodge } from '../Services/sync';

/** `refreshing` follows only the member's own pull. */
export function useSync(lodgeId) {
  const [refreshing, setRefreshing] = useState(false);
  const failure = useSelector((state) => state.sessions.open[lodgeId]?.failure ?? null);

  const refresh = useCallback(() => {
    setRefreshing(true);
    return syncLodge(lodgeId).finally(() => setRefreshing(false));
  }, [lodgeId]);

  return { refresh, refreshing, failure };
}
