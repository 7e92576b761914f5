import { useEffect } from 'react';
import { noteNoticeRead } from '../../Services/content/notices';
import { tellIfFails } from '../tellIfFails';
import { useCurrentLodge } from '../useCurrentLodge';
import { useItem } from './useItem';

/** The notice, which counts as read from now on. */
export function useOpenNotice(noticeId) {
  const { lodgeId } = useCurrentLodge();

  useEffect(() => {
    tellIfFails(noteNoticeRead(lodgeId, noticeId), 'Not marked as read');
  }, [lodgeId, noticeId]);

  return useItem('notice', noticeId);
}
