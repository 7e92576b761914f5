import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
  sync,
  WRONG_CODE,
} from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

const asSecretary = (member, action) =>
  server.admin(lodge, 'POST', `/admin/api/members/${member.id}/${action}`);

async function mailTo({ email }) {
  await server.app.mail.settled();
  return server.sent().filter(({ to }) => to === email);
}

test('a forgotten password takes an e-mailed code and his second factor, and ends his sessions', async () => {
  const member = await server.addMember(lodge, { factor: 'sms', email: 'forgot@lodge.example' });
  const oldPhone = await server.signIn(member);
  const steps = signInSteps(server, member);

  await reaches('reset-code', steps.forgot());
  await refused('wrong-code', steps.resetCode(WRONG_CODE));
  await reaches('reset-code', steps.recoveryCode(member.recoveryCodes[0]));
  assert.equal((await reaches('mfa', steps.resetCode(await server.codeFor(member)))).method, 'sms');
  await reaches('mfa', steps.newPassword(NEW_PASSWORD));
  await reaches('new-password', steps.code(await server.codeFor(member)));
  await assertSignedIn(oldPhone);

  await reaches('licence', steps.newPassword(NEW_PASSWORD));
  await assertSignedIn(await server.newPhone().takeLicence(steps.challengeId()));
  assert.equal((await refused('signed-out', sync(oldPhone))).reason, 'password-reset');
  await refused('wrong-credentials', steps.login());
});

test('one mailbox is never both factors', async () => {
  const member = await server.addMember(lodge, { factor: 'email' });
  const steps = signInSteps(server, member);
  await steps.forgot();
  const code = await server.codeFor(member);
  assert.equal((await reaches('mfa', steps.resetCode(code))).method, 'recovery');

  await steps.resend();
  assert.equal((await mailTo(member)).length, 1);
  await refused('wrong-code', steps.code(code));
  await reaches('new-password', steps.recoveryCode(member.recoveryCodes[0]));
});

test('a reset tells a stranger nothing about who is a member', async () => {
  const members = [
    await server.addMember(lodge, { email: 'known@lodge.example' }),
    await server.addMember(lodge, { email: 'unenrolled@lodge.example', factor: null }),
    await server.addMember(lodge),
  ];

  async function transcriptOf(username) {
    const steps = signInSteps(server, { lodgeId: lodge.lodgeId, username });
    const replies = [await steps.forgot(), await steps.resend()];
    for (let tries = 0; tries < 3; tries += 1) replies.push(await steps.resetCode(WRONG_CODE));
    replies.push(await steps.forgot());
    return replies.map(({ status, body }) => [
      status,
      body.detail,
      body.attemptsLeft,
      Object.keys(body),
    ]);
  }

  const ofNobody = await transcriptOf('nobody');
  for (const { username } of members) assert.deepEqual(await transcriptOf(username), ofNobody);
  await reaches('mfa', signInSteps(server, members[0]).login());
});

test('a member with no second factor is mailed advice, not a code', async () => {
  const member = await server.addMember(lodge, { email: 'early@lodge.example', factor: null });
  await signInSteps(server, member).forgot();
  const [{ code, text }] = await mailTo(member);
  assert.equal(code, null);
  assert.match(text, /ask your Secretary/);
});

test('a reset code dies when the address that it went to is changed', async () => {
  const member = await server.addMember(lodge, { email: 'old@lodge.example' });
  const steps = signInSteps(server, member);
  await steps.forgot();
  const code = await server.codeFor(member);
  await server.app.members.update(lodge.actor, member.id, { email: 'new@lodge.example' });
  await refused('challenge-over', steps.resetCode(code));
});

test('the Secretary’s password reset ends his sessions and keeps his second factor', async () => {
  const member = await server.addMember(lodge);
  const phone = await server.signIn(member);
  const { temporaryPassword } = await asSecretary(member, 'reset-password');
  assert.equal((await refused('signed-out', sync(phone))).reason, 'password-reset');

  const steps = signInSteps(server, member);
  await refused('wrong-credentials', steps.login());
  await reaches('mfa', steps.login({ password: temporaryPassword }));
  await reaches('new-password', steps.code(await server.codeFor(member)));
  await reaches('licence', steps.newPassword(NEW_PASSWORD));
  await refused('wrong-credentials', steps.login({ password: temporaryPassword }));
});

test('the Secretary’s factor reset ends his sessions and recovery codes, and keeps his password', async () => {
  const member = await server.addMember(lodge);
  const phone = await server.signIn(member);
  assert.equal((await asSecretary(member, 'reset-second-factor')).mfaEnrolled, false);
  assert.equal((await refused('signed-out', sync(phone))).reason, 'second-factor-reset');

  const steps = signInSteps(server, member);
  await reaches('enrol', steps.login());
  await steps.enrol('authenticator');
  await reaches('licence', steps.code(await server.codeFor(member)));
  await steps.login();
  await refused('wrong-code', steps.recoveryCode(member.recoveryCodes[0]));
});

test('a server with no mail sends him to his Secretary', async (t) => {
  const { CABLETOW_SMTP_URL } = server.env;
  t.after(() => server.restart({ CABLETOW_SMTP_URL }));
  await server.restart({ CABLETOW_SMTP_URL: '' });
  await refused('reset-unavailable', signInSteps(server, await server.addMember(lodge)).forgot());
});
