import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAction } from '../useAction';
import { useCurrentLodge } from '../useCurrentLodge';
import { useOnline } from '../useOnline';

/** A list that is fetched afresh on each visit: an old one could hide an intruder. */
export function useLiveList(name, fetchList, options) {
  const { lodgeId } = useCurrentLodge();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['lodge', lodgeId, 'live', name],
    queryFn: () => fetchList(lodgeId),
    staleTime: 0,
    gcTime: 0,
    ...options,
  });
  const pull = useAction(() => refetch());

  const online = useOnline();
  useEffect(() => {
    if (online) refetch({ cancelRefetch: false });
  }, [online, refetch]);

  return {
    rows: data ?? [],
    loading: isPending,
    failure: error,
    reload: refetch,
    refresh: pull.run,
    refreshing: pull.busy,
  };
}
