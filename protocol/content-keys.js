import { AEAD_AES_256_GCM, CipherSuite, KDF_HKDF_SHA256, KEM_DHKEM_P256_HKDF_SHA256 } from 'hpke';
import * as base64url from 'jose/base64url';

/** Carries the wrapped key, on the reply that holds a blob's last byte. */
export const CONTENT_KEY_HEADER = 'cabletow-content-key';

const FORMAT = 'v1';

const suite = new CipherSuite(KEM_DHKEM_P256_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM);

const boundTo = ({ lodgeId, licenceId, itemId, version }) => ({
  info: new TextEncoder().encode(
    `cabletow content key ${FORMAT} ${lodgeId} ${licenceId} ${itemId} ${version}`,
  ),
});

/** `publicKey` is the raw point of the device's unwrapping key. */
export async function wrapContentKey(contentKey, publicKey, binding) {
  const { encapsulatedSecret, ciphertext } = await suite.Seal(
    await suite.DeserializePublicKey(publicKey),
    new TextEncoder().encode(contentKey),
    boundTo(binding),
  );
  return [FORMAT, base64url.encode(encapsulatedSecret), base64url.encode(ciphertext)].join('.');
}

export async function unwrapContentKey(wrappedKey, keyPair, binding) {
  const [encapsulatedSecret, ciphertext] = wrappedKey.split('.').slice(1).map(base64url.decode);
  const contentKey = await suite.Open(keyPair, encapsulatedSecret, ciphertext, boundTo(binding));
  return new TextDecoder().decode(contentKey);
}
