import { RSVP_KIND } from '../../Helpers/events/replies';
import { useOutbox } from '../useOutbox';

/** Each change that has not reached the lodge, in words. A locked lodge's cannot be read. */
export function useUnsentChanges(lodgeId) {
  const replies = useOutbox(lodgeId, RSVP_KIND).waiting;
  const feedback = useOutbox(lodgeId, 'feedback').waiting;

  return [
    ...new Set(replies.map(({ payload }) => `Your reply to “${payload.title}”`)),
    ...feedback.map(({ payload }) => `Your feedback “${payload.subject}”`),
  ];
}
