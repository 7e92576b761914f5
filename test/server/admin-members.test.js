import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signInAdmin } from '#dev/admin-client';
import { HOUR } from '#protocol/time';
import { startLodgeServer } from '#test/support/lodge-server';
import { assertSignedIn, NEW_PASSWORD, sync } from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();
const { lodgeNumber } = lodge;

const MEMBERS = '/admin/api/members';
const add = (details) =>
  server.admin(lodge, 'POST', MEMBERS, { displayName: 'Tom Hardy', degree: 1, ...details });
const faultyFields = (pending) =>
  pending.then(assert.fail, ({ facts }) => facts.errors.map(({ field }) => field));

async function signedInAdmin() {
  const member = await server.addMember(lodge, { isAdmin: true });
  return signInAdmin(server.url, { ...member, lodgeNumber });
}

test('a new admin signs in through the same steps, and a plain member cannot', async () => {
  const { member, temporaryPassword: password } = await add({ isAdmin: true });
  const { username } = member;
  const admin = await signInAdmin(server.url, {
    lodgeNumber,
    username,
    password,
    newPassword: NEW_PASSWORD,
  });
  assert.equal(admin.recoveryCodes.length, 8);
  assert.equal((await admin.request('GET', `${MEMBERS}/${member.id}`)).passwordState, 'own');

  const plain = { ...(await server.addMember(lodge)), lodgeNumber };
  await assert.rejects(signInAdmin(server.url, plain), { kind: 'wrong-credentials' });
});

test('an admin’s session ends when he signs out, is stood down, or after 12 hours', async () => {
  const endings = [
    (admin) => admin.request('POST', '/admin/api/logout'),
    (admin) => server.admin(lodge, 'PATCH', `${MEMBERS}/${admin.id}`, { isAdmin: false }),
    () => server.moveClock(12 * HOUR),
  ];
  for (const end of endings) {
    const admin = await signedInAdmin();
    await end(admin);
    await assert.rejects(admin.request('GET', MEMBERS), { kind: 'signed-out' });
  }
});

test('details are stored tidily, and bad ones are refused by field with nothing added', async () => {
  const { member } = await add({
    displayName: '  Ian \n Rose ',
    username: ' IRose ',
    email: ' Ian@Lodge.Example',
    mobile: '07400 123456',
  });
  assert.deepEqual(
    [member.displayName, member.username, member.email, member.mobile],
    ['Ian Rose', 'irose', 'ian@lodge.example', '+447400123456'],
  );

  const before = server.app.members.list(lodge.actor);
  const bad = { displayName: ' ', email: 'ian', mobile: '12' };
  assert.deepEqual(await faultyFields(add(bad)), ['displayName', 'email', 'mobile']);
  assert.deepEqual(await faultyFields(add({ username: 'IROSE' })), ['username']);
  assert.deepEqual(await faultyFields(add({ degree: 0 })), ['degree']);
  assert.deepEqual(server.app.members.list(lodge.actor), before);
});

test('many members are added all or none, and a namesake takes no name that a later row asks for', async () => {
  const { actor } = await server.addLodge();
  const smith = { displayName: 'John Smith', degree: 3 };
  const named = { ...smith, username: 'john.smith' };
  await assert.rejects(server.app.members.addMany(actor, [smith, named, named]), {
    kind: 'invalid-input',
  });
  assert.deepEqual(server.app.members.list(actor), []);

  const added = await server.app.members.addMany(actor, [smith, smith, named]);
  assert.deepEqual(
    added.map(({ member }) => member.username),
    ['john.smith2', 'john.smith3', 'john.smith'],
  );
});

test('inviting passes over a member who has a password of his own', async () => {
  const [active, waiting] = [
    await server.addMember(lodge),
    await server.addMember(lodge, { factor: null }),
  ];
  const invited = await server.app.members.issueTemporaryPasswords(lodge.actor, [
    active.id,
    waiting.id,
  ]);
  assert.deepEqual(
    invited.map(({ member }) => member.id),
    [waiting.id],
  );
  await assertSignedIn(await server.signIn(active));
});

test('a change reaches his phone on its next sync, and the log says who made it', async () => {
  const member = await server.addMember(lodge, { displayName: 'Ben Cole' });
  const phone = await server.signIn(member);
  const { tag } = (await sync(phone)).body;
  await server.admin(lodge, 'PATCH', `${MEMBERS}/${member.id}`, { displayName: 'Benjamin Cole' });

  const { body } = await phone.request('GET', `/sync?since=${tag}`);
  assert.deepEqual(
    [Object.keys(body), body.member.displayName],
    [['tag', 'member'], 'Benjamin Cole'],
  );
  const [{ actorName, summary }] = server.app.audit.list(lodge.actor);
  assert.deepEqual(
    [actorName, summary],
    ['Test Secretary', 'Changed Ben Cole: name to Benjamin Cole'],
  );
});

test('the number that his codes go to cannot be removed', async () => {
  const { id } = await server.addMember(lodge, { factor: 'sms' });
  assert.deepEqual(
    await faultyFields(server.admin(lodge, 'PATCH', `${MEMBERS}/${id}`, { mobile: '' })),
    ['mobile'],
  );
});

test('a lodge is never left with no admin, even by two who leave at once', async () => {
  const own = await server.addLodge();
  const [first, second] = [
    await server.addMember(own, { isAdmin: true }),
    await server.addMember(own, { isAdmin: true }),
  ];
  const { members } = server.app;
  await Promise.all([
    members.end(own.actor, first.id),
    assert.rejects(members.end(own.actor, second.id), { kind: 'last-admin' }),
    assert.rejects(members.update(own.actor, second.id, { isAdmin: false }), {
      kind: 'last-admin',
    }),
  ]);
});

test('an admin of one lodge can see and change no member or device of another', async () => {
  const rival = await server.addLodge();
  const member = await server.addMember(lodge);
  const phone = await server.signIn(member);
  const ids = { members: member.id, devices: phone.licenceId };

  const routes = server.app.routeList.filter(({ url }) =>
    /^\/admin\/api\/(members|devices)\/:id/.test(url),
  );
  assert.ok(routes.length >= 7);
  for (const { method, url } of routes) {
    const path = url.replace(':id', ids[url.split('/')[3]]);
    const body = method === 'PATCH' ? { degree: 1 } : undefined;
    await assert.rejects(server.admin(rival, method, path, body), { kind: 'not-found' }, url);
  }
  assert.deepEqual(await server.admin(rival, 'GET', '/admin/api/devices'), []);
  assert.equal((await server.admin(rival, 'GET', MEMBERS)).length, 1);
  assert.equal((await sync(phone)).body.member.degree, 3);
});
