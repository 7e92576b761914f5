import { ATTENDANCE_GROUPS } from '#server/plugins/app/attendance/tally';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

// Members type their guests' names, and a terminal would obey control characters in them.
const harmless = (text) => text.replace(/\p{Cc}+/gu, ' ');

function printList({ event, totals, ...groups }) {
  const describe = (name, { dining, dietaryNeeds, note }) => {
    const facts = [dining && 'dining', dietaryNeeds, note].filter(Boolean);
    return harmless(facts.length > 0 ? `${name} (${facts.join('; ')})` : name);
  };

  console.log(`${event.title}${event.cancelled ? ' (cancelled)' : ''}`);
  console.log(`Members ${totals.attending}, guests ${totals.guests}, dining ${totals.dining}`);
  for (const [group, heading] of Object.entries(ATTENDANCE_GROUPS)) {
    if (groups[group].length > 0) console.log(`\n${heading} (${groups[group].length})`);
    for (const line of groups[group]) {
      console.log(`  ${describe(line.displayName, line)}`);
      for (const guest of line.guests) console.log(`    Guest: ${describe(guest.name, guest)}`);
    }
  }
}

export default function addAttendance(parent) {
  lodgeSubcommand(parent, 'attendance <id>')
    .description('show who is coming, with guests and dietary needs')
    .option('--csv', 'print it for a spreadsheet')
    .option('--json', 'print it as JSON')
    .action((id, { lodge, csv, json }) =>
      withLodge(lodge, (app, actor) => {
        if (csv) process.stdout.write(app.attendance.csv(actor, id).text);
        else if (json) console.log(JSON.stringify(app.attendance.of(actor, id), null, 2));
        else printList(app.attendance.of(actor, id));
      }),
    );
}
