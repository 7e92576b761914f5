import { MEGABYTE } from '#protocol/content';

/** Reads an age file through `read(offset, length)` and hands `onChunk` each checked part. */
export async function decryptAge({ contentKey, sizeBytes, read }, onChunk) {
  // Loaded on first use, because setting up its curves would slow every start.
  const { Decrypter } = require('age-encryption');
  const decrypter = new Decrypter();
  decrypter.addIdentity(contentKey);

  let offset = 0;
  const ciphertext = new ReadableStream({
    async pull(source) {
      source.enqueue(await read(offset, MEGABYTE));
      offset += MEGABYTE;
      if (offset >= sizeBytes) source.close();
    },
  });

  // Given bytes, age would gather the result with a Response, which takes no stream on a phone.
  const plaintext = (await decrypter.decrypt(ciphertext)).getReader();
  for (let part = await plaintext.read(); !part.done; part = await plaintext.read()) {
    onChunk(part.value);
  }
}
