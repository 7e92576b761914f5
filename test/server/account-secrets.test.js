import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { signInAdmin, signInMember } from '#dev/admin-client';
import { send } from '#dev/http-client';
import { startLodgeServer } from '#test/support/lodge-server';
import { changePassword, NEW_PASSWORD, refused } from '#test/support/sign-in-steps';

const server = await startLodgeServer({ env: { CABLETOW_LOG_LEVEL: 'debug' } });
after(() => server.stop());

test('no password, token, key or code is in the log or the database', async () => {
  const lodge = await server.addLodge();
  const member = await server.addMember(lodge, { factor: null });
  const secretary = await server.addMember(lodge, { isAdmin: true });
  const account = await signInMember(server.url, {
    ...member,
    newPassword: 'his first own password',
  });
  const phone = await server.newPhone().takeLicence(account.challengeId);
  const admin = await signInAdmin(server.url, { ...secretary, lodgeNumber: lodge.lodgeNumber });

  const inWrongField = 'a password typed as a name';
  const login = { lodgeId: lodge.lodgeId, username: inWrongField, password: 'a mistyped password' };
  await refused('wrong-credentials', server.request('POST', '/auth/login', login));
  const cutShort = {
    method: 'POST',
    path: '/auth/login',
    body: JSON.stringify(login).slice(0, -1),
  };
  await refused(
    'bad-request',
    send(server.url, { ...cutShort, headers: { 'content-type': 'application/json' } }),
  );
  await changePassword(phone, account.password, NEW_PASSWORD);

  const { databaseFile } = server.app.settings;
  const files = [databaseFile, `${databaseFile}-wal`].map((file) => fs.readFileSync(file));
  const kept = Buffer.concat([Buffer.from(server.log()), ...files]);
  assert.ok(kept.includes('/auth/password') && kept.includes(member.username));
  assert.ok(kept.includes('$argon2id$'));

  const secrets = [
    [member.password, account.password, NEW_PASSWORD, login.password, inWrongField],
    [account.challengeId, account.authenticatorKey, ...account.recoveryCodes],
    [phone.sessionToken, phone.vaultKey, Buffer.from(phone.vaultKey, 'base64url'), admin.token],
  ].flat();
  assert.deepEqual(
    secrets.filter((secret) => kept.includes(secret)),
    [],
  );
});
