import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

async function withFile(file, flags, work) {
  const handle = await fs.open(file, flags, 0o600);
  try {
    await work(handle);
  } finally {
    await handle.close();
  }
}

/** Writes `chunks` as an age file under a new key, and resolves once it would outlast a power cut. */
export async function encryptToFile(chunks, file) {
  const { Encrypter, generateX25519Identity, identityToRecipient } = await import('age-encryption');
  const contentKey = await generateX25519Identity();
  const encrypter = new Encrypter();
  encrypter.addRecipient(await identityToRecipient(contentKey));

  const digest = createHash('sha256');
  let sizeBytes = 0;
  await withFile(file, 'wx', async (handle) => {
    for await (const chunk of await encrypter.encrypt(ReadableStream.from(chunks))) {
      digest.update(chunk);
      sizeBytes += chunk.length;
      await handle.appendFile(chunk);
    }
    await handle.sync();
  });
  await withFile(path.dirname(file), 'r', (folder) => folder.sync());

  return { contentKey, sizeBytes, sha256: digest.digest('base64url') };
}
