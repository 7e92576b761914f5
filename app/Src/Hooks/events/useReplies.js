import { useMemo } from 'react';
import { repliesByEvent } from '../../Helpers/events/replies';
import { useRecordOfLodges } from '../useRecord';

/** His replies in these lodges, sent or not, by event. */
export function useReplies(lodgeIds) {
  const saved = useRecordOfLodges(lodgeIds, 'rsvps');
  const queues = useRecordOfLodges(lodgeIds, 'outbox');
  return useMemo(
    () =>
      repliesByEvent(
        saved.flatMap((rsvps) => rsvps ?? []),
        queues.flatMap((queue) => queue?.waiting ?? []),
      ),
    [saved, queues],
  );
}
