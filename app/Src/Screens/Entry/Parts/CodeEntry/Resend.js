import { SECOND } from '#protocol/time';
import { Button, notify } from '../../../../Components';
import { countdown } from '../../../../Helpers/times';
import { useAction } from '../../../../Hooks/useAction';
import { useCountdown } from '../../../../Hooks/useCountdown';
import Setback from '../Setback/Setback';

export default function Resend({ step: { resendAt, unsent }, onResend }) {
  const wait = useCountdown(resendAt);
  const resend = useAction(async () => {
    await onResend();
    notify({ title: 'A new code is on its way' });
  });

  return (
    <>
      <Setback failure={resend.failure ?? unsent} />
      <Button
        kind="outline"
        title={wait > 0 ? `Send a new code in ${countdown(wait * SECOND)}` : 'Send a new code'}
        disabled={wait > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
    </>
  );
}
