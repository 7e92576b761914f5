import { eventCancellation } from '#server/plugins/app/events/schemas';
import { withLodge } from '../with-core.js';

export function addCancel(subcommand) {
  subcommand('cancel <id>')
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
