import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { adminRequester } from '#dev/admin-client';
import { commandIn } from '#test/support/command';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import { serveFilled } from '#test/support/served-lodge';
import { readBook } from '../support/downloads.js';
import { addRepliers, assertNoneLost, keepReplying } from '../support/repliers.js';

const edition = (version) =>
  Buffer.from(`# Edition ${version}\n\n${'Brotherly love. '.repeat(9000)}`);

let original, backupFile, masterKeyFile, beforeBackup;

before(async () => {
  original = await serveFilled(async (server) => {
    const filled = await addRepliers(server);
    return { ...filled, adminToken: await server.adminToken(filled.lodge) };
  });
  const { cabletow, serving, repliers, adminToken } = original;
  backupFile = path.join(cabletow.folder, 'lodge backup.tar');
  masterKeyFile = path.join(cabletow.dataFolder, 'master.key');

  const admin = adminRequester(serving.url, adminToken);
  const book = await admin('POST', '/admin/api/books?title=History', edition(1));
  const load = keepReplying(repliers);
  await load.reach(100);
  beforeBackup = repliers.map((replier) => ({ ...replier }));

  let saved = false;
  const backingUp = cabletow.ok('backup', backupFile).finally(() => (saved = true));
  for (let version = 2; !saved; version += 1) {
    await admin('PUT', `/admin/api/books/${book.id}/blob`, edition(version));
  }
  await Promise.all([backingUp, load.stop()]);
  await serving.stop();
});
after(() => original.cabletow.remove());

function newMachine(t, settings = { CABLETOW_MASTER_KEY_FILE: masterKeyFile }) {
  const cabletow = commandIn(undefined, settings);
  t.after(cabletow.remove);
  return cabletow;
}

async function assertRefused(cabletow, file, cause) {
  const { code, stderr } = await cabletow.run('restore', file);
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

test('a backup taken under load restores whole, ends every session, and its files decrypt', async (t) => {
  const cabletow = newMachine(t);
  await cabletow.ok('restore', backupFile);
  const env = { ...cabletow.env, PORT: original.cabletow.env.PORT };
  const server = await startLodgeServer({ env });
  t.after(server.stop);

  const admin = adminRequester(server.url, original.adminToken);
  await assert.rejects(admin('GET', '/admin/api/members'), { status: 401 });
  for (const { member, phone } of beforeBackup) {
    assert.equal(kindOf(await phone.request('GET', '/sync')), 'signed-out');
    await server.signIn(member, phone);
  }
  await assertNoneLost(beforeBackup);

  const [{ phone }] = beforeBackup;
  const [restored] = (await phone.request('GET', '/sync')).body.books;
  assert.equal(await readBook(phone, restored), edition(restored.version).toString());
});

test('a backup is private to its owner, holds no master key, and overwrites no file', async () => {
  const masterKey = (await fs.readFile(masterKeyFile, 'utf8')).trim();
  const backup = await fs.readFile(backupFile);
  assert.ok(!backup.includes(masterKey) && !backup.includes(masterKey, 0, 'hex'));
  assert.equal((await fs.stat(backupFile)).mode & 0o777, 0o600);

  assert.match((await original.cabletow.run('backup', backupFile)).stderr, /is already there/);
  assert.ok(backup.equals(await fs.readFile(backupFile)));
});

test('a restore refuses to overwrite data', () =>
  assertRefused(original.cabletow, backupFile, /already holds data/));

test('a restore needs the backup’s own master key, and works once it is put back', async (t) => {
  const cabletow = newMachine(t, {});
  const keyFile = path.join(cabletow.dataFolder, 'master.key');
  await assertRefused(cabletow, backupFile, /master key .* is missing/);
  await fs.writeFile(keyFile, 'ab'.repeat(32));
  await assertRefused(cabletow, backupFile, /is not the master key/);

  await fs.copyFile(masterKeyFile, keyFile);
  await cabletow.ok('restore', backupFile);
  assert.deepEqual(await fs.readdir(cabletow.dataFolder), ['blobs', 'cabletow.db', 'master.key']);
});

test('a backup that is cut short, damaged or something else is refused, and leaves nothing', async (t) => {
  const cabletow = newMachine(t);
  const whole = await fs.readFile(backupFile);
  const damaged = Buffer.from(whole);
  damaged[whole.length - 50_000] ^= 1;

  for (const bytes of [whole.subarray(0, -50_000), damaged, Buffer.from('Minutes')]) {
    const file = path.join(cabletow.folder, 'spoilt.tar');
    await fs.writeFile(file, bytes);
    await assertRefused(cabletow, file, /is not a whole Cabletow backup/);
    assert.deepEqual(await fs.readdir(cabletow.dataFolder), []);
  }
});
