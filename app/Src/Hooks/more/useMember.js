import { useCurrentLodge } from '../useCurrentLodge';
import { useRecord } from '../useRecord';

export default function useMember() {
  return useRecord(useCurrentLodge().lodgeId, 'member');
}
