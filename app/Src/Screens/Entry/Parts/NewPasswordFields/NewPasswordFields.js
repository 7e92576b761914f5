import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { PASSWORD_MIN_LENGTH } from '#protocol/passwords';
import { PasswordField, RuleList, TextField } from '../../../../Components';
import { newPasswordChecks } from '../../../../Helpers/newPassword';

const SUGGESTED = { autofill: 'new', passwordRules: `minlength: ${PASSWORD_MIN_LENGTH};` };

const leadingTo = (field) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => field.current.focus(),
});

export default function NewPasswordFields({ withCurrent }) {
  const { values, submitForm } = useFormikContext();
  const password = useRef(null);
  const confirm = useRef(null);

  return (
    <>
      {/* A password manager saves the new password under the username that it finds here. */}
      <TextField readOnly name="username" label="Username" autofill="username" />
      {withCurrent && (
        <PasswordField name="current" label="Current password" {...leadingTo(password)} />
      )}
      <PasswordField
        ref={password}
        name="password"
        label="New password"
        {...SUGGESTED}
        {...leadingTo(confirm)}
      />
      <PasswordField
        ref={confirm}
        name="confirm"
        label="Confirm new password"
        {...SUGGESTED}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RuleList rules={newPasswordChecks(values)} />
    </>
  );
}
