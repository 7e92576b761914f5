import { Button } from '../../../Components';
import { useSetUp } from '../../../Hooks/entry/useSetUp';
import { useAction } from '../../../Hooks/useAction';
import RecoveryCodes from '../Parts/RecoveryCodes/RecoveryCodes';
import Setback from '../Parts/Setback/Setback';
import StepPage from '../Parts/StepPage/StepPage';

function Offer({ acceptTitle, onAccept, onPass, ...words }) {
  const accept = useAction(() => onAccept().then(onPass));
  const choices = (
    <>
      <Button kind="accent" title={acceptTitle} busy={accept.busy} onPress={accept.run} />
      <Button kind="plain" title="Not now" onPress={onPass} />
    </>
  );

  return (
    <StepPage centred footer={choices} {...words}>
      <Setback failure={accept.failure} />
    </StepPage>
  );
}

export default function SetUp({ flow }) {
  const { offer, biometrics, pass, enableBiometrics, askForNotifications } = useSetUp(flow);

  switch (offer) {
    case 'recoveryCodes':
      return (
        <StepPage icon="document-text-outline" title="Your recovery codes">
          <RecoveryCodes codes={flow.recoveryCodes} lodgeName={flow.lodge.name} onDone={pass} />
        </StepPage>
      );
    case 'biometrics':
      return (
        <Offer
          key={offer}
          icon={biometrics.icon}
          title={`Unlock with ${biometrics.name}?`}
          lead="It is quicker than typing your password, and works with no signal."
          acceptTitle={`Use ${biometrics.name}`}
          onAccept={enableBiometrics}
          onPass={pass}
        />
      );
    case 'notifications':
      return (
        <Offer
          key={offer}
          icon="notifications-outline"
          title="Hear from your lodge?"
          lead="Be told of new events, files and notices, and reminded before a reply is due. Nothing private shows on your lock screen."
          acceptTitle="Turn on notifications"
          onAccept={askForNotifications}
          onPass={pass}
        />
      );
    default:
      return null;
  }
}
