import fs from 'node:fs';
import { lodgeChanges, newLodge } from '#server/plugins/app/lodges/schemas';
import { lodgeSubcommand } from '../subcommands.js';
import { withCore, withLodge } from '../with-core.js';

const NAME = ['--name <text>', 'the name that members see'];
const ZONE = ['--zone <zone>', 'its time zone, such as Europe/London'];

const withBranding = (command) =>
  command
    .option('--primary <colour>', 'its main colour, such as #1C467C or navy')
    .option('--accent <colour>', 'its second colour')
    .option('--crest <file>', 'a PNG, JPEG or WebP picture of up to 1 MB')
    .option('--secretary <name>', 'whom a member asks for help (shown before sign-in)')
    .option('--secretary-email <address>', 'his public e-mail address')
    .option('--secretary-phone <number>', 'his public telephone number')
    .option('--json', 'print the lodge as JSON');

const detailsOf = ({ zone, primary, accent, secretary, crest, json, lodge, ...others }) => ({
  ...others,
  timeZone: zone,
  primaryColor: primary,
  accentColor: accent,
  secretaryName: secretary,
});

const crestOf = ({ crest }) => crest && fs.readFileSync(crest);

function report(verb, lodge, { json }) {
  const summary = `${verb} ${lodge.name} (${lodge.timeZone}). Its number is ${lodge.lodgeNumber}`;
  console.log(json ? JSON.stringify(lodge, null, 2) : summary);
}

export default function addDetails(parent) {
  const add = parent
    .command('add')
    .description('add a lodge')
    .requiredOption('--number <number>', 'what members type to find it: 4 to 10 letters or digits')
    .requiredOption(...NAME)
    .requiredOption(...ZONE);
  withBranding(add).action((options) =>
    withCore(async (app) => {
      const details = app.checkInput(newLodge, detailsOf(options));
      report('Added', await app.lodges.add(details, crestOf(options)), options);
    }),
  );

  const update = lodgeSubcommand(parent, 'update')
    .description('change a lodge’s name, time zone, colours, crest or contact')
    .option(...NAME)
    .option(...ZONE);
  withBranding(update).action((options) =>
    withLodge(options.lodge, async (app, actor) => {
      const changes = app.checkInput(lodgeChanges, detailsOf(options));
      report('Updated', await app.lodges.update(actor, changes, crestOf(options)), options);
    }),
  );
}
