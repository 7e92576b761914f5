import { FormikProvider, useFormik } from 'formik';
import { object, string } from 'yup';
import { Card, TextField } from '../../../Components';
import { useAttempts } from '../../../Hooks/entry/useAttempts';
import AttemptsLeft from '../Parts/AttemptsLeft/AttemptsLeft';
import Lockout from '../Parts/Lockout/Lockout';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import SendButton from '../Parts/SendButton/SendButton';
import StepPage from '../Parts/StepPage/StepPage';

const schema = object({ code: string().trim().required('Enter one of your recovery codes.') });

export default function RecoveryCode({ flow, submitRecoveryCode, onBack }) {
  const { attempt, lockedFor } = useAttempts(flow, submitRecoveryCode);
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: schema,
    onSubmit: ({ code }) => attempt.run(code),
  });

  return (
    <StepPage
      icon="document-text-outline"
      title="Use a recovery code"
      lead="You saved these when you first signed in. Each works once."
      onBack={onBack}
    >
      {lockedFor > 0 ? (
        <Lockout secondsLeft={lockedFor} />
      ) : (
        <FormikProvider value={form}>
          <Card>
            <TextField
              name="code"
              label="Recovery code"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="go"
              onSubmitEditing={form.submitForm}
            />
            <AttemptsLeft count={flow.attemptsLeft} />
            <SendButton title="Continue" action={attempt} />
          </Card>
        </FormikProvider>
      )}
      <SecretaryContact
        secretary={flow.lodge.secretary}
        advice="Lost these too? He can let you choose a new way to get your codes."
      />
    </StepPage>
  );
}
