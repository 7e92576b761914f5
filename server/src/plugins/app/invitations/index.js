import fastifyPlugin from 'fastify-plugin';
import pLimit from 'p-limit';
import { counted } from '#protocol/counted';
import { Problem } from '#protocol/problem';
import { documentsOf } from './documents.js';
import { slipOf } from './slips.js';
import { canBeInvited, canBeMailed, needsInvitation } from './standing.js';

const MAILS_AT_ONCE = 3;

const cannotMail = (cause) =>
  Problem.invalid([{ field: 'by', message: `${cause}, so nobody was invited.` }]);

async function invitations(app) {
  const inTurn = pLimit(1);

  /** Only `memberIds` or `again` reaches a member whose slip still works. */
  const invitees = (actor, { memberIds, again } = {}) =>
    (memberIds?.map((id) => app.members.get(actor, id)) ?? app.members.list(actor)).filter(
      memberIds || again ? canBeInvited : needsInvitation,
    );

  // In turn, so that of two requests at once the second finds everybody invited already.
  const issue = (actor, choose) =>
    inTurn(async () => {
      const lodge = app.lodges.byId(actor.lodgeId);
      const issued = await app.members.issueTemporaryPasswords(
        actor,
        choose().map(({ id }) => id),
      );
      return issued.map((invited) => slipOf(lodge, invited));
    });

  async function assertMailWorks() {
    if (!app.mail.available) throw cannotMail('This server is not set up to send e-mail');
    await app.mail.checkConnection().catch(({ code }) => {
      throw cannotMail(
        code === 'EAUTH'
          ? 'The mail server refused its password'
          : 'The mail server did not answer',
      );
    });
  }

  /** A member whose mail fails is left uninvited, and not with a password that nobody knows. */
  async function deliver(documents, slip) {
    try {
      await app.mail.send({ to: app.members.byId(slip.memberId).email, ...documents.mail(slip) });
      return true;
    } catch ({ code, responseCode }) {
      app.log.warn({ code, responseCode }, 'An invitation was not sent');
      await app.write(() => app.passwords.dropTemporary(slip.memberId));
      return false;
    }
  }

  async function mail(actor, who) {
    await assertMailWorks();
    const documents = await documentsOf(app.lodges.byId(actor.lodgeId));
    const unreachable = invitees(actor, who).filter((member) => !canBeMailed(member));
    const slips = await issue(actor, () => invitees(actor, who).filter(canBeMailed));
    const delivered = await pLimit(MAILS_AT_ONCE).map(slips, (slip) => deliver(documents, slip));

    const failed = slips.filter((slip, index) => !delivered[index]);
    const sent = slips.length - failed.length;
    if (sent > 0)
      await app.write(() => app.audit.record(actor, `E-mailed ${counted(sent, 'invitation')}`));
    const namesOf = (list) => list.map(({ displayName }) => displayName);
    return { sent, failed: namesOf(failed), unreachable: namesOf(unreachable) };
  }

  app.decorate('invitations', {
    invitees,
    mail,
    slips: (actor, who) => issue(actor, () => invitees(actor, who)),
  });
}

export default fastifyPlugin(invitations, { name: 'invitations' });
