import { Button, Spinner } from '../../../Components';
import { remedyFor } from '../../../Helpers/setbacks';
import { useAction } from '../../../Hooks/useAction';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import Setback from '../Parts/Setback/Setback';
import StepPage from '../Parts/StepPage/StepPage';

export default function Licence({ flow: { lodge, refusal }, claimLicence, restart }) {
  const claim = useAction(claimLicence);

  return (
    <StepPage centred lodge={lodge} title="Nearly there" onBack={refusal ? restart : undefined}>
      {refusal ? (
        <>
          <Setback failure={refusal} />
          <Button kind="accent" title="Retry" onPress={claim.run} />
          {remedyFor(refusal) === 'secretary' && <SecretaryContact secretary={lodge.secretary} />}
        </>
      ) : (
        <Spinner caption="Registering this phone with your lodge" />
      )}
    </StepPage>
  );
}
