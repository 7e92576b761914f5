import { Banner, Page } from '../../../Components';
import { useEvent } from '../../../Hooks/events/useEvent';
import { useRefusalToast } from '../../../Hooks/events/useRefusalToast';
import { useReply } from '../../../Hooks/events/useReply';
import { useReplyAlerts } from '../../../Hooks/events/useReplyAlerts';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLodge } from '../../../Hooks/useLodges';
import { useSync } from '../../../Hooks/useSync';
import { useTimeFormat } from '../../../Hooks/useTimeFormat';
import { LookProvider } from '../../../Theme';
import Unavailable from '../../Documents/Unavailable/Unavailable';
import Alerts from '../Parts/Alerts/Alerts';
import EventLinks from './EventLinks';
import EventNews from './EventNews';
import Invitation from './Invitation';
import MyReply from './MyReply';
import Particulars from './Particulars';

function Details({ lodge, event, summons, now, openMap, alerts }) {
  const times = useTimeFormat(lodge.timeZone);
  const mine = useReply(event);
  const unsent = alerts.find(({ onDismiss }) => !onDismiss);
  useRefusalToast(event);

  return (
    <>
      <Alerts alerts={alerts.filter((alert) => alert !== unsent)} />
      {event.cancelled && (
        <Banner tone="error" title="This event is cancelled" message={event.cancelReason} />
      )}
      <Invitation event={event} times={times} onOpenMap={openMap} />
      {!event.cancelled && (
        <>
          <EventNews event={event} mine={mine} now={now} times={times} />
          <MyReply event={event} mine={mine} now={now} warning={unsent?.message} />
        </>
      )}
      <Particulars event={event} times={times} />
      <EventLinks event={event} summons={summons} now={now} />
    </>
  );
}

export default function EventDetail({ navigation, route: { params } }) {
  const current = useCurrentLodge();
  const lodge = useLodge(params.lodgeId) ?? current;
  const { event, now, ...more } = useEvent(lodge, params.eventId);
  const alerts = useReplyAlerts(lodge, now).filter(({ eventId }) => eventId === params.eventId);
  const { refresh, refreshing } = useSync(lodge.lodgeId);

  if (!event) {
    return (
      <Unavailable>
        <Alerts alerts={alerts} />
      </Unavailable>
    );
  }
  return (
    <LookProvider primaryColor={lodge.primaryColor} accentColor={lodge.accentColor}>
      <Page title="Event" onBack={navigation.goBack} onRefresh={refresh} refreshing={refreshing}>
        <Details key={event.id} lodge={lodge} event={event} now={now} alerts={alerts} {...more} />
      </Page>
    </LookProvider>
  );
}
