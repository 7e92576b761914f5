const addresses = new Map();

export async function deleteViewerFile(name) {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
}

export const deleteViewerFiles = () => Promise.all([...addresses.keys()].map(deleteViewerFile));

export async function writeViewerFile(name, fill) {
  const parts = [];
  await fill((bytes) => parts.push(bytes));
  addresses.set(name, URL.createObjectURL(new Blob(parts)));
  return addresses.get(name);
}
