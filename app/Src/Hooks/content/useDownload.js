import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { COPIES } from '../../Services/content/copies';
import { download, stopDownload } from '../../Services/content/downloads';
import { useCurrentLodge } from '../useCurrentLodge';
import { useRecord } from '../useRecord';

function stateOf(item, copy, percent) {
  if (copy?.objectKey === item.objectKey) return 'ready';
  if (percent !== undefined) return 'downloading';
  return copy ? 'outdated' : 'absent';
}

/** `copy` is the version on the phone, which stays readable while a newer one comes. */
export function useDownload(itemType, item) {
  const { lodgeId } = useCurrentLodge();
  const { id } = item;
  const pick = useCallback((copies) => copies[id], [id]);
  const copy = useRecord(lodgeId, COPIES, pick);
  const { percent, failure } = useSelector(({ transfers }) => transfers[lodgeId]?.[id]) ?? {};
  return {
    state: stateOf(item, copy, percent),
    copy,
    percent,
    failure,
    start: useCallback(() => download(lodgeId, itemType, id), [lodgeId, itemType, id]),
    stop: () => stopDownload(lodgeId, id),
  };
}
