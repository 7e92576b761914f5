import { exportJWK, generateKeyPair, importJWK, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { LODGE_KEY_ALGORITHM } from '#protocol/signing';

const purposeOf = (lodgeId) => `lodge-key ${lodgeId}`;

export function lodgeKeys(app) {
  const select = app.database.prepare('SELECT sealed_private_key FROM lodges WHERE id = ?').pluck();
  const privateKeys = new LRUCache({
    max: 200,
    memoMethod(lodgeId) {
      const json = app.masterKey.open(select.get(lodgeId), purposeOf(lodgeId));
      return importJWK(JSON.parse(json), LODGE_KEY_ALGORITHM);
    },
  });

  return {
    async generate(lodgeId) {
      const { privateKey } = await generateKeyPair(LODGE_KEY_ALGORITHM, { extractable: true });
      const { d, ...publicKey } = await exportJWK(privateKey);
      const secret = JSON.stringify({ ...publicKey, d });
      return {
        publicKey: JSON.stringify(publicKey),
        sealedPrivateKey: app.masterKey.seal(secret, purposeOf(lodgeId)),
      };
    },

    sign: async (lodgeId, typ, payload) =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: LODGE_KEY_ALGORITHM, typ })
        .sign(await privateKeys.memo(lodgeId)),
  };
}
