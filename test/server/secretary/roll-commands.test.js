import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { commandIn } from '#test/support/command';
import { startLodgeServer } from '#test/support/lodge-server';
import { slipsIn } from '../support/page-visitor.js';

const ROLL = 'Name;Email;Degree\nAlan Reed;alan@example.org;MM\nIan Vale;;\n';

const server = await startLodgeServer();
const cabletow = commandIn(undefined, server.env);
after(() => cabletow.remove().then(server.stop));

async function newLodge() {
  const lodge = await server.addLodge();
  const member = (...words) => cabletow.run('member', ...words, '--lodge', lodge.lodgeNumber);
  function importRoll(text, ...options) {
    fs.writeFileSync(path.join(cabletow.folder, 'roll.csv'), text);
    return member('import', 'roll.csv', ...options);
  }
  return { lodge, member, importRoll };
}

test('member import refuses whole, previews, imports, and then has nothing to do', async () => {
  const { lodge, member, importRoll } = await newLodge();
  const refused = await importRoll(`${ROLL}Bob Ray;;JW`);
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /Nothing was imported.\nRow 4: the degree “JW” is not clear/);
  assert.match((await importRoll(ROLL, '--dry-run')).stdout, /Nothing was saved.* 2 added/);
  assert.deepEqual(server.app.members.list(lodge.actor), []);

  assert.match((await importRoll(ROLL)).stderr, /Row 3: Ian Vale has no degree/);
  assert.match((await importRoll(ROLL)).stdout, /0 added, 0 changed, 2 unchanged/);
  const listed = JSON.parse((await member('list', '--json')).stdout);
  assert.deepEqual(
    listed.map(({ lodgeId, displayName, degree, mfaEnrolled }) => [
      lodgeId,
      displayName,
      degree,
      mfaEnrolled,
    ]),
    [
      [lodge.lodgeId, 'Alan Reed', 3, false],
      [lodge.lodgeId, 'Ian Vale', 1, false],
    ],
  );
});

test('member invite mails some, writes slips for the rest, and never overwrites them', async () => {
  const { lodge, member, importRoll } = await newLodge();
  await importRoll(ROLL);
  assert.match(
    (await member('invite', '--email')).stdout,
    /sent: 1\nThese need a printed slip: Ian Vale/,
  );
  await member('invite', '--out', 'slips.html');
  assert.equal((await member('invite', '--again', '--out', 'slips.html')).code, 1);
  assert.match((await member('invite')).stdout, /Nobody needs an invitation/);

  const file = path.join(cabletow.folder, 'slips.html');
  assert.equal(fs.statSync(file).mode & 0o077, 0);
  const slips = slipsIn(server.sent().at(-1).html + fs.readFileSync(file));
  assert.deepEqual(
    slips.map(({ username }) => username),
    ['alan.reed', 'ian.vale'],
  );
  for (const { username, password } of slips) {
    const { body } = await server.request('POST', '/auth/login', {
      lodgeId: lodge.lodgeId,
      username,
      password,
    });
    assert.equal(body.step, 'new-password');
  }
  assert.match(
    (await member('invite', 'ian.vale')).stdout,
    /Username: ian.vale\nTemporary password: /,
  );
});
