import { useCallback } from 'react';
import { NO_REPLY } from '#protocol/rsvp';
import { RSVP_KIND } from '../../Helpers/events/replies';
import { latestAbout } from '../../Services/outbox';
import { useRecord } from '../useRecord';

/** His reply to one event. It watches only that, so a reply to another redraws nothing here. */
export function useReply({ lodgeId, id }) {
  const selectSaved = useCallback((rsvps) => rsvps.find(({ eventId }) => eventId === id), [id]);
  const selectQueued = useCallback(
    ({ waiting, refused }) => {
      const subject = { kind: RSVP_KIND, key: id };
      const unsent = latestAbout(waiting, subject)?.payload.reply;
      const wasRefused = Boolean(latestAbout(refused, subject));
      return unsent || wasRefused ? { unsent, wasRefused } : undefined;
    },
    [id],
  );
  const selectSeen = useCallback((seen) => seen[id]?.changesAt, [id]);

  const saved = useRecord(lodgeId, 'rsvps', selectSaved) ?? NO_REPLY;
  const { unsent, wasRefused } = useRecord(lodgeId, 'outbox', selectQueued) ?? {};
  const changesSeenAt = useRecord(lodgeId, 'seenEventNews', selectSeen);
  return { reply: unsent ?? saved, saved, pendingSync: Boolean(unsent), wasRefused, changesSeenAt };
}
