import { useState } from 'react';
import {
  beginFactorChange,
  chooseNewFactor,
  confirmNewFactor,
  resendNewFactorCode,
} from '../../Services/session/security';
import { useCurrentLodge } from '../useCurrentLodge';

/** The steps from his password to a proven new factor. The old one holds until the last. */
export default function useFactorChange() {
  const { lodgeId } = useCurrentLodge();
  const [step, setStep] = useState({ step: 'start' });

  async function follow(call) {
    try {
      const next = await call;
      setStep(({ methods }) => ({ methods, ...next }));
    } catch (refusal) {
      if (refusal.kind === 'challenge-over') setStep({ step: 'timed-out' });
      throw refusal;
    }
  }

  return {
    step,
    begin: (password) => follow(beginFactorChange(lodgeId, password)),
    choose: (method) => follow(chooseNewFactor(lodgeId, step.challengeId, method)),
    resend: () => follow(resendNewFactorCode(lodgeId, step.challengeId)),
    confirm: (code) => follow(confirmNewFactor(lodgeId, step.challengeId, code)),
    chooseAnother: () => setStep({ ...step, step: 'enrol' }),
  };
}
