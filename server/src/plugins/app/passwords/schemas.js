import { PASSWORD_MAX_LENGTH } from '#protocol/passwords';
import { count, fields, id, text } from '#server/schemas';

/** The rules count characters after normalising, and one may be typed as several. */
export const password = text(PASSWORD_MAX_LENGTH * 4);

export const confirmation = fields({ password });
export const passwordChange = fields({
  requestId: id,
  currentPassword: password,
  newPassword: password,
});
export const signedOut = fields({ signedOutDevices: count });
