import { Decrypter } from 'age-encryption';
import { CONTENT_KEY_HEADER, unwrapContentKey } from '#protocol/content-keys';

export async function unwrap(wrappedKey, { unwrapKeys }, binding) {
  const algorithm = { name: 'ECDH', namedCurve: 'P-256' };
  const toWebKey = (key, uses) =>
    crypto.subtle.importKey('jwk', key.export({ format: 'jwk' }), algorithm, true, uses);
  const keyPair = {
    privateKey: await toWebKey(unwrapKeys.privateKey, ['deriveBits']),
    publicKey: await toWebKey(unwrapKeys.publicKey, []),
  };
  return unwrapContentKey(wrappedKey, keyPair, binding);
}

export async function fetchBook(phone, { id, lodgeId, version }) {
  const { body, headers } = await phone.request('GET', `/books/${id}/blob`);
  const binding = { lodgeId, licenceId: phone.licenceId, itemId: id, version };
  const wrappedKey = headers[CONTENT_KEY_HEADER];
  return { body, binding, wrappedKey, contentKey: await unwrap(wrappedKey, phone, binding) };
}

/** Downloads a book and decrypts it as the phone would. */
export async function readBook(phone, book) {
  const { body, contentKey } = await fetchBook(phone, book);
  const decrypter = new Decrypter();
  decrypter.addIdentity(contentKey);
  return decrypter.decrypt(body, 'text');
}
