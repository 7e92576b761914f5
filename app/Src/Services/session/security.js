import { getFromLodge, postToLodge } from '../client';
import { syncLodge } from '../sync';

// The member's record shows his second factor and how many recovery codes he has left.
async function changeAccount(lodgeId, path, body) {
  const result = await postToLodge(lodgeId, path, body);
  syncLodge(lodgeId);
  return result;
}

export const listActivity = (lodgeId) => getFromLodge(lodgeId, '/activity');

export const renewRecoveryCodes = (lodgeId, password) =>
  changeAccount(lodgeId, '/auth/recovery-codes', { password });

export const beginFactorChange = (lodgeId, password) =>
  postToLodge(lodgeId, '/auth/second-factor', { password });

export const chooseNewFactor = (lodgeId, challengeId, method) =>
  postToLodge(lodgeId, '/auth/enrol', { challengeId, method });

export const resendNewFactorCode = (lodgeId, challengeId) =>
  postToLodge(lodgeId, '/auth/mfa/resend', { challengeId });

export const confirmNewFactor = (lodgeId, challengeId, code) =>
  changeAccount(lodgeId, '/auth/mfa', { challengeId, code });
