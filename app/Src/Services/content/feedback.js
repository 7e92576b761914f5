import { newId } from '../../Device/crypto';
import { isOpen } from '../memberships';
import { addOutboxKind, enqueue } from '../outbox';
import { readRecord, updateRecord } from '../records';

export function addFeedbackToOutbox() {
  addOutboxKind('feedback', {
    request: ({ key, payload }) => ({
      method: 'POST',
      path: '/feedback',
      body: { id: key, ...payload },
    }),
    onAccepted: (lodgeId, sent) =>
      updateRecord(lodgeId, 'feedback', (history = []) =>
        history.some(({ id }) => id === sent.id) ? history : [sent, ...history],
      ),
  });
}

export const draftOf = (lodgeId) => readRecord(lodgeId, 'feedbackDraft') ?? null;

/** A locked lodge keeps the draft that it has. A failure is not told: he is looking elsewhere. */
export async function keepDraft(lodgeId, draft) {
  if (!isOpen(lodgeId) || draft === draftOf(lodgeId)) return;
  await updateRecord(lodgeId, 'feedbackDraft', () => draft).catch(() => {});
}

export async function queueFeedback(lodgeId, feedback) {
  await enqueue(lodgeId, 'feedback', newId(), () => feedback);
  await keepDraft(lodgeId, null);
}
