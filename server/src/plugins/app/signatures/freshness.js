import { hash } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { Problem } from '#protocol/problem';
import { CLOCK_TOLERANCE } from '#protocol/signing';
import { SECOND } from '#protocol/time';
import { NonceTable } from './nonce-table.js';

const NONCES_IN_MEMORY = 500_000;

const fingerprintOf = (signerId, nonce) =>
  Number.parseInt(hash('sha256', `${signerId} ${nonce}`).slice(0, 13), 16);

const replayed = () =>
  new Problem('bad-signature', { detail: 'This request has been sent before.' });

/**
 * Lets each signed request through once, with no disk write for a phone whose clock is right.
 * A restart forgets the nonces in memory, so whatever is dated before it is refused as a wrong
 * clock, and the phone signs again. That would miss a request dated ahead, so those go to disk.
 */
export function freshness(app) {
  const recent = new NonceTable(NONCES_IN_MEMORY);
  const selectPostdated = app.database.prepare(
    'SELECT 1 FROM postdated_nonces WHERE fingerprint = ?',
  );
  const insertPostdated = app.database.prepare('INSERT INTO postdated_nonces VALUES (?, ?)');
  const deleteStale = app.database.prepare('DELETE FROM postdated_nonces WHERE signed_at < ?');
  // A replay bears its first date, so nothing dated after this needs looking for on disk.
  let latestOnDisk = app.database
    .prepare('SELECT ifnull(max(signed_at), 0) FROM postdated_nonces')
    .pluck()
    .get();

  const start = { date: Date.now(), tick: performance.now() };
  // If the clock is put back, the start moves with it, or nothing would be accepted for a while.
  const startedAt = (now) => Math.min(start.date, now - Math.floor(performance.now() - start.tick));

  function assertUnseen(signedAt, fingerprint) {
    if (recent.has(fingerprint) || (signedAt <= latestOnDisk && selectPostdated.get(fingerprint))) {
      throw replayed();
    }
  }

  async function refuseAsBefore(started) {
    // Signatures are dated in whole seconds, so the retry must fall in a later one than the start.
    const nextSecond = Math.ceil(started / SECOND) * SECOND;
    while (Date.now() >= started && Date.now() < nextSecond) await delay(nextSecond - Date.now());
    throw new Problem('clock-skew');
  }

  const spendOnDisk = (signedAt, fingerprint) =>
    app.write(() => {
      assertUnseen(signedAt, fingerprint);
      deleteStale.run(Date.now() - 2 * CLOCK_TOLERANCE);
      insertPostdated.run(signedAt, fingerprint);
      latestOnDisk = Math.max(latestOnDisk, signedAt);
    });

  /** `signer` is a licence, `{ id, issuedAt }`, or `{ id }` for a key that has none yet. */
  return async function assertFresh(signer, { nonce, signedAt }) {
    const now = Date.now();
    if (Math.abs(now - signedAt) > CLOCK_TOLERANCE || signedAt < recent.floor) {
      throw new Problem('clock-skew');
    }
    const fingerprint = fingerprintOf(signer.id, nonce);
    if (signedAt > now || !signer.issuedAt) return spendOnDisk(signedAt, fingerprint);

    const started = startedAt(now);
    if (signedAt < started && signer.issuedAt <= start.date) return refuseAsBefore(started);
    assertUnseen(signedAt, fingerprint);
    recent.add(signedAt, fingerprint, now - CLOCK_TOLERANCE);
  };
}
