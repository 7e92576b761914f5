import { hashRaw } from '@node-rs/argon2';

export { Buffer } from 'node:buffer';
export { createDecipheriv, createHash } from 'node:crypto';

const ALGORITHMS = { argon2d: 0, argon2i: 1, argon2id: 2 };

/** Node already has the two globals that this gives a phone, and on the same OpenSSL. */
export function install() {}

export function argon2(name, { message, nonce, parallelism, tagLength, memory, passes }, done) {
  hashRaw(message, {
    algorithm: ALGORITHMS[name],
    salt: nonce,
    parallelism,
    outputLen: tagLength,
    memoryCost: memory,
    timeCost: passes,
  }).then((key) => done(null, key), done);
}

export const bufferToString = (arrayBuffer, encoding, start, end) =>
  Buffer.from(arrayBuffer).toString(encoding, start, end);
