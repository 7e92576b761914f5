import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOCKOUT } from '#protocol/sign-in';
import { HOUR, MINUTE } from '#protocol/time';
import { SESSION_COOKIE } from '#server/pages/cookies';
import { startLodgeServer } from '#test/support/lodge-server';
import { newVisitor } from '../support/page-visitor.js';

const CODE_PAGE = '/admin/sign-in/code';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

async function afterPassword(details) {
  const admin = await server.addMember(lodge, { isAdmin: true, ...details });
  const visitor = newVisitor(server);
  const { username, password } = admin;
  const lodgeNumber = ` ${lodge.lodgeNumber.toLowerCase()} `;
  const page = await visitor.post('/admin/sign-in', { lodgeNumber, username, password });
  const giveCode = async () => visitor.post(CODE_PAGE, { code: await server.codeFor(admin) });
  return { admin, visitor, page, giveCode };
}

test('a password alone opens nothing, and no step can be skipped', async () => {
  const { visitor, page, giveCode } = await afterPassword();
  assert.equal(page.path, CODE_PAGE);
  assert.equal((await visitor.get('/admin/members')).path, '/admin/sign-in');
  const password = 'a password of my choosing';
  assert.equal(
    (await visitor.post('/admin/sign-in/password', { password, repeated: password })).path,
    CODE_PAGE,
  );
  assert.equal(
    (await visitor.post('/admin/sign-in/method', { method: 'authenticator' })).path,
    CODE_PAGE,
  );
  assert.equal((await giveCode()).path, '/admin');
});

test('a member who is no admin is refused, and his password is not sent back', async () => {
  const { admin, page } = await afterPassword({ isAdmin: false });
  assert.match(page.html, /That username or password is not right/);
  assert.ok(page.html.includes(`value="${admin.username}"`) && !page.html.includes(admin.password));
});

test('three wrong codes lock him out for five minutes', async () => {
  const { visitor, giveCode } = await afterPassword();
  for (const words of [/Tries left: 2/, /Tries left: 1/, /5 minutes/]) {
    assert.match((await visitor.post(CODE_PAGE, { code: '0' })).html, words);
  }
  assert.equal((await giveCode()).status, 429);
  server.moveClock(LOCKOUT);
  assert.equal((await giveCode()).path, '/admin');
});

test('a sent code can be sent again, and a recovery code takes its place', async () => {
  const { admin, visitor } = await afterPassword({ factor: 'sms' });
  assert.match((await visitor.post('/admin/sign-in/resend')).html, /only just been sent/);
  server.moveClock(MINUTE);
  assert.equal((await visitor.post('/admin/sign-in/resend')).path, CODE_PAGE);
  assert.equal(server.sent().filter(({ to }) => to === admin.mobile).length, 2);
  const [recoveryCode] = admin.recoveryCodes;
  assert.equal((await visitor.post('/admin/sign-in/recovery', { recoveryCode })).path, '/admin');
});

test('a sign-in left for an hour says to start again', async () => {
  const { visitor } = await afterPassword();
  server.moveClock(HOUR);
  assert.match((await visitor.post(CODE_PAGE, { code: '123456' })).html, /Please start again/);
});

test('two admins work at once, until one signs out or loses his rights', async () => {
  const [first, second] = [await afterPassword(), await afterPassword()];
  await first.giveCode();
  await second.giveCode();
  await first.visitor.post(`/admin/members/${second.admin.id}/edit`, {
    displayName: 'Ian Vale',
    degree: 3,
  });
  assert.match((await second.visitor.get('/admin/members')).html, /Your session has ended/);

  const withOldCookie = newVisitor(server, first.visitor.cookies.get(SESSION_COOKIE));
  assert.equal((await withOldCookie.get('/admin')).path, '/admin');
  await first.visitor.post('/admin/sign-out');
  assert.equal((await withOldCookie.get('/admin')).path, '/admin/sign-in');
});

test('an admin cannot lock himself out by resetting his own password', async () => {
  const { admin, visitor, giveCode } = await afterPassword();
  await giveCode();
  const { html } = await visitor.post(`/admin/members/${admin.id}/reset-password`);
  assert.match(html, /Change your own password in the app/);
  assert.equal(server.app.members.byId(admin.id).passwordState, 'own');
});

test('cookies are HttpOnly and SameSite, and Secure once the public address is HTTPS', async () => {
  for (const isHttps of [false, true]) {
    if (isHttps) await server.restart({ CABLETOW_URL: 'https://lodge.example' });
    const { visitor, giveCode } = await afterPassword();
    await giveCode();
    assert.ok(visitor.cookieLines.some((line) => line.startsWith(SESSION_COOKIE)));
    for (const line of visitor.cookieLines) {
      assert.match(line, /Path=\/admin;.* HttpOnly;.* SameSite=Lax/);
      assert.equal(line.includes('; Secure'), isHttps);
    }
  }
});
