export function deleteViewerFiles() {}

export async function writeViewerFile(fill, signal) {
  const parts = [];
  await fill((bytes) => parts.push(bytes));
  signal.throwIfAborted();
  const uri = URL.createObjectURL(new Blob(parts));
  signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
  return uri;
}
