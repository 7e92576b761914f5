import { withLodge } from '../with-core.js';
import { lodgeTimes } from './lodge-times.js';

export function addList(subcommand) {
  subcommand('list')
    .description('list the events to come, with their ids')
    .option('--past', 'list those that have ended instead')
    .option('--json', 'print the events as JSON')
    .action(({ lodge, past, json }) =>
      withLodge(lodge, (app, actor) => {
        const when = past ? 'past' : 'upcoming';
        const events = app.events.list(actor, { when });
        if (json) return console.log(JSON.stringify(events, null, 2));
        if (events.length === 0) return console.log(`No ${when} events`);

        const inWords = lodgeTimes(app, actor);
        for (const { id, startAt, title, cancelled, totals } of events) {
          const state = cancelled ? 'cancelled' : `${totals.present} coming`;
          console.log(`${id}  ${inWords(startAt).padStart(19)}  ${title} (${state})`);
        }
      }),
    );
}
