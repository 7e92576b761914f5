import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { after, afterEach, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { MAX_DOCUMENT_BYTES } from '#protocol/content';
import { bookOf, lineOfChapter, pdfTitled, publisherOf } from '#test/support/documents';
import { startLodgeServer } from '#test/support/lodge-server';

const server = await startLodgeServer({ env: { CABLETOW_LOG_LEVEL: 'debug' } });
after(() => server.stop());
const lodge = await server.addLodge();
const publish = publisherOf(server, lodge);
const { blobFolder, dataFolder } = server.app.settings;

const storedBlobs = () => fs.readdirSync(blobFolder).sort();
const namedBlobs = () =>
  server.app.database.prepare('SELECT object_key FROM documents ORDER BY 1').pluck().all();
const hasStrayBlob = () => storedBlobs().length > namedBlobs().length;

afterEach(() => assert.deepEqual(storedBlobs(), namedBlobs()));

async function beginUpload(sizeBytes) {
  const authorization = `Bearer ${await server.adminToken(lodge)}`;
  const upload = http.request(`${server.url}/admin/api/books?title=Unfinished`, {
    method: 'POST',
    headers: { authorization, 'content-length': sizeBytes },
  });
  upload.on('error', () => {}).flushHeaders();
  return upload;
}

test('a stored blob opens with the age program, given its key', async () => {
  const text = bookOf(300);
  const { id, objectKey, sizeBytes, sha256 } = await publish.book({}, text);
  const selectKey = server.app.database.prepare('SELECT sealed_key FROM documents WHERE id = ?');
  const input = server.app.blobs.keyOf({ objectKey, sealedKey: selectKey.pluck().get(id) });
  const file = path.join(blobFolder, objectKey);

  assert.deepEqual(execFileSync('age', ['--decrypt', '--identity', '-', file], { input }), text);
  assert.equal(fs.statSync(file).size, sizeBytes);
  assert.equal(hash('sha256', fs.readFileSync(file), 'base64url'), sha256);
});

test('an upload under way is already encrypted, stalls nobody, and leaves nothing when cut', async () => {
  const phone = await server.signIn(await server.addMember(lodge));
  const upload = await beginUpload(MAX_DOCUMENT_BYTES);
  upload.write(bookOf(1000));
  const sizeOf = (name) => fs.statSync(path.join(blobFolder, name)).size;
  while (!storedBlobs().some((name) => sizeOf(name) > 800_000)) await pause(5);

  for (const entry of fs.readdirSync(dataFolder, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    assert.ok(!entry.isFile() || !fs.readFileSync(file).includes(lineOfChapter(2)), file);
  }
  assert.equal((await phone.request('GET', '/sync')).status, 200);

  upload.destroy();
  while (hasStrayBlob()) await pause(5);
  const titles = (await publish.admin('GET', 'books')).map(({ title }) => title);
  assert.ok(!titles.includes('Unfinished'));
  assert.doesNotMatch(server.log(), /Request failed/);
});

test('an upload past the size limit is refused before any of it is sent', async () => {
  const upload = await beginUpload(MAX_DOCUMENT_BYTES + 1);
  const [reply] = await once(upload, 'response');
  assert.equal(reply.statusCode, 413);
  assert.equal((await json(reply)).detail, 'The file is over the limit of 100 MB.');
  upload.destroy();
});

test('a stream of no stated length is refused when it passes the limit', async () => {
  const stream = Readable.from([bookOf(10), Buffer.alloc(MAX_DOCUMENT_BYTES)]);
  await assert.rejects(server.app.books.publish(lodge.actor, { title: 'Endless' }, stream), {
    kind: 'too-large',
  });
});

const NOT_UTF8 = /neither a PDF nor UTF-8 text.*Markdown in UTF-8/;
const UNSHOWABLE = [
  ['an archive', 'book', gzipSync(bookOf(2)), /in GZ format/],
  ['rich text', 'book', Buffer.from('{\\rtf1\\ansi Minutes}'), /in RTF format/],
  ['a web page', 'book', Buffer.from('\uFEFF<!DOCTYPE html><p>Minutes'), /in HTML format/],
  ['UTF-16 text', 'book', Buffer.from('# Guide', 'utf16le'), NOT_UTF8],
  ['Latin-1 far into a book', 'book', Buffer.concat([bookOf(900), Buffer.of(0xe9)]), NOT_UTF8],
  ['nothing', 'book', Buffer.alloc(0), /The file is empty/],
  ['a long text', 'file', bookOf(5000), /not a PDF, so the app cannot show it. Save it as a PDF/],
];
for (const [what, itemType, bytes, cause] of UNSHOWABLE) {
  test(`${what} is refused as a ${itemType}, with the cause`, () =>
    assert.rejects(publish[itemType]({}, bytes), cause));
}

test('the type comes from the bytes, and prose that starts like a binary format is prose', async () => {
  const typeOf = async (bytes) => (await publish.book({}, bytes)).mimeType;
  assert.equal(await typeOf(await pdfTitled('History')), 'application/pdf');
  assert.equal(await typeOf(Buffer.from('BM stands for business meeting.')), 'text/markdown');
  assert.equal(await typeOf(Buffer.from('é'.repeat(100_001))), 'text/markdown');
});

test('a book sent inside a form is refused, not stored with its wrapping', async () => {
  const { body } = await server.request('POST', '/admin/api/books?title=Form', bookOf(1), {
    authorization: `Bearer ${await server.adminToken(lodge)}`,
    'content-type': 'multipart/form-data; boundary=part',
  });
  assert.equal(body.detail, 'Send the file itself, not a form.');
});

test('a title is trimmed, and one of spaces alone is refused', async () => {
  assert.equal((await publish.file({ title: '  Minutes ' })).title, 'Minutes');
  await assert.rejects(publish.book({ title: '   ' }), /title is required/);
  await assert.rejects(publish.file({ category: 'menus' }), /category must be one of/);
});

test('replacing makes the next version, editing keeps it, and withdrawing ends it', async () => {
  const { id, objectKey } = await publish.file({ title: 'Draft' });
  const replace = (bytes) => publish.admin('PUT', `files/${id}/blob`, bytes);

  await assert.rejects(replace(bookOf(1)), /not a PDF/);
  assert.ok(storedBlobs().includes(objectKey));

  const pdf = await pdfTitled('Final');
  const versions = (await Promise.all([replace(pdf), replace(pdf)])).map(({ version }) => version);
  assert.deepEqual(versions.sort(), [2, 3]);

  await publish.admin('PATCH', `files/${id}`, { title: 'Final', category: 'minutes' });
  const [{ title, category, version, minDegree }] = await publish.admin('GET', 'files');
  assert.deepEqual([title, category, version, minDegree], ['Final', 'minutes', 3, 1]);

  await publish.admin('DELETE', `files/${id}`);
  await assert.rejects(replace(pdf), /no longer available/);
  assert.equal((await publish.admin('GET', 'log'))[0].summary, 'Withdrew the file “Final”');
});

test('one lodge’s admin can neither see nor change another’s items', async () => {
  const stranger = publisherOf(server, await server.addLodge());
  const items = {
    books: await publish.book(),
    files: await publish.file(),
    notices: await publish.notice(),
  };
  const refused = (...request) => assert.rejects(stranger.admin(...request), /no longer available/);
  for (const [collection, { id }] of Object.entries(items)) {
    assert.deepEqual(await stranger.admin('GET', collection), []);
    await refused('PATCH', `${collection}/${id}`, { minDegree: 1 });
    await refused('DELETE', `${collection}/${id}`);
  }
  await refused('PUT', `books/${items.books.id}/blob`, bookOf(1));
});

test('a blob that a kill left behind is cleared at the next start', async () => {
  fs.writeFileSync(path.join(blobFolder, 'left-behind.age'), 'half an upload');
  await server.restart();
  await server.request('GET', '/health');
  assert.equal(hasStrayBlob(), false);
});
