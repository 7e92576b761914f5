import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import { argon2, install } from 'react-native-quick-crypto';

// Hermes has neither `crypto` nor `Buffer`, which the signing and decrypting libraries look for.
install();

export const newId = () => randomUUID();

// Not getRandomBytes, which turns to Math.random in a development build.
export const randomBytes = (count) => getRandomValues(new Uint8Array(count));

export const sha256Base64 = (text) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 });

export const argon2id = (message, salt, { memoryKiB, passes, length }) =>
  new Promise((resolve, reject) => {
    const cost = { memory: memoryKiB, passes, parallelism: 1 };
    argon2('argon2id', { message, nonce: salt, tagLength: length, ...cost }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
