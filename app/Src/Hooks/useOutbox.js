import { useCallback } from 'react';
import { dismissRefusal, EMPTY_QUEUE } from '../Services/outbox';
import { tellIfFails } from './tellIfFails';
import { useRecord } from './useRecord';

/** The changes of one kind that have not reached the lodge, and those that it refused. */
export function useOutbox(lodgeId, kind) {
  const select = useCallback(
    ({ waiting, refused }) => {
      const isOfKind = (entry) => entry.kind === kind;
      return { waiting: waiting.filter(isOfKind), refused: refused.filter(isOfKind) };
    },
    [kind],
  );
  const dismiss = useCallback((id) => tellIfFails(dismissRefusal(lodgeId, id)), [lodgeId]);
  return { ...(useRecord(lodgeId, 'outbox', select) ?? EMPTY_QUEUE), dismiss };
}
