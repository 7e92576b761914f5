import { useMemo } from 'react';
import { byStart, clashesAmong } from '../../Helpers/events/agenda';
import { upcoming } from '../../Helpers/events/phases';
import { switchLodge } from '../../Services/session/switchLodge';
import { syncLodge } from '../../Services/sync';
import { useAction } from '../useAction';
import { useCurrentLodge } from '../useCurrentLodge';
import { useLodges } from '../useLodges';
import { useRecordOfLodges } from '../useRecord';
import { useLodgeNow } from './useLodgeNow';
import { useReplies } from './useReplies';

/** The coming events of every open lodge, as one list. */
export function useAgenda() {
  const all = useLodges();
  const lodges = all.filter(({ access }) => access === 'open');
  const lodgeIds = lodges.map(({ lodgeId }) => lodgeId);

  const lists = useRecordOfLodges(lodgeIds, 'events');
  const merged = useMemo(() => lists.flatMap((list) => list ?? []).sort(byStart), [lists]);
  const now = useLodgeNow(useCurrentLodge(), merged);
  const events = useMemo(() => upcoming(merged, now), [merged, now]);
  const replies = useReplies(lodgeIds);
  const clashes = useMemo(() => clashesAmong(events, replies), [events, replies]);
  const refresh = useAction(() => Promise.all(lodgeIds.map((lodgeId) => syncLodge(lodgeId))));

  return {
    lodges,
    closedLodges: all.filter(({ access }) => access === 'locked' || access === 'signedOut'),
    events,
    now,
    clashes,
    refresh: refresh.run,
    refreshing: refresh.busy,
    openLodge: switchLodge,
  };
}
