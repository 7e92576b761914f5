import { Row, RowGroup, Spinner } from '../../../../Components';
import { FACTORS } from '../../../../Helpers/factors';
import { useAction } from '../../../../Hooks/useAction';
import Setback from '../Setback/Setback';

export default function FactorChoice({ methods, onChoose }) {
  const choice = useAction(onChoose);

  return (
    <>
      <RowGroup>
        {Object.entries(FACTORS).map(([method, way]) => {
          const offer = methods.find((offered) => offered.method === method);
          if (!offer) return null;
          return (
            <Row
              key={method}
              {...way}
              subtitle={offer.sentTo ? `To ${offer.sentTo}` : 'Safest. Needs a free app.'}
              disabled={choice.busy}
              onPress={() => choice.run(method)}
            />
          );
        })}
      </RowGroup>
      {choice.busy && <Spinner caption="Asking the lodge" />}
      <Setback failure={choice.failure} />
    </>
  );
}
