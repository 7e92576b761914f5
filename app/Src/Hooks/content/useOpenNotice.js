import { useEffect } from 'react';
import { notify } from '../../Components';
import { noteNoticeRead } from '../../Services/content/notices';
import { useCurrentLodge } from '../useCurrentLodge';
import useItem from './useItem';

/** The notice, which counts as read from now on. */
export default function useOpenNotice(noticeId) {
  const { lodgeId } = useCurrentLodge();

  useEffect(() => {
    noteNoticeRead(lodgeId, noticeId).catch(({ message }) =>
      notify({ title: 'Not marked as read', message, tone: 'warning' }),
    );
  }, [lodgeId, noticeId]);

  return useItem('notice', noticeId);
}
