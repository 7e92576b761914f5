import { inRepository } from '#dev/paths';
import { foundSampleLodge } from '#dev/samples/found-lodge';
import { SAMPLE_LODGES } from '#dev/samples/lodges';
import { startSenders } from '#dev/senders/index';
import { buildApp } from '#server/app';
import { createDataFolder } from '#server/data-folder';
import { readSettings } from '#server/settings';
import { openDemoFolder } from './folder.js';

async function addSamples(app, codeSentTo) {
  const temporaryPasswords = {};
  for (const index of SAMPLE_LODGES.keys()) {
    Object.assign(temporaryPasswords, await foundSampleLodge(app, index, codeSentTo));
  }
  await app.mail.settled();
  return { madeAt: Date.now(), temporaryPasswords };
}

/** The real server on the sample lodges. `onMessage` gets the mail and texts that it then sends. */
export async function startDemoServer({ data, fresh, serverPort }, onMessage) {
  const folder = openDemoFolder(data, { fresh });
  let { samples } = folder;
  const codes = new Map();
  const senders = await startSenders((message) => {
    if (samples) onMessage(message);
    else if (message.code) codes.set(message.to, message.code);
  });

  const settings = readSettings({
    ...senders.env,
    PORT: serverPort,
    CABLETOW_DATA: data,
    CABLETOW_LOG_LEVEL: 'warn',
    CABLETOW_PUSH_MODULE: inRepository('dev/senders/push.js'),
  });
  createDataFolder(settings);
  const app = await buildApp(settings);
  const url = await app.listen({ host: settings.host, port: settings.port });

  if (!samples) {
    samples = await addSamples(app, (address) => codes.get(address));
    folder.note(samples);
  }
  return { url, samples, stop: () => app.close().then(senders.stop) };
}
