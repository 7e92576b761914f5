import { Problem } from '#protocol/problem';

/**
 * A lodge that suspends itself keeps its admins, so that they can resume it. The operator's
 * suspension, made with the command, shuts them out too.
 */
export function lodgeSuspension(table, amend) {
  function assertOpen(lodgeId, { toAdmin = false } = {}) {
    const { suspendedBy } = table.get(lodgeId);
    if (toAdmin ? suspendedBy === 'operator' : suspendedBy) throw new Problem('lodge-suspended');
  }

  const setSuspendedBy = (actor, suspendedBy, summary) =>
    amend(actor, summary, () => {
      if (actor.memberId) assertOpen(actor.lodgeId, { toAdmin: true });
      table.change(actor.lodgeId, { suspendedBy });
    });

  return {
    assertOpen,
    suspend: (actor) =>
      setSuspendedBy(actor, actor.memberId ? 'lodge' : 'operator', 'Suspended the lodge'),
    resume: (actor) => setSuspendedBy(actor, null, 'Resumed the lodge'),
  };
}
