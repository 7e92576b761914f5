import { randomBytes } from '../../Device/crypto';
import { fromBase64Url, toBase64Url, toBytes } from '../../Helpers/bytes';

export const KEY_BYTES = 32;

const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const HEADER_BYTES = 1 + NONCE_BYTES;

async function aesGcm(operation, keyBytes, header, label, bytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [operation]);
  const additionalData = toBytes(`${header[0]} ${label}`);
  const algorithm = { name: 'AES-GCM', iv: header.slice(1), additionalData, tagLength: 128 };
  return new Uint8Array(await crypto.subtle[operation](algorithm, key, bytes));
}

/** Version, nonce, ciphertext. `label` says what it is, so that it cannot pass for anything else. */
export async function seal(key, label, bytes) {
  const header = Uint8Array.of(FORMAT_VERSION, ...randomBytes(NONCE_BYTES));
  const ciphertext = await aesGcm('encrypt', key, header, label, bytes);
  const sealed = new Uint8Array(HEADER_BYTES + ciphertext.length);
  sealed.set(header);
  sealed.set(ciphertext, HEADER_BYTES);
  return sealed;
}

/** Null for the wrong key, the wrong label or damaged bytes. */
export function unseal(key, label, sealed) {
  const header = sealed.subarray(0, HEADER_BYTES);
  return aesGcm('decrypt', key, header, label, sealed.subarray(HEADER_BYTES)).catch(() => null);
}

export const sealAsText = async (key, label, bytes) => toBase64Url(await seal(key, label, bytes));

export const unsealText = (key, label, text) => unseal(key, label, fromBase64Url(text));
