import { Button, Spinner } from '../../../Components';
import { remedyFor } from '../../../Helpers/setbacks';
import useAction from '../../../Hooks/useAction';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import Setback from '../Parts/Setback/Setback';
import StepPage from '../Parts/StepPage/StepPage';

export default function Licence({ flow, setback, claimLicence, restart }) {
  const claim = useAction(claimLicence);

  return (
    <StepPage
      centred
      lodge={flow.lodge}
      title="Nearly there"
      onBack={setback ? restart : undefined}
    >
      {setback ? (
        <>
          <Setback failure={setback} />
          <Button kind="accent" title="Retry" onPress={claim.run} />
          {remedyFor(setback) === 'secretary' && (
            <SecretaryContact secretary={flow.lodge.secretary} />
          )}
        </>
      ) : (
        <Spinner caption="Registering this phone with your lodge" />
      )}
    </StepPage>
  );
}
