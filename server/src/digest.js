import { hash, timingSafeEqual } from 'node:crypto';

/** How a random token is stored, so that a copy of the database signs nobody in. */
export const digestOf = (secret) => hash('sha256', secret, 'base64url');

export const isSameSecret = (given, expected) =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
