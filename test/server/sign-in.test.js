import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { importJWK, jwtVerify } from 'jose';
import { authenticatorCode } from '#dev/admin-client';
import { MINUTE } from '#protocol/time';
import { startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  atOnce,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
} from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

async function reachCode(details) {
  const member = await server.addMember(lodge, details);
  const steps = signInSteps(server, member);
  await reaches('mfa', steps.login());
  return { member, steps };
}

async function reachLicence() {
  const { member, steps } = await reachCode();
  return reaches('licence', steps.code(await server.codeFor(member)));
}

test('the licence verifies with nothing but a JWS library and the lodge’s public key', async () => {
  const member = await server.addMember(lodge);
  const { licenceId, licenceToken, devicePublicKey } = await server.signIn(member);
  const { payload } = await jwtVerify(licenceToken, await importJWK(lodge.signingKey, 'ES256'));

  const { issuedAt, ...terms } = payload;
  assert.deepEqual(terms, {
    licenceId,
    lodgeId: lodge.lodgeId,
    memberId: member.id,
    devicePublicKey,
  });
  assert.ok(Math.abs(Date.parse(issuedAt) - Date.now()) < MINUTE);
  const otherKey = await importJWK((await server.addLodge()).signingKey, 'ES256');
  await assert.rejects(jwtVerify(licenceToken, otherKey));
});

test('an unknown name, a past member and a wrong password get the same answer', async () => {
  const [member, past] = await atOnce(2, () => server.addMember(lodge));
  await server.app.members.end(lodge.actor, past.id);
  const steps = signInSteps(server, member);
  const answer = await refused('wrong-credentials', steps.login({ password: 'not his password' }));
  assert.deepEqual((await steps.login({ username: 'nobody' })).body, answer);
  assert.deepEqual((await steps.login({ username: past.username })).body, answer);
});

test('he may sign in by e-mail address, unless he shares it', async () => {
  const steps = signInSteps(server, await server.addMember(lodge, { email: 'home@lodge.example' }));
  await reaches('mfa', steps.login({ username: ' Home@Lodge.Example ' }));
  await server.addMember(lodge, { email: 'home@lodge.example' });
  await refused('wrong-credentials', steps.login({ username: 'home@lodge.example' }));
});

test('no step can be skipped', async () => {
  const { member, steps } = await reachCode();
  await refused('challenge-over', server.newPhone().askForLicence(steps.challengeId()));
  await reaches('mfa', steps.newPassword(NEW_PASSWORD));
  assert.equal((await reaches('mfa', steps.enrol('authenticator'))).authenticator, undefined);
  await reaches('mfa', steps.resetCode(await server.codeFor(member)));
  await refused('wrong-credentials', steps.login({ password: NEW_PASSWORD }));
});

test('an authenticator step works once', async () => {
  const { member, steps } = await reachCode();
  const code = authenticatorCode(member.authenticatorKey);
  await reaches('licence', steps.code(`${code.slice(0, 3)} ${code.slice(3)}`));
  await steps.login();
  await refused('wrong-code', steps.code(code));
});

test('a code sent again after a lost reply gets the same step', async () => {
  const { member, steps } = await reachCode();
  const code = await server.codeFor(member);
  const first = await reaches('licence', steps.code(code));
  assert.deepEqual(await reaches('licence', steps.code(code)), first);
});

test('a recovery code works once, however it is typed', async () => {
  const { member, steps } = await reachCode();
  const [code] = member.recoveryCodes;
  await reaches('licence', steps.recoveryCode(code.toUpperCase().replaceAll('-', '')));
  const phone = await server.newPhone().takeLicence(steps.challengeId());
  assert.equal(phone.member.recoveryCodesLeft, 7);
  await steps.login();
  await refused('wrong-code', steps.recoveryCode(code));
});

test('the reply to POST /licence is lost: the retry works, and there is one licence', async () => {
  const { challengeId, memberId } = await reachLicence();
  const phone = server.newPhone();
  const [first, second] = await atOnce(2, () => phone.askForLicence(challengeId));
  assert.deepEqual(second.body, first.body);

  await server.restart();
  await assertSignedIn(await phone.takeLicence(challengeId));
  assert.equal(phone.sessionToken, first.body.sessionToken);
  const devices = server.app.licences.list(lodge.actor);
  assert.equal(devices.filter((device) => device.memberId === memberId).length, 1);
});

test('a finished sign-in licenses no second key, and revives no ended session', async () => {
  const { challengeId } = await reachLicence();
  const phone = await server.newPhone().takeLicence(challengeId);
  await refused('challenge-over', server.newPhone().askForLicence(challengeId));
  await phone.request('POST', '/auth/logout');
  await refused('challenge-over', phone.askForLicence(challengeId));
});

test('a licence is given only for a real key that the sender holds', async () => {
  const { challengeId } = await reachLicence();
  const [phone, other] = [server.newPhone(), server.newPhone()];
  const { devicePublicKey, unwrapPublicKey, platform, deviceName } = phone;
  const claim = { challengeId, devicePublicKey, unwrapPublicKey, platform, deviceName };

  await refused('bad-signature', server.request('POST', '/licence', claim));
  await refused('bad-signature', other.request('POST', '/licence', claim));
  const offCurve = { ...claim, unwrapPublicKey: `B${'A'.repeat(86)}` };
  const { errors } = await refused('invalid-input', phone.request('POST', '/licence', offCurve));
  assert.equal(errors[0].field, 'unwrapPublicKey');
});

test('the same member keeps his licence and vault key, and another on his phone gets neither', async () => {
  const [member, other] = await atOnce(2, () => server.addMember(lodge));
  const phone = await server.signIn(member);
  const { licenceId, vaultKey, sessionToken } = phone;

  await server.signIn(other, phone);
  assert.notEqual(phone.licenceId, licenceId);
  assert.notEqual(phone.vaultKey, vaultKey);

  await server.signIn(member, phone);
  assert.deepEqual([phone.licenceId, phone.vaultKey], [licenceId, vaultKey]);
  await refused('signed-out', phone.request('GET', '/sync', undefined, { sessionToken }));
});

test('he leaves for 4 minutes to find his code: the same step is waiting', async () => {
  const { member, steps } = await reachCode({ factor: 'sms' });
  server.moveClock(4 * MINUTE);
  await reaches('licence', steps.code(await server.codeFor(member)));
});

test('a sign-in left for 30 minutes is over', async () => {
  const { member, steps } = await reachCode();
  server.moveClock(30 * MINUTE);
  await refused('challenge-over', steps.code(await server.codeFor(member)));
});
