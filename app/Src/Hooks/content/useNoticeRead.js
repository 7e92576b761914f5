import { useCallback } from 'react';
import { READ_NOTICES } from '../../Services/content/notices';
import { useCurrentLodge } from '../useCurrentLodge';
import { useRecord } from '../useRecord';

export function useNoticeRead(noticeId) {
  const isRead = useCallback((ids) => ids.includes(noticeId), [noticeId]);
  return useRecord(useCurrentLodge().lodgeId, READ_NOTICES, isRead) ?? false;
}
