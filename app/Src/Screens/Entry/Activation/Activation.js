import { useEffect } from 'react';
import { useActivation } from '../../../Hooks/entry/useActivation';
import { useLodgeChoices } from '../../../Hooks/lodges/useLodgeChoices';
import { LookProvider } from '../../../Theme';
import StepPage from '../Parts/StepPage/StepPage';
import FoundLodge from './FoundLodge';
import NumberForm from './NumberForm';

export default function Activation({ navigation, route: { params } }) {
  const { found, accept, reject, lookUpLinked, ...search } = useActivation();
  const { choose } = useLodgeChoices();
  const typed = !params?.number;

  useEffect(() => {
    if (params?.number) lookUpLinked(params.number);
  }, [params, lookUpLinked]);

  const leavingTo = (next) => (lodgeId) => {
    navigation.goBack();
    next(lodgeId);
  };

  return (
    <LookProvider primaryColor={found?.primaryColor} accentColor={found?.accentColor}>
      {found ? (
        <StepPage title="Is this your lodge?" onBack={typed ? reject : navigation.goBack}>
          <FoundLodge lodge={found} onAccept={leavingTo(accept)} onReject={reject} />
        </StepPage>
      ) : (
        <StepPage
          icon="search-outline"
          title="Add your lodge"
          lead="Its number is on the slip or in the e-mail from your Secretary."
          onBack={navigation.goBack}
        >
          <NumberForm {...search} autoFocus={typed} onOpenLodge={leavingTo(choose)} />
        </StepPage>
      )}
    </LookProvider>
  );
}
