import { FormikProvider } from 'formik';
import { Card } from '../../../Components';
import { validateNewPassword } from '../../../Helpers/newPassword';
import { usePasswordForm } from '../../../Hooks/usePasswordForm';
import NewPasswordFields from '../Parts/NewPasswordFields/NewPasswordFields';
import SendButton from '../Parts/SendButton/SendButton';
import StepPage from '../Parts/StepPage/StepPage';

export default function OwnPassword({ flow, submitNewPassword, restart }) {
  const { form, ...save } = usePasswordForm({
    initialValues: { username: flow.username, password: '', confirm: '' },
    validate: validateNewPassword,
    fields: { password: 'password' },
    send: ({ password }) => submitNewPassword(password),
  });

  return (
    <StepPage
      icon="key-outline"
      title="Choose your own password"
      lead="Three unrelated words work well."
      onBack={restart}
    >
      <FormikProvider value={form}>
        <Card>
          <NewPasswordFields />
          <SendButton title="Save password" action={save} />
        </Card>
      </FormikProvider>
    </StepPage>
  );
}
