import { Problem } from '#protocol/problem';
import { heldForAnHour } from './held.js';

const NO_LONGER_KEPT =
  'Slips can be shown for an hour. Those that you printed still work. If they are lost, replace ' +
  'them under Invitations.';

/** Batches of slips, which can be opened and printed again without any password changing. */
export function printedSlips(app) {
  const batches = heldForAnHour(app);

  function stillWorks({ memberId, expiresAt }) {
    const { temporaryPasswordExpiresAt, endedAt } = app.members.byId(memberId);
    return temporaryPasswordExpiresAt === expiresAt && !endedAt;
  }

  const addressOf = (id) => `/admin/invitations/slips/${id}`;

  function open(actor, id) {
    const batch = batches.get(actor, id);
    if (!batch) throw new Problem('not-found', { detail: NO_LONGER_KEPT });
    const slips = batch.slips.filter(stillWorks);
    return {
      slips,
      spent: batch.slips.length - slips.length,
      madeAt: batch.madeAt,
      href: addressOf(id),
    };
  }

  return {
    open,
    keep: (actor, slips) => addressOf(batches.put(actor, { slips, madeAt: Date.now() })),
    recent: (actor) =>
      batches
        .idsOf(actor)
        .map((id) => open(actor, id))
        .filter(({ slips }) => slips.length > 0)
        .sort((a, b) => b.madeAt - a.madeAt),
  };
}
