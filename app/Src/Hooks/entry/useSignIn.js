import { useState } from 'react';
import * as signIn from '../../Services/session/signIn';
import { useSignInFlow } from '../useSignInFlow';

/**
 * The sign-in under way and its actions, which throw what the lodge refuses. A refusal can move
 * the flow to another step, so the last one is also kept, as `setback`, for that step to show.
 */
export default function useSignIn() {
  const flow = useSignInFlow();
  const [setback, setSetback] = useState(null);

  const noting = (send) => async (answer) => {
    try {
      await send(answer);
      setSetback(null);
    } catch (failure) {
      setSetback(failure);
      throw failure;
    }
  };
  const afresh = (send) => (answer) => {
    setSetback(null);
    return noting(send)(answer);
  };

  return {
    flow,
    setback,
    submitCredentials: afresh(signIn.submitCredentials),
    forgotPassword: afresh(signIn.forgotPassword),
    submitResetCode: afresh(signIn.submitResetCode),
    submitNewPassword: afresh(signIn.submitNewPassword),
    chooseFactor: afresh(signIn.chooseFactor),
    submitCode: afresh(signIn.submitCode),
    submitRecoveryCode: afresh(signIn.submitRecoveryCode),
    resendCode: noting(signIn.resendCode),
    claimLicence: afresh(signIn.claimLicence),
    end: signIn.endSignIn,
    restart() {
      setSetback(null);
      signIn.beginSignIn(flow.lodge);
    },
  };
}
