import { FormikProvider } from 'formik';
import { Banner, Button, Card, DiscardGuard } from '../../../Components';
import { remedyFor } from '../../../Helpers/setbacks';
import { usePasswordChange } from '../../../Hooks/more/usePasswordChange';
import { useOnline } from '../../../Hooks/useOnline';
import NewPasswordFields from '../../Entry/Parts/NewPasswordFields/NewPasswordFields';
import Setback from '../../Entry/Parts/Setback/Setback';

const LEAVING_UNCONFIRMED = {
  title: 'Leave before the lodge answers?',
  message: 'You will not know whether your password has changed.',
  confirmTitle: 'Leave anyway',
  cancelTitle: 'Stay here',
};

function buttonTitle(online, failure) {
  if (!online) return 'Connect to continue';
  return remedyFor(failure) === 'retry' ? 'Retry' : 'Change password';
}

export default function PasswordForm({ onChanged }) {
  const { form, busy, failure } = usePasswordChange(onChanged);
  const online = useOnline();
  const unanswered = failure?.kind === 'unreachable';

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
        <NewPasswordFields withCurrent />
      </Card>
      {unanswered ? (
        <Banner
          tone="warning"
          title="Your password may have changed"
          message={`${failure.message} Remember both passwords until this is confirmed.`}
        />
      ) : (
        <Setback failure={failure} />
      )}
      <Button
        title={buttonTitle(online, failure)}
        busy={busy}
        disabled={!online}
        onPress={form.submitForm}
      />
      <DiscardGuard when={form.dirty} {...((busy || unanswered) && LEAVING_UNCONFIRMED)} />
    </FormikProvider>
  );
}
