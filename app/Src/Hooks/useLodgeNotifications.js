import { setLodgeNotifications } from '../Services/content/push';
import { useLodge } from './useLodges';

export function useLodgeNotifications(lodgeId) {
  return {
    enabled: !useLodge(lodgeId)?.notificationsOff,
    setEnabled: (enabled) => setLodgeNotifications(lodgeId, enabled),
  };
}
