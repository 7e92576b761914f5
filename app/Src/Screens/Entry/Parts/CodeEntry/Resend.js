import { useState } from 'react';
import { RESEND_PAUSE } from '#protocol/sign-in';
import { SECOND } from '#protocol/time';
import { Button, notify } from '../../../../Components';
import { countdown } from '../../../../Helpers/times';
import useAction from '../../../../Hooks/useAction';
import useCountdown from '../../../../Hooks/useCountdown';
import Setback from '../Setback/Setback';

const firstChance = ({ resendAt, resendAfter }) =>
  resendAt ?? Date.now() + (resendAfter ?? 0) * SECOND;

export default function Resend({ step, unsent, onResend }) {
  const [resendAt, setResendAt] = useState(() => firstChance(step));
  const wait = useCountdown(resendAt);
  const resend = useAction(async () => {
    await onResend();
    setResendAt(Date.now() + RESEND_PAUSE);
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
