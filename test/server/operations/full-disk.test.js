import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLodgeServer } from '#test/support/lodge-server';
import { times } from '#test/support/served-lodge';

test('a full disk gives a clear error and no damage', async (t) => {
  const server = await startLodgeServer({ env: { CABLETOW_LOG_LEVEL: 'silent' } });
  t.after(server.stop);
  const lodge = await server.addLodge();
  const phone = await server.signIn(await server.addMember(lodge));
  const publish = (number) =>
    server.admin(lodge, 'POST', '/admin/api/notices', {
      title: `Notice ${number}`,
      body: 'Dues are now payable. '.repeat(80),
    });
  const saved = [await publish('before')];

  // At this limit SQLite fails just as it does when the disk has no room.
  const { database } = server.app;
  database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true }) + 3}`);
  const outcomes = await times(40, (number) => publish(number).catch((problem) => problem));
  const refused = outcomes.filter((outcome) => outcome instanceof Error);
  saved.push(...outcomes.filter((outcome) => !refused.includes(outcome)));
  assert.deepEqual([...new Set(refused.map(({ kind }) => kind))], ['server-full']);

  database.pragma('max_page_count = 1000000');
  saved.push(await publish('after'));
  const { notices } = (await phone.request('GET', '/sync')).body;
  assert.deepEqual(notices.map(({ id }) => id).sort(), saved.map(({ id }) => id).sort());
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
});
