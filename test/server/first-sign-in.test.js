import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { authenticatorCode } from '#dev/admin-client';
import { DAY } from '#protocol/time';
import { startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
} from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

const newcomer = (details) => server.addMember(lodge, { factor: null, ...details });

async function reachEnrolment(member) {
  const steps = signInSteps(server, member);
  await reaches('new-password', steps.login());
  const { methods } = await reaches('enrol', steps.newPassword(NEW_PASSWORD));
  return { steps, methods };
}

test('a slip leads through his own password and an authenticator to a licence', async () => {
  const member = await newcomer();
  const { steps, methods } = await reachEnrolment(member);
  assert.deepEqual(methods, [{ method: 'authenticator', sentTo: null }]);

  const { authenticator } = await reaches('mfa', steps.enrol('authenticator'));
  const last = await reaches('licence', steps.code(authenticatorCode(authenticator.key)));
  assert.equal(new Set(last.recoveryCodes).size, 8);

  const phone = await server.newPhone().takeLicence(last.challengeId);
  assert.equal(phone.member.mfaEnrolled, true);
  await assertSignedIn(phone);
  await refused('wrong-credentials', steps.login());
  const again = await reaches('mfa', steps.login({ password: NEW_PASSWORD }));
  assert.equal(again.authenticator, undefined);
});

for (const [method, to] of [
  ['sms', '+447400123456'],
  ['email', 'tom@lodge.example'],
]) {
  test(`codes by ${method} are offered, masked, and proved before they count`, async () => {
    const member = await newcomer({ email: 'tom@lodge.example', mobile: '07400 123456' });
    const { steps, methods } = await reachEnrolment(member);
    assert.deepEqual(
      methods.map(({ sentTo }) => sentTo),
      [null, '•••• 456', 't•••@lodge.example'],
    );

    await reaches('mfa', steps.enrol(method));
    assert.equal(server.app.members.byId(member.id).mfaEnrolled, false);
    const { code } = server.sent().findLast((message) => message.to === to);
    await reaches('licence', steps.code(code));
    assert.equal(server.app.members.byId(member.id).mfaMethod, method);
  });
}

test('a factor that the lodge cannot send to is refused', async () => {
  const { steps } = await reachEnrolment(await newcomer());
  assert.equal((await refused('invalid-input', steps.enrol('sms'))).errors[0].field, 'method');
});

test('choosing the authenticator twice keeps its key, and choosing another drops it', async () => {
  const { steps } = await reachEnrolment(await newcomer({ mobile: '07400 123457' }));
  const { authenticator } = await reaches('mfa', steps.enrol('authenticator'));
  assert.deepEqual((await steps.enrol('authenticator')).body.authenticator, authenticator);
  await reaches('mfa', steps.enrol('sms'));
  await refused('wrong-code', steps.code(authenticatorCode(authenticator.key)));
});

test('a slip may be typed in capitals and without its dashes', async () => {
  const member = await newcomer();
  const typed = {
    username: ` ${member.username.toUpperCase()} `,
    password: member.password.toUpperCase().replaceAll('-', ' '),
  };
  await reaches('new-password', signInSteps(server, member).login(typed));
});

test('a short, common or unchanged password is refused on its field', async () => {
  const member = await newcomer();
  const steps = signInSteps(server, member);
  await steps.login();
  for (const [password, cause] of [
    ['too short', /12/],
    ['password1234', /common/],
    [member.password, /current/],
  ]) {
    const { errors } = await refused('invalid-input', steps.newPassword(password));
    assert.equal(errors[0].field, 'password');
    assert.match(errors[0].message, cause);
  }
  await reaches('enrol', steps.newPassword(NEW_PASSWORD));
});

test('an interrupted first sign-in starts again with either password', async () => {
  const member = await newcomer();
  const { steps: abandoned } = await reachEnrolment(member);
  await reaches('enrol', signInSteps(server, member).login({ password: NEW_PASSWORD }));
  await reachEnrolment(member);
  await refused('challenge-over', abandoned.enrol('authenticator'));
});

test('a password sent again after a lost reply replaces the first', async () => {
  const { steps } = await reachEnrolment(await newcomer());
  await reaches('enrol', steps.newPassword('second thoughts are best'));
  await refused('wrong-credentials', steps.login({ password: NEW_PASSWORD }));
  await reaches('enrol', steps.login({ password: 'second thoughts are best' }));
});

test('a second sign-in cannot enrol over the factor of the first', async () => {
  const member = await newcomer();
  const { steps } = await reachEnrolment(member);
  const rival = signInSteps(server, member);
  await reaches('enrol', rival.login({ password: NEW_PASSWORD }));
  await steps.enrol('authenticator');
  await reaches('licence', steps.code(await server.codeFor(member)));
  await refused('challenge-over', rival.enrol('authenticator'));
});

test('a temporary password runs out after 7 days, and says so', async () => {
  const steps = signInSteps(server, await newcomer());
  server.moveClock(7 * DAY);
  await refused('password-expired', steps.login());
});
