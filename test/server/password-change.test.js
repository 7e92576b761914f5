import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { signInAdmin } from '#dev/admin-client';
import { DAY, MINUTE } from '#protocol/time';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  atOnce,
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

async function onTwoPhones(details) {
  const member = await server.addMember(lodge, details);
  const [phone, other] = [await server.signIn(member), await server.signIn(member)];
  return { member, phone, other, steps: signInSteps(server, member) };
}

test('a change signs out his other devices in this lodge, and nobody else', async () => {
  const { member, phone, other, steps } = await onTwoPhones();
  const neighbour = await server.signIn(await server.addMember(lodge));
  const { username } = member;
  const elsewhere = await server.signIn(
    await server.addMember(await server.addLodge(), { username }),
  );

  const { body } = await changePassword(phone, member.password, NEW_PASSWORD);
  assert.deepEqual(body, { signedOutDevices: 1 });
  await refused('signed-out', sync(other));
  await Promise.all([phone, neighbour, elsewhere].map(assertSignedIn));
  await refused('wrong-credentials', steps.login());
  await assertSignedIn(await server.signIn({ ...member, password: NEW_PASSWORD }, other));
});

test('if he is also an admin, those sessions end too', async () => {
  const member = await server.addMember(lodge, { isAdmin: true });
  const admin = await signInAdmin(server.url, { ...member, lodgeNumber: lodge.lodgeNumber });
  assert.equal((await admin.request('GET', '/admin/api/lodge')).lodgeId, lodge.lodgeId);
  await changePassword(await server.signIn(member), member.password, NEW_PASSWORD);
  await assert.rejects(admin.request('GET', '/admin/api/lodge'), { kind: 'signed-out' });
});

test('the reply to a change is lost: the retry succeeds and signs nobody out again', async () => {
  const { member, phone, other } = await onTwoPhones();
  const requestId = randomUUID();
  const send = (chosen = NEW_PASSWORD) => changePassword(phone, member.password, chosen, requestId);
  const replies = await atOnce(2, () => send());

  await server.signIn({ ...member, password: NEW_PASSWORD }, other);
  await server.restart();
  for (const { body } of [...replies, await send()])
    assert.deepEqual(body, { signedOutDevices: 1 });
  await assertSignedIn(other);
  assert.equal((await sync(phone)).body.member.passwordChangeId, requestId);
  await refused('wrong-password', send('not the one that was set'));
});

test('two phones change it at once: one wins', async () => {
  const { member, phone, other, steps } = await onTwoPhones();
  const chosen = ['the first phone’s choice', 'the second phone’s choice'];
  const replies = await atOnce(2, (at) =>
    changePassword([phone, other][at], member.password, chosen[at]),
  );
  assert.deepEqual(replies.map(kindOf).sort(), ['signed-out', undefined]);

  const winner = replies.findIndex(({ status }) => status === 200);
  assert.ok(replies[1 - winner].body.verdict);
  await reaches('mfa', steps.login({ password: chosen[winner] }));
  await refused('wrong-credentials', steps.login({ password: chosen[1 - winner] }));
});

test('a sign-in half done with the old password cannot finish, nor can a reset', async () => {
  const { member, phone, steps: atCode } = await onTwoPhones({ email: 'half@lodge.example' });
  const [atLicence, reset] = [signInSteps(server, member), signInSteps(server, member)];
  await Promise.all([atCode.login(), atLicence.login()]);
  await reaches('licence', atLicence.code(await server.codeFor(member)));
  await reset.forgot();
  const resetCode = await server.codeFor(member);

  await changePassword(phone, member.password, NEW_PASSWORD);
  await refused('challenge-over', atCode.code(await server.codeFor(member)));
  await refused('challenge-over', server.newPhone().askForLicence(atLicence.challengeId()));
  await refused('challenge-over', reset.resetCode(resetCode));
});

test('a request whose password was checked just before the change is still refused', async (t) => {
  const overtaken = {
    'wrong-credentials': ({ steps }) => steps.login(),
    'signed-out': ({ other, member }) =>
      other.request('POST', '/auth/recovery-codes', { password: member.password }),
  };
  for (const [kind, send] of Object.entries(overtaken)) {
    const held = await onTwoPhones();
    const { compare } = server.app.passwords;
    async function compareThenChange(...details) {
      const outcome = await compare(...details);
      await changePassword(held.phone, held.member.password, NEW_PASSWORD);
      return outcome;
    }
    t.mock.method(server.app.passwords, 'compare', compareThenChange, { times: 1 });
    await refused(kind, send(held));
  }
});

test('a wrong current password is an error on its field, is limited, and signs nobody out', async () => {
  const { member, phone, other } = await onTwoPhones();
  const guess = () => changePassword(phone, 'not his password', NEW_PASSWORD);
  for (let tries = 0; tries < 4; tries += 1) {
    const { status, errors } = await refused('wrong-password', guess());
    assert.deepEqual([status, errors[0].field], [422, 'currentPassword']);
  }
  await refused('locked-out', guess());
  await refused('locked-out', changePassword(phone, member.password, NEW_PASSWORD));
  await Promise.all([phone, other].map(assertSignedIn));

  server.moveClock(5 * MINUTE);
  assert.equal((await changePassword(phone, member.password, NEW_PASSWORD)).status, 200);
});

test('a new password that breaks a rule changes nothing', async () => {
  const { member, phone, other } = await onTwoPhones();
  for (const chosen of ['eleven char', member.password, 'password1234', 'abc'.repeat(86)]) {
    const { errors } = await refused(
      'invalid-input',
      changePassword(phone, member.password, chosen),
    );
    assert.equal(errors[0].field, 'newPassword');
  }
  await assertSignedIn(other);
});

test('passwords with spaces, emoji, accents in either form and 256 characters work', async () => {
  const { member, phone, steps } = await onTwoPhones();
  const accented = 'crème brûlée à la loge';
  const longest = 'é🔨b '.repeat(64);
  const spellings = [
    ['🔨📐 square and 🧭 compasses', '🔨📐 square and 🧭 compasses'],
    [accented.normalize('NFC'), accented.normalize('NFD')],
    [longest.normalize('NFD'), longest.normalize('NFC')],
    ['  spaces at both ends  ', '  spaces at both ends  '],
  ];
  let current = member.password;
  for (const [chosen, typed] of spellings) {
    assert.equal((await changePassword(phone, current, chosen)).status, 200);
    await reaches('mfa', steps.login({ password: typed }));
    await refused('wrong-credentials', steps.login({ password: typed.slice(0, -1) }));
    current = typed;
  }
});

test('an expired phone is not counted, but is told of the change', async () => {
  const { member, phone, other } = await onTwoPhones();
  server.moveClock(14 * DAY);
  await server.signIn(member, phone);
  assert.equal(
    (await changePassword(phone, member.password, NEW_PASSWORD)).body.signedOutDevices,
    0,
  );
  assert.equal((await refused('signed-out', sync(other))).reason, 'password-changed');
});
