import { pathToFileURL } from 'node:url';
import fastifyPlugin from 'fastify-plugin';

async function loadSender(file) {
  const { default: send } = await import(pathToFileURL(file));
  if (typeof send === 'function') return send;
  throw new Error(`CABLETOW_SMS_MODULE: the default export of ${file} must be a function.`);
}

async function unavailable() {
  throw new Error('SMS is not set up: CABLETOW_SMS_MODULE is missing.');
}

/** The operator's module has the default export `async ({ to, text }) => {}`, with `to` in E.164. */
async function sms(app) {
  const { smsModule } = app.settings;
  app.decorate('sms', {
    available: Boolean(smsModule),
    send: smsModule ? await loadSender(smsModule) : unavailable,
  });
}

export default fastifyPlugin(sms, { name: 'sms' });
