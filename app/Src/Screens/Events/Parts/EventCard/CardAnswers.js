import { Button, Cluster } from '../../../../Components';
import { replyActions } from '../../../../Hooks/events/replyActions';

function nextStep({ hasMeal, guestAllowance }, { guests }) {
  if (hasMeal) return guestAllowance > 0 ? 'Dining and guests' : 'Dining choices';
  return guests.length < guestAllowance ? 'Add guests' : 'Change my reply';
}

/** There is always one row of buttons, so that the list stands still when he answers. */
export default function CardAnswers({ event, reply, onOpen }) {
  const { attend, decline } = replyActions(event);
  const named = (title) => ({ title, label: `${title}: ${event.title}`, compact: true });

  if (reply.status === 'attending') {
    return <Button {...named(nextStep(event, reply))} kind="outline" onPress={onOpen} />;
  }
  if (reply.status === 'declined') {
    return <Button {...named('Change my reply')} kind="outline" onPress={onOpen} />;
  }
  return (
    <Cluster fill>
      <Button {...named('Attend')} icon="checkmark" onPress={attend} />
      <Button {...named('Apologies')} kind="outline" onPress={decline} />
    </Cluster>
  );
}
