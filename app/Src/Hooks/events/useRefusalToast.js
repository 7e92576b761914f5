import { useEffect, useRef } from 'react';
import { notify } from '../../Components';
import { RSVP_KIND } from '../../Helpers/events/replies';
import { useOutbox } from '../useOutbox';

/** Points out a refusal as it arrives, since its banner may be scrolled out of his sight. */
export function useRefusalToast({ lodgeId, id: eventId }) {
  const { refused } = useOutbox(lodgeId, RSVP_KIND);
  const { id, reason } = refused.findLast(({ key }) => key === eventId) ?? {};
  const known = useRef(refused.map((entry) => entry.id));

  useEffect(() => {
    if (!id || known.current.includes(id)) return;
    known.current.push(id);
    notify({ tone: 'error', title: 'Not saved', message: reason });
  }, [id, reason]);
}
