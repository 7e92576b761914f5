import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CONTENT_KEY_HEADER } from '#protocol/content-keys';
import { bookOf, publisherOf } from '#test/support/documents';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';
import { fetchBook, readBook, unwrap } from './support/downloads.js';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();
const publish = publisherOf(server, lodge);
const member = await server.addMember(lodge);
const phone = await server.signIn(member);

const fetchRange = (path, range) => phone.request('GET', path, undefined, { headers: { range } });

const fetchWhole = (book) => fetchBook(phone, book);

test('a download is ciphertext, and the key wrapped for this device opens it', async () => {
  const book = await publish.book({}, bookOf(100));
  assert.ok(!(await fetchWhole(book)).body.includes('Chapter'));
  assert.equal(await readBook(phone, book), bookOf(100).toString());
});

test('a key wrapped for one device opens on no other, and for no other item or version', async () => {
  const { wrappedKey, binding } = await fetchWhole(await publish.book());
  const other = await server.signIn(member);
  const refused = (device, changes) =>
    assert.rejects(unwrap(wrappedKey, device, { ...binding, ...changes }), { name: 'OpenError' });

  await refused(other);
  await refused(other, { licenceId: other.licenceId });
  for (const field of Object.keys(binding)) await refused(phone, { [field]: 2 });
});

test('each item and each version has a key of its own', async () => {
  const book = await publish.book();
  const keys = [await fetchWhole(book), await fetchWhole(await publish.book())];
  keys.push(await fetchWhole(await publish.admin('PUT', `books/${book.id}/blob`, bookOf(3))));
  assert.equal(new Set(keys.map(({ contentKey }) => contentKey)).size, 3);
  assert.equal(
    kindOf(await fetchRange(`/books/${book.id}/blob?version=1`, 'bytes=9-')),
    'outdated-version',
  );
});

test('ranges add up to the whole, and only the last carries the key', async () => {
  const book = await publish.book();
  const path = `/books/${book.id}/blob?version=1`;
  const first = await fetchRange(path, 'bytes=0-0');
  const middle = await fetchRange(path, `bytes=1-${book.sizeBytes - 11}`);
  const last = await fetchRange(path, 'bytes=-10');

  assert.equal(first.status, 206);
  assert.equal(first.headers['content-range'], `bytes 0-0/${book.sizeBytes}`);
  const parts = [first, middle, last];
  assert.deepEqual(Buffer.concat(parts.map(({ body }) => body)), (await fetchWhole(book)).body);
  assert.deepEqual(
    parts.map(({ headers }) => CONTENT_KEY_HEADER in headers),
    [false, false, true],
  );

  for (const range of [`bytes=${book.sizeBytes}-`, 'bytes=9-3', 'bytes=-0', 'bytes=0-1,5-6', 'x']) {
    assert.equal(kindOf(await fetchRange(path, range)), 'bad-range', range);
  }
});

test('what is above his degree is in no list, route, blob or key', async () => {
  const own = await server.addLodge();
  const publisher = publisherOf(server, own);
  const apprentice = await server.addMember(own, { degree: 1 });
  const device = await server.signIn(apprentice);
  const get = (path) => device.request('GET', path);
  const items = {
    books: await publisher.book({ minDegree: 2 }),
    files: await publisher.file({ minDegree: 2 }),
    notices: await publisher.notice({ minDegree: 2 }),
  };

  async function reach() {
    const { books, files, notices } = (await get('/sync')).body;
    const blobs = [
      await get(`/books/${items.books.id}/blob`),
      await get(`/files/${items.files.id}/blob`),
    ];
    return {
      listed: books.length + files.length + notices.length,
      routes: (await get('/licence/status?after=0')).body.routes.length,
      blobs: blobs.map(({ status }) => status),
      keys: blobs.filter(({ headers }) => headers[CONTENT_KEY_HEADER]).length,
    };
  }
  const nothing = { listed: 0, routes: 0, blobs: [404, 404], keys: 0 };

  assert.deepEqual(await reach(), nothing);
  await publisher.setDegree(apprentice, 2);
  assert.deepEqual(await reach(), { listed: 3, routes: 3, blobs: [200, 200], keys: 2 });
  for (const [collection, { id }] of Object.entries(items)) {
    await publisher.admin('PATCH', `${collection}/${id}`, { minDegree: 3 });
  }
  assert.deepEqual(await reach(), nothing);
});

test('another lodge’s book, and a book asked for as a file, are not found', async () => {
  const foreign = await publisherOf(server, await server.addLodge()).book();
  const own = await publish.book();
  for (const path of [`/books/${foreign.id}/blob`, `/files/${own.id}/blob`]) {
    assert.equal(kindOf(await phone.request('GET', path)), 'not-found');
  }
});
