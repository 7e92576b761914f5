import { fromBase64Url, toBase64Url } from '../Helpers/bytes';
import './crypto';

const SIGNING = { name: 'ECDSA', namedCurve: 'P-256' };
const UNWRAPPING = { name: 'ECDH', namedCurve: 'P-256' };

const exportKey = async (format, key) =>
  toBase64Url(new Uint8Array(await crypto.subtle.exportKey(format, key)));

const importKey = (format, text, algorithm, usages) =>
  crypto.subtle.importKey(format, fromBase64Url(text), algorithm, format === 'raw', usages);

async function newKeyPair(algorithm, usages) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, true, usages);
  return {
    publicKey: await exportKey('raw', publicKey),
    privateKey: await exportKey('pkcs8', privateKey),
  };
}

export const newSigningKeys = () => newKeyPair(SIGNING, ['sign', 'verify']);

export const newUnwrapKeys = () => newKeyPair(UNWRAPPING, ['deriveBits']);

export async function signWith(privateKey, bytes) {
  const key = await importKey('pkcs8', privateKey, SIGNING, ['sign']);
  return new Uint8Array(await crypto.subtle.sign({ name: 'ECDSA', hash: 'SHA-256' }, key, bytes));
}

export const importUnwrapKeys = async ({ publicKey, privateKey }) => ({
  publicKey: await importKey('raw', publicKey, UNWRAPPING, []),
  privateKey: await importKey('pkcs8', privateKey, UNWRAPPING, ['deriveBits']),
});
