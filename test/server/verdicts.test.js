import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { importJWK, jwtVerify } from 'jose';
import { VERDICT_TYPE } from '#protocol/signing';
import { DAY } from '#protocol/time';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import { assertSignedIn, refused, signInSteps, sync } from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());

async function licensedPhone(details) {
  const lodge = await server.addLodge();
  const member = await server.addMember(lodge, details);
  return { lodge, member, phone: await server.signIn(member) };
}

const withKeyAlone = (phone, method, path, options) =>
  phone.request(method, path, undefined, { sessionToken: null, ...options });

/** Both the status call and a member route must give this refusal, signed for that request. */
async function assertVerdict({ lodge, phone }, kind, reason = null) {
  const key = await importJWK(lodge.signingKey, 'ES256');
  const ways = [
    (nonce) => withKeyAlone(phone, 'GET', '/licence/status', { nonce }),
    (nonce) => phone.request('GET', '/sync', undefined, { nonce }),
  ];
  for (const ask of ways) {
    const nonce = randomUUID();
    const { verdict } = await refused(kind, ask(nonce));
    const { payload } = await jwtVerify(verdict, key, { typ: VERDICT_TYPE });
    assert.deepEqual(payload, { kind, reason, licenceId: phone.licenceId, nonce });
  }
}

const deviceStatuses = (lodge) => server.app.licences.list(lodge.actor).map(({ status }) => status);

test('refusals are signed, and revoked comes before suspended, signed out and expired', async () => {
  const held = await licensedPhone();
  const { lodge, member, phone } = held;
  server.moveClock(14 * DAY);
  await assertVerdict(held, 'session-expired');
  await server.admin(lodge, 'POST', `/admin/api/members/${member.id}/reset-password`);
  await assertVerdict(held, 'signed-out', 'password-reset');
  await server.admin(lodge, 'POST', '/admin/api/lodge/suspend');
  await assertVerdict(held, 'lodge-suspended');
  await server.admin(lodge, 'POST', `/admin/api/devices/${phone.licenceId}/revoke`);
  await assertVerdict(held, 'revoked');
});

test('a session lasts 14 days from its last use, which a status call is not', async () => {
  const { member, phone } = await licensedPhone();
  for (let visits = 0; visits < 2; visits += 1) {
    server.moveClock(13 * DAY);
    await assertSignedIn(phone);
  }
  server.moveClock(13 * DAY);
  assert.equal((await withKeyAlone(phone, 'GET', '/licence/status')).status, 200);
  server.moveClock(DAY);
  await refused('session-expired', sync(phone));
  await assertSignedIn(await server.signIn(member, phone));
});

test('a revoked phone confirms its wipe, and its licence never comes back', async () => {
  const { lodge, member, phone } = await licensedPhone();
  const { licenceToken, vaultKey } = phone;
  await server.admin(lodge, 'POST', `/admin/api/devices/${phone.licenceId}/revoke`);
  assert.ok((await refused('revoked', signInSteps(phone, member).login())).verdict);
  assert.deepEqual(deviceStatuses(lodge), ['awaitingWipe']);

  for (let times = 0; times < 2; times += 1) {
    assert.equal((await withKeyAlone(phone, 'POST', '/licence/wiped')).status, 204);
  }
  await server.signIn(member, Object.assign(phone, { licenceToken: null }));
  assert.notEqual(phone.vaultKey, vaultKey);
  assert.deepEqual(deviceStatuses(lodge), ['signedIn', 'wiped']);
  await refused('revoked', phone.request('GET', '/sync', undefined, { licenceToken }));
});

test('a signed-out phone can give up its licence', async () => {
  const held = await licensedPhone();
  assert.equal((await held.phone.request('POST', '/auth/logout')).status, 204);
  await assertVerdict(held, 'signed-out', 'signed-out');
  assert.equal((await withKeyAlone(held.phone, 'DELETE', '/licence')).status, 204);
  assert.deepEqual(deviceStatuses(held.lodge), ['wiped']);
});

test('ending a membership revokes each of its devices and no others', async () => {
  const { lodge, member, phone } = await licensedPhone();
  const [second, neighbour] = [
    await server.signIn(member),
    await server.signIn(await server.addMember(lodge)),
  ];
  const halfDone = signInSteps(server, member);
  await halfDone.login();

  await server.admin(lodge, 'POST', `/admin/api/members/${member.id}/end`);
  const replies = await Promise.all([phone, second, neighbour].map(sync));
  assert.deepEqual(replies.map(kindOf), ['revoked', 'revoked', undefined]);
  await refused('challenge-over', halfDone.code(await server.codeFor(member)));

  await server.admin(lodge, 'POST', `/admin/api/members/${member.id}/reinstate`);
  await assertSignedIn(await server.signIn(member));
  await refused('revoked', sync(phone));
});

test('a suspension stops sign-ins under way, and ends no session', async () => {
  const { lodge, member, phone } = await licensedPhone();
  const steps = signInSteps(server, member);
  await steps.login();
  await server.admin(lodge, 'POST', '/admin/api/lodge/suspend');
  await refused('lodge-suspended', steps.code(await server.codeFor(member)));
  await refused('lodge-suspended', steps.login());
  await server.admin(lodge, 'POST', '/admin/api/lodge/resume');
  await assertSignedIn(phone);
});

test('a lodge cannot lift the operator’s suspension', async () => {
  const lodge = await server.addLodge();
  await server.app.lodges.suspend(lodge.actor);
  await assert.rejects(server.admin(lodge, 'POST', '/admin/api/lodge/resume'), {
    kind: 'lodge-suspended',
  });
});

test('a restore ends every session, sign-in and reset code', async () => {
  const held = await licensedPhone({ email: 'restored@lodge.example' });
  const adminToken = await server.adminToken(held.lodge);
  const reset = signInSteps(server, held.member);
  await reset.forgot();
  const code = await server.codeFor(held.member);

  await server.app.sessions.endAll();
  await assertVerdict(held, 'signed-out', 'restored');
  await refused('challenge-over', reset.resetCode(code));
  assert.throws(() => server.app.adminSessions.actorOf(adminToken), { kind: 'signed-out' });
});
