import { sameReply } from '../../Helpers/events/replies';
import { updateRecord } from '../records';
import { tellOfRefusal } from './reminders';

// A repeated operation gets its first answer, which a sync may since have overtaken.
const keepIfNewer = (lodgeId, rsvp) =>
  updateRecord(lodgeId, 'rsvps', (saved = []) => {
    const known = saved.find(({ eventId }) => eventId === rsvp.eventId);
    if (!known) return [...saved, rsvp];
    if (known.revision >= rsvp.revision) return saved;
    return saved.map((other) => (other === known ? rsvp : other));
  });

export const rsvpKind = {
  request: ({ id, key, payload }) => ({
    method: 'PUT',
    path: `/events/${key}/rsvp`,
    body: { operationId: id, baseRevision: payload.baseRevision, ...payload.reply },
  }),

  onAccepted: keepIfNewer,

  rebase: (payload, { revision }) => ({ ...payload, baseRevision: revision }),

  answerIn: ({ facts: { current } }, { payload }) =>
    current && sameReply(current, payload.reply) ? current : null,

  async onRefused(lodgeId, { facts: { current } }, { key }) {
    if (current) await keepIfNewer(lodgeId, current);
    tellOfRefusal(lodgeId, key);
  },
};
