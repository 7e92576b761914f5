import { FormikProvider } from 'formik';
import { ConfirmDialog, PasswordField } from '../../../../Components';
import { usePasswordForm } from '../../../../Hooks/usePasswordForm';
import Setback from '../../../Entry/Parts/Setback/Setback';

const validate = ({ password }) => (password ? {} : { password: 'Enter your password.' });

/** Asks for his password before `onPassword` does something that only he should be able to do. */
export default function PasswordDialog({ onPassword, onClose, ...question }) {
  const { form, busy, failure } = usePasswordForm({
    initialValues: { password: '' },
    validate,
    fields: { password: 'password' },
    async send({ password }) {
      await onPassword(password);
      onClose();
    },
  });

  return (
    <ConfirmDialog visible {...question} busy={busy} onConfirm={form.submitForm} onCancel={onClose}>
      <FormikProvider value={form}>
        <PasswordField
          name="password"
          label="Your password"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <Setback failure={failure} />
    </ConfirmDialog>
  );
}
