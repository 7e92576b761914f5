import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { bodyOf } from '#dev/http-client';
import { kindOf } from './signing-phone.js';

export const WRONG_CODE = 'xxxxxx';
export const NEW_PASSWORD = 'a newly chosen password';

/** Requests that take `caller`, a server or a phone, through a member's sign-in one step at a time. */
export function signInSteps(caller, { lodgeId, username, password }) {
  let challengeId;

  async function post(path, body) {
    const reply = await caller.request('POST', path, body);
    challengeId = reply.body.challengeId ?? reply.body.next?.challengeId ?? challengeId;
    return reply;
  }

  return {
    challengeId: () => challengeId,
    login: (changes) => post('/auth/login', { lodgeId, username, password, ...changes }),
    forgot: () => post('/auth/forgot', { lodgeId, username }),
    changeFactor: () => post('/auth/second-factor', { password }),
    resetCode: (code) => post('/auth/reset-code', { challengeId, code }),
    newPassword: (chosen) => post('/auth/new-password', { challengeId, password: chosen }),
    enrol: (method) => post('/auth/enrol', { challengeId, method }),
    code: (code) => post('/auth/mfa', { challengeId, code }),
    recoveryCode: (recoveryCode) => post('/auth/mfa', { challengeId, recoveryCode }),
    resend: () => post('/auth/mfa/resend', { challengeId }),
  };
}

/** Awaits a reply, which must be this step, and gives its body. */
export async function reaches(step, reply) {
  const body = bodyOf(await reply);
  assert.equal(body.step, step);
  return body;
}

/** Awaits a reply, which must be this kind of refusal, and gives its body. */
export async function refused(kind, pending, message) {
  const reply = await pending;
  assert.equal(kindOf(reply) ?? reply.status, kind, message);
  return reply.body;
}

export const sync = (phone) => phone.request('GET', '/sync');

export const assertSignedIn = async (phone) => assert.equal((await sync(phone)).status, 200);

export const changePassword = (phone, currentPassword, newPassword, requestId = randomUUID()) =>
  phone.request('POST', '/auth/password', { requestId, currentPassword, newPassword });

export const atOnce = (times, act) =>
  Promise.all(Array.from({ length: times }, (_, at) => act(at)));
