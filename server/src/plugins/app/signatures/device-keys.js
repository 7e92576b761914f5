import { createPublicKey } from 'node:crypto';
import { Problem } from '#protocol/problem';

const UNCOMPRESSED = 4;

/** Reads a raw P-256 point, and refuses one that is not on the curve. */
export function importDeviceKey(base64url, field = 'devicePublicKey') {
  const point = Buffer.from(base64url, 'base64url');
  const [x, y] = [1, 33].map((start) => point.toString('base64url', start, start + 32));
  const refusal = () =>
    Problem.invalid([{ field, message: `${field} is not a P-256 public key.` }]);
  if (point[0] !== UNCOMPRESSED) throw refusal();
  try {
    return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  } catch {
    throw refusal();
  }
}
