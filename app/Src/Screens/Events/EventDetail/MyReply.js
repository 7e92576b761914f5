import { hasEnded, takesReplies } from '../../../Helpers/events/phases';
import Guests from '../Parts/Guests/Guests';
import Meal from '../Parts/Meal/Meal';
import Answers from './Answers';
import ReplyStatus from './ReplyStatus';

export default function MyReply({ event, mine, now, warning }) {
  const { reply } = mine;
  const closed = !takesReplies(event, now);
  const isComing = reply.status === 'attending';

  return (
    <>
      <ReplyStatus event={event} mine={mine} now={now} warning={warning} />
      {!hasEnded(event, now) && <Answers event={event} reply={reply} closed={closed} />}
      {isComing && event.hasMeal && <Meal event={event} reply={reply} closed={closed} />}
      {isComing && (event.guestAllowance > 0 || reply.guests.length > 0) && (
        <Guests event={event} mine={mine} closed={closed} />
      )}
    </>
  );
}
