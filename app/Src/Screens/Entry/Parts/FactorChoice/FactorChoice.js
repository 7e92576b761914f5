import { Row, RowGroup, Spinner } from '../../../../Components';
import useAction from '../../../../Hooks/useAction';
import Setback from '../Setback/Setback';

// The ways that need nothing installed come first.
const WAYS = [
  { method: 'sms', icon: 'chatbubble-outline', title: 'Text message' },
  { method: 'email', icon: 'mail-outline', title: 'E-mail' },
  { method: 'authenticator', icon: 'keypad-outline', title: 'Authenticator app' },
];

export default function FactorChoice({ methods, onChoose }) {
  const choice = useAction(onChoose);

  return (
    <>
      <RowGroup>
        {WAYS.map(({ method, ...way }) => {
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
