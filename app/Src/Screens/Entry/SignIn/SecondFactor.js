import { useState } from 'react';
import { Button } from '../../../Components';
import CodeEntry from '../Parts/CodeEntry/CodeEntry';
import StepPage from '../Parts/StepPage/StepPage';
import Enrol from './Enrol';
import RecoveryCode from './RecoveryCode';

const NOT_SENT = ['code-not-sent', 'rate-limited'];

export default function SecondFactor(signIn) {
  const { flow, setback, submitCode, resendCode, chooseFactor, restart } = signIn;
  const [detour, setDetour] = useState(false);
  const endDetour = () => setDetour(false);

  if (flow.method === 'recovery') return <RecoveryCode {...signIn} onBack={restart} />;
  if (detour && !flow.enrolling) return <RecoveryCode {...signIn} onBack={endDetour} />;
  if (detour)
    return <Enrol {...signIn} chooseFactor={(method) => chooseFactor(method).then(endDetour)} />;

  return (
    <StepPage
      icon={flow.authenticator ? undefined : 'shield-checkmark-outline'}
      title={flow.authenticator ? 'Set up your authenticator' : 'Enter your code'}
      onBack={flow.enrolling ? () => setDetour(true) : restart}
    >
      <CodeEntry
        step={flow}
        unsent={NOT_SENT.includes(setback?.kind) ? setback : null}
        onCode={submitCode}
        onResend={resendCode}
        onChooseAnother={
          flow.enrolling && flow.methods.length > 1 ? () => setDetour(true) : undefined
        }
      />
      {!flow.enrolling && (
        <Button kind="plain" title="I cannot get a code" onPress={() => setDetour(true)} />
      )}
    </StepPage>
  );
}
