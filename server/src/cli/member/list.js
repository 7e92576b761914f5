import { printListing } from '../listing.js';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

const PASSWORD_WORDS = { none: 'not invited', temporary: 'temporary password', own: 'active' };

const COLUMNS = {
  Name: ({ displayName }) => displayName,
  Username: ({ username }) => username,
  Degree: ({ degree }) => degree,
  'Second factor': ({ mfaMethod }) => mfaMethod ?? 'none',
  Status: ({ endedAt, passwordState, isAdmin }) =>
    endedAt ? 'ended' : `${PASSWORD_WORDS[passwordState]}${isAdmin ? ', admin' : ''}`,
};

export default function addList(parent) {
  lodgeSubcommand(parent, 'list')
    .description('list the lodge’s members')
    .option('--all', 'include those whose membership has ended')
    .option('--json', 'print the members as JSON')
    .action(({ lodge, all, json }) =>
      withLodge(lodge, (app, actor) => {
        const members = app.members.list(actor).filter(({ endedAt }) => all || !endedAt);
        printListing(members, { json, empty: 'No members', columns: COLUMNS });
      }),
    );
}
