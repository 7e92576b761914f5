import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that delivers nothing. `inbox` emits each 'message'. */
export async function startMailServer() {
  const inbox = new EventEmitter();
  let isDown = false;

  async function receive(stream, { envelope }) {
    const { subject, text, html, attachments } = await simpleParser(stream);
    const files = attachments.map(({ filename, content }) => ({ filename, content }));
    for (const { address: to } of envelope.rcptTo) {
      inbox.emit('message', { channel: 'email', to, subject, text, html, attachments: files });
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, done) => done(isDown ? new Error('Not taking mail') : null),
    onData: (stream, session, done) => receive(stream, session).then(() => done(), done),
  });
  // A sender that is killed drops its connection, which is no fault of this server.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    inbox,
    env: {
      CABLETOW_SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      CABLETOW_MAIL_FROM: 'Cabletow <lodge@cabletow.example>',
    },
    setDown(down) {
      isDown = down;
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
