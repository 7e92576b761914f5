import assert from 'node:assert/strict';
import { createPrivateKey, createPublicKey } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { HOUR } from '#protocol/time';
import { commandIn } from '#test/support/command';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import { readBook } from '../support/downloads.js';

const FIXTURES = path.join(import.meta.dirname, '../../fixtures');

const keysFrom = (pem) => ({ privateKey: createPrivateKey(pem), publicKey: createPublicKey(pem) });

/** `actual` less the fields that `kept` lacks, since a later version may add some. */
function narrowedTo(kept, actual) {
  if (Array.isArray(actual)) return actual.map((item, index) => narrowedTo(kept[index], item));
  if (!kept || !actual || typeof kept !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(kept).map((key) => [key, narrowedTo(kept[key], actual[key])]),
  );
}

for (const name of (await fs.readdir(FIXTURES)).filter((each) => each.startsWith('server-'))) {
  test(`the data folder ${name} opens whole`, async (t) => {
    const kept = JSON.parse(await fs.readFile(path.join(FIXTURES, name, 'kept.json')));
    const { dataFolder, remove } = commandIn();
    await fs.cp(path.join(FIXTURES, name, 'data'), dataFolder, { recursive: true });
    const server = await startLodgeServer({
      env: { CABLETOW_DATA: dataFolder, CABLETOW_URL: kept.url },
    });
    t.after(() => server.stop().then(remove));
    server.moveClock(kept.keptAt + HOUR - Date.now());

    const [phone, lostPhone] = kept.phones.map(({ privateKeys, ...tokens }) =>
      Object.assign(server.newPhone({ keys: privateKeys.map(keysFrom) }), tokens),
    );
    const { tag, ...collections } = kept.synced;
    const { body } = await phone.request('GET', '/sync');
    assert.deepEqual(narrowedTo(collections, body), collections);
    assert.equal(await readBook(phone, body.books[0]), kept.bookText);
    assert.equal(kindOf(await lostPhone.request('GET', '/sync')), 'revoked');

    await server.signIn(kept.member, phone);
    assert.equal(phone.vaultKey, kept.phones[0].vaultKey);
    assert.notEqual(phone.sessionToken, kept.phones[0].sessionToken);
  });
}
