import { Banner } from '../../../Components';
import { hasEnded } from '../../../Helpers/events/phases';
import { NOT_SENT, SAVED, withGuests } from '../../../Helpers/events/wording';
import { useOnline } from '../../../Hooks/useOnline';

/** His answer, and whether the lodge has it. */
export default function ReplyStatus({ event, mine: { reply, saved, pendingSync }, now, warning }) {
  const online = useOnline();
  if (reply.status === 'none') return null;
  const isComing = reply.status === 'attending';
  const coming = hasEnded(event, now) ? 'You said you would attend' : 'You are attending';
  const title = isComing ? coming + withGuests(reply) : 'You have given your apologies';

  if (pendingSync) {
    const outlook = online ? 'Trying the lodge…' : 'Open the app again where you have signal.';
    const message = `${NOT_SENT}. ${warning ?? outlook}`;
    return <Banner tone="warning" icon="cloud-upload-outline" title={title} message={message} />;
  }
  return (
    <Banner
      tone={isComing ? 'success' : 'neutral'}
      icon="cloud-done-outline"
      title={title}
      message={saved.byLodge ? `${SAVED}. The Secretary entered it for you.` : `${SAVED}.`}
    />
  );
}
