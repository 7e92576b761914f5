import fs from 'node:fs';
import path from 'node:path';
import { MEGABYTE } from '#protocol/content';
import { DAY } from '#protocol/time';
import { bookOf, lineOfChapter } from '#test/support/documents';
import { blobsOn, joinNewLodge } from '../support/content';
import { server } from '../support/server';
import { placesHolding } from '../support/storage';
import { until } from '../support/until';

const CHAPTERS = 1300;
const RANGE = MEGABYTE / 2;

beforeAll(() => server.restart({ CABLETOW_LOG_LEVEL: 'debug' }));

/** A member with a book of three ranges in his Library. */
async function withBook() {
  const joined = await joinNewLodge();
  const { phone, lodgeId } = joined;
  const book = await joined.publish.book({ minDegree: 2 }, bookOf(CHAPTERS));
  await joined.sync();
  const copy = () => phone.record(lodgeId, 'downloads')?.[book.id];
  return {
    ...joined,
    book,
    copy,
    download: () => phone.load('Services/content/downloads').download(lodgeId, 'book', book.id),
    failure: () => phone.reduxState().transfers[lodgeId][book.id]?.failure,
    async reads(edition) {
      const { pages } = await phone.load('Services/content/openCopy').openCopy(lodgeId, copy());
      return pages.join('') === bookOf(CHAPTERS, edition).toString().trim();
    },
  };
}

const spoilSecondRange = (fault) => server.proxy.add({ fault, path: '/blob', skip: 1, times: 1 });

async function startsAskedFor() {
  const requests = await server.proxy.requests({ path: '/blob' });
  return requests.map(({ headers }) => Number(/\d+/.exec(headers.range)) / RANGE);
}

async function midDownload(download, interrupt) {
  await spoilSecondRange('hold-request');
  const downloading = download();
  await until(async () => (await server.proxy.heldCount()) === 1);
  await interrupt();
  await server.proxy.release();
  await downloading;
}

test('a download that is cut stays not downloaded, and resumes after a restart', async () => {
  const { phone, lodge, member, download, copy, failure, reads } = await withBook();
  await spoilSecondRange('cut');
  await download();
  expect(copy()).toBeUndefined();
  expect(failure()).toMatch(/Cannot reach the lodge/);

  await phone.relaunch();
  await phone.unlock(lodge, member);
  await Promise.all([download(), download()]);
  expect(await startsAskedFor()).toEqual([0, 1, 1, 2]);
  expect(await reads()).toBe(true);
});

test('a corrupted download stays not downloaded, and the next try starts afresh', async () => {
  const { phone, download, copy, failure, reads } = await withBook();
  await spoilSecondRange('corrupt');
  await download();
  expect([copy(), blobsOn(phone)]).toEqual([undefined, []]);
  expect(failure()).toMatch(/damaged/);

  await download();
  expect(await reads()).toBe(true);
});

test('a download outlived by a new version is never mixed with it', async () => {
  const { phone, publish, book, download, copy, failure, reads } = await withBook();
  await midDownload(download, () =>
    publish.admin('PUT', `books/${book.id}/blob`, bookOf(CHAPTERS, 'Second')),
  );
  expect([copy(), blobsOn(phone)]).toEqual([undefined, []]);
  expect(failure()).toMatch(/newer version/);

  await download();
  expect(await reads('Second')).toBe(true);
});

test('a download outlived by a lower degree leaves nothing', async () => {
  const { phone, lodgeId, member, publish, download, copy } = await withBook();
  await midDownload(download, () => publish.setDegree(member, 1));
  expect([copy(), blobsOn(phone), phone.record(lodgeId, 'books')]).toEqual([undefined, [], []]);
});

test('a download that he stops shows no failure, and keeps what came', async () => {
  const { phone, lodgeId, book, download, copy, failure } = await withBook();
  const { stopDownload } = phone.load('Services/content/downloads');
  await midDownload(download, () => stopDownload(lodgeId, book.id));
  expect([copy(), failure(), blobsOn(phone)]).toEqual([undefined, undefined, [book.objectKey]]);
});

test('killed at any write of an update, the phone holds one whole version', async () => {
  const { phone, lodge, member, publish, sync, book, download, reads } = await withBook();
  await download();
  let [held, killed] = ['First', true];
  for (let write = 1; killed; write += 1) {
    const edition = `Number ${write}`;
    const update = await publish.admin('PUT', `books/${book.id}/blob`, bookOf(CHAPTERS, edition));
    await sync();
    killed = await phone.killAtWrite(write, download);
    await phone.relaunch();
    await phone.unlock(lodge, member);
    expect((await reads(held)) || (await reads(edition))).toBe(true);

    await download();
    expect([await reads(edition), blobsOn(phone)]).toEqual([true, [update.objectKey]]);
    held = edition;
  }
});

test('a download needs its size and 50 MB free', async () => {
  const { phone, book, download, failure, reads } = await withBook();
  phone.disk.free = book.sizeBytes + 50 * MEGABYTE - 1;
  await download();
  expect(failure()).toBe('There is not enough space on this phone. Free 1 KB and try again.');
  expect(await startsAskedFor()).toEqual([]);

  phone.disk.free += 1;
  await download();
  expect(await reads()).toBe(true);
});

test('the disk fills during an update: he is told, and the old version is whole', async () => {
  const { phone, publish, sync, book, download, failure, reads } = await withBook();
  await download();
  await publish.admin('PUT', `books/${book.id}/blob`, bookOf(CHAPTERS, 'Second'));
  await sync();
  await midDownload(download, () => (phone.disk.free = 1000));

  expect(failure()).toMatch(/storage is full/);
  expect(blobsOn(phone)).toEqual([book.objectKey]);
  expect(await reads('First')).toBe(true);
});

test('no password, token, guest’s name or line of a book is in clear on the phone, in blobs or in logs', async () => {
  const { phone, lodgeId, member, publish, sync, download, reads } = await withBook();
  const startAt = new Date(Date.now() + 9 * DAY).toISOString();
  const event = await publish.admin('POST', 'events', {
    title: 'Dinner',
    startAt,
    guestAllowance: 1,
  });
  const guests = [{ name: 'Barnaby Quillfeather' }];
  await publish.admin('PUT', `events/${event.id}/rsvps/${member.id}`, {
    status: 'attending',
    guests,
  });
  await download();
  await sync();
  expect(await reads()).toBe(true);
  expect(phone.record(lodgeId, 'rsvps')).toMatchObject([{ guests }]);

  const blobFolder = await server.call('app.blobs.pathOf', '');
  const readBlob = (name) => [name, fs.readFileSync(path.join(blobFolder, name))];
  const places = {
    ...phone.dump(),
    blobs: Object.fromEntries(fs.readdirSync(blobFolder).map(readBlob)),
    server: { log: await server.log() },
  };
  const [{ headers }] = await server.proxy.requests({ path: '/blob' });
  const sessionToken = headers.authorization.replace('Bearer ', '');

  for (const secret of [member.password, sessionToken, guests[0].name, lineOfChapter(7)]) {
    expect(placesHolding(places, secret)).toEqual([]);
  }
  expect(placesHolding(places, '/books/:id/blob')).toEqual(['server: log']);
});
