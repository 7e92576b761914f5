import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { messageOf, send } from '#dev/http-client';
import { readDatabase } from '#server/backup/layout';
import { dataFolderPaths } from '#server/data-folder';
import { commandIn } from '#test/support/command';

async function initialised(t, settings) {
  const cabletow = commandIn(undefined, settings);
  t.after(cabletow.remove);
  await cabletow.ok('init');
  return cabletow;
}

async function loggedRefusal(cabletow) {
  const { url, stop, output } = await cabletow.serve();
  const headers = { 'x-forwarded-for': '127.0.0.8, 127.0.0.9' };
  await send(url, messageOf('GET', '/lodges/lookup?number=SECRET77', null, headers));
  await stop();
  assert.doesNotMatch(output(), /SECRET77/);
  const lines = output().trim().split('\n');
  return lines.map((line) => JSON.parse(line)).find(({ status }) => status === 404);
}

test('a new server listens on loopback, is healthy, has no accounts and stops cleanly', async (t) => {
  const cabletow = await initialised(t);
  const { url, stop } = await cabletow.serve();
  assert.equal(new URL(url).hostname, '127.0.0.1');
  assert.deepEqual((await send(url, messageOf('GET', '/health'))).body, { status: 'ok' });

  assert.deepEqual(await stop(), [0, null]);
  assert.deepEqual(await fs.readdir(cabletow.dataFolder), ['blobs', 'cabletow.db', 'master.key']);
  const members = readDatabase(dataFolderPaths(cabletow.dataFolder).databaseFile, (connection) =>
    connection.prepare('SELECT * FROM members').all(),
  );
  assert.deepEqual(members, []);
});

test('a forwarding header is believed only from a proxy named in the settings', async (t) => {
  const cabletow = await initialised(t);
  assert.equal((await loggedRefusal(cabletow)).ip, '127.0.0.1');
  cabletow.env.CABLETOW_TRUST_PROXY = '127.0.0.1';
  assert.equal((await loggedRefusal(cabletow)).ip, '127.0.0.9');
});

test('the server will not start without its master key, and init makes no new one', async (t) => {
  const cabletow = await initialised(t);
  await fs.rm(path.join(cabletow.dataFolder, 'master.key'));
  for (const command of ['init', 'serve']) {
    const { code, stderr } = await cabletow.run(command);
    assert.equal(code, 1);
    assert.match(stderr, /The master key .* is missing/);
  }
});

test('no data, data from a newer version and a bad setting are each named', async (t) => {
  const cabletow = commandIn();
  t.after(cabletow.remove);
  assert.match((await cabletow.run('serve')).stderr, /Run "cabletow init"/);

  await cabletow.ok('init');
  const { databaseFile } = dataFolderPaths(cabletow.dataFolder);
  readDatabase(databaseFile, (connection) => connection.pragma('user_version = 999'));
  assert.match((await cabletow.run('serve')).stderr, /written by a newer Cabletow/);

  cabletow.env.PORT = 'eighty';
  assert.match((await cabletow.run('serve')).stderr, /PORT must be/);
});
