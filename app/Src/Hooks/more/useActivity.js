import { listActivity } from '../../Services/session/security';
import { useLiveList } from './useLiveList';

export function useActivity() {
  return useLiveList('activity', listActivity);
}
