import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Banner, Button, Card, PasswordField } from '../../../Components';
import { credentialsSchema } from '../../../Helpers/credentials';
import { remedyFor } from '../../../Helpers/setbacks';
import { hasTimedOut } from '../../../Helpers/signInSteps';
import { useAttempts } from '../../../Hooks/entry/useAttempts';
import { useLodge } from '../../../Hooks/useLodges';
import Lockout from '../Parts/Lockout/Lockout';
import OtherLodges from '../Parts/OtherLodges/OtherLodges';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import SendButton from '../Parts/SendButton/SendButton';
import StepPage from '../Parts/StepPage/StepPage';
import ForgottenPassword from './ForgottenPassword';
import UsernameField from './UsernameField';

function CredentialsForm({ form, attempt, secretary, firstTime }) {
  const password = useRef(null);

  return (
    <FormikProvider value={form}>
      <Card>
        <UsernameField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current.focus()}
        />
        <PasswordField
          ref={password}
          name="password"
          label="Password"
          hint={firstTime ? 'First time? Use the one from your Secretary.' : undefined}
          autofill="current"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <SendButton title="Sign in" action={attempt} />
      </Card>
      {remedyFor(attempt.failure) === 'secretary' && <SecretaryContact secretary={secretary} />}
    </FormikProvider>
  );
}

export default function Credentials({ flow, submitCredentials, forgotPassword, endSignIn }) {
  const added = useLodge(flow.lodge.lodgeId);
  const signedOut = added?.access === 'signedOut';
  // Unlock sends him here only when he has forgotten his password.
  const fromUnlock = added?.access === 'locked';
  const [forgotten, setForgotten] = useState(fromUnlock);
  const { attempt, lockedFor } = useAttempts(flow, submitCredentials);
  const form = useFormik({
    initialValues: { username: flow.username, password: '' },
    validationSchema: credentialsSchema,
    onSubmit: (credentials) => attempt.run(credentials),
  });
  const reason = hasTimedOut(flow) ? flow.refusal : added?.signedOutReason;

  if (forgotten) {
    return (
      <ForgottenPassword
        secretary={flow.lodge.secretary}
        username={form.values.username}
        onSubmit={forgotPassword}
        onSignIn={() => setForgotten(false)}
        onBack={fromUnlock ? endSignIn : () => setForgotten(false)}
      />
    );
  }

  return (
    <StepPage lodge={flow.lodge} title="Sign in" onBack={signedOut ? undefined : endSignIn}>
      {reason && <Banner message={reason.message} />}
      {lockedFor > 0 ? (
        <Lockout secondsLeft={lockedFor} />
      ) : (
        <CredentialsForm
          form={form}
          attempt={attempt}
          secretary={flow.lodge.secretary}
          firstTime={!added}
        />
      )}
      <Button kind="plain" title="Forgotten your password?" onPress={() => setForgotten(true)} />
      {signedOut && <OtherLodges />}
    </StepPage>
  );
}
