import { createDecipheriv } from 'react-native-quick-crypto';

const TAG_BYTES = 16;

/**
 * The bundler hands this to age-encryption in place of its JavaScript cipher, which takes seconds
 * for a large book on an engine with no JIT. The phone only ever decrypts.
 */
export const chacha20poly1305 = (key, nonce) => ({
  decrypt(sealed) {
    const cipher = createDecipheriv('chacha20-poly1305', key, nonce, { authTagLength: TAG_BYTES });
    cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = cipher.update(sealed.subarray(0, -TAG_BYTES));
    cipher.final();
    // Expo's native modules know a byte array by its constructor's name, and throw on a Buffer.
    return new Uint8Array(plain.buffer, plain.byteOffset, plain.length);
  },
});
