import { useSelector } from 'react-redux';
import { unreadCountOf } from '../Helpers/unreadCount';

export function useUnreadElsewhere(lodgeId) {
  return useSelector(({ lodges }) =>
    Object.values(lodges.byId)
      .filter((lodge) => lodge.lodgeId !== lodgeId)
      .reduce((total, lodge) => total + unreadCountOf(lodge), 0),
  );
}
