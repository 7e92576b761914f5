import { FEEDBACK_LIMITS } from '#protocol/feedback';
import { deadlinePassed } from '#protocol/rsvp';
import { Banner } from '../../../Components';
import { changesInWords } from '../../../Helpers/events/changes';
import { hasEnded } from '../../../Helpers/events/phases';
import { overAllowanceInWords } from '../../../Helpers/events/wording';
import { replyActions } from '../../../Hooks/events/replyActions';
import { useLodgeScreens } from '../../../Hooks/events/useLodgeScreens';

const questionAbout = (event) => ({
  category: 'question',
  subject: [...`RSVP: ${event.title}`].slice(0, FEEDBACK_LIMITS.subject).join(''),
  refType: 'event',
  refId: event.id,
});

/** What the lodge, or the passing of time, has done to the event. */
export default function EventNews({ event, mine, now, times }) {
  const open = useLodgeScreens(event.lodgeId);
  if (hasEnded(event, now)) {
    return <Banner quiet tone="neutral" title="RSVP closed" message="This event has ended." />;
  }

  const changes = changesInWords(event, mine.changesSeenAt, times);
  const overAllowance = overAllowanceInWords(event, mine.reply);
  const closed = deadlinePassed(event, now);
  const tellSecretary = {
    title: 'Tell the Secretary',
    onPress: () => open('Feedback', questionAbout(event)),
  };

  return (
    <>
      {changes.length > 0 && (
        <Banner
          tone="warning"
          icon="swap-horizontal-outline"
          title="The lodge has changed this event"
          message={changes.map((change) => `${change}.`).join('\n')}
          onDismiss={replyActions(event).dismissChanges}
        />
      )}
      {overAllowance && (
        <Banner
          tone="warning"
          icon="people-outline"
          title="More guests than are now allowed"
          message={`${overAllowance} They stay booked, and the Secretary can see this.`}
          action={closed ? undefined : tellSecretary}
        />
      )}
      {closed && (
        <Banner
          icon="lock-closed-outline"
          title="RSVP closed"
          message="If your plans have changed, the Secretary can still answer for you."
          action={tellSecretary}
        />
      )}
    </>
  );
}
