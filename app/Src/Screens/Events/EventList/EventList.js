import { useMemo } from 'react';
import { Button, FilterPills } from '../../../Components';
import { underMonthHeadings } from '../../../Helpers/events/agenda';
import { useUpcomingEvents } from '../../../Hooks/events/useEventList';
import { useOnwardScreen } from '../../../Hooks/events/useLodgeScreens';
import { useReplyAlerts } from '../../../Hooks/events/useReplyAlerts';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLodges } from '../../../Hooks/useLodges';
import { useSync } from '../../../Hooks/useSync';
import Alerts from '../Parts/Alerts/Alerts';
import EventCards from '../Parts/EventCards/EventCards';

const WHEN_EMPTY = {
  all: {
    icon: 'calendar-outline',
    title: 'No upcoming events',
    message: 'They will appear here when your Secretary publishes them.',
  },
  unanswered: {
    icon: 'checkmark-done-outline',
    title: 'Nothing needs your reply',
    message: 'You have answered every open invitation.',
  },
  attending: {
    icon: 'calendar-outline',
    title: 'Nothing booked yet',
    message: 'Choose All, then tap Attend on an event.',
  },
};

export default function EventList({ navigation }) {
  const lodge = useCurrentLodge();
  const { lodgeId, timeZone } = lodge;
  const { events, now, loaded, hasPast, filter, setFilter, unansweredCount } =
    useUpcomingEvents(lodge);
  const { refresh, refreshing, failure } = useSync(lodgeId);
  const alerts = useReplyAlerts(lodge, now);
  const rows = useMemo(() => underMonthHeadings(events, () => timeZone), [events, timeZone]);
  const hasSeveral = useLodges().filter(({ access }) => access !== 'revoked').length > 1;
  useOnwardScreen(lodgeId);

  const linkTo = (screen, look) => (
    <Button compact {...look} onPress={() => navigation.navigate(screen)} />
  );
  const pastLink =
    hasPast && linkTo('PastEvents', { title: 'Past events', icon: 'time-outline', kind: 'plain' });
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'unanswered', label: 'Needs my reply', count: unansweredCount },
    { value: 'attending', label: 'Attending' },
  ];

  return (
    <EventCards
      inTabs
      rows={rows}
      now={now}
      lodgeOf={() => lodge}
      header={
        <>
          <Alerts alerts={alerts} />
          {hasSeveral &&
            linkTo('Agenda', { title: 'All my lodges', icon: 'albums-outline', kind: 'outline' })}
          {(events.length > 0 || filter !== 'all') && (
            <FilterPills label="Show" options={filters} value={filter} onChange={setFilter} />
          )}
        </>
      }
      topAction={pastLink}
      footer={rows.length === 0 && pastLink}
      empty={{
        ...WHEN_EMPTY[filter],
        action: filter === 'all' ? { title: 'Check again', onPress: refresh } : undefined,
      }}
      loading={!loaded && !failure}
      error={loaded ? undefined : failure?.message}
      onRefresh={refresh}
      refreshing={refreshing}
    />
  );
}
