export { decode as fromBase64Url, encode as toBase64Url } from 'jose/base64url';

export const toBytes = (text) => new TextEncoder().encode(text);

export const toText = (bytes) => new TextDecoder().decode(bytes);
