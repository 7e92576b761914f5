import { printListing } from '../listing.js';
import { timesIn } from '#server/wording';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

export default function addList(parent) {
  lodgeSubcommand(parent, 'list')
    .description('list the events to come, with their ids')
    .option('--past', 'list those that have ended instead')
    .option('--json', 'print the events as JSON')
    .action(({ lodge, past, json }) =>
      withLodge(lodge, (app, actor) => {
        const when = past ? 'past' : 'upcoming';
        const inWords = timesIn(app.lodges.byId(actor.lodgeId).timeZone).dateTime;
        const columns = {
          Id: ({ id }) => id,
          Starts: ({ startAt }) => inWords(startAt),
          Title: ({ title }) => title,
          Coming: ({ cancelled, totals }) => (cancelled ? 'cancelled' : totals.present),
        };
        printListing(app.events.list(actor, { when }), {
          json,
          empty: `No ${when} events`,
          columns,
        });
      }),
    );
}
