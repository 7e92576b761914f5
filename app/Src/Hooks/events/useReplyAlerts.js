import { DAY } from '#protocol/time';
import { RSVP_KIND } from '../../Helpers/events/replies';
import { exclusionInWords, refusalInWords, unsentWarning } from '../../Helpers/events/wording';
import { markNewsSeen } from '../../Services/events/stored';
import { tellIfFails } from '../tellIfFails';
import { useCurrentLodge } from '../useCurrentLodge';
import { useOnline } from '../useOnline';
import { useOutbox } from '../useOutbox';
import { useRecord } from '../useRecord';
import { useTimeFormat } from '../useTimeFormat';

// The event may have been put off too, which he can no longer be told.
const NEWS_FOR = 90 * DAY;

const selectExcluded = (rsvps) => rsvps.filter(({ excludedFrom }) => excludedFrom);

/** What he must be told about his replies in a lodge, as `{ id, eventId, ...a banner's props }`. */
export function useReplyAlerts({ lodgeId, timeZone }, now) {
  const times = useTimeFormat(timeZone);
  const { waiting, refused, dismiss } = useOutbox(lodgeId, RSVP_KIND);
  const events = useRecord(lodgeId, 'events') ?? [];
  const excluded = useRecord(lodgeId, 'rsvps', selectExcluded) ?? [];
  const seen = useRecord(lodgeId, 'seenEventNews') ?? {};

  const refusals = refused.map((entry) => ({
    id: entry.id,
    eventId: entry.key,
    tone: 'error',
    title: 'Your change was not saved',
    message: refusalInWords(entry),
    onDismiss: () => dismiss(entry.id),
  }));

  // A reply that is simply on its way needs no warning.
  const online = useOnline();
  const unsentIds = new Set(
    waiting.filter(({ heldUp }) => heldUp || !online).map(({ key }) => key),
  );
  const warnings = events
    .filter((event) => unsentIds.has(event.id))
    .map((event) => ({
      id: `unsent ${event.id}`,
      eventId: event.id,
      tone: 'warning',
      title: `Your reply to “${event.title}” is still on this phone`,
      message: unsentWarning(event, now, times),
    }))
    .filter(({ message }) => message);

  const exclusions = excluded
    .filter(({ eventId, revision }) => seen[eventId]?.excludedRevision !== revision)
    .filter(({ excludedFrom }) => Date.parse(excludedFrom.startAt) > now - NEWS_FOR)
    .map((rsvp) => ({
      id: `excluded ${rsvp.eventId}`,
      eventId: rsvp.eventId,
      tone: 'warning',
      title: 'An event is no longer open to you',
      message: exclusionInWords(rsvp, times),
      onDismiss: () =>
        tellIfFails(markNewsSeen(lodgeId, rsvp.eventId, { excludedRevision: rsvp.revision })),
    }));

  return [...refusals, ...warnings, ...exclusions];
}

export const useRefusalCount = () => useOutbox(useCurrentLodge().lodgeId, RSVP_KIND).refused.length;
