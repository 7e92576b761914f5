import { useState } from 'react';
import { Button } from '../../../Components';
import CodeEntry from '../Parts/CodeEntry/CodeEntry';
import StepPage from '../Parts/StepPage/StepPage';
import Enrol from './Enrol';
import RecoveryCode from './RecoveryCode';

export default function SecondFactor(signIn) {
  const { flow, submitCode, resendCode, chooseFactor, restart } = signIn;
  // Instead of this code: another way while he is enrolling, and a recovery code ever after.
  const [detour, setDetour] = useState(false);
  const startDetour = () => setDetour(true);
  const endDetour = () => setDetour(false);

  if (flow.method === 'recovery') return <RecoveryCode {...signIn} onBack={restart} />;
  if (detour && !flow.enrolling) return <RecoveryCode {...signIn} onBack={endDetour} />;
  if (detour)
    return <Enrol {...signIn} chooseFactor={(method) => chooseFactor(method).then(endDetour)} />;

  return (
    <StepPage
      icon={flow.authenticator ? undefined : 'shield-checkmark-outline'}
      title={flow.authenticator ? 'Set up your authenticator' : 'Enter your code'}
      onBack={flow.enrolling ? startDetour : restart}
    >
      <CodeEntry
        step={flow}
        onCode={submitCode}
        onResend={resendCode}
        onChooseAnother={startDetour}
      />
      {!flow.enrolling && <Button kind="plain" title="I cannot get a code" onPress={startDetour} />}
    </StepPage>
  );
}
