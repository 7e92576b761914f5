import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NonceTable } from './nonce-table.js';

test('a full table stays within its size and still bars every nonce that it took', () => {
  const seconds = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 50, maxLength: 200 });
  const holds = (dates) => {
    const table = new NonceTable(10);
    const taken = [];
    for (const [fingerprint, signedAt] of dates.entries()) {
      if (signedAt < table.floor) continue;
      table.add(signedAt, fingerprint, 0);
      taken.push({ signedAt, fingerprint });
      assert.ok(taken.every((old) => table.has(old.fingerprint) || old.signedAt < table.floor));
      assert.ok(taken.filter((old) => table.has(old.fingerprint)).length <= 10);
    }
  };
  fc.assert(fc.property(seconds, holds), { seed: 1717 });
});

test('nonces too old to be accepted are dropped without raising the floor', () => {
  const table = new NonceTable(10);
  table.add(1000, 1, 0);
  table.add(9000, 2, 5000);
  assert.deepEqual([table.has(1), table.has(2), table.floor], [false, true, 0]);
});
