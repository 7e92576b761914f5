import { HOUR } from '#protocol/time';
import { refusalFor } from '#server/waits';

const SENDS_AN_HOUR = 5;

export function codeSends({ database }) {
  const deleteOld = database.prepare('DELETE FROM code_sends WHERE at <= ?');
  const selectTimes = database
    .prepare('SELECT at FROM code_sends WHERE budget = ? ORDER BY at')
    .pluck();
  const insert = database.prepare('INSERT INTO code_sends (budget, at) VALUES (?, ?)');
  const deleteOne = database.prepare('DELETE FROM code_sends WHERE id = ?');

  return {
    /** Returns an id for `refundSend`. */
    spendSend(budget) {
      const now = Date.now();
      deleteOld.run(now - HOUR);
      const times = selectTimes.all(budget.name);
      if (times.length >= SENDS_AN_HOUR) {
        throw refusalFor(times[0] + HOUR - now, 'rate-limited', 'Too many codes have been sent.');
      }
      return insert.run(budget.name, now).lastInsertRowid;
    },

    refundSend: (sendId) => deleteOne.run(sendId),
  };
}
