import { getFromLodge, postToLodge } from '../client';

const devicePath = (deviceId, action) => `/devices/${encodeURIComponent(deviceId)}/${action}`;

export const listDevices = (lodgeId) => getFromLodge(lodgeId, '/devices');

export const signOutDevice = (lodgeId, deviceId, password) =>
  postToLodge(lodgeId, devicePath(deviceId, 'sign-out'), { password });

export const signOutOtherDevices = (lodgeId, password) =>
  postToLodge(lodgeId, '/devices/sign-out-others', { password });

export const removeDevice = (lodgeId, deviceId, password) =>
  postToLodge(lodgeId, devicePath(deviceId, 'remove'), { password });
