import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import fastifyPlugin from 'fastify-plugin';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const CHECK_PURPOSE = 'master-key-check';

// The purpose names the row that a secret belongs to, so it cannot be moved to another.
function sealerFor(key) {
  return {
    seal(secret, purpose) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(purpose));
      return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
    },
    open(sealed, purpose) {
      const nonce = sealed.subarray(0, NONCE_BYTES);
      const cipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(purpose))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      const body = sealed.subarray(NONCE_BYTES, -TAG_BYTES);
      return Buffer.concat([cipher.update(body), cipher.final()]);
    },
  };
}

async function masterKey(app) {
  const { masterKeyFile } = app.settings;
  const sealer = sealerFor(Buffer.from((await fs.readFile(masterKeyFile, 'utf8')).trim(), 'hex'));

  const check = app.database.prepare('SELECT sealed FROM master_key_check').pluck().get();
  if (check) {
    try {
      sealer.open(check, CHECK_PURPOSE);
    } catch (cause) {
      throw new Error(`${masterKeyFile} is not the master key of this data.`, { cause });
    }
  } else {
    const insert = app.database.prepare('INSERT INTO master_key_check VALUES (?)');
    await app.write(() => insert.run(sealer.seal('', CHECK_PURPOSE)));
  }
  app.decorate('masterKey', sealer);
}

export default fastifyPlugin(masterKey, { name: 'master-key', dependencies: ['database'] });
