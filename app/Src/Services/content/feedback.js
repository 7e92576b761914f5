import { newId } from '../../Device/crypto';
import { addOutboxKind, enqueue } from '../outbox';
import { updateRecord } from '../records';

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

export const queueFeedback = (lodgeId, feedback) =>
  enqueue(lodgeId, 'feedback', newId(), () => feedback);
