import { once } from 'node:events';
import net from 'node:net';
import { enterCredentials, see } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { atSignIn } from './support';

const silent = net.createServer((socket) => socket.resume());
afterAll(() => void silent.close());

test('the mail server is slow: he is told before the phone gives up, and uses no attempt', async () => {
  const { member, phone } = await atSignIn({ factor: 'email' });
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  await server.restart({ CABLETOW_SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` });
  await enterCredentials(phone, member);

  await see(phone, /Your code could not be sent/);
  await see(phone, '3 attempts left');
});
