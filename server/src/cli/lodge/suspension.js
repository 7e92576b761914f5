import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

export default function addSuspension(parent) {
  lodgeSubcommand(parent, 'suspend')
    .description('shut out a lodge’s members and admins for now, wiping nothing')
    .action(async ({ lodge }) => {
      const { name } = await withLodge(lodge, (app, actor) => app.lodges.suspend(actor));
      console.log(`Suspended ${name}`);
    });

  lodgeSubcommand(parent, 'resume')
    .description('end a suspension')
    .action(async ({ lodge }) => {
      const { name } = await withLodge(lodge, (app, actor) => app.lodges.resume(actor));
      console.log(`Resumed ${name}`);
    });
}
