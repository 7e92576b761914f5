import { useCurrentLodge } from '../useCurrentLodge';
import { useOutbox } from '../useOutbox';
import { useLodgeList } from './useLodgeList';

const fromEntry = ({ key, payload, queuedAt }) => ({ ...payload, id: key, createdAt: queuedAt });

/** What he has written, newest first: refused, queued, then what the lodge holds. */
export function useFeedbackHistory() {
  const { items: sent, listState } = useLodgeList('feedback');
  const { waiting, refused, dismiss } = useOutbox(useCurrentLodge().lodgeId, 'feedback');

  const unsent = [
    ...waiting.map((entry) => ({ ...fromEntry(entry), status: 'queued' })),
    ...refused.map((entry) => ({
      ...fromEntry(entry),
      status: 'refused',
      refusal: { reason: entry.reason, dismiss: () => dismiss(entry.id) },
    })),
  ].filter(({ id }) => !sent.some((feedback) => feedback.id === id));

  return { history: [...unsent.reverse(), ...sent], listState };
}
