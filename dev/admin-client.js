import { setTimeout as delay } from 'node:timers/promises';
import { TOTP } from 'otpauth';
import { SECOND } from '#protocol/time';
import { bodyOf, messageOf, send } from './http-client.js';

const AUTHENTICATOR_STEP = 30 * SECOND;

export const authenticatorCode = (key, timestamp = Date.now()) =>
  new TOTP({ secret: key }).generate({ timestamp });

// A step works once, and the server takes the one before and the one after too. Spending the
// earliest leaves the present one for a person who signs in next.
async function unusedAuthenticatorCode(account) {
  const earliest = Math.floor((Date.now() + 3 * SECOND) / AUTHENTICATOR_STEP) - 1;
  account.lastStep = Math.max(earliest, (account.lastStep ?? 0) + 1);
  await delay(Math.max(0, (account.lastStep - 1) * AUTHENTICATOR_STEP + 10 - Date.now()));
  return authenticatorCode(account.authenticatorKey, account.lastStep * AUTHENTICATOR_STEP);
}

const ANSWERS = {
  'new-password': (step, account) => {
    account.password = account.newPassword;
    return { password: account.password };
  },
  enrol: (step, account) => ({ method: account.method ?? 'authenticator' }),
  async mfa({ method, authenticator }, account) {
    account.authenticatorKey = authenticator?.key ?? account.authenticatorKey;
    return {
      code: await (method === 'authenticator'
        ? unusedAuthenticatorCode(account)
        : account.sentCode()),
    };
  },
};

async function walk(url, path, lodge, given) {
  const account = { ...given };
  const post = async (to, body) => bodyOf(await send(url, messageOf('POST', to, body)));
  let step = await post(path, { ...lodge, username: account.username, password: account.password });
  while (step.step in ANSWERS) {
    const answer = await ANSWERS[step.step](step, account);
    step = await post(`/auth/${step.step}`, { challengeId: step.challengeId, ...answer });
  }
  return { ...account, ...step };
}

/**
 * Walks a member's sign-in up to its `licence` step. The account is `{ lodgeId, username, password }`
 * with, as its steps need them, `newPassword`, `method`, `authenticatorKey` and `async sentCode()`.
 * Resolves to the account as it now is, merged with that last step.
 */
export const signInMember = (url, account) =>
  walk(url, '/auth/login', { lodgeId: account.lodgeId }, account);

/** Gives `request(method, path, body?)`, which resolves to the body and throws a refusal. */
export const adminRequester = (url, token) => async (method, path, body) =>
  bodyOf(await send(url, messageOf(method, path, body, { authorization: `Bearer ${token}` })));

/** As `signInMember`, with `lodgeNumber` for `lodgeId`. The result has `token` and `request`. */
export async function signInAdmin(url, account) {
  const admin = await walk(url, '/admin/api/login', { lodgeNumber: account.lodgeNumber }, account);
  return { ...admin, request: adminRequester(url, admin.token) };
}
