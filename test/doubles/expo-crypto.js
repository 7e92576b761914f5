import { createHash, webcrypto } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  createHash(algorithm).update(text).digest(encoding);

export const getRandomValues = (array) => webcrypto.getRandomValues(array);

export const randomUUID = () => webcrypto.randomUUID();
