import { Button, Spinner } from '../../../Components';
import useAction from '../../../Hooks/useAction';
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
          <Setback failure={setback} secretary={flow.lodge.secretary} />
          <Button kind="accent" title="Retry" onPress={claim.run} />
        </>
      ) : (
        <Spinner caption="Registering this phone with your lodge" />
      )}
    </StepPage>
  );
}
