// A phone repeats only its latest operation on an event. One older than these finds its base
// revision stale, so it is still never applied twice.
export const SAVED_SLOTS = 8;
const REFUSED_SLOT = -1;

/** Remembers how each recent operation was answered, as `{ refused, json }`. */
export function firstAnswers(database) {
  const select = database.prepare(`
    SELECT slot = ${REFUSED_SLOT} AS refused, answer AS json FROM rsvp_answers
    WHERE member_id = ? AND event_id = ? AND operation_id = ?`);
  const replace = database.prepare('REPLACE INTO rsvp_answers VALUES (?, ?, ?, ?, ?)');

  function keep({ memberId, eventId, operationId }, slot, answer) {
    const json = JSON.stringify(answer);
    replace.run(memberId, eventId, slot, operationId, json);
    return { refused: slot === REFUSED_SLOT, json };
  }

  return {
    find: ({ memberId, eventId, operationId }) => select.get(memberId, eventId, operationId),
    keepSaved: (operation, rsvp) => keep(operation, rsvp.revision % SAVED_SLOTS, rsvp),
    keepRefused: (operation, problem) => keep(operation, REFUSED_SLOT, problem),
  };
}
