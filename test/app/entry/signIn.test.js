import { MINUTE, SECOND } from '#protocol/time';
import {
  atHomeOf,
  declineOffers,
  enterCode,
  enterCredentials,
  press,
  see,
  signIn,
  type,
} from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { atSignIn, leaveFor, passTime } from './support';

async function atCode(details) {
  const { lodge, member, phone } = await atSignIn(details);
  await enterCredentials(phone, member);
  await see(phone, 'Enter your code');
  return { lodge, member, phone };
}

async function lockOut(phone) {
  for (const before of ['3 attempts left', '2 attempts left', '1 attempt left']) {
    await see(phone, before);
    await type(phone, 'Code', '000000');
  }
  await see(phone, 'Too many wrong tries');
}

async function finish({ lodge, member, phone }) {
  await enterCode(phone, member);
  await declineOffers(phone);
  await atHomeOf(phone, lodge);
}

test('acceptance 3: three wrong codes bring a 5-minute lockout', async () => {
  const { phone } = await atCode();
  await lockOut(phone);

  await see(phone, /locked for 5 minutes/);
  await see(phone, /^(5:00|4:\d\d)$/);
  expect(phone.screen.queryAllByLabelText('Code')).toHaveLength(0);
});

test('a lockout counts on across a restart, and then lets him in', async () => {
  const { lodge, member, phone } = await atCode();
  await lockOut(phone);
  await passTime(phone, 2 * MINUTE);
  await phone.relaunch();

  await see(phone, /^(3:00|2:\d\d)$/);
  expect(phone.screen.queryByLabelText('Password')).toBeNull();
  await passTime(phone, 3 * MINUTE);
  await phone.screen.findByDisplayValue(member.username);
  await signIn(phone, member);
  await atHomeOf(phone, lodge);
});

test('empty fields, a wrong password and no connection are told, and nothing typed is lost', async () => {
  const { member, phone } = await atSignIn();
  await press(phone, 'Sign in');
  await see(phone, 'Enter your username or e-mail address.');
  await enterCredentials(phone, { ...member, password: 'not his password' });
  await see(phone, 'That username or password is not right.');

  await phone.setOnline(false);
  await enterCredentials(phone, { ...member, username: ` ${member.username.toUpperCase()} ` });
  await see(phone, /You are offline/);
  await phone.setOnline(true);
  await press(phone, 'Retry');
  await see(phone, 'Enter your code');
});

test('a slow call shows a spinner, and offers a retry when it times out', async () => {
  const { member, phone } = await atSignIn();
  const { proxy } = server;
  await proxy.add({ fault: 'hold-request', path: '/auth/login', times: 1 });
  phone.network.timeout = 3 * SECOND;
  await enterCredentials(phone, member);
  await phone.screen.findByRole('button', { name: 'Sign in', busy: true });

  await see(phone, /taking too long/);
  phone.network.timeout = undefined;
  await press(phone, 'Retry');
  await see(phone, 'Enter your code');
});

test('he leaves for 4 minutes to find his code, and the same step is waiting', async () => {
  const visit = await atCode({ factor: 'sms' });
  await leaveFor(visit.phone, 4 * MINUTE);

  await finish(visit);
  expect(await server.proxy.requests({ path: '/auth/login' })).toHaveLength(1);
});

test('a sign-in left for an hour starts again, and says why', async () => {
  const { member, phone } = await atCode();
  await leaveFor(phone, 60 * MINUTE);
  await enterCode(phone, member);

  await see(phone, /This sign-in has timed out/);
  await phone.screen.findByDisplayValue(member.username);
});

test('a new code can be sent once the countdown ends', async () => {
  const visit = await atCode({ factor: 'sms' });
  const { member, phone } = visit;
  expect(phone.screen.getByRole('button', { name: /Send a new code in 0:/ })).toBeDisabled();

  await passTime(phone, 30 * SECOND);
  await press(phone, 'Send a new code');
  await see(phone, /Send a new code in 0:/);
  const sent = await server.sent();
  expect(sent.filter(({ to }) => to === member.mobile)).toHaveLength(2);
  await finish(visit);
});

test('the mail server is down: he is told, uses no attempt, and gets in once it is back', async () => {
  const visit = await atSignIn({ factor: 'email' });
  const { member, phone } = visit;
  await server.setMailDown(true);
  await enterCredentials(phone, member);

  await see(phone, /Your code could not be sent/);
  await see(phone, '3 attempts left');
  await server.setMailDown(false);
  await press(phone, 'Send a new code');
  await see(phone, /code sent to/);
  await finish(visit);
});

test.each(['/auth/mfa', '/licence'])(
  'the reply to %s is lost: Retry ends with one licence',
  async (path) => {
    const { lodge, member, phone } = await atCode();
    await server.proxy.add({ fault: 'lose-reply', method: 'POST', path, times: 1 });
    await enterCode(phone, member);

    await see(phone, /Cannot reach the lodge/);
    await press(phone, 'Retry');
    await declineOffers(phone);
    expect(await server.call('app.licences.list', lodge.actor)).toHaveLength(1);
  },
);

test('Back leads from the code to the password, and from there out', async () => {
  const { member, phone } = await atCode();
  await press(phone, 'Back');
  await phone.screen.findByDisplayValue(member.username);
  expect(phone.screen.getByLabelText('Password')).toHaveDisplayValue('');

  await press(phone, 'Back');
  await see(phone, 'Cabletow');
});
