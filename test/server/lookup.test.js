import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { INSTALL_HEADER } from '#protocol/headers';
import { MINUTE } from '#protocol/time';
import { startLodgeServer } from '#test/support/lodge-server';
import { assertSignedIn, atOnce, refused } from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const { actor, ...entry } = await server.addLodge({ number: 'AB1234', secretary: { name: 'Tom' } });

const lookUp = (number, install = randomUUID()) =>
  server.request('GET', `/lodges/lookup?${new URLSearchParams({ number })}`, undefined, {
    [INSTALL_HEADER]: install,
  });

test('a lodge is found by its number in any case, with stray spaces or dashes', async () => {
  for (const typed of ['AB1234', ' ab 1234\n', 'Ab-12–34', '\u200BＡＢ1234']) {
    assert.deepEqual((await lookUp(typed)).body, entry);
  }
  assert.equal(entry.apiBase, server.url);
  assert.deepEqual(Object.keys(entry.signingKey).sort(), ['crv', 'kty', 'x', 'y']);
});

test('an unknown number and a suspended lodge have answers of their own', async () => {
  assert.equal((await refused('unknown-lodge', lookUp('ZZ9999'))).detail, 'No lodge found');
  const closed = await server.addLodge();
  await server.app.lodges.suspend(closed.actor);
  await refused('lodge-suspended', lookUp(closed.lodgeNumber));
});

test('the 11th lookup in 10 minutes is told how long to wait', async () => {
  const install = randomUUID();
  await atOnce(10, () => refused('unknown-lodge', lookUp('ZZ9999', install)));
  server.moveClock(4 * MINUTE);

  const { detail, retryAfter } = await refused('rate-limited', lookUp('AB1234', install));
  assert.equal(detail, 'Too many tries. Please wait 6 minutes.');
  server.moveClock(retryAfter * 1000);
  assert.equal((await lookUp('AB1234', install)).status, 200);
});

test('40 phones on one address all get in', async () => {
  await atOnce(40, async () => {
    assert.equal((await lookUp('AB1234')).status, 200);
    await assertSignedIn(await server.signIn(await server.addMember({ actor })));
  });
});

test('an address gets 600 lookups, however many installs it claims to be', async () => {
  server.moveClock(10 * MINUTE);
  for (let round = 0; round < 30; round += 1) {
    await atOnce(20, () => refused('unknown-lodge', lookUp('ZZ9999')));
  }
  await refused('rate-limited', lookUp('AB1234'));
});
