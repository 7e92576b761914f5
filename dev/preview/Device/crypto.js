import { Buffer } from 'buffer';
import { argon2id as argon2idInWasm } from 'hash-wasm';

globalThis.Buffer = Buffer;

export const newId = () => crypto.randomUUID();

export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

export const sha256Base64 = async (text) =>
  Buffer.from(await crypto.subtle.digest('SHA-256', Buffer.from(text))).toString('base64');

export const argon2id = (password, salt, { memoryKiB, passes, length }) =>
  argon2idInWasm({
    password,
    salt,
    memorySize: memoryKiB,
    iterations: passes,
    parallelism: 1,
    hashLength: length,
    outputType: 'binary',
  });
