import { Command, InvalidArgumentError } from 'commander';
import { requireFreePort } from '#dev/free-port';
import { LOOPBACK_HOSTS } from './relay.js';
import { startPreview } from './server.js';

const USUAL_SERVER = 'http://127.0.0.1:8357';

function loopbackOrigin(address) {
  const url = URL.parse(address);
  if (url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname)) return url.origin;
  throw new InvalidArgumentError(`Name a server on this machine, such as ${USUAL_SERVER}.`);
}

const program = new Command('npm run preview --')
  .description('run the app in a browser, against a server of your own on this machine')
  .option('--server <url>', 'where "cabletow serve" listens', loopbackOrigin, USUAL_SERVER)
  .option('--port <port>', 'the preview’s port', Number, 8360)
  .action(async ({ server: serverUrl, port }) => {
    await requireFreePort(port, '--port');
    const { url } = await startPreview({ serverUrl, port });
    console.log(`The app is at ${url} and its lodges are those of ${serverUrl}`);
  });

await program.parseAsync().catch(({ message }) => program.error(message));
