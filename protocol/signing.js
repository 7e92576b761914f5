import { LICENCE_HEADER } from './headers.js';
import { MINUTE } from './time.js';

export const SIGNATURE_ALGORITHM = 'ecdsa-p256-sha256';
export const SIGNATURE_PARAMS = ['created', 'nonce'];
export const CLOCK_TOLERANCE = 5 * MINUTE;

export const DIGEST_HEADER = 'content-digest';

/** RFC 9530. A request with no body carries the digest of no bytes. */
export const contentDigest = (sha256Base64) => `sha-256=:${sha256Base64}:`;

/** What the signature of a request with these (lower-case) headers must cover. */
export const coveredFields = (headers) => [
  '@method',
  '@path',
  '@query',
  DIGEST_HEADER,
  ...[LICENCE_HEADER, 'authorization'].filter((name) => headers[name] !== undefined),
];

// The lodge's key signs two kinds of JWS, which the `typ` header tells apart.
export const LODGE_KEY_ALGORITHM = 'ES256';
export const LICENCE_TYPE = 'cabletow-licence';
export const VERDICT_TYPE = 'cabletow-verdict';

/** The refusals that the lodge signs. Where several hold, the first is given. */
export const VERDICT_KINDS = ['revoked', 'lodge-suspended', 'signed-out', 'session-expired'];

/** Why a session ended, and how the member is told. */
export const SIGN_OUT_REASONS = {
  'signed-out': 'Please sign in again.',
  'signed-out-remotely': 'This device was signed out from another of your devices.',
  'password-changed': 'Your password was changed on another device. Sign in with the new one.',
  'password-reset': 'Your password was reset. Sign in with the new one.',
  'second-factor-reset':
    'Your Secretary has reset your sign-in codes. Sign in to set them up again.',
  restored: 'The lodge’s server was restored from a backup. Please sign in again.',
};
