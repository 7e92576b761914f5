import fastifyPlugin from 'fastify-plugin';
import { Problem } from '#protocol/problem';
import { LOCKOUT } from '#protocol/sign-in';
import { refusalFor } from '#server/waits';
import { codeSends } from './sends.js';

const lockedOutFor = (wait) => refusalFor(wait, 'locked-out', 'Too many wrong tries.');

async function attempts(app) {
  const { database } = app;
  const select = database.prepare(`
    SELECT in_a_row AS inARow, recent, last_at AS lastAt FROM failed_attempts WHERE budget = ?`);
  const replace = database.prepare('REPLACE INTO failed_attempts VALUES (?, ?, ?, ?, ?, ?)');
  const deleteOne = database.prepare('DELETE FROM failed_attempts WHERE budget = ?');
  const deleteOfMember = database.prepare('DELETE FROM failed_attempts WHERE member_id = ?');
  const deleteExpired = database.prepare('DELETE FROM failed_attempts WHERE expires_at <= ?');

  function failuresOf(budget) {
    const { inARow = 0, recent = 0, lastAt = 0 } = select.get(budget.name) ?? {};
    const wait = lastAt + LOCKOUT - Date.now();
    return { inARow, recent: wait > 0 ? recent : 0, wait };
  }

  function assertAllowed(budget) {
    const { inARow, recent, wait } = failuresOf(budget);
    if (budget.maxInARow && inARow >= budget.maxInARow) throw new Problem('password-blocked');
    if (recent >= budget.attempts) throw lockedOutFor(wait);
  }

  function countFailure(budget) {
    const now = Date.now();
    const { inARow, recent } = failuresOf(budget);
    const expiresAt = budget.maxInARow ? null : now + LOCKOUT;
    deleteExpired.run(now);
    replace.run(budget.name, budget.memberId, inARow + 1, recent + 1, now, expiresAt);
  }

  const left = (budget) => budget.attempts - failuresOf(budget).recent;

  app.decorate('attempts', {
    ...codeSends(app),
    assertAllowed,
    left,
    forgive: (memberId) => deleteOfMember.run(memberId),

    /**
     * Judges one attempt inside `attempts.write`, and gives null for a right one. The refusal of a
     * wrong one is returned, because throwing it would undo the count.
     */
    judge(budget, { isRight, refuse }) {
      assertAllowed(budget);
      if (isRight()) {
        deleteOne.run(budget.name);
        return null;
      }
      countFailure(budget);
      const attemptsLeft = left(budget);
      return attemptsLeft > 0 ? refuse(attemptsLeft) : lockedOutFor(LOCKOUT);
    },

    /** A write whose change may return a refusal, which is thrown after the commit. */
    async write(change) {
      const outcome = await app.write(change);
      if (outcome instanceof Problem) throw outcome;
      return outcome;
    },
  });
}

export default fastifyPlugin(attempts, { name: 'attempts' });
