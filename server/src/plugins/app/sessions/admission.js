import { Problem } from '#protocol/problem';
import { MINUTE } from '#protocol/time';
import { digestOf } from '#server/digest';
import { refusalOf } from './standing.js';

// Times of last use are kept this coarsely, so that reading costs no write.
const USE_PRECISION = MINUTE;

const isStale = (time) => Date.now() - time > USE_PRECISION;

/** Decides what a device that has proved its key may do. */
export function admission(app) {
  // Never cached, so a revocation by the command, in another process, holds from the next request.
  const selectStanding = app.database.prepare(`
    SELECT licences.lodge_id AS lodgeId, licences.member_id AS memberId, degree,
      revoked_at AS revokedAt, last_seen_at AS lastSeenAt, suspended_by AS suspendedBy,
      token_digest AS tokenDigest, last_used_at AS lastUsedAt, ended_because AS endedBecause
    FROM licences
    JOIN members ON members.id = licences.member_id
    JOIN lodges ON lodges.id = licences.lodge_id
    JOIN sessions ON sessions.licence_id = licences.id
    WHERE licences.id = ?`);
  const updateSeen = app.database.prepare('UPDATE licences SET last_seen_at = ? WHERE id = ?');
  const updateUsed = app.database.prepare(
    'UPDATE sessions SET last_used_at = ? WHERE licence_id = ?',
  );

  function noteTime(licenceId, updates) {
    app
      .write(() => updates.forEach((update) => update.run(Date.now(), licenceId)))
      .catch((error) => app.log.warn({ err: error }, 'A time of last use was not saved'));
  }

  const callerOf = ({ lodgeId, memberId, degree, tokenDigest }, licenceId) => ({
    lodgeId,
    memberId,
    degree,
    licenceId,
    tokenDigest,
  });

  function assertLive({ licenceId, tokenDigest }) {
    const standing = selectStanding.get(licenceId);
    const refusal = refusalOf(standing, tokenDigest);
    if (refusal) throw refusal;
    return standing;
  }

  return {
    assertLive,
    isLive: (licenceId, token) => !refusalOf(selectStanding.get(licenceId), digestOf(token)),

    admitMember(licenceId, token) {
      const standing = assertLive({ licenceId, tokenDigest: digestOf(token) });
      if (isStale(standing.lastUsedAt)) noteTime(licenceId, [updateSeen, updateUsed]);
      return callerOf(standing, licenceId);
    },

    /** Needs no session, and prolongs none. */
    admitDevice(licenceId, { evenIfRevoked = false } = {}) {
      const standing = selectStanding.get(licenceId);
      if (isStale(standing.lastSeenAt)) noteTime(licenceId, [updateSeen]);
      if (standing.revokedAt && !evenIfRevoked) throw new Problem('revoked');
      return callerOf(standing, licenceId);
    },

    /** A write that happens only if the caller's session still lives, and at his present degree. */
    writeAs: (caller, change) =>
      app.write(() => {
        caller.degree = assertLive(caller).degree;
        return change();
      }),
  };
}
