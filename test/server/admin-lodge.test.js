import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import QRCode from 'qrcode';
import { startLodgeServer } from '#test/support/lodge-server';
import { refused, sync } from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();

const CREST = '/admin/api/lodge/crest';
const fetchCrest = ({ crestUrl }) => server.request('GET', new URL(crestUrl).pathname);

test('new colours and a new contact reach a phone on its next sync', async () => {
  const phone = await server.signIn(await server.addMember(lodge));
  const { tag } = (await sync(phone)).body;
  await server.admin(lodge, 'PATCH', '/admin/api/lodge', {
    primaryColor: 'maroon',
    secretaryPhone: ' 020 7946 0000 ',
  });

  const { body } = await phone.request('GET', `/sync?since=${tag}`);
  const { primaryColor, accentColor, secretary } = body.lodge;
  assert.deepEqual(
    [primaryColor, accentColor, secretary.phone],
    ['#800000', lodge.accentColor, '020 7946 0000'],
  );
});

test('bad details are all named, and none of the change is kept', async () => {
  const changes = { name: 'Renamed', timeZone: 'BST', accentColor: 'shiny' };
  await assert.rejects(server.admin(lodge, 'PATCH', '/admin/api/lodge', changes), /BST.*shiny/);
  assert.equal((await server.admin(lodge, 'GET', '/admin/api/lodge')).name, lodge.name);
});

test('a crest is public, typed by its content, and has a new address each time', async () => {
  const pictures = {
    'image/png': await QRCode.toBuffer('crest'),
    'image/jpeg': Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex'),
    'image/webp': Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64'),
  };
  let previous;
  for (const [type, picture] of Object.entries(pictures)) {
    const updated = await server.admin(lodge, 'PUT', CREST, picture);
    const { headers, body } = await fetchCrest(updated);
    assert.deepEqual([headers['content-type'], body], [type, picture]);
    if (previous) await refused('not-found', fetchCrest(previous));
    previous = updated;
  }
  assert.equal((await server.admin(lodge, 'DELETE', CREST)).crestUrl, null);
});

test('a crest that is too large or no picture is refused with the cause', async () => {
  const put = (bytes) => server.admin(lodge, 'PUT', CREST, bytes, { 'content-type': 'image/png' });
  const png = await QRCode.toBuffer('crest');
  for (const bytes of [
    Buffer.from('<svg onload="alert(1)"/>'),
    Buffer.alloc(0),
    png.subarray(0, 9),
  ]) {
    await assert.rejects(put(bytes), { kind: 'unsupported-type', message: /PNG, JPEG or WebP/ });
  }
  const huge = Buffer.concat([png, Buffer.alloc(1024 * 1024)]);
  await assert.rejects(put(huge), { kind: 'too-large', message: 'A crest may be at most 1 MB.' });
});
