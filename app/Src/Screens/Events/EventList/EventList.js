import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '../../../Components';
import { underMonthHeadings } from '../../../Helpers/events/agenda';
import { useUpcomingEvents } from '../../../Hooks/events/useEventList';
import { useHasSeveralLodges } from '../../../Hooks/useLodges';
import { useSync } from '../../../Hooks/useSync';
import { useLargeText } from '../../../Theme';
import LodgeAlerts from '../Parts/Alerts/LodgeAlerts';
import EventCards from '../Parts/EventCards/EventCards';
import EventFilters from './EventFilters';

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

export default function EventList({ lodge }) {
  const navigation = useNavigation();
  const { lodgeId, timeZone } = lodge;
  const { events, now, loaded, hasPast, filter, setFilter } = useUpcomingEvents(lodge);
  const { refresh, refreshing, failure } = useSync(lodgeId);
  const rows = useMemo(() => underMonthHeadings(events, () => timeZone), [events, timeZone]);
  const hasSeveral = useHasSeveralLodges();
  const largeText = useLargeText();

  const linkTo = (screen, title, icon) => (
    <Button
      compact
      kind="plain"
      title={title}
      icon={icon}
      onPress={() => navigation.navigate(screen)}
    />
  );
  const agendaLink = hasSeveral && linkTo('Agenda', 'All my lodges', 'albums-outline');
  const pastLink = hasPast && linkTo('PastEvents', 'Past events', 'time-outline');
  // One link fits beside the first month's heading. The other goes at the foot.
  const topLink = rows.length > 0 && (agendaLink || (!largeText && pastLink));

  return (
    <EventCards
      inTabs
      rows={rows}
      now={now}
      lodgeOf={() => lodge}
      header={
        <>
          <LodgeAlerts lodge={lodge} now={now} />
          {(events.length > 0 || filter !== 'all') && (
            <EventFilters lodgeId={lodgeId} now={now} value={filter} onChange={setFilter} />
          )}
        </>
      }
      topAction={topLink}
      footer={
        <>
          {agendaLink !== topLink && agendaLink}
          {pastLink !== topLink && pastLink}
        </>
      }
      empty={{
        ...WHEN_EMPTY[filter],
        action: filter === 'all' ? { title: 'Check again', onPress: refresh } : undefined,
      }}
      loading={!loaded && !failure}
      error={!loaded && failure && 'Your events have not reached this phone yet.'}
      onRefresh={refresh}
      refreshing={refreshing}
    />
  );
}
