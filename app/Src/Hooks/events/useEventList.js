import { useMemo, useState } from 'react';
import { EVENT_FILTERS } from '../../Helpers/events/agenda';
import { past, upcoming } from '../../Helpers/events/phases';
import { useRecord } from '../useRecord';
import { useLodgeNow } from './useLodgeNow';
import { useReplies } from './useReplies';

const NO_EVENTS = [];

function useEventsThatAre(choose, lodge) {
  const all = useRecord(lodge.lodgeId, 'events') ?? NO_EVENTS;
  const now = useLodgeNow(lodge, all);
  const events = useMemo(() => choose(all, now), [choose, all, now]);
  return { events, now, loaded: all !== NO_EVENTS, hasOthers: events.length < all.length };
}

export const usePastEvents = (lodge) => useEventsThatAre(past, lodge);

export function useUpcomingEvents(lodge) {
  const { events, now, loaded, hasOthers } = useEventsThatAre(upcoming, lodge);
  const replies = useReplies([lodge.lodgeId]);
  const [{ filter, repliesThen }, setChoice] = useState({ filter: 'all' });

  // A card that he answers stays put, or the next card's button would slide under his thumb.
  const shown = useMemo(() => {
    if (filter === 'all') return events;
    const fits = EVENT_FILTERS[filter];
    return events.filter((event) => fits(event, replies, now) || fits(event, repliesThen, now));
  }, [events, filter, replies, repliesThen, now]);

  const unansweredCount = useMemo(
    () => events.filter((event) => EVENT_FILTERS.unanswered(event, replies, now)).length,
    [events, replies, now],
  );

  const setFilter = (chosen) => setChoice({ filter: chosen, repliesThen: replies });
  return { events: shown, now, loaded, hasPast: hasOthers, filter, setFilter, unansweredCount };
}
