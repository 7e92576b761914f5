import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { PASSWORD_MIN_LENGTH } from '#protocol/passwords';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  PasswordField,
  RuleList,
  TextField,
} from '../../../Components';
import { newPasswordChecks } from '../../../Helpers/newPassword';
import usePasswordChange from '../../../Hooks/more/usePasswordChange';
import { useOnline } from '../../../Hooks/useOnline';
import Setback from '../../Entry/Parts/Setback/Setback';

const SUGGESTED = { autofill: 'new', passwordRules: `minlength: ${PASSWORD_MIN_LENGTH};` };

const leadingTo = (field) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => field.current.focus(),
});

function Hindrance({ failure, onRetry }) {
  if (failure?.kind === 'unreachable' && failure.reason !== 'offline') {
    return (
      <Banner
        tone="warning"
        title="Your password may have changed"
        message={`${failure.message} Remember both passwords until this is confirmed.`}
        action={{ title: 'Retry', onPress: onRetry }}
      />
    );
  }
  return <Setback failure={failure} onRetry={onRetry} />;
}

export default function PasswordForm({ onChanged }) {
  const { form, busy, failure } = usePasswordChange(onChanged);
  const online = useOnline();
  const password = useRef(null);
  const confirm = useRef(null);

  return (
    <FormikProvider value={form}>
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="You are offline"
          message="Changing your password needs a connection."
        />
      )}
      <Card>
        {/* A password manager saves the new password under the username that it finds here. */}
        <TextField readOnly name="username" label="Username" autofill="username" />
        <PasswordField name="current" label="Current password" {...leadingTo(password)} />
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
          onSubmitEditing={form.submitForm}
        />
        <RuleList rules={newPasswordChecks(form.values)} />
      </Card>
      <Hindrance failure={failure} onRetry={form.submitForm} />
      <Button
        title={online ? 'Change password' : 'Connect to continue'}
        busy={busy}
        disabled={!online}
        onPress={form.submitForm}
      />
      <DiscardGuard when={form.dirty && !busy} />
    </FormikProvider>
  );
}
