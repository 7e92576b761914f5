import * as signIn from '../../Services/session/signIn';
import { useSignInFlow } from '../useSignInFlow';

/** The sign-in under way and its actions, which throw what the lodge refuses. */
export function useSignIn() {
  const flow = useSignInFlow();
  return { ...signIn, flow, restart: () => signIn.beginSignIn(flow.lodge) };
}
