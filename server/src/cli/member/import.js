import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_ROLL_BYTES, MAX_ROLL_MEGABYTES, MAX_ROLL_ROWS } from '#server/plugins/app/roll/limits';
import { printListing } from '../listing.js';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

const COLUMNS = {
  Name: ({ displayName }) => displayName,
  Degree: ({ degree }) => degree,
  Email: ({ email }) => email ?? '',
  Mobile: ({ mobile }) => mobile ?? '',
};

const HELP = `
The columns are Name (or First name and Surname), Email, Mobile, Degree and, if you wish, Username.
A roll may have ${MAX_ROLL_ROWS} rows and ${MAX_ROLL_MEGABYTES} MB. If a row is unclear, nothing is imported.`;

function report({ additions, updates, unchanged, notes, unusedColumns }, dryRun) {
  if (unusedColumns.length > 0) console.error(`Columns not read: ${unusedColumns.join(', ')}`);
  for (const note of notes) console.error(note);

  printListing(additions, { empty: 'No new members', columns: COLUMNS });
  for (const { displayName, summary } of updates) console.log(`${displayName}: ${summary}`);
  const tally = `${additions.length} added, ${updates.length} changed, ${unchanged} unchanged`;
  console.log(dryRun ? `Nothing was saved. The import would give: ${tally}.` : `${tally}.`);
  if (!dryRun && additions.length > 0) console.log('Invite them with "cabletow member invite".');
}

export default function addImport(parent) {
  lodgeSubcommand(parent, 'import')
    .description('add and update members from the lodge’s roll')
    .argument('<file>', 'the roll, as CSV or .xlsx')
    .option('--dry-run', 'show what would change, and save nothing')
    .option('--json', 'print the result as JSON')
    .addHelpText('after', HELP)
    .action((file, { lodge, dryRun, json }) =>
      withLodge(lodge, async (app, actor) => {
        const roll = await app.roll.read(
          await buffer(fs.createReadStream(file, { end: MAX_ROLL_BYTES })),
        );
        const preview = app.roll.preview(actor, roll);
        if (preview.faults.length > 0) {
          throw new Error(['Nothing was imported.', ...preview.faults].join('\n'));
        }
        const plan = dryRun ? preview : await app.roll.import(actor, roll);
        if (json) console.log(JSON.stringify(plan, null, 2));
        else report(plan, dryRun);
      }),
    );
}
