import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';
import { requireFreePort } from '#dev/free-port';
import { inRepository } from '#dev/paths';
import { startPreview } from '#dev/preview/host/server';
import { startDemoServer } from './server.js';
import { describeMessage, welcome } from './words.js';

async function runDemo(options) {
  await requireFreePort(options.port, '--port');
  await requireFreePort(options.serverPort, '--server-port');

  const server = await startDemoServer(options, (message) => console.log(describeMessage(message)));
  const preview = await startPreview({
    serverUrl: server.url,
    port: options.port,
    dataId: server.samples.madeAt,
  });
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await preview.stop();
    await server.stop();
  });
  console.log(welcome(preview.url, server));
}

const program = new Command('npm run demo --')
  .description('run the server on two sample lodges, and the app in a browser')
  .option('--fresh', 'throw away what was changed, and date the samples from today')
  .option('--port <port>', 'the preview’s port', Number, 8358)
  .option('--server-port <port>', 'the server’s port', Number, 8357)
  .option('--data <folder>', 'where the demo keeps its data', inRepository('.cache', 'demo'))
  .action(runDemo);

await program.parseAsync().catch(({ message }) => program.error(message));
