import { Problem } from '#protocol/problem';
import { NO_REPLY, replyRefusal, tidyReply } from '#protocol/rsvp';
import { toWireTime } from '#protocol/time';
import { newId } from '../../Device/crypto';
import { RSVP_KIND, usualDietaryNeeds } from '../../Helpers/events/replies';
import {
  attending,
  declining,
  withGuest,
  withMeal,
  withoutGuest,
} from '../../Helpers/events/replyEdits';
import { lodgeNow } from '../clock';
import { enqueue } from '../outbox';
import { readRecord, updateRecord } from '../records';
import { planReminders } from './reminders';
import { eventOf, repliesOf, savedReplyTo } from './stored';

async function changeReply(lodgeId, eventId, edit) {
  await enqueue(lodgeId, RSVP_KIND, eventId, (unsent) => {
    const event = eventOf(lodgeId, eventId);
    if (!event) throw new Problem('not-found');
    const saved = savedReplyTo(lodgeId, eventId);
    const before = unsent?.reply ?? saved ?? NO_REPLY;
    const reply = tidyReply(edit(before));
    const refusal = replyRefusal({ event, before, reply, now: lodgeNow(lodgeId) });
    if (refusal) throw refusal;
    // He has been looking at his unsent reply, not at any newer one that a sync has brought.
    const baseRevision = unsent?.baseRevision ?? saved?.revision ?? 0;
    return { reply, baseRevision, title: event.title };
  });
  planReminders(lodgeId);
}

const changeParty = (lodgeId, eventId, edit) =>
  changeReply(lodgeId, eventId, (reply) => {
    if (reply.status !== 'attending') throw new Problem('stale-reply');
    return edit(reply);
  });

export function attend(lodgeId, eventId) {
  const needs = usualDietaryNeeds(repliesOf(lodgeId), readRecord(lodgeId, 'usualDiet'));
  return changeReply(lodgeId, eventId, attending(needs));
}

export const decline = (lodgeId, eventId) => changeReply(lodgeId, eventId, declining);

export const setDining = (lodgeId, eventId, dining) =>
  changeParty(lodgeId, eventId, withMeal({ dining }));

export async function setDietaryNeeds(lodgeId, eventId, dietaryNeeds) {
  await changeParty(lodgeId, eventId, withMeal({ dietaryNeeds }));
  const updatedAt = toWireTime(lodgeNow(lodgeId));
  await updateRecord(lodgeId, 'usualDiet', () => ({ dietaryNeeds, updatedAt }));
}

/** Corrects the guest with this id, or adds one who has none. */
export const saveGuest = (lodgeId, eventId, guest) =>
  changeParty(lodgeId, eventId, withGuest({ ...guest, id: guest.id ?? newId() }));

export const removeGuest = (lodgeId, eventId, guestId) =>
  changeParty(lodgeId, eventId, withoutGuest(guestId));
