import { memberSubcommand } from '../named-member.js';

async function end({ app, actor, member }) {
  await app.members.end(actor, member.id);
  console.log(`Ended the membership of ${member.displayName} and revoked his devices`);
}

async function reinstate({ app, actor, member }) {
  await app.members.reinstate(actor, member.id);
  console.log(`Reinstated ${member.displayName}`);
}

export default function addMembership(parent) {
  memberSubcommand(parent, 'end', end).description('end a membership and revoke its devices');
  memberSubcommand(parent, 'reinstate', reinstate).description('let a past member sign in again');
}
