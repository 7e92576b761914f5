// The outbox record and every change to it. An entry's id is its operation id, and its key names
// the thing that it changes.

export const EMPTY_QUEUE = { waiting: [], refused: [] };

const isAbout =
  ({ kind, key }) =>
  (entry) =>
    entry.kind === kind && entry.key === key;
const without = (entries, id) => entries.filter((entry) => entry.id !== id);

export const latestAbout = (entries, subject) => entries.findLast(isAbout(subject));

/**
 * A new change takes the place of the last one to the same thing, unless that one has left the
 * phone. The lodge may then hold it already, so it must be repeated as it was to learn its fate.
 */
export function withEntry(queue, entry) {
  const last = latestAbout(queue.waiting, entry);
  const waiting =
    last && !last.attempted
      ? queue.waiting.map((other) => (other === last ? entry : other))
      : [...queue.waiting, entry];
  return { ...queue, waiting };
}

export const withAttempt = (queue, id) => ({
  ...queue,
  waiting: queue.waiting.map((entry) => (entry.id === id ? { ...entry, attempted: true } : entry)),
});

export const withHoldUp = (queue) =>
  queue.waiting.every(({ heldUp }) => heldUp)
    ? queue
    : { ...queue, waiting: queue.waiting.map((entry) => ({ ...entry, heldUp: true })) };

/** `rebase(payload)` brings a later change to the same thing up to date with the lodge's answer. */
export const withAcceptance = (queue, entry, rebase) => ({
  ...queue,
  waiting: without(queue.waiting, entry.id).map((other) =>
    isAbout(entry)(other) ? { ...other, payload: rebase(other.payload) } : other,
  ),
});

/** A later change to the same thing includes this one, so only its outcome needs telling. */
export function withRefusal(queue, entry, problem) {
  const waiting = without(queue.waiting, entry.id);
  if (latestAbout(waiting, entry)) return { ...queue, waiting };
  const refusal = { ...entry, problemKind: problem.kind, reason: problem.message };
  return { waiting, refused: [...queue.refused, refusal] };
}

export const withoutRefusal = (queue, id) => ({ ...queue, refused: without(queue.refused, id) });
