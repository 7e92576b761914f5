import { useLayoutEffect } from 'react';
import { beginSignIn } from '../../Services/session/signIn';

/** A lodge that is signed out goes straight to its sign-in, unless it is on its way off the phone. */
export function useSignInWhenNeeded({ stage, lodge }) {
  useLayoutEffect(() => {
    if (stage === 'signedOut' && lodge.wiping !== 'removed') beginSignIn(lodge);
  }, [stage, lodge]);
}
