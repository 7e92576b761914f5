import { TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import { bookOf, pdfTitled, publisherOf } from '#test/support/documents';

const ROLL_OF_MASTERS = [
  '<center>Compiled from the minute books.</center>\n\n![The honours board][board]\n',
  '- Gaps\n  1. The war years\n  2. The flood\n',
  '| Year | Master | Senior Warden | Notes |\n| --- | --- | --- | --- |',
  ...Array.from(
    { length: 200 },
    (_, year) => `| ${1820 + year} | J. Nance | A. Trew | Vol. 2<br>p. 9 |`,
  ),
  '\n[board]: board.jpg',
].join('\n');

async function signInAt(tab, { server, phone, addSampleLodge }, wanted = { content: true }) {
  const lodge = await addSampleLodge(wanted);
  await phone.signIn(lodge, await server.addMember(lodge));
  await phone.press(new RegExp(`^${tab}`));
  const sync = () => phone.control('sync', lodge.lodgeId);
  return { ...lodge.content, lodge, sync, publish: publisherOf(server, lodge) };
}

export default {
  async 'a lodge with nothing published'(stage) {
    const { phone, page, shot } = stage;
    await page.route('**/sync*', (route) => route.abort());
    await signInAt('Library', stage, {});
    await phone.see('Could not load this');
    await shot('library-not-loaded');
    await page.unroute('**/sync*');
    await phone.press('Retry');
    await phone.see('No books yet');
    await shot('library-empty');
    await phone.press('Files');
    await phone.see('No files yet');
    await shot('files-empty');
    await phone.press('Notices');
    await phone.see('No notices');
    await shot('notices-empty');
  },

  async 'downloading books'(stage) {
    const { phone, page, shot } = stage;
    const { books, publish, sync } = await signInAt('Library', stage);
    await phone.see('Your First Year');
    await shot('library');

    await phone.control('setFreeSpace', 20_000_000);
    await phone.press(`Download: ${books.history.title}`);
    await phone.see('not enough space');
    await shot('library-no-space');

    await phone.control('setFreeSpace', 2_000_000_000);
    await phone.press(`Try again: ${books.history.title}`);
    await phone.see('Ready');
    await phone.press(`Download: ${books.stewards.title}`);
    await page.getByText('Ready').nth(1).waitFor();
    await publish.admin('PUT', `books/${books.stewards.id}/blob`, bookOf(3));
    await publish.book({ title: 'Collected Lectures' }, bookOf(1300));
    await sync();
    await page.route(/\/blob/, (route) => {
      if (route.request().headers().range.startsWith('bytes=0-')) route.fallback();
    });
    await phone.press('Download: Collected Lectures');
    await phone.see('Downloading 40%');
    await shot('library-four-states');

    await phone.press(/^Notes for Stewards/);
    await phone.see('not the latest version');
    await shot('reader-old-version');
  },

  async 'reading a book'(stage) {
    const { phone, shot } = stage;
    const { publish, sync } = await signInAt('Library', stage);
    await phone.press('Download: Your First Year');
    await phone.see('Ready');
    await phone.press(/^Your First Year/);
    await phone.see('Page 1 of');
    await shot('reader');
    await phone.press(/^Contents/);
    await phone.see('Who does what');
    await shot('reader-contents');
    await phone.press(/^The evening/);
    await phone.see('Page 3 of');
    await shot('reader-table');
    await phone.press('Previous page');
    await phone.press('Text size');
    await phone.press('Large');
    await shot('reader-text-size');

    await phone.press('Medium');
    await phone.press('Close');
    await phone.press('Back');
    await publish.book({ title: 'A Roll of Masters' }, Buffer.from(ROLL_OF_MASTERS));
    await sync();
    await phone.press('Download: A Roll of Masters');
    await phone.press(/^A Roll of Masters.*Ready/);
    await phone.see('The honours board');
    await shot('reader-wide-table');
    await phone.press('Next page');
    await phone.press(/^Contents/);
    await phone.see(/^Page 3$/);
    await shot('reader-no-headings');
  },

  async 'opening files'(stage) {
    const { phone, page, shot } = stage;
    const { files, publish, sync } = await signInAt('Files', stage);
    await phone.see(files.summons.title);
    await shot('files');

    await phone.setOffline(true);
    await phone.press(/^Summons/);
    await phone.see('You are offline. Connect');
    await shot('file-offline');
    const release = await phone.hold('/blob');
    await phone.setOffline(false);
    await phone.press('Try again');
    await phone.see('Downloading 0%');
    await shot('file-downloading');
    release();
    await page.getByAltText('Page 1').waitFor();
    await shot('file-viewer');

    await phone.hold('/blob');
    await publish.admin('PUT', `files/${files.summons.id}/blob`, await pdfTitled('Summons'));
    await sync();
    await phone.see('Getting a newer version');
    await shot('file-updating');
    await publish.admin('DELETE', `files/${files.summons.id}`);
    await publish.file({ title: 'Accounts', category: 'other' }, Buffer.from('%PDF-1.7 cut short'));
    await sync();
    await phone.see('no longer available');
    await shot('file-withdrawn');

    await phone.press('Go back');
    await phone.press('Other');
    await phone.gone(files.bylaws.title);
    await shot('files-filtered');
    await page.route(/\/blob/, (route) => route.continue());
    await phone.press(/^Accounts/);
    await phone.see('This will not open');
    await shot('file-damaged');
  },

  async 'reading notices'(stage) {
    const { phone, shot } = stage;
    const { lodge } = await signInAt('Notices', stage);
    await phone.press(/^The hall car park/);
    await phone.see('we shall bring you to the door');
    await shot('notice');
    await phone.press('Back');
    await phone.see('Unread');
    await shot('notices');
    const route = { lodgeId: lodge.lodgeId, itemType: 'notice', itemId: 'withdrawn' };
    await phone.control('tapNotification', route);
    await phone.see('no longer available');
    await shot('notification-too-late', { looks: ['light'] });
  },

  async 'sending feedback'(stage) {
    const { phone, page, shot } = stage;
    const { publish, sync } = await signInAt('More', stage, { content: true, events: true });
    await phone.press(/^Feedback/);
    await phone.see('My messages');
    await shot('feedback');
    await phone.press('Send to the lodge');
    await phone.see('Give your message a subject');
    await shot('feedback-mistakes');

    await phone.press('Correction');
    await phone.type('Subject', 'The collection');
    await phone.type('Message', 'I counted £96.50, not £86.50.');
    await phone.press('Link an item (optional)');
    await phone.press('File');
    await phone.see('By-laws of the Lodge');
    await shot('feedback-link');
    await phone.press(/^Minutes of the last/);
    await phone.see('About: Minutes');
    await shot('feedback-filled-in');
    await phone.press('Send to the lodge');
    await phone.see(/^Sent$/);

    const [{ id }] = await publish.admin('GET', 'feedback');
    await publish.admin('PUT', `feedback/${id}/reply`, { reply: 'You are right. Thank you.' });
    await sync();
    await phone.setOffline(true);
    await phone.type('Subject', 'A lift on Thursday');
    await phone.type('Message', 'Is anyone driving in from the station side of town?');
    await phone.press('Send to the lodge');
    await phone.see('Queued');
    await shot('feedback-history');

    const headers = { [TIME_HEADER]: String(Date.now()) };
    const json = new Problem('too-large').toJSON();
    await page.route('**/feedback', (route) => route.fulfill({ status: 413, headers, json }));
    await phone.setOffline(false);
    await page.getByText('Delete this message').scrollIntoViewIfNeeded();
    await shot('feedback-refused');
  },
};
