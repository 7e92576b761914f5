import { CODE_DIGITS } from '#protocol/sign-in';
import { Button } from '../../../../Components';
import useCodeAttempts from '../../../../Hooks/entry/useCodeAttempts';
import AuthenticatorSetUp from '../AuthenticatorSetUp/AuthenticatorSetUp';
import Lockout from '../Lockout/Lockout';
import CodeCard from './CodeCard';
import Resend from './Resend';

const ASK = `Enter the ${CODE_DIGITS}-digit code`;

function promptFor({ method, sentTo, authenticator }, unsent) {
  if (authenticator) return `${ASK} that it shows.`;
  if (method === 'authenticator') return `${ASK} from your authenticator app.`;
  if (unsent) return `${ASK} once it has been sent.`;
  if (sentTo) return `${ASK} sent to ${sentTo}.`;
  return `If the lodge has your e-mail address, a ${CODE_DIGITS}-digit code is on its way.`;
}

/** Asks for a one-time code. `unsent` is the failure, if any, of the first try at sending it. */
export default function CodeEntry({ step, unsent, onCode, onResend, onChooseAnother }) {
  const { check, lockedFor, attemptsLeft } = useCodeAttempts(step, onCode);
  if (lockedFor > 0) return <Lockout secondsLeft={lockedFor} />;

  return (
    <>
      {step.authenticator && <AuthenticatorSetUp authenticator={step.authenticator} />}
      <CodeCard
        title={step.authenticator && '2. Come back here'}
        prompt={promptFor(step, unsent)}
        check={check}
        attemptsLeft={attemptsLeft}
        autoFocus={!step.authenticator && !unsent}
      />
      {step.method !== 'authenticator' && (
        <Resend step={step} unsent={unsent} onResend={onResend} />
      )}
      {onChooseAnother && (
        <Button kind="plain" title="Choose another way" onPress={onChooseAnother} />
      )}
    </>
  );
}
