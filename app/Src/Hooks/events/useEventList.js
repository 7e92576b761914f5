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

export function useUnansweredCount(lodgeId, now) {
  const events = useRecord(lodgeId, 'events') ?? NO_EVENTS;
  const replies = useReplies([lodgeId]);
  return useMemo(
    () =>
      upcoming(events, now).filter((event) => EVENT_FILTERS.unanswered(event, replies, now)).length,
    [events, replies, now],
  );
}

export function useUpcomingEvents(lodge) {
  const { events, now, loaded, hasOthers } = useEventsThatAre(upcoming, lodge);
  const [{ filter, keptIds }, setChoice] = useState({ filter: 'all', keptIds: new Set() });
  // Only a filter needs them, and otherwise a reply need not redraw the list.
  const replies = useReplies(filter === 'all' ? [] : [lodge.lodgeId]);

  // A card that he answers stays put, or the next card's button would slide under his thumb.
  const shown = useMemo(
    () =>
      events.filter((event) => keptIds.has(event.id) || EVENT_FILTERS[filter](event, replies, now)),
    [events, filter, keptIds, replies, now],
  );
  if (filter !== 'all' && shown.some(({ id }) => !keptIds.has(id))) {
    setChoice({ filter, keptIds: new Set(shown.map(({ id }) => id)) });
  }

  return {
    events: filter === 'all' ? events : shown,
    now,
    loaded,
    hasPast: hasOthers,
    filter,
    setFilter: (chosen) => setChoice({ filter: chosen, keptIds: new Set() }),
  };
}
