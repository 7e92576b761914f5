import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { Card, PasswordField, RuleList } from '../../../Components';
import { fieldErrorsOf } from '../../../Helpers/failures';
import { newPasswordChecks, validateNewPassword } from '../../../Helpers/newPassword';
import useAction from '../../../Hooks/useAction';
import SendButton from '../Parts/SendButton/SendButton';
import StepPage from '../Parts/StepPage/StepPage';

export default function OwnPassword({ submitNewPassword, restart }) {
  const confirmation = useRef(null);
  const save = useAction(async ({ password }, { setErrors }) => {
    try {
      await submitNewPassword(password);
    } catch (failure) {
      if (failure.kind !== 'invalid-input') throw failure;
      setErrors(fieldErrorsOf(failure));
    }
  });
  const form = useFormik({
    initialValues: { password: '', confirm: '' },
    validate: validateNewPassword,
    onSubmit: save.run,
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
          <PasswordField
            name="password"
            label="New password"
            autofill="new"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => confirmation.current.focus()}
          />
          <PasswordField
            ref={confirmation}
            name="confirm"
            label="Confirm new password"
            autofill="new"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          <RuleList rules={newPasswordChecks(form.values)} />
          <SendButton title="Save password" action={save} />
        </Card>
      </FormikProvider>
    </StepPage>
  );
}
