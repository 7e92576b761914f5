import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '#protocol/time';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  atOnce,
  changePassword,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
  WRONG_CODE,
} from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

const countOf = (kind, replies) => replies.filter((reply) => kindOf(reply) === kind).length;

async function lockOut(steps) {
  await reaches('mfa', steps.login());
  await atOnce(3, () => steps.code(WRONG_CODE));
}

async function failThirtyCodes(steps) {
  for (let round = 0; round < 10; round += 1) {
    await lockOut(steps);
    server.moveClock(5 * MINUTE);
  }
}

test('three wrong codes lock him out for 5 minutes, even with the right one', async () => {
  const member = await server.addMember(lodge);
  const steps = signInSteps(server, member);
  assert.equal((await steps.login()).body.attemptsLeft, 3);
  assert.equal((await refused('wrong-code', steps.code(WRONG_CODE))).attemptsLeft, 2);
  assert.equal((await steps.login()).body.attemptsLeft, 2);
  assert.equal((await refused('wrong-code', steps.recoveryCode(WRONG_CODE))).attemptsLeft, 1);
  assert.equal((await refused('locked-out', steps.code(WRONG_CODE))).retryAfter, 300);

  server.moveClock(4 * MINUTE);
  await refused('locked-out', steps.code(await server.codeFor(member)));
  server.moveClock(MINUTE);
  await reaches('licence', steps.code(await server.codeFor(member)));
});

test('50 wrong codes at once: 3 are judged', async (t) => {
  const member = await server.addMember(lodge);
  const challenges = [signInSteps(server, member), signInSteps(server, member)];
  await Promise.all(challenges.map((steps) => steps.login()));

  const judged = t.mock.method(server.app.factors, 'spendAuthenticatorCode');
  const replies = await atOnce(50, (at) => challenges[at % 2].code(WRONG_CODE));
  assert.equal(judged.mock.callCount(), 3);
  assert.deepEqual([countOf('wrong-code', replies), countOf('locked-out', replies)], [2, 48]);
});

test('a new challenge or a server restart during a lockout: still locked', async () => {
  const member = await server.addMember(lodge, { isAdmin: true });
  const steps = signInSteps(server, member);
  await lockOut(steps);
  await server.restart();

  await refused('locked-out', steps.code(await server.codeFor(member)));
  await refused('locked-out', steps.login());
  const { username, password } = member;
  const asAdmin = { lodgeNumber: lodge.lodgeNumber, username, password };
  await refused('locked-out', server.request('POST', '/admin/api/login', asAdmin));
});

test('ten wrong passwords lock a name, whether or not it is a member’s', async () => {
  const member = await server.addMember(lodge);
  for (const username of [member.username, 'nobody']) {
    const steps = signInSteps(server, { ...member, username });
    const replies = await atOnce(12, () => steps.login({ password: 'a guess' }));
    assert.deepEqual(
      [countOf('wrong-credentials', replies), countOf('locked-out', replies)],
      [9, 3],
    );
    await refused('locked-out', steps.login({ username: username.toUpperCase() }));
  }
  server.moveClock(5 * MINUTE);
  await reaches('mfa', signInSteps(server, member).login());
});

test('a stranger cannot lock a member out of his own phone', async () => {
  const [member, neighbour] = await atOnce(2, () => server.addMember(lodge));
  const phone = await server.signIn(member);
  const stranger = signInSteps(server, member);
  await lockOut(stranger);
  await atOnce(10, () => stranger.login({ password: 'a guess' }));

  await assertSignedIn(await server.signIn(member, phone));
  await refused('locked-out', stranger.login());
  await refused('locked-out', signInSteps(await server.signIn(neighbour), member).login());
});

test('30 failed codes in a row need a new password', async () => {
  const member = await server.addMember(lodge);
  const phone = await server.signIn(member);
  const steps = signInSteps(server, member);
  await failThirtyCodes(steps);

  await refused('password-blocked', steps.code(await server.codeFor(member)));
  await refused('password-blocked', steps.login());
  await changePassword(phone, member.password, NEW_PASSWORD);
  await assertSignedIn(await server.signIn({ ...member, password: NEW_PASSWORD }));
});

test('a blocked password can be reset by e-mail, but not to itself', async () => {
  const member = await server.addMember(lodge, { email: 'blocked@lodge.example' });
  const steps = signInSteps(server, member);
  await failThirtyCodes(steps);

  await steps.forgot();
  await steps.resetCode(await server.codeFor(member));
  await reaches('new-password', steps.code(await server.codeFor(member)));
  await refused('invalid-input', steps.newPassword(member.password));
  await reaches('licence', steps.newPassword(NEW_PASSWORD));
});
