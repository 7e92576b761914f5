import { EVENT_TYPES } from '#protocol/events';
import { newEvent } from '#server/plugins/app/events/schemas';
import { timesIn } from '#server/wording';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

export default function addPublishing(parent) {
  lodgeSubcommand(parent, 'add')
    .description('publish an event')
    .requiredOption('--title <text>', 'what it is called')
    .requiredOption('--start <time>', 'the lodge’s time (“24 March 2027 6.30pm”) or an ISO instant')
    .option('--end <time>', 'default: three hours after the start')
    .option('--deadline <time>', 'when replies close (default: the start)')
    .option('--type <type>', `${Object.keys(EVENT_TYPES).join(', ')} (default: meeting)`)
    .option('--location <text>', 'the place, as a map would find it')
    .option('--description <text>', 'the business of the evening')
    .option('--dress <text>', 'what to wear')
    .option('--meal', 'ask who is dining')
    .option('--dining-cost <text>', 'such as £32; implies --meal')
    .option('--guests <count>', 'guests allowed for each member (default: 0)')
    .option('--degree <number>', 'the lowest degree that may see it (default: 1)')
    .option('--summons <file id>', 'the lodge file that holds its summons')
    .option('--json', 'print the event as JSON')
    .action(
      ({ lodge, json, type, start, end, deadline, meal, guests, degree, summons, ...texts }) =>
        withLodge(lodge, async (app, actor) => {
          const input = app.checkInput(newEvent, {
            ...texts,
            type: type?.trim().toLowerCase(),
            startAt: start,
            endAt: end,
            rsvpDeadline: deadline,
            hasMeal: meal,
            guestAllowance: guests,
            minDegree: degree,
            summonsFileId: summons,
          });
          const event = await app.events.publish(actor, input);
          if (json) return console.log(JSON.stringify(event, null, 2));

          const inWords = timesIn(app.lodges.byId(actor.lodgeId).timeZone).dateTime;
          console.log(`Published “${event.title}” with the id ${event.id}`);
          console.log(`Starts ${inWords(event.startAt)}`);
          console.log(`Replies close ${inWords(event.rsvpDeadline)}`);
        }),
    );
}
