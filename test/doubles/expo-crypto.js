import { webcrypto } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes);

export const getRandomValues = (array) => webcrypto.getRandomValues(array);

export const randomUUID = () => webcrypto.randomUUID();
