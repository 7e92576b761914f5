import { memberSubcommand, printInvitation } from '../named-member.js';

async function resetPassword({ app, actor, member, options }) {
  printInvitation(
    'Reset the password of',
    await app.members.resetPassword(actor, member.id),
    options,
  );
}

async function resetSecondFactor({ app, actor, member }) {
  await app.members.resetSecondFactor(actor, member.id);
  console.log(`${member.displayName} will set up a second factor when he next signs in`);
}

export default function addResets(parent) {
  memberSubcommand(parent, 'reset-password', resetPassword).description(
    'sign a member out and print a temporary password; his second factor stays',
  );
  memberSubcommand(parent, 'reset-second-factor', resetSecondFactor).description(
    'sign a member out and have him set up a second factor again; his password stays',
  );
}
