import { unreadCountOf } from '../Helpers/unreadCount';
import { useLodge } from './useLodges';

export default function useUnreadCount(lodgeId) {
  const lodge = useLodge(lodgeId);
  return lodge ? unreadCountOf(lodge) : 0;
}
