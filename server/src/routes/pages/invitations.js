import { counted } from '#protocol/counted';
import { Problem } from '#protocol/problem';
import { addForm, addPage } from '#server/pages/forms';
import { linkToMember } from '#server/pages/links';
import { printedSlips } from '#server/pages/printed-slips';
import { lodgeQrCode } from '#server/plugins/app/invitations/documents';
import { slipOf } from '#server/plugins/app/invitations/slips';
import { canBeMailed, standingOf } from '#server/plugins/app/invitations/standing';
import { choice, fields } from '#server/schemas';

const INVITATIONS = { href: '/admin/invitations', label: 'Invitations' };
const schema = fields({}, { by: choice(['print', 'email']) });

function mailOutcome({ sent, failed, unreachable }) {
  const words = [
    `${counted(sent, 'invitation')} sent.`,
    failed.length > 0 &&
      `The mail server refused ${failed.length}: check the address, or print a slip.`,
    unreachable.length > 0 &&
      `${counted(unreachable.length, 'member')} must be given a printed slip.`,
  ];
  return { [failed.length > 0 ? 'warning' : 'outcome']: words.filter(Boolean).join(' ') };
}

export default async function invitationPages(app) {
  const printed = printedSlips(app);

  function deliveryForm(actor, who) {
    const invitees = app.invitations.invitees(actor, who);
    const mailable = app.mail.available ? invitees.filter(canBeMailed).length : 0;
    const options = [
      ['print', `Print ${counted(invitees.length, 'slip')}`],
      ['email', `Send ${counted(mailable, 'e-mail')}`],
    ];
    const by = { name: 'by', label: 'On paper or by e-mail?', type: 'radio', options };
    return { invitees, fields: mailable > 0 ? [by] : [], values: { by: 'print' } };
  }

  async function invite(actor, who, { by }) {
    if (by === 'email') return mailOutcome(await app.invitations.mail(actor, who));
    const slips = await app.invitations.slips(actor, who);
    return slips.length > 0
      ? { to: printed.keep(actor, slips) }
      : { warning: 'Nobody needed an invitation.' };
  }

  addForm(app, INVITATIONS.href, {
    summary: 'Invite the members who have no invitation',
    template: 'invitations',
    schema,
    describe: ({ actor }) => ({
      ...deliveryForm(actor),
      button: 'Invite them',
      unused: app.members.list(actor).filter((member) => standingOf(member) === 'invited'),
      batches: printed.recent(actor),
    }),
    submit: async (input, { actor }) => ({
      to: INVITATIONS.href,
      ...(await invite(actor, {}, input)),
    }),
  });

  addForm(app, '/admin/invitations/again', {
    summary: 'Replace every unused invitation',
    schema,
    describe: ({ actor }) => ({
      ...deliveryForm(actor, { again: true }),
      title: 'Replace the unused invitations?',
      back: INVITATIONS,
      explanation:
        'Slips and e-mails already sent stop working. Members who have joined are not affected.',
      button: 'Replace them',
      danger: true,
    }),
    submit: (input, { actor }) => invite(actor, { again: true }, input),
  });

  addForm(app, '/admin/members/:id/invite', {
    summary: 'Invite one member',
    schema,
    describe({ actor, params }) {
      const member = app.members.get(actor, params.id);
      return {
        ...deliveryForm(actor, { memberIds: [member.id] }),
        title: `Invite ${member.displayName}`,
        back: linkToMember(member),
        explanation:
          standingOf(member) === 'invited'
            ? 'He has an invitation already. It stops working if you make a new one.'
            : 'He gets his username and a temporary password.',
        button: 'Invite him',
      };
    },
    submit: (input, { actor, params }) => invite(actor, { memberIds: [params.id] }, input),
  });

  addForm(app, '/admin/members/:id/reset-password', {
    summary: 'Reset a password',
    describe({ actor, params }) {
      const member = app.members.get(actor, params.id);
      if (member.id === actor.memberId) {
        // The reset would sign him out before he could read his new slip.
        throw new Problem('invalid-input', {
          detail: 'Change your own password in the app, under Security.',
        });
      }
      return {
        title: `Reset the password of ${member.displayName}?`,
        back: linkToMember(member),
        explanation:
          'He is signed out everywhere, and you get a slip with a temporary password to give him. ' +
          'His second factor stays.',
        button: 'Reset his password',
        danger: true,
      };
    },
    async submit(input, { actor, params }) {
      const invited = await app.members.resetPassword(actor, params.id);
      return { to: printed.keep(actor, [slipOf(app.lodges.get(actor), invited)]) };
    },
  });

  const showing = { summary: 'Show slips to print' };
  addPage(app, '/admin/invitations/slips/:id', showing, async ({ actor, params }, reply) => {
    const qrCode = await lodgeQrCode(app.lodges.get(actor));
    return reply.page('slips', { ...printed.open(actor, params.id), qrCode, back: INVITATIONS });
  });
}
