import { useCurrentLodge } from '../useCurrentLodge';
import { useRecord } from '../useRecord';

export function useMember() {
  return useRecord(useCurrentLodge().lodgeId, 'member');
}
