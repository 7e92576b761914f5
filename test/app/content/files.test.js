import { fireEvent } from '@testing-library/react-native/pure';
import { pdfTitled } from '#test/support/documents';
import { blobsOn, decryptedFilesOn, joinNewLodge } from '../support/content';
import { gone, press, see } from '../support/journeys';
import { server } from '../support/server';
import { until } from '../support/until';

async function withSummonsOpen() {
  const joined = await joinNewLodge();
  const file = await joined.publish.file();
  await joined.showTab('Files');
  await press(joined.phone, /Summons/);
  await see(joined.phone, /PDF “Summons”/);
  return { ...joined, file };
}

test('acceptance 7: a file comes with a higher degree, and goes with its copy at a lower one', async () => {
  const { phone, lodgeId, member, publish, sync, showTab } = await joinNewLodge({ degree: 1 });
  const file = await publish.file({ title: 'Second steps', minDegree: 2 });
  await showTab('Files');
  await see(phone, 'No files yet');

  await publish.setDegree(member, 2);
  await sync();
  await press(phone, /Second steps/);
  await see(phone, /PDF “Second steps”/);
  expect(blobsOn(phone)).toEqual([file.objectKey]);

  await publish.setDegree(member, 1);
  await sync();
  expect(blobsOn(phone)).toEqual([]);
  expect(phone.record(lodgeId, 'downloads')).toEqual({});
  await see(phone, 'This item is no longer available');
  await press(phone, 'Go back');
  await see(phone, 'No files yet');
  expect(decryptedFilesOn(phone)).toEqual([]);
});

test('files are listed newest first, and filtered by category', async () => {
  const { phone, publish, showTab } = await joinNewLodge();
  await publish.file({ title: 'Paper 1', category: 'minutes' });
  await publish.file({ title: 'Paper 2', category: 'bylaws' });
  await publish.file({ title: 'Paper 3', category: 'minutes' });
  await showTab('Files');
  const titles = () => phone.screen.getAllByText(/^Paper/).map(({ props }) => props.children);

  await until(() => expect(titles()).toEqual(['Paper 3', 'Paper 2', 'Paper 1']));
  await press(phone, 'Minutes', 'radio');
  await until(() => expect(titles()).toEqual(['Paper 3', 'Paper 1']));
});

test('the viewer’s decrypted file goes on closing, in the background, and after a kill', async () => {
  const { phone } = await withSummonsOpen();
  expect(decryptedFilesOn(phone)).toHaveLength(1);

  await phone.background();
  expect(phone.holds('%PDF-')).toEqual([]);
  await phone.foreground();
  await see(phone, /PDF “Summons”/);
  await press(phone, 'Back');
  await until(() => expect(decryptedFilesOn(phone)).toEqual([]));

  await press(phone, /Summons/);
  await see(phone, /PDF “Summons”/);
  phone.kill();
  expect(decryptedFilesOn(phone)).toHaveLength(1);
  await phone.launch();
  expect(decryptedFilesOn(phone)).toEqual([]);
});

test('selecting text in a PDF, which would offer Share, replaces the view', async () => {
  const { phone } = await withSummonsOpen();
  const selected = await see(phone, /PDF “Summons”/);
  fireEvent(selected, 'textSelectionChange', { nativeEvent: { type: 'selectionChanged' } });
  await until(async () => (await see(phone, /PDF “Summons”/)) !== selected);
});

test('a file that is replaced while it is open gives way to the new one', async () => {
  const { phone, publish, sync, file } = await withSummonsOpen();
  await publish.admin('PUT', `files/${file.id}/blob`, await pdfTitled('Corrected'));
  await sync();
  await see(phone, /PDF “Corrected”/);
  expect(decryptedFilesOn(phone)).toHaveLength(1);
});

test('a newer version that cannot be fetched says so, over the old one, and can be tried again', async () => {
  const { phone, publish, sync, file } = await withSummonsOpen();
  await publish.admin('PUT', `files/${file.id}/blob`, await pdfTitled('Corrected'));
  await server.proxy.add({ fault: 'cut', path: '/blob', times: 1 });
  await sync();
  await see(phone, /Could not get the latest version/);
  await see(phone, /PDF “Summons”/);
  await press(phone, /Tap to try again/);
  await see(phone, /PDF “Corrected”/);
});

test('offline, a file that is not downloaded says so, and a damaged PDF names whom to ask', async () => {
  const { phone, publish, showTab } = await joinNewLodge();
  await publish.file({}, Buffer.from('%PDF-1.7 cut short'));
  await showTab('Files');
  await phone.setOnline(false);
  await press(phone, /Summons/);
  await see(phone, /You are offline. Connect/);

  await phone.setOnline(true);
  await press(phone, 'Try again');
  await gone(phone, 'Not downloaded');
  await see(phone, /Ask your Secretary to publish it again/);
});

test('a copy that has rotted on the phone is fetched again when he opens it', async () => {
  const { phone, file } = await withSummonsOpen();
  await press(phone, 'Back');
  await gone(phone, /PDF “Summons”/);
  const [, stored] = [...phone.disk.files].find(([name]) => name.endsWith(file.objectKey));
  stored[stored.length - 1] ^= 1;

  await press(phone, /Summons/);
  await see(phone, /PDF “Summons”/);
  expect(await server.proxy.requests({ path: '/blob' })).toHaveLength(2);
});
