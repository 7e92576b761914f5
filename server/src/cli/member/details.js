import { memberChanges, newMember } from '#server/plugins/app/members/schemas';
import { memberSubcommand, printInvitation } from '../named-member.js';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

const NAME = ['--name <text>', 'his name'];
const DEGREE = ['--degree <degree>', 'a number, or EA, FC or MM'];

const withDetails = (command) =>
  command
    .option('--username <name>', 'what he signs in with (at first, made from his name)')
    .option('--email <address>', 'for codes and notices by e-mail')
    .option('--mobile <number>', 'for codes by SMS')
    .option('--admin', 'let him use the Secretary’s pages and the admin API')
    .option('--json', 'print the result as JSON');

async function detailsOf({ name, degree, admin, json, lodge, ...others }) {
  const { readDegree } = await import('#server/plugins/app/roll/degrees');
  // A degree that cannot be read goes on as typed, for the schema to refuse.
  return {
    ...others,
    displayName: name,
    degree: degree && (readDegree(degree) ?? degree),
    isAdmin: admin,
  };
}

async function update({ app, actor, member, options }) {
  const changes = app.checkInput(memberChanges, await detailsOf(options));
  const updated = await app.members.update(actor, member.id, changes);
  console.log(options.json ? JSON.stringify(updated, null, 2) : `Updated ${updated.displayName}`);
}

export default function addDetails(parent) {
  const add = lodgeSubcommand(parent, 'add')
    .description('add a member, and print his username and temporary password')
    .requiredOption(...NAME)
    .option(...DEGREE, '1');
  withDetails(add).action((options) =>
    withLodge(options.lodge, async (app, actor) => {
      const details = app.checkInput(newMember, await detailsOf(options));
      printInvitation('Added', await app.members.add(actor, details), options);
    }),
  );

  const change = memberSubcommand(parent, 'update', update)
    .description('change a member’s details; an empty --email or --mobile removes it')
    .option(...NAME)
    .option(...DEGREE);
  withDetails(change).option('--no-admin', 'take away his admin rights');
}
