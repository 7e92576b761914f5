import { CODE_DIGITS } from '#protocol/sign-in';
import { Button } from '../../../../Components';
import { useAttempts } from '../../../../Hooks/entry/useAttempts';
import AuthenticatorSetUp from '../AuthenticatorSetUp/AuthenticatorSetUp';
import Lockout from '../Lockout/Lockout';
import CodeCard from './CodeCard';
import Resend from './Resend';

const ASK = `Enter the ${CODE_DIGITS}-digit code`;

function promptFor({ method, sentTo, authenticator, unsent }) {
  if (authenticator) return `${ASK} that it shows.`;
  if (method === 'authenticator') return `${ASK} from your authenticator app.`;
  if (unsent) return `${ASK} once it has been sent.`;
  if (sentTo) return `${ASK} sent to ${sentTo}.`;
  return `If the lodge has your e-mail address, a ${CODE_DIGITS}-digit code is on its way.`;
}

export default function CodeEntry({ step, onCode, onResend, onChooseAnother }) {
  const { attempt, lockedFor } = useAttempts(step, onCode);
  if (lockedFor > 0) return <Lockout secondsLeft={lockedFor} />;

  return (
    <>
      {step.authenticator && <AuthenticatorSetUp authenticator={step.authenticator} />}
      <CodeCard
        title={step.authenticator && '2. Come back here'}
        prompt={promptFor(step)}
        check={attempt}
        attemptsLeft={step.attemptsLeft}
        autoFocus={!step.authenticator && !step.unsent}
      />
      {step.method !== 'authenticator' && <Resend step={step} onResend={onResend} />}
      {step.enrolling && step.methods.length > 1 && (
        <Button kind="plain" title="Choose another way" onPress={onChooseAnother} />
      )}
    </>
  );
}
