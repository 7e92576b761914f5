import { useEffect } from 'react';
import { Page } from '../../../Components';
import useActivation from '../../../Hooks/entry/useActivation';
import useLodgeChoices from '../../../Hooks/lodges/useLodgeChoices';
import { LookProvider } from '../../../Theme';
import FoundLodge from './FoundLodge';
import NumberForm from './NumberForm';

export default function Activation({ navigation, route: { params } }) {
  const { found, accept, reject, lookUpLinked, ...search } = useActivation();
  const { choose } = useLodgeChoices();

  useEffect(() => {
    if (params?.number) lookUpLinked(params.number);
  }, [params, lookUpLinked]);

  const leavingTo = (next) => (lodgeId) => {
    navigation.goBack();
    next(lodgeId);
  };

  return (
    <LookProvider primaryColor={found?.primaryColor} accentColor={found?.accentColor}>
      <Page title="Add lodge" onBack={navigation.goBack}>
        {found ? (
          <FoundLodge lodge={found} onAccept={leavingTo(accept)} onReject={reject} />
        ) : (
          <NumberForm {...search} autoFocus={!params?.number} onOpenLodge={leavingTo(choose)} />
        )}
      </Page>
    </LookProvider>
  );
}
