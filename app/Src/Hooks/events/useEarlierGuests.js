import { useMemo } from 'react';
import { earlierGuests } from '../../Helpers/events/replies';
import { useReplies } from './useReplies';

const MOST_OFFERED = 6;

export function useEarlierGuests(lodgeId, party) {
  const replies = useReplies([lodgeId]);
  return useMemo(() => earlierGuests(replies, party, MOST_OFFERED), [replies, party]);
}
