import fs from 'node:fs/promises';
import { Option } from 'commander';
import { MEMBER_NAMES, memberNamed } from '../named-member.js';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

async function sendMail(app, actor, who) {
  const { sent, failed, unreachable } = await app.invitations.mail(actor, who);
  console.log(`Invitations sent: ${sent}`);
  if (unreachable.length > 0) console.log(`These need a printed slip: ${unreachable.join('; ')}`);
  if (failed.length > 0) throw new Error(`The mail server refused mail for: ${failed.join('; ')}`);
}

async function saveSlips(app, actor, who, { out }) {
  const { documentsOf } = await import('#server/plugins/app/invitations/documents');
  const { printable } = await documentsOf(app.lodges.byId(actor.lodgeId));
  // The file comes first, so that no password is issued with nowhere to go.
  await fs.writeFile(out, '', { flag: 'wx', mode: 0o600 });
  const slips = await app.invitations.slips(actor, who);
  await fs.writeFile(out, printable(slips));
  console.log(`Slips made: ${slips.length}. Open ${out} in a browser, print it, then delete it.`);
}

async function printSlips(app, actor, who, { json }) {
  const { slipAsText } = await import('#server/plugins/app/invitations/slips');
  const slips = await app.invitations.slips(actor, who);
  console.log(json ? JSON.stringify(slips, null, 2) : slips.map(slipAsText).join('\n\n'));
}

export default function addInvite(parent) {
  lodgeSubcommand(parent, 'invite')
    .description('give a temporary password to each member who has no working one')
    .argument('[members...]', `only these, each by ${MEMBER_NAMES}; an earlier slip stops working`)
    .addOption(
      new Option('--out <file>', 'write slips to print, as a new HTML file').conflicts('json'),
    )
    .addOption(
      new Option('--email', 'send each his invitation by e-mail').conflicts(['out', 'json']),
    )
    .option('--json', 'print the slips as JSON')
    .option('--again', 'also replace the slips that have not been used yet')
    .action((names, { lodge, again, ...options }) =>
      withLodge(lodge, async (app, actor) => {
        const ids = names.map((name) => memberNamed(app, actor, name).id);
        const who = { again, memberIds: ids.length > 0 ? ids : undefined };
        if (app.invitations.invitees(actor, who).length === 0 && !options.json) {
          const advice =
            who.memberIds || again
              ? 'For a member who has his own password, use "member reset-password".'
              : 'To replace unused slips, add --again.';
          return console.log(`Nobody needs an invitation. ${advice}`);
        }
        const invite = options.email ? sendMail : options.out ? saveSlips : printSlips;
        return invite(app, actor, who, options);
      }),
    );
}
