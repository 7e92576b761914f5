import { useSelector } from 'react-redux';
import { unreadCountOf } from '../Helpers/unreadCount';

export function useUnreadCount(lodgeId) {
  return useSelector(({ lodges }) => unreadCountOf(lodges.byId[lodgeId] ?? {}));
}
