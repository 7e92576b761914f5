import { DEVICE_NAME_MAX_LENGTH, PLATFORMS } from '#protocol/sign-in';
import { anyText, choice, fields, flag, id, instant, orNull, text } from '#server/schemas';
import { memberProfile } from '../members/schemas.js';

const publicKey = {
  type: 'string',
  pattern: '^[A-Za-z0-9_-]{87}$',
  description: 'An uncompressed P-256 point in base64url',
};
const platform = choice(PLATFORMS);

export const licenceClaim = fields({
  challengeId: id,
  devicePublicKey: publicKey,
  unwrapPublicKey: publicKey,
  platform,
  deviceName: text(DEVICE_NAME_MAX_LENGTH),
});

export const licenceGrant = fields({
  licenceId: id,
  licenceToken: anyText,
  sessionToken: anyText,
  vaultKey: anyText,
  member: memberProfile,
});

const device = {
  id,
  deviceName: anyText,
  platform,
  issuedAt: instant,
  lastSeenAt: instant,
  revokedAt: orNull(instant),
  wipedAt: orNull(instant),
  status: choice(['signedIn', 'signedOut', 'awaitingWipe', 'wiped']),
};

export const ownDevice = fields({ ...device, current: flag });
export const lodgeDevice = fields({ ...device, memberId: id, memberName: anyText });
