import { Buffer, bufferToString } from 'react-native-quick-crypto';

// Native, because the phone's TextDecoder is JavaScript and too slow for a whole book.
export function utf8Text(chunks) {
  const { buffer, byteOffset, length } = Buffer.concat(chunks);
  return bufferToString(buffer, 'utf8', byteOffset, byteOffset + length);
}
