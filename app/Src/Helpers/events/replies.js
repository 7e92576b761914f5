import { guestKey } from '#protocol/guests';
import { toWireTime } from '#protocol/time';

export const RSVP_KIND = 'rsvp';

/** His reply to each event as he last gave it, sent or not, by the event's id. */
export function repliesByEvent(saved = [], waiting = []) {
  const replies = new Map(saved.map((rsvp) => [rsvp.eventId, rsvp]));
  for (const { kind, key, payload, queuedAt } of waiting) {
    if (kind !== RSVP_KIND) continue;
    replies.set(key, { ...payload.reply, updatedAt: toWireTime(queuedAt), pendingSync: true });
  }
  return replies;
}

export const statusIn = (replies, event) => replies.get(event.id)?.status ?? 'none';

export const sameDiner = (a, b) =>
  a.name === b.name && a.dining === b.dining && a.dietaryNeeds === b.dietaryNeeds;

export const sameReply = (a, b) =>
  a.status === b.status &&
  sameDiner(a, b) &&
  a.guests.length === b.guests.length &&
  a.guests.every((guest, index) => sameDiner(guest, b.guests[index]));

const newestFirst = (replies) => [...replies].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));

/** What he last typed on this phone, unless he has since given needs in a reply from elsewhere. */
export function usualDietaryNeeds(replies, lastTyped) {
  const given = [...replies.values()].filter(({ dietaryNeeds }) => dietaryNeeds);
  return newestFirst(lastTyped ? [...given, lastTyped] : given)[0]?.dietaryNeeds ?? '';
}

/** Up to `limit` people whom he has brought before and who are not in `party`, latest first. */
export function earlierGuests(replies, party, limit) {
  const taken = new Set(party.map(({ name }) => guestKey(name)));
  const found = [];
  for (const { id, ...guest } of newestFirst(replies.values()).flatMap(({ guests }) => guests)) {
    if (found.length === limit) break;
    const key = guestKey(guest.name);
    if (!taken.has(key)) found.push({ ...guest, dining: true });
    taken.add(key);
  }
  return found;
}
