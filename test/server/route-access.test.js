import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import { changePassword, NEW_PASSWORD, refused } from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();
const member = await server.addMember(lodge, { isAdmin: true });
const phone = await server.signIn(member);
const revoked = await server.signIn(member);
await server.app.licences.revoke(lodge.actor, revoked.licenceId);
const outsider = await server.signIn(await server.addMember(await server.addLodge()));
const adminToken = await server.adminToken(lodge);

const routes = server.app.routeList.flatMap(({ method, url, config = {} }) =>
  [method]
    .flat()
    .map((verb) => ({ ...config, method: verb, url, path: url.replace(/:\w+/g, 'abcdef123456') })),
);
const routesFor = (wanted) => routes.filter(({ access }) => access === wanted);
const nameOf = ({ method, url }) => `${method} ${url}`;
const call = (caller, { method, path }, options) =>
  caller.request(method, path, undefined, options);

test('only finding a lodge, signing in and the server’s own facts are public', () => {
  assert.deepEqual(routesFor('public').map(nameOf).sort(), [
    'GET /crests/:id',
    'GET /health',
    'GET /lodges/lookup',
    'GET /openapi.json',
    'POST /admin/api/login',
    'POST /auth/enrol',
    'POST /auth/forgot',
    'POST /auth/login',
    'POST /auth/mfa',
    'POST /auth/mfa/resend',
    'POST /auth/new-password',
    'POST /auth/reset-code',
    'POST /licence',
  ]);
});

test('every route but the Secretary’s pages is in a folder with a guard', () => {
  const isPage = ({ url }) => /^\/(admin(?!\/api\/)|$)/.test(url);
  const kinds = new Set(routes.filter((route) => !isPage(route)).map(({ access }) => access));
  assert.deepEqual([...kinds].sort(), ['admin', 'device', 'member', 'public']);
});

for (const route of routesFor('member')) {
  test(`${nameOf(route)} needs this device’s own live session`, async () => {
    await refused('bad-signature', call(server, route));
    for (const sessionToken of [null, outsider.sessionToken, adminToken]) {
      await refused('signed-out', call(phone, route, { sessionToken }));
    }
    await refused('signed-out', call(outsider, route, { sessionToken: phone.sessionToken }));
    await refused('revoked', call(revoked, route));
  });
}

for (const route of routesFor('device')) {
  test(`${nameOf(route)} needs a licence and its key`, async () => {
    await refused('bad-signature', call(server, route));
    await refused('unknown-licence', call(phone, route, { licenceToken: null }));
    await refused('bad-signature', call(outsider, route, { licenceToken: phone.licenceToken }));
    if (route.url !== '/licence/wiped') await refused('revoked', call(revoked, route));
  });
}

for (const route of routesFor('admin')) {
  test(`${nameOf(route)} is closed to strangers and to every phone, even an admin’s`, async () => {
    for (const caller of [server, phone, outsider, revoked])
      await refused('signed-out', call(caller, route));
  });
}

test('once a password change is acknowledged, every member route refuses the other session', async () => {
  const owner = await server.addMember(lodge);
  const [changer, other] = [await server.signIn(owner), await server.signIn(owner)];
  let acknowledged = false;

  // Each route is called again and again across the change. A sign-out would end the race itself.
  async function race(route) {
    while (!acknowledged) await call(other, route);
    return call(other, route);
  }
  const racers = routesFor('member')
    .filter(({ url }) => url !== '/auth/logout')
    .map(race);
  const change = await changePassword(changer, owner.password, NEW_PASSWORD);
  acknowledged = true;

  const replies = await Promise.all([...racers, other.request('POST', '/auth/logout')]);
  assert.deepEqual(change.body, { signedOutDevices: 1 });
  for (const reply of replies) {
    assert.deepEqual([kindOf(reply), reply.body.reason], ['signed-out', 'password-changed']);
  }
});
