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
    setSetback(null);
    try {
      await send(answer);
    } catch (failure) {
      setSetback(failure);
      throw failure;
    }
  };

  return {
    flow,
    setback,
    submitCredentials: noting(signIn.submitCredentials),
    forgotPassword: noting(signIn.forgotPassword),
    submitResetCode: noting(signIn.submitResetCode),
    submitNewPassword: noting(signIn.submitNewPassword),
    chooseFactor: noting(signIn.chooseFactor),
    submitCode: noting(signIn.submitCode),
    submitRecoveryCode: noting(signIn.submitRecoveryCode),
    resendCode: noting(signIn.resendCode),
    claimLicence: noting(signIn.claimLicence),
    end: signIn.endSignIn,
    restart() {
      setSetback(null);
      signIn.beginSignIn(flow.lodge);
    },
  };
}
