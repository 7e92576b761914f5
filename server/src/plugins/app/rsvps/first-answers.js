// A phone repeats only its latest operation on an event. One older than these finds its base
// revision stale, so it is still never applied twice.
export const ANSWERS_KEPT = 8;

/**
 * Remembers how each recent operation was answered, as `{ refused, json }`. Saved ones reuse a ring
 * of slots, which costs one statement. Refusals take the slots below zero.
 */
export function firstAnswers(database) {
  const MINE = 'member_id = ? AND event_id = ?';
  const select = database.prepare(
    `SELECT slot < 0 AS refused, answer AS json FROM rsvp_answers WHERE ${MINE} AND operation_id = ?`,
  );
  const replace = database.prepare('REPLACE INTO rsvp_answers VALUES (?, ?, ?, ?, ?)');
  const selectLowestSlot = database
    .prepare(`SELECT ifnull(min(slot), 0) FROM rsvp_answers WHERE ${MINE} AND slot < 0`)
    .pluck();
  const deleteRefusals = database.prepare(
    `DELETE FROM rsvp_answers WHERE ${MINE} AND slot BETWEEN ? AND -1`,
  );

  function keep({ memberId, eventId, operationId }, slot, answer) {
    const json = JSON.stringify(answer);
    replace.run(memberId, eventId, slot, operationId, json);
    return { refused: slot < 0, json };
  }

  return {
    find: ({ memberId, eventId, operationId }) => select.get(memberId, eventId, operationId),

    keepSaved: (operation, rsvp) => keep(operation, rsvp.revision % ANSWERS_KEPT, rsvp),

    keepRefused(operation, problem) {
      const mine = [operation.memberId, operation.eventId];
      const slot = selectLowestSlot.get(mine) - 1;
      deleteRefusals.run(mine, slot + ANSWERS_KEPT);
      return keep(operation, slot, problem);
    },
  };
}
