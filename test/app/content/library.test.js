import { fireEvent } from '@testing-library/react-native/pure';
import { bookOf, lineOfChapter, pdfTitled } from '#test/support/documents';
import { blobsOn, decryptedFilesOn, downloadBook, joinNewLodge } from '../support/content';
import { gone, openTab, press, see, signIn, unlock } from '../support/journeys';
import { newPhone } from '../support/phone';
import { server } from '../support/server';
import { until } from '../support/until';

const blocksScreenshots = (phone) => phone.state('expo-screen-capture').blockedBy.has('documents');

async function withBookReady(bytes) {
  const joined = await joinNewLodge();
  const book = await joined.publish.book({}, bytes);
  await joined.showTab('Library');
  await see(joined.phone, 'Not downloaded');
  await downloadBook(joined.phone, book);
  return { ...joined, book };
}

async function reopenOffline(phone, member) {
  await phone.setOnline(false);
  await phone.background();
  await phone.load('Store/store').saveState();
  await phone.relaunch();
  await unlock(phone, member);
  await openTab(phone, 'Library');
  await press(phone, /The Guide/);
}

test('acceptance 6: with no connection, a downloaded book opens at the last page', async () => {
  const { phone, member } = await withBookReady(bookOf(6));
  await press(phone, /The Guide/);
  await see(phone, lineOfChapter(1));
  expect(blocksScreenshots(phone)).toBe(true);
  await press(phone, /Contents/);
  await press(phone, /Chapter 4/);
  await press(phone, 'Next page');
  await press(phone, 'Text size');
  await press(phone, 'Large', 'radio');

  await reopenOffline(phone, member);

  expect(await see(phone, lineOfChapter(5))).toHaveStyle({ fontSize: 22 });
  await see(phone, 'Page 5 of 6');
  await press(phone, 'Back');
  await until(() => !blocksScreenshots(phone));
});

test('a book that is a PDF opens in the viewer at its last page', async () => {
  const { phone, member } = await withBookReady(await pdfTitled('History', 3));
  await press(phone, /The Guide/);
  await see(phone, 'PDF “History” at page 1');
  await press(phone, 'Next page');
  await see(phone, 'Page 2 of 3');

  await reopenOffline(phone, member);

  await see(phone, 'PDF “History” at page 2');
  expect(blocksScreenshots(phone)).toBe(true);
});

test('a book of 1,000 pages draws only the one that is open', async () => {
  const { phone } = await withBookReady(bookOf(1000));
  await press(phone, /The Guide/);
  await see(phone, 'Page 1 of 1000');
  expect(phone.screen.getAllByText(/The lamp is lit/)).toHaveLength(1);
});

test('a book with no headings offers pages to jump to, and a nested list keeps its numbers', async () => {
  const prose = `${'A steady hand makes a straight wall. '.repeat(45)}\n\n`.repeat(41);
  const { phone } = await withBookReady(Buffer.from(`${prose}- Toasts\n\n  7. Absent brethren`));
  await press(phone, /The Guide/);
  await press(phone, /Contents/);
  await press(phone, 'Page 35');
  await press(phone, /Page 35 of 41/);
  await press(phone, 'Page 41');
  await see(phone, '7.');
});

test('a book’s pictures, links and HTML are shown as words, and load nothing', async () => {
  const text = [
    '![Our crest](https://tracker.invalid/a.png)',
    '[![](//tracker.invalid/b.png)](https://tracker.invalid)',
    '[the Province](https://tracker.invalid)',
    '<img src="https://tracker.invalid/c.png">',
    '<!-- a note -->\n<center>I, <Name>,<br>do <u>promise</u></center>',
  ];
  const { phone } = await withBookReady(Buffer.from(text.join('\n\n')));
  await press(phone, /The Guide/);
  await see(phone, '[Picture: Our crest]');
  await see(phone, 'I, <Name>, do promise');
  expect(phone.screen.getAllByText('[Picture]')).toHaveLength(2);

  fireEvent.press(await see(phone, 'the Province'));
  fireEvent.press(await see(phone, '[Picture]'));
  expect(JSON.stringify(phone.screen.toJSON(), ['children', 'props', 'source', 'uri'])).not.toMatch(
    /tracker/,
  );
  expect(require('react-native').Linking.openURL).not.toHaveBeenCalled();
});

test('the old version stays readable until the update is whole', async () => {
  const { phone, publish, sync, book } = await withBookReady(bookOf(3));
  const update = await publish.admin('PUT', `books/${book.id}/blob`, bookOf(1300, 'Second'));
  await sync();
  await see(phone, 'Update available');

  await server.proxy.add({ fault: 'hold-request', path: '/blob', skip: 1, times: 1 });
  await press(phone, 'Update: The Guide');
  await press(phone, /Downloading 40%/);
  await see(phone, /First edition/);

  await until(async () => (await server.proxy.heldCount()) === 1);
  await server.proxy.release();
  await see(phone, /Second edition/);
  await until(() => expect(blobsOn(phone)).toEqual([update.objectKey]));
});

test('acceptance 9: a revoked phone shows Revoked, loses that lodge’s books and confirms the wipe', async () => {
  const other = await joinNewLodge();
  const { phone } = other;
  const kept = await other.publish.book();
  await other.sync();
  await phone.load('Services/content/downloads').download(other.lodgeId, 'book', kept.id);

  const { lodgeId, publish, sync, showTab } = await joinNewLodge({ phone });
  const book = await publish.book({}, await pdfTitled('History'));
  await showTab('Library');
  await downloadBook(phone, book);
  await press(phone, /The Guide/);
  await see(phone, /PDF “History”/);

  await publish.admin('POST', `devices/${phone.lodge(lodgeId).licenceId}/revoke`);
  await sync();

  await see(phone, 'This device has been removed by your lodge');
  expect(blobsOn(phone)).toEqual([kept.objectKey]);
  expect(decryptedFilesOn(phone)).toEqual([]);
  expect(phone.holds(book.id)).toEqual([]);
  await until(async () => (await publish.admin('GET', 'devices'))[0].status === 'wiped');
});

test('a download under way when the password is changed elsewhere leads to Sign-in, and is back afterwards', async () => {
  const { phone, lodge, member, publish, sync } = await withBookReady();
  const { proxy } = server;
  const elsewhere = newPhone({ server });
  await elsewhere.signIn(lodge, member);
  await publish.book({ title: 'Lectures' }, bookOf(1300));
  await sync();
  await proxy.add({ fault: 'hold-request', path: '/blob', skip: 1, times: 1 });
  await press(phone, 'Download: Lectures');
  await until(async () => (await proxy.heldCount()) === 1);

  const password = 'a wholly new password';
  await elsewhere
    .load('Services/session/changePassword')
    .changePassword(lodge.lodgeId, { currentPassword: member.password, newPassword: password });
  await proxy.clear();

  await see(phone, /password was changed/);
  await signIn(phone, { ...member, password });
  await openTab(phone, 'Library');
  await see(phone, 'Ready');
  await press(phone, 'Download: Lectures');
  await gone(phone, /Not downloaded|Downloading/);
  expect(phone.screen.getAllByText('Ready')).toHaveLength(2);
  const [resumed] = await proxy.requests({ path: '/blob' });
  expect(resumed.headers.range).toMatch(/^bytes=524288-/);
});
