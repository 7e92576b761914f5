import { createTransform } from 'redux-persist';
import { plainStorage } from '../Device/plainStorage';
import { LODGE_FIELDS, pick } from '../Helpers/lodgeFields';

// AsyncStorage is not encrypted, so nothing reaches it without being named here.
const SLICES = ['install', 'lodges', 'reading'];
const MEMBERSHIP_FIELDS = [
  ...LODGE_FIELDS,
  'memberId',
  'licenceId',
  'username',
  'status',
  'signedOutReason',
  'suspended',
  'wiping',
  'biometrics',
  'signedInAt',
  'lastSyncAt',
  'clockOffset',
  'unsentCount',
  'unreadCount',
  'routeCursor',
  'newRoutes',
  'notificationsOff',
];

function keepListedFields({ currentId, byId }) {
  const kept = Object.entries(byId).map(([id, fields]) => [id, pick(fields, MEMBERSHIP_FIELDS)]);
  return { currentId, byId: Object.fromEntries(kept) };
}

export const persistence = {
  key: 'cabletow',
  version: 1,
  storage: plainStorage,
  whitelist: SLICES,
  transforms: [createTransform(keepListedFields, null, { whitelist: ['lodges'] })],
  // By default a slow read is given up on, and the empty state then overwrites the stored one.
  timeout: 0,
};
