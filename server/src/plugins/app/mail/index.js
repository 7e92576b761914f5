import fastifyPlugin from 'fastify-plugin';
import { SECOND } from '#protocol/time';

// Mail carries sign-in codes and temporary passwords, so it never leaves this machine in clear.
const needsTls = (smtpUrl) =>
  !['localhost', '127.0.0.1', '[::1]'].includes(new URL(smtpUrl).hostname);

async function connect({ smtpUrl, mailFrom }) {
  const { default: nodemailer } = await import('nodemailer');
  const patience = {
    dnsTimeout: 8 * SECOND,
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 30 * SECOND,
  };
  const connection = { url: smtpUrl, requireTLS: needsTls(smtpUrl), ...patience };
  return nodemailer.createTransport(connection, { from: mailFrom });
}

async function mail(app) {
  const transport = app.settings.smtpUrl && (await connect(app.settings));
  const underWay = new Set();

  async function send(message) {
    if (!transport) throw new Error('Mail is not set up: CABLETOW_SMTP_URL is missing.');
    await transport.sendMail(message);
  }

  const settled = () => Promise.all(underWay);

  app.decorate('mail', {
    available: Boolean(transport),
    send,
    settled,
    checkConnection: () => transport.verify(),

    /** For mail that nothing waits on. A failure is only logged. */
    sendLater(message) {
      const sending = send(message)
        .catch(({ code, responseCode }) =>
          app.log.warn({ code, responseCode }, 'Mail was not sent'),
        )
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    },
  });

  app.addHook('onClose', async () => {
    await settled();
    transport?.close();
  });
}

export default fastifyPlugin(mail, { name: 'mail' });
