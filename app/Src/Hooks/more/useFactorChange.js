import { useState } from 'react';
import { stepAfterRefusal, stepFrom } from '../../Helpers/signInSteps';
import {
  beginFactorChange,
  chooseNewFactor,
  confirmNewFactor,
  resendNewFactorCode,
} from '../../Services/session/security';
import { useCurrentLodge } from '../useCurrentLodge';

/** The steps from his password to a proven new factor. The old one holds until the last. */
export function useFactorChange() {
  const { lodgeId } = useCurrentLodge();
  const [step, setStep] = useState({ step: 'credentials' });
  const moveOn = (next) => setStep((last) => ({ methods: last.methods, ...next(last) }));

  async function follow(call) {
    try {
      const next = stepFrom(await call);
      moveOn(() => next);
    } catch (refusal) {
      moveOn((last) => stepAfterRefusal(last, refusal));
      throw refusal;
    }
  }

  return {
    step,
    begin: (password) => follow(beginFactorChange(lodgeId, password)),
    choose: (method) => follow(chooseNewFactor(lodgeId, step.challengeId, method)),
    resend: () => follow(resendNewFactorCode(lodgeId, step.challengeId)),
    confirm: (code) => follow(confirmNewFactor(lodgeId, step.challengeId, code)),
    chooseAnother: () => moveOn(() => ({ step: 'enrol' })),
  };
}
