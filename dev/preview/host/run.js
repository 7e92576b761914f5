import { Command, InvalidArgumentError } from 'commander';
import { LOOPBACK_HOSTS } from './relay.js';
import { PREVIEW_PORT, startPreview } from './server.js';

function loopbackOrigin(address) {
  const url = URL.parse(address);
  if (url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname)) return url.origin;
  throw new InvalidArgumentError('Name a server on this machine, such as http://127.0.0.1:8357.');
}

const program = new Command('npm run preview --')
  .description('run the app in a browser, against a server of your own on this machine')
  .option(
    '--server <url>',
    'where "cabletow serve" listens',
    loopbackOrigin,
    'http://127.0.0.1:8357',
  )
  .option('--port <port>', 'the preview’s port', Number, PREVIEW_PORT)
  .parse();
const { server: serverUrl, port } = program.opts();

const preview = await startPreview({ serverUrl, port }).catch(({ message }) =>
  program.error(message),
);
console.log(`The app is at ${preview.url}, and its lodges are those of ${serverUrl}.`);
