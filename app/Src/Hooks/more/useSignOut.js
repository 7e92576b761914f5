import { signOut } from '../../Services/session/signOut';
import { useAction } from '../useAction';

export function useSignOut(lodgeId) {
  return useAction(() => signOut(lodgeId));
}
