import { endSignIn } from '../../Services/session/signIn';
import { switchLodge } from '../../Services/session/switchLodge';
import { removeLodge } from '../../Services/session/wipe';
import { useSignInFlow } from '../useSignInFlow';

/** Choosing a lodge also drops a half-done sign-in that would stand in its way. */
export function useLodgeChoices() {
  const signingInTo = useSignInFlow()?.lodge.lodgeId;

  return {
    choose(lodgeId) {
      switchLodge(lodgeId);
      if (signingInTo !== lodgeId) endSignIn();
    },
    remove: removeLodge,
  };
}
