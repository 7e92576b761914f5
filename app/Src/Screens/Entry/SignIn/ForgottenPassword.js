import { FormikProvider, useFormik } from 'formik';
import { Button, Card } from '../../../Components';
import { credentialsSchema } from '../../../Helpers/credentials';
import { useAction } from '../../../Hooks/useAction';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import SendButton from '../Parts/SendButton/SendButton';
import StepPage from '../Parts/StepPage/StepPage';
import UsernameField from './UsernameField';

const schema = credentialsSchema.pick(['username']);

export default function ForgottenPassword({ secretary, username, onSubmit, onSignIn, onBack }) {
  const request = useAction(onSubmit);
  const form = useFormik({
    initialValues: { username },
    validationSchema: schema,
    onSubmit: (values) => request.run(values.username),
  });

  return (
    <StepPage
      icon="key-outline"
      title="Forgotten password"
      lead="The lodge can e-mail you a code to choose a new one."
      onBack={onBack}
    >
      <FormikProvider value={form}>
        <Card>
          <UsernameField returnKeyType="send" onSubmitEditing={form.submitForm} />
          <SendButton title="E-mail me a code" action={request} />
        </Card>
      </FormikProvider>
      <SecretaryContact
        secretary={secretary}
        advice="No e-mail? He can give you a temporary password."
      />
      <Button kind="plain" title="I have a temporary password" onPress={onSignIn} />
    </StepPage>
  );
}
