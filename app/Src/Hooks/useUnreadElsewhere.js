import { unreadCountOf } from '../Helpers/unreadCount';
import { useLodges } from './useLodges';

export default function useUnreadElsewhere(lodgeId) {
  return useLodges()
    .filter((lodge) => lodge.lodgeId !== lodgeId)
    .reduce((total, lodge) => total + unreadCountOf(lodge), 0);
}
