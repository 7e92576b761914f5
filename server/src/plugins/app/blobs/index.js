import fs from 'node:fs';
import path from 'node:path';
import fastifyPlugin from 'fastify-plugin';
import { newId } from '#server/random';
import { encryptToFile } from './encrypt-to-file.js';

const SUFFIX = '.age';

const purposeOf = (objectKey) => `content-key ${objectKey}`;

async function blobs(app) {
  const { blobFolder } = app.settings;
  const selectKeysInUse = app.database.prepare('SELECT object_key FROM documents').pluck();

  const pathOf = (objectKey) => path.join(blobFolder, objectKey);
  const remove = (objectKey) => fs.promises.rm(pathOf(objectKey), { force: true });

  // Clears what a kill left behind. Synchronous, so that it never meets an upload under way.
  app.addHook('onListen', async () => {
    const inUse = new Set(selectKeysInUse.all());
    for (const name of fs.readdirSync(blobFolder)) {
      if (name.endsWith(SUFFIX) && !inUse.has(name)) fs.rmSync(pathOf(name));
    }
  });

  app.decorate('blobs', {
    pathOf,
    remove,

    /** Encrypts `chunks` to disk, then calls `record(blob)`. If either fails, no file is left. */
    async store(chunks, record) {
      const objectKey = newId() + SUFFIX;
      try {
        const { contentKey, ...facts } = await encryptToFile(chunks, pathOf(objectKey));
        const sealedKey = app.masterKey.seal(contentKey, purposeOf(objectKey));
        return await record({ objectKey, sealedKey, ...facts });
      } catch (error) {
        await remove(objectKey);
        throw error;
      }
    },

    /** The age identity that opens the blob. */
    keyOf: ({ objectKey, sealedKey }) =>
      app.masterKey.open(sealedKey, purposeOf(objectKey)).toString(),
  });
}

export default fastifyPlugin(blobs, { name: 'blobs' });
