import { useMemo } from 'react';
import { Page } from '../../../Components';
import { underMonthHeadings } from '../../../Helpers/events/agenda';
import { usePastEvents } from '../../../Hooks/events/useEventList';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import EventCards from '../Parts/EventCards/EventCards';

const WHEN_EMPTY = {
  icon: 'time-outline',
  title: 'No past events',
  message: 'Events move here when they end.',
};

export default function PastEvents({ navigation }) {
  const lodge = useCurrentLodge();
  const { events, now } = usePastEvents(lodge);
  const rows = useMemo(
    () => underMonthHeadings(events, () => lodge.timeZone),
    [events, lodge.timeZone],
  );

  return (
    <Page title="Past events" onBack={navigation.goBack} scroll={false}>
      <EventCards rows={rows} now={now} lodgeOf={() => lodge} empty={WHEN_EMPTY} />
    </Page>
  );
}
