import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TEMPORARY_PASSWORD_LIFETIME } from '#protocol/sign-in';
import { qrCodeOf } from '#server/qr-code';
import { startLodgeServer } from '#test/support/lodge-server';
import { adminVisitor, slipsIn } from '../support/page-visitor.js';

const INVITATIONS = '/admin/invitations';
const ROLL =
  'Name,Email,Degree\nAlan Reed,reeds@example.org,3\nBob Reed,reeds@example.org,1\nIan Vale,,2';

const server = await startLodgeServer();
after(() => server.stop());

async function importedLodge() {
  const lodge = await server.addLodge();
  const visitor = await adminVisitor(server, lodge);
  const preview = await visitor.post('/admin/members/import', { file: new Blob([ROLL]) });
  await visitor.post(preview.path);

  async function works({ username, password }) {
    const { status } = await server.request('POST', '/auth/login', {
      lodgeId: lodge.lodgeId,
      username,
      password,
    });
    return status === 200;
  }
  const waiting = () =>
    server.app.invitations.invitees(lodge.actor).map(({ username }) => username);
  const invite = (by, path = INVITATIONS) => visitor.post(path, { by });
  return { lodge, visitor, invite, waiting, working: (slips) => Promise.all(slips.map(works)) };
}

test('printed slips work, and survive a reload and the form being sent again', async () => {
  const { lodge, visitor, invite, working } = await importedLodge();
  const page = await invite('print');
  const slips = slipsIn(page.html);
  assert.deepEqual(
    slips.map(({ username }) => username),
    ['alan.reed', 'bob.reed', 'ian.vale'],
  );
  assert.ok(page.html.includes(await qrCodeOf(`cabletow://activate/${lodge.lodgeNumber}`)));

  assert.match((await invite('print')).html, /Nobody needed an invitation/);
  assert.deepEqual(slipsIn((await visitor.get(page.path)).html), slips);
  assert.deepEqual(await working(slips), [true, true, true]);

  const kept =
    server.app.database.serialize().toString('latin1') + server.log() + visitor.cookieLines;
  for (const { password } of slips) {
    assert.ok(!kept.includes(password) && !kept.includes(password.replaceAll('-', '')));
  }
});

test('after two clicks at once there is one set of slips, which can be found again', async () => {
  const { visitor, invite, working } = await importedLodge();
  await Promise.all([invite('print'), invite('print')]);
  const batches = (await visitor.get(INVITATIONS)).html.match(/\/admin\/invitations\/slips\/\w+/g);
  assert.equal(batches.length, 1);
  assert.deepEqual(await working(slipsIn((await visitor.get(batches[0])).html)), [
    true,
    true,
    true,
  ]);
});

test('replacing unused slips retires them, and leaves alone a member who has his own password', async () => {
  const { lodge, visitor, invite, working } = await importedLodge();
  const joined = await server.addMember(lodge);
  const first = await invite('print');
  const second = await invite('print', `${INVITATIONS}/again`);
  await invite('print', `/admin/members/${joined.id}/invite`);

  const accounts = [slipsIn(first.html)[0], slipsIn(second.html)[0], joined];
  assert.deepEqual(await working(accounts), [false, true, true]);
  assert.match((await visitor.get(first.path)).html, /Left out: 3 slips already used or replaced/);
});

test('a password reset gives a slip in place of the old password', async () => {
  const { lodge, visitor, working } = await importedLodge();
  const member = await server.addMember(lodge);
  const { html } = await visitor.post(`/admin/members/${member.id}/reset-password`);
  assert.deepEqual(await working([member, ...slipsIn(html)]), [false, true]);
});

test('each member with an address is mailed his own slip, and the rest wait for paper', async () => {
  const { invite, waiting, working } = await importedLodge();
  const { html } = await invite('email');
  assert.match(html, /2 invitations sent. 1 member must be given a printed slip./);
  const mails = server.sent().filter(({ to }) => to === 'reeds@example.org');
  const slips = mails.flatMap((mail) => slipsIn(mail.html));
  assert.deepEqual(await working(slips), [true, true]);
  assert.ok(mails[0].text.includes(`Temporary password: ${slips[0].password}`));
  assert.equal(mails[0].attachments[0].filename, 'lodge-code.png');
  assert.deepEqual(waiting(), ['ian.vale']);
});

test('a member whose mail is refused is still waiting for an invitation', async (t) => {
  const { invite, waiting } = await importedLodge();
  t.mock.method(server.app.mail, 'send', () => Promise.reject(new Error('No such user')), {
    times: 1,
  });
  assert.match((await invite('email')).html, /1 invitation sent. The mail server refused 1/);
  assert.deepEqual(waiting(), ['alan.reed', 'ian.vale']);
});

test('a password is never mailed to where his sign-in codes go', async () => {
  const { lodge, visitor, invite } = await importedLodge();
  const member = await server.addMember(lodge, { factor: 'email' });
  await visitor.post(`/admin/members/${member.id}/reset-password`);
  assert.match((await invite('email', `${INVITATIONS}/again`)).html, /2 members must be given/);
  const toHim = server.sent().filter(({ to }) => to === member.email);
  assert.ok(toHim.every(({ text }) => !text.includes('Temporary password:')));
});

test('a member whose slip has run out is waiting again', async () => {
  const { invite, waiting } = await importedLodge();
  await invite('print');
  assert.deepEqual(waiting(), []);
  server.moveClock(TEMPORARY_PASSWORD_LIFETIME);
  assert.equal(waiting().length, 3);
});

test('with the mail server down, earlier slips go on working', async (t) => {
  const { invite, working } = await importedLodge();
  const slips = slipsIn((await invite('print')).html);
  t.mock.method(server.app.mail, 'checkConnection', () => Promise.reject(new Error('Refused')));
  const { html } = await invite('email', `${INVITATIONS}/again`);
  assert.match(html, /The mail server did not answer, so nobody was invited/);
  assert.deepEqual(await working(slips), [true, true, true]);
});
