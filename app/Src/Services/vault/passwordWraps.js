import { normalisePassword } from '#protocol/passwords';
import { argon2id, randomBytes } from '../../Device/crypto';
import { fromBase64Url, toBase64Url, toBytes } from '../../Helpers/bytes';
import { KEY_BYTES, sealAsText, unsealText } from './sealing';

const LABEL = 'vault key';
const SALT_BYTES = 16;

// Stored with each wrap, so that a later release can raise it.
const COST = { memoryKiB: 64 * 1024, passes: 3 };

const stretch = (password, { salt, cost }) =>
  argon2id(toBytes(normalisePassword(password)), fromBase64Url(salt), {
    ...cost,
    length: KEY_BYTES,
  });

export async function wrapUnderPassword(vaultKey, password) {
  const recipe = { salt: toBase64Url(randomBytes(SALT_BYTES)), cost: COST };
  return { ...recipe, sealed: await sealAsText(await stretch(password, recipe), LABEL, vaultKey) };
}

/** The first wrap that this password opens, as `{ wrap, vaultKey }`, or null. */
export async function openWithPassword(wraps, password) {
  for (const wrap of wraps) {
    const vaultKey = await unsealText(await stretch(password, wrap), LABEL, wrap.sealed);
    if (vaultKey) return { wrap, vaultKey };
  }
  return null;
}

/** While the lodge's answer to a password change is unknown, either password may be the true one. */
export const passwordWrapsOf = (session) => [session.byPassword, ...session.byUnconfirmedPasswords];
