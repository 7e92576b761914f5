import { listActivity } from '../../Services/session/security';
import useLiveList from './useLiveList';

export default function useActivity() {
  return useLiveList('activity', listActivity);
}
