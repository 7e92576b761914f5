import { Message, Page } from '../../../Components';
import { takesReplies } from '../../../Helpers/events/phases';
import { useEvent } from '../../../Hooks/events/useEvent';
import { useReply } from '../../../Hooks/events/useReply';
import { useReplyAlerts } from '../../../Hooks/events/useReplyAlerts';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLodge } from '../../../Hooks/useLodges';
import { useSync } from '../../../Hooks/useSync';
import { useTimeFormat } from '../../../Hooks/useTimeFormat';
import { LookProvider } from '../../../Theme';
import Alerts from '../Parts/Alerts/Alerts';
import Guests from '../Parts/Guests/Guests';
import Meal from '../Parts/Meal/Meal';
import Answers from './Answers';
import EventLinks from './EventLinks';
import EventNews from './EventNews';
import Invitation from './Invitation';
import Particulars from './Particulars';
import ReplyStatus from './ReplyStatus';

function Gone({ onBack }) {
  return (
    <Message
      icon="calendar-outline"
      title="This item is no longer available"
      action={{ title: 'Back to events', onPress: onBack }}
    />
  );
}

function Details({ lodge, event, summons, now, openMap }) {
  const times = useTimeFormat(lodge.timeZone);
  const mine = useReply(event);
  const closed = !takesReplies(event, now);
  const isComing = mine.reply.status === 'attending' && !event.cancelled;
  const answers = !event.cancelled && <Answers event={event} reply={mine.reply} closed={closed} />;

  return (
    <>
      <Invitation event={event} times={times} onOpenMap={openMap} />
      <EventNews event={event} mine={mine} now={now} times={times} />
      <ReplyStatus event={event} mine={mine} now={now} />
      {!isComing && answers}
      {isComing && event.hasMeal && <Meal event={event} reply={mine.reply} closed={closed} />}
      {isComing && (event.guestAllowance > 0 || mine.reply.guests.length > 0) && (
        <Guests event={event} mine={mine} closed={closed} />
      )}
      <Particulars event={event} times={times} />
      <EventLinks event={event} summons={summons} now={now} />
      {isComing && answers}
    </>
  );
}

export default function EventDetail({ navigation, route: { params } }) {
  const current = useCurrentLodge();
  const lodge = useLodge(params.lodgeId) ?? current;
  const { event, now, ...more } = useEvent(lodge, params.eventId);
  const alerts = useReplyAlerts(lodge, now).filter(({ eventId }) => eventId === params.eventId);
  const { refresh, refreshing } = useSync(lodge.lodgeId);

  return (
    <LookProvider primaryColor={lodge.primaryColor} accentColor={lodge.accentColor}>
      <Page title="Event" onBack={navigation.goBack} onRefresh={refresh} refreshing={refreshing}>
        <Alerts alerts={alerts} />
        {event ? (
          <Details key={event.id} lodge={lodge} event={event} now={now} {...more} />
        ) : (
          <Gone onBack={navigation.goBack} />
        )}
      </Page>
    </LookProvider>
  );
}
