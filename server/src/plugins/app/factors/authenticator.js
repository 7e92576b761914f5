import { Secret, TOTP } from 'otpauth';
import { CODE_DIGITS } from '#protocol/sign-in';
import { SECOND } from '#protocol/time';

const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`);

const totpOf = (key, names) => new TOTP({ ...names, secret: key, digits: CODE_DIGITS });

export const newAuthenticatorKey = () => new Secret({ size: 20 }).base32;

// In the link a colon parts the issuer from the account.
export const authenticatorUri = (key, { lodgeName, username }) =>
  totpOf(key, { issuer: lodgeName.replaceAll(':', ''), label: username }).toString();

/** When the code's step began, or null if it is not of this step or one next to it. */
export function stepOfCode(key, code, timestamp = Date.now()) {
  const totp = totpOf(key);
  const drift = CODE.test(code) ? totp.validate({ token: code, timestamp, window: 1 }) : null;
  return drift === null ? null : (totp.counter({ timestamp }) + drift) * totp.period * SECOND;
}
