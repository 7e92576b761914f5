import { createHash } from 'react-native-quick-crypto';

/** Hashes a file part by part, which WebCrypto cannot. */
export function startSha256() {
  const hash = createHash('sha256');
  return { add: (bytes) => hash.update(bytes), finish: async () => hash.digest() };
}
