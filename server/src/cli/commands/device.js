import { printListing } from '../listing.js';
import { MEMBER_NAMES, memberNamed } from '../named-member.js';
import { lodgeSubcommand } from '../subcommands.js';
import { withLodge } from '../with-core.js';

const STATUS_WORDS = {
  signedIn: 'signed in',
  signedOut: 'signed out',
  awaitingWipe: 'revoked, waiting for the phone',
  wiped: 'wiped',
};

const COLUMNS = {
  Id: ({ id }) => id,
  Member: ({ memberName }) => memberName,
  Device: ({ deviceName, platform }) => `${deviceName} (${platform})`,
  'Last seen': ({ lastSeenAt }) => lastSeenAt.slice(0, 10),
  Status: ({ status }) => STATUS_WORDS[status],
};

export default function addDevice(program) {
  const device = program.command('device').description('list and revoke members’ devices');

  lodgeSubcommand(device, 'list')
    .description('list the lodge’s devices, with their ids')
    .option('--member <member>', `only those of one member: ${MEMBER_NAMES}`)
    .option('--json', 'print the devices as JSON')
    .action(({ lodge, member, json }) =>
      withLodge(lodge, (app, actor) => {
        const ownerId = member && memberNamed(app, actor, member).id;
        const devices = app.licences
          .list(actor)
          .filter(({ memberId }) => !ownerId || memberId === ownerId);
        printListing(devices, { json, empty: 'No devices', columns: COLUMNS });
      }),
    );

  lodgeSubcommand(device, 'revoke')
    .description('revoke a device, which wipes the lodge when it next calls')
    .argument('<id>', 'the device’s id, from “device list”')
    .action((id, { lodge }) =>
      withLodge(lodge, async (app, actor) => {
        const { deviceName, memberName, status } = await app.licences.revoke(actor, id.trim());
        console.log(`“${deviceName}” of ${memberName} is ${STATUS_WORDS[status]}`);
      }),
    );
}
