import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  changePassword,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
  sync,
} from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

async function memberWithDevices(details) {
  const member = await server.addMember(lodge, details);
  const phone = await server.signIn(member, { deviceName: 'Phone' });
  const tablet = await server.signIn(member, { deviceName: 'Tablet', platform: 'android' });
  const confirm = (path, password = member.password) => phone.request('POST', path, { password });
  return { member, phone, tablet, confirm };
}

async function devicesOf(phone) {
  const { body } = await phone.request('GET', '/devices');
  return body.map(({ deviceName, status, current }) => [deviceName, status, current]);
}

test('he signs out one device, then all the others', async () => {
  const { member, phone, tablet, confirm } = await memberWithDevices();
  const one = await confirm(`/devices/${tablet.licenceId}/sign-out`);
  assert.deepEqual(one.body, { signedOutDevices: 1 });
  assert.equal((await refused('signed-out', sync(tablet))).reason, 'signed-out-remotely');
  assert.deepEqual(await devicesOf(phone), [
    ['Phone', 'signedIn', true],
    ['Tablet', 'signedOut', false],
  ]);

  const spare = await server.signIn(member);
  assert.deepEqual((await confirm('/devices/sign-out-others')).body, { signedOutDevices: 1 });
  await refused('signed-out', sync(spare));
  await assertSignedIn(phone);
});

test('a lost device that he removes is awaited until it confirms its wipe', async () => {
  const { phone, tablet, confirm } = await memberWithDevices();
  assert.equal((await confirm(`/devices/${tablet.licenceId}/remove`)).status, 204);
  await refused('revoked', sync(tablet));
  assert.deepEqual((await devicesOf(phone))[1], ['Tablet', 'awaitingWipe', false]);
  await tablet.request('POST', '/licence/wiped');
  assert.deepEqual((await devicesOf(phone))[1], ['Tablet', 'wiped', false]);
});

test('each of these needs his password', async () => {
  const paths = [
    '/devices/ID/sign-out',
    '/devices/ID/remove',
    '/devices/sign-out-others',
    '/auth/recovery-codes',
    '/auth/second-factor',
  ];
  for (const path of paths) {
    const { tablet, confirm } = await memberWithDevices();
    await refused('wrong-password', confirm(path.replace('ID', tablet.licenceId), 'a guess'), path);
    await assertSignedIn(tablet);
  }
});

test('he can touch no device of another member', async () => {
  const [{ confirm }, { phone }] = [await memberWithDevices(), await memberWithDevices()];
  await refused('not-found', confirm(`/devices/${phone.licenceId}/sign-out`));
  await refused('not-found', confirm(`/devices/${phone.licenceId}/remove`));
  await assertSignedIn(phone);
});

test('new recovery codes replace the old', async () => {
  const { member, confirm } = await memberWithDevices();
  const { recoveryCodes } = (await confirm('/auth/recovery-codes')).body;
  const steps = signInSteps(server, member);
  await steps.login();
  await refused('wrong-code', steps.recoveryCode(member.recoveryCodes[0]));
  await reaches('licence', steps.recoveryCode(recoveryCodes[0]));
});

test('a new second factor takes over only once it is proved', async () => {
  const { member, phone } = await memberWithDevices({ mobile: '07400 123456' });
  const [change, signIn] = [signInSteps(phone, member), signInSteps(server, member)];
  await reaches('enrol', change.changeFactor());
  await reaches('mfa', change.enrol('sms'));
  const code = await server.codeFor(member);
  await refused('wrong-code', change.recoveryCode(member.recoveryCodes[0]));
  assert.equal((await signIn.login()).body.method, 'authenticator');

  await reaches('done', change.code(code));
  await refused('challenge-over', signIn.code(code));
  await refused('challenge-over', server.newPhone().askForLicence(change.challengeId()));
  assert.equal((await signIn.login()).body.method, 'sms');
  const { mfaMethod, recoveryCodesLeft } = (await sync(phone)).body.member;
  assert.deepEqual([mfaMethod, recoveryCodesLeft], ['sms', 8]);
});

test('a change of second factor dies with the session that began it', async () => {
  const { member, tablet, confirm } = await memberWithDevices();
  const change = signInSteps(tablet, member);
  await change.changeFactor();
  await confirm(`/devices/${tablet.licenceId}/sign-out`);
  await refused('challenge-over', change.enrol('authenticator'));
});

test('recent activity lists sign-ins, new devices and password changes, newest first', async () => {
  const { member, phone } = await memberWithDevices();
  await server.signIn(member, phone);
  await changePassword(phone, member.password, NEW_PASSWORD);
  const { body } = await phone.request('GET', '/activity');
  assert.deepEqual(
    body.map(({ summary, deviceName }) => `${summary}: ${deviceName}`),
    [
      'Password changed: Phone',
      'Signed in: Phone',
      'Signed in on a new device: Tablet',
      'Signed in on a new device: Phone',
    ],
  );
});

test('a new device and a password change each send one notice with no secret in it', async () => {
  const member = await server.addMember(lodge, { email: 'told@lodge.example' });
  const phone = await server.signIn(member);
  await server.signIn(member, phone);
  for (let times = 0; times < 2; times += 1) {
    await changePassword(phone, member.password, NEW_PASSWORD, 'the-same-request');
  }
  await server.app.mail.settled();

  const notices = server.sent().filter(({ to }) => to === member.email);
  assert.deepEqual(notices.map(({ subject }) => subject).sort(), [
    'Cabletow: Password changed',
    'Cabletow: Signed in on a new device',
  ]);
  for (const secret of [member.password, NEW_PASSWORD, phone.sessionToken, phone.vaultKey]) {
    assert.ok(notices.every(({ text }) => !text.includes(secret)));
  }
});
