import assert from 'node:assert/strict';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import QRCode from 'qrcode';
import { signInAdmin } from '#dev/admin-client';
import { commandIn } from '#test/support/command';
import { startLodgeServer } from '#test/support/lodge-server';
import {
  assertSignedIn,
  NEW_PASSWORD,
  reaches,
  refused,
  signInSteps,
  sync,
} from '#test/support/sign-in-steps';

// The command works in its own process, on the data of a server that is running.
const server = await startLodgeServer();
const cabletow = commandIn(undefined, { CABLETOW_DATA: server.env.CABLETOW_DATA });
after(() => Promise.all([server.stop(), cabletow.remove()]));

const lookUp = (number) => server.request('GET', `/lodges/lookup?number=${number}`);
const printed = (label, output) => new RegExp(`^${label}: (.+)$`, 'm').exec(output)[1];

async function assertFails(cause, ...args) {
  const { code, stderr } = await cabletow.run(...args);
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

async function lodgeWithPhone() {
  const lodge = await server.addLodge();
  const member = await server.addMember(lodge);
  const run = (...args) => cabletow.ok(...args, '--lodge', lodge.lodgeNumber.toLowerCase());
  return { lodge, member, run, phone: await server.signIn(member) };
}

describe('the cabletow command', { concurrency: 3 }, () => {
  test('makes a lodge and its first admin from details as people type them', async () => {
    const crest = path.join(cabletow.folder, 'crest.png');
    await QRCode.toFile(crest, 'crest');
    const details = ['--number', ' sj-1717 ', '--name', 'St John', '--zone', 'europe/london'];
    await cabletow.ok('lodge', 'add', ...details, '--primary', '800000', '--crest', crest);
    const { body } = await lookUp('SJ1717');
    assert.deepEqual(
      [body.name, body.timeZone, body.primaryColor],
      ['St John', 'Europe/London', '#800000'],
    );
    assert.equal((await fetch(body.crestUrl)).status, 200);

    const slip = await cabletow.ok(
      'member',
      'add',
      '--lodge',
      'sj 1717',
      '--name',
      'Tom Hardy',
      '--admin',
    );
    const admin = await signInAdmin(server.url, {
      lodgeNumber: 'SJ1717',
      username: printed('Username', slip),
      password: printed('Temporary password', slip),
      newPassword: NEW_PASSWORD,
    });
    const [{ displayName, degree }] = await admin.request('GET', '/admin/api/members');
    assert.deepEqual([displayName, degree], ['Tom Hardy', 1]);
  });

  test('refuses bad input with its cause, and adds nothing', async () => {
    const { lodgeNumber } = await server.addLodge();
    const add = (number, zone) => [
      'lodge',
      'add',
      '--name',
      'Unity',
      '--number',
      number,
      '--zone',
      zone,
    ];
    await assertFails(/4 to 10 letters.*not the time zone/, ...add('12', 'BST'));
    await assertFails(/already belongs to Harmony/, ...add(lodgeNumber, 'UTC'));
    await assertFails(
      /PNG, JPEG or WebP/,
      ...add('UNITY1', 'UTC'),
      '--crest',
      import.meta.filename,
    );
    await assertFails(/No lodge here has the number UNITY1/, 'member', 'list', '--lodge', 'unity1');
    await assertFails(/no such member/, 'member', 'end', '--lodge', lodgeNumber, 'nobody');
  });

  test('changes, lists and ends members', async () => {
    const { lodge, member, run, phone } = await lodgeWithPhone();
    await run('member', 'update', member.username.toUpperCase(), '--degree', 'FC');
    const [{ id, lodgeId, displayName, degree, mfaEnrolled, isAdmin }] = JSON.parse(
      await run('member', 'list', '--json'),
    );
    assert.deepEqual(
      [id, lodgeId, displayName, degree, mfaEnrolled, isAdmin],
      [member.id, lodge.lodgeId, member.displayName, 2, true, false],
    );

    await run('member', 'end', member.id);
    await refused('revoked', sync(phone));
    assert.equal(await run('member', 'list'), 'No members\n');
  });

  test('resets a second factor and a password', async () => {
    const { member, run } = await lodgeWithPhone();
    const steps = signInSteps(server, member);
    await run('member', 'reset-second-factor', member.username);
    await reaches('enrol', steps.login());
    const slip = await run('member', 'reset-password', member.username);
    await reaches('new-password', steps.login({ password: printed('Temporary password', slip) }));
  });

  test('revokes a device, with effect on its next request', async () => {
    const { run, phone } = await lodgeWithPhone();
    await assertSignedIn(phone);
    await run('device', 'revoke', phone.licenceId);
    await refused('revoked', sync(phone));
    assert.match(
      await run('device', 'list'),
      new RegExp(`${phone.licenceId}.*waiting for the phone`),
    );
  });

  test('suspends, renames and resumes a lodge', async () => {
    const { run, phone } = await lodgeWithPhone();
    await run('lodge', 'suspend');
    await refused('lodge-suspended', sync(phone));
    await run('lodge', 'update', '--name', 'Lodge of Patience');
    assert.match(await cabletow.ok('lodge', 'list'), /Lodge of Patience .* suspended/);
    await run('lodge', 'resume');
    assert.equal((await sync(phone)).body.lodge.name, 'Lodge of Patience');
  });

  test('links a lodge hosted elsewhere, whose lookup then gives its own address and key', async (t) => {
    const elsewhere = await startLodgeServer();
    t.after(() => elsewhere.stop());
    const { actor, ...entry } = await elsewhere.addLodge({
      number: 'FAR001',
      primaryColor: 'green',
    });
    const link = (number) => ['lodge', 'link', '--lodge', number, '--url', elsewhere.url];

    await cabletow.ok(...link('far001'));
    assert.deepEqual((await lookUp('FAR001')).body, { ...entry, apiBase: elsewhere.url });
    await assert.rejects(server.addLodge({ number: 'FAR001' }), /already belongs/);
    await assertFails(/answered: No lodge found/, ...link('FAR002'));

    await cabletow.ok('lodge', 'unlink', '--lodge', 'FAR001');
    await refused('unknown-lodge', lookUp('FAR001'));
  });
});
