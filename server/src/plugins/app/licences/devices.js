import { Problem } from '#protocol/problem';
import { toWireTime } from '#protocol/time';
import { isSessionLive } from '../sessions/standing.js';

const SELECT = `
  SELECT licences.id, licences.lodge_id AS lodgeId, licences.member_id AS memberId,
    display_name AS memberName, device_name AS deviceName, platform, issued_at AS issuedAt,
    last_seen_at AS lastSeenAt, revoked_at AS revokedAt, wiped_at AS wipedAt,
    last_used_at AS lastUsedAt, ended_because AS endedBecause
  FROM licences
  JOIN members ON members.id = licences.member_id
  JOIN sessions ON sessions.licence_id = licences.id`;
const IN_USE_FIRST = 'ORDER BY wiped_at IS NOT NULL, revoked_at IS NOT NULL, last_seen_at DESC';

function statusOf(row) {
  if (row.revokedAt) return row.wipedAt ? 'wiped' : 'awaitingWipe';
  return isSessionLive(row) ? 'signedIn' : 'signedOut';
}

function toDevice(row) {
  const { lastUsedAt, endedBecause, ...device } = row;
  return {
    ...device,
    status: statusOf(row),
    issuedAt: toWireTime(row.issuedAt),
    lastSeenAt: toWireTime(row.lastSeenAt),
    revokedAt: toWireTime(row.revokedAt),
    wipedAt: toWireTime(row.wipedAt),
  };
}

/** Licences as people see them: each is a device with a name and a state. */
export function deviceLists({ database }) {
  const selectOne = database.prepare(`${SELECT} WHERE licences.id = ?`);
  const selectOfLodge = database.prepare(`${SELECT} WHERE licences.lodge_id = ? ${IN_USE_FIRST}`);
  const selectOfMember = database.prepare(`${SELECT} WHERE licences.member_id = ? ${IN_USE_FIRST}`);

  function getOwnedBy(ownerField, ownerId, licenceId) {
    const row = selectOne.get(licenceId);
    if (row?.[ownerField] === ownerId) return toDevice(row);
    throw new Problem('not-found', { detail: 'There is no such device.' });
  }

  return {
    nameOf: (licenceId) => selectOne.get(licenceId).deviceName,
    ofLodge: (lodgeId) => selectOfLodge.all(lodgeId).map(toDevice),
    ofMember: (memberId) => selectOfMember.all(memberId).map(toDevice),
    getOfLodge: (lodgeId, licenceId) => getOwnedBy('lodgeId', lodgeId, licenceId),
    getOfMember: (memberId, licenceId) => getOwnedBy('memberId', memberId, licenceId),
  };
}
