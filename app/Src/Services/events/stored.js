import { repliesByEvent } from '../../Helpers/events/replies';
import { readQueue } from '../outbox';
import { readRecord, updateRecord } from '../records';

export const eventsOf = (lodgeId) => readRecord(lodgeId, 'events') ?? [];

export const eventOf = (lodgeId, eventId) => eventsOf(lodgeId).find(({ id }) => id === eventId);

export const savedReplyTo = (lodgeId, eventId) =>
  readRecord(lodgeId, 'rsvps')?.find((rsvp) => rsvp.eventId === eventId);

export const repliesOf = (lodgeId) =>
  repliesByEvent(readRecord(lodgeId, 'rsvps'), readQueue(lodgeId).waiting);

/** `seen` is `{ changesAt }` or `{ excludedRevision }`: how far he has read an event's news. */
export const markNewsSeen = (lodgeId, eventId, seen) =>
  updateRecord(lodgeId, 'seenEventNews', (all = {}) => ({
    ...all,
    [eventId]: { ...all[eventId], ...seen },
  }));
