import { useCurrentLodge } from '../useCurrentLodge';
import { useRecord } from '../useRecord';
import { useSync } from '../useSync';

const NONE = [];

const keyExtractor = ({ id }) => id;

/** One of the current lodge's synced lists, and the props that show its state in a List. */
export function useLodgeList(collection) {
  const { lodgeId } = useCurrentLodge();
  const items = useRecord(lodgeId, collection);
  const { refresh, refreshing, failure } = useSync(lodgeId);
  return {
    items: items ?? NONE,
    listState: {
      keyExtractor,
      loading: !items && !failure,
      error: items ? undefined : failure?.message,
      onRefresh: refresh,
      refreshing,
    },
  };
}
