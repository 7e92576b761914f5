const ENCODINGS = ['utf8', 'utf16le', 'hex', 'base64', 'base64url'];

/** All that a phone has stored, as plain data. */
export const dumpStorage = (phone) => ({
  files: Object.fromEntries(phone.disk.files),
  keychain: Object.fromEntries([...phone.keychain].map(([name, { value }]) => [name, value])),
  asyncStorage: Object.fromEntries(phone.asyncStorage),
});

/** The names of the places that hold `text`, as it is or in a usual encoding. */
export function placesHolding(places, text) {
  const bytes = Buffer.from(text);
  const spellings = ENCODINGS.map((encoding) =>
    encoding.startsWith('utf') ? Buffer.from(text, encoding) : bytes.toString(encoding),
  );
  return Object.entries(places).flatMap(([place, items]) =>
    Object.entries(items)
      .filter(([, value]) => spellings.some((spelling) => Buffer.from(value).includes(spelling)))
      .map(([name]) => `${place}: ${name}`),
  );
}

/** A phone's storage as JSON, from which `restoreStorage` fills another. */
export const copyStorage = ({ disk, keychain, asyncStorage }) => ({
  folders: [...disk.folders],
  files: Object.fromEntries([...disk.files].map(([name, data]) => [name, data.toString('base64')])),
  keychain: Object.fromEntries(keychain),
  asyncStorage: Object.fromEntries(asyncStorage),
});

export function restoreStorage(phone, { folders = [], files = {}, ...stores }) {
  for (const folder of folders) phone.disk.folders.add(folder);
  for (const [name, data] of Object.entries(files)) {
    phone.disk.files.set(name, Buffer.from(data, 'base64'));
  }
  for (const [store, items] of Object.entries(stores)) {
    for (const [name, item] of Object.entries(items)) phone[store].set(name, item);
  }
}
