import { Problem } from '#protocol/problem';
import { lodgeRequest } from '../client';
import { withAcceptance, withAttempt, withRefusal } from './queue';
import { updateQueue } from './record';

const FINAL_STATUSES = [404, 409, 413, 415, 422];

const kinds = new Map();

/**
 * Says how one kind of change is sent and settled:
 * - `request(entry)` gives the call to the lodge, which must be safe to repeat.
 * - `onAccepted(lodgeId, answer, entry)` stores the answer. A kill can make it run twice.
 * - `rebase(payload, answer)` updates a later change to the same thing.
 * - `answerIn(problem, entry)` finds, in a refusal, that the lodge already has what he wanted.
 * - `onRefused(lodgeId, problem, entry)` runs before the refusal is shown.
 */
export function addOutboxKind(name, kind) {
  kinds.set(name, { rebase: (payload) => payload, ...kind });
}

const isFinal = (error) =>
  error instanceof Problem &&
  (FINAL_STATUSES.includes(error.status) || error.kind === 'bad-request');

/** Picks and marks an entry in one step, so that nothing is folded into it as it leaves. */
export async function takeNext(lodgeId, isDue) {
  let entry;
  await updateQueue(lodgeId, (queue) => {
    entry = queue.waiting.find(isDue);
    return entry && !entry.attempted ? withAttempt(queue, entry.id) : queue;
  });
  return entry;
}

async function ask(lodgeId, kind, entry) {
  try {
    return { answer: (await lodgeRequest(lodgeId, kind.request(entry))).data };
  } catch (error) {
    if (!isFinal(error)) throw error;
    const answer = kind.answerIn?.(error, entry);
    return answer ? { answer } : { problem: error };
  }
}

/** If this throws, the entry is still queued. */
export async function deliver(lodgeId, entry) {
  const kind = kinds.get(entry.kind);
  const { answer, problem } = await ask(lodgeId, kind, entry);
  if (problem) {
    await kind.onRefused?.(lodgeId, problem, entry);
    await updateQueue(lodgeId, (queue) => withRefusal(queue, entry, problem));
  } else {
    await kind.onAccepted(lodgeId, answer, entry);
    const rebase = (payload) => kind.rebase(payload, answer);
    await updateQueue(lodgeId, (queue) => withAcceptance(queue, entry, rebase));
  }
}
