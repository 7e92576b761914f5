import { printListing } from '../listing.js';
import { withCore } from '../with-core.js';

function statusOf({ linked, suspended, apiBase }) {
  if (linked) return `hosted at ${apiBase}`;
  return suspended ? 'suspended' : 'open';
}

const COLUMNS = {
  Number: ({ lodgeNumber }) => lodgeNumber,
  Name: ({ name }) => name,
  Zone: ({ timeZone }) => timeZone,
  Status: statusOf,
};

export default function addList(parent) {
  parent
    .command('list')
    .description('list the lodges that this server hosts or links to')
    .option('--json', 'print the lodges as JSON')
    .action(({ json }) =>
      withCore(({ lodges }) => {
        const all = [
          ...lodges.hosted().map((lodge) => ({ ...lodge, linked: false })),
          ...lodges.links().map((lodge) => ({ ...lodge, linked: true })),
        ];
        printListing(all, { json, empty: 'No lodges', columns: COLUMNS });
      }),
    );
}
