import { eventCancellation } from '#server/plugins/app/events/schemas';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

export default function addCancel(parent) {
  lodgeSubcommand(parent, 'cancel <id>')
    .description('cancel an event')
    .option('--reason <text>', 'shown to the members')
    .action((id, { lodge, reason }) =>
      withLodge(lodge, async (app, actor) => {
        const input = app.checkInput(eventCancellation, { reason });
        const { title } = await app.events.cancel(actor, id, input);
        console.log(`Cancelled “${title}”`);
      }),
    );
}
