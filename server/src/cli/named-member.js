import { TEMPORARY_PASSWORD_LIFETIME } from '#protocol/sign-in';
import { DAY } from '#protocol/time';
import { lodgeSubcommand } from './subcommands.js';
import { withLodge } from './with-core.js';

export const MEMBER_NAMES = 'his username, e-mail address or id';

export const memberNamed = (app, actor, name) =>
  app.members.findByName(actor.lodgeId, name) ?? app.members.get(actor, name.trim());

/** A subcommand that acts on one member: `work({ app, actor, member, options })`. */
export const memberSubcommand = (parent, name, work) =>
  lodgeSubcommand(parent, name)
    .argument('<member>', MEMBER_NAMES)
    .action((who, { lodge, ...options }) =>
      withLodge(lodge, (app, actor) =>
        work({ app, actor, member: memberNamed(app, actor, who), options }),
      ),
    );

export function printInvitation(heading, invited, { json }) {
  if (json) return console.log(JSON.stringify(invited, null, 2));
  console.log(`${heading} ${invited.member.displayName}`);
  console.log(`Username: ${invited.member.username}`);
  console.log(`Temporary password: ${invited.temporaryPassword}`);
  console.log(`It is good for ${TEMPORARY_PASSWORD_LIFETIME / DAY} days.`);
}
