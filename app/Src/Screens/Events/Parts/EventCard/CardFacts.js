import { Fact } from '../../../../Components';
import { closesSoon, hasEnded, isUnderWay, takesReplies } from '../../../../Helpers/events/phases';
import {
  deadlineInWords,
  diningInWords,
  NOT_SENT,
  SAVED,
} from '../../../../Helpers/events/wording';

function ReplyFacts({ event, mine: { reply, pendingSync }, now, times }) {
  const hasReplied = reply.status !== 'none';
  const dining = (hasReplied || takesReplies(event, now)) && diningInWords(event, reply);
  return (
    <>
      {dining && <Fact icon="restaurant-outline">{dining}</Fact>}
      <Fact
        icon="hourglass-outline"
        tone={!hasReplied && closesSoon(event, now) ? 'warning' : undefined}
      >
        {deadlineInWords(event, now, times)}
      </Fact>
      {pendingSync && (
        <Fact icon="cloud-upload-outline" tone="warning">
          {NOT_SENT}
        </Fact>
      )}
      {hasReplied && !pendingSync && (
        <Fact icon="cloud-done-outline" tone="success">
          {SAVED}
        </Fact>
      )}
    </>
  );
}

export default function CardFacts(props) {
  const { event, now, times } = props;
  const onPhone = times.onPhone(event.startAt);
  return (
    <>
      {onPhone && <Fact icon="globe-outline">{onPhone}</Fact>}
      {isUnderWay(event, now) && (
        <Fact icon="time-outline" tone="primary">
          Under way
        </Fact>
      )}
      {event.location ? <Fact icon="location-outline">{event.location}</Fact> : null}
      {!event.cancelled && !hasEnded(event, now) && <ReplyFacts {...props} />}
    </>
  );
}
