import { publisherOf } from '#test/support/documents';
import { atHomeOf, openTab, press, see } from './journeys';
import { newPhone } from './phone';
import { server } from './server';

/** A new lodge, its publisher, and a member who is signed in on `phone`. */
export async function joinNewLodge({ degree = 3, phone = newPhone({ server }) } = {}) {
  const lodge = await server.addLodge();
  const member = await server.addMember(lodge, { degree });
  await phone.signIn(lodge, member);
  const { lodgeId } = lodge;
  const sync = () => phone.sync(lodgeId);

  async function showTab(tab) {
    await sync();
    await phone.launch({ screens: true });
    await atHomeOf(phone, lodge);
    await openTab(phone, tab);
  }
  return { lodge, lodgeId, member, phone, sync, showTab, publish: publisherOf(server, lodge) };
}

const filesMatching = (phone, pattern) =>
  [...phone.disk.files.keys()].filter((name) => name.includes(pattern));

/** The object keys of the blobs, whole or partial, that are on the phone. */
export const blobsOn = (phone) =>
  filesMatching(phone, '/blob.').map((name) => name.split('/blob.')[1]);

export const decryptedFilesOn = (phone) => filesMatching(phone, '/cache/');

export async function downloadBook(phone, { title }) {
  await press(phone, `Download: ${title}`);
  await see(phone, 'Ready');
}
