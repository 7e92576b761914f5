import { lodgeSubcommand } from '../subcommands.js';
import { withCore } from '../with-core.js';

export default function addLinks(parent) {
  lodgeSubcommand(parent, 'link')
    .description('answer lookups for a lodge hosted elsewhere; repeat it to refresh the entry')
    .requiredOption('--url <address>', 'the server that hosts it, such as https://lodge.example')
    .action(async ({ lodge, url }) => {
      const { name, apiBase } = await withCore((app) => app.lodges.link(lodge, url));
      console.log(`Linked ${name}, hosted at ${apiBase}`);
    });

  lodgeSubcommand(parent, 'unlink')
    .description('stop answering lookups for a lodge hosted elsewhere')
    .action(async ({ lodge }) => {
      const { name } = await withCore((app) => app.lodges.unlink(lodge));
      console.log(`Unlinked ${name}`);
    });
}
