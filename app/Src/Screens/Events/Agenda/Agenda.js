import { Banner, Page } from '../../../Components';
import { underMonthHeadings } from '../../../Helpers/events/agenda';
import { useAgenda } from '../../../Hooks/events/useAgenda';
import LodgeAlerts from '../Parts/Alerts/LodgeAlerts';
import EventCards from '../Parts/EventCards/EventCards';

const WHEN_EMPTY = { icon: 'calendar-outline', title: 'No upcoming events' };

function LeftOut({ lodge, onOpen }) {
  const isLocked = lodge.access === 'locked';
  return (
    <Banner
      quiet
      icon="lock-closed-outline"
      title={`${lodge.name} is ${isLocked ? 'locked' : 'signed out'}`}
      message="Its events are missing from this list."
      action={{ title: isLocked ? 'Unlock' : 'Sign in', onPress: () => onOpen(lodge.lodgeId) }}
    />
  );
}

export default function Agenda({ navigation }) {
  const { lodges, closedLodges, events, now, clashes, refresh, refreshing, openLodge } =
    useAgenda();
  const lodgeOf = (event) => lodges.find(({ lodgeId }) => lodgeId === event.lodgeId);

  function clashOf({ id }) {
    const others = clashes.get(id)?.map((other) => `“${other.title}” (${lodgeOf(other).name})`);
    return others && `Clashes with ${others.join(' and ')}`;
  }

  const notes = [
    ...lodges.map((lodge) => <LodgeAlerts key={lodge.lodgeId} lodge={lodge} now={now} />),
    ...closedLodges.map((lodge) => (
      <LeftOut key={lodge.lodgeId} lodge={lodge} onOpen={openLodge} />
    )),
  ];

  return (
    <Page title="All my lodges" onBack={navigation.goBack} scroll={false}>
      <EventCards
        named
        rows={underMonthHeadings(events, (event) => lodgeOf(event).timeZone)}
        now={now}
        lodgeOf={lodgeOf}
        clashOf={clashOf}
        header={notes}
        empty={WHEN_EMPTY}
        onRefresh={refresh}
        refreshing={refreshing}
      />
    </Page>
  );
}
