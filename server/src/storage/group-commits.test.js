import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { groupCommits } from './group-commits.js';

test('a refused change is undone whole, and the others in its commit are kept', async () => {
  const connection = new Database(':memory:').exec('CREATE TABLE names (name TEXT)');
  const insert = connection.prepare('INSERT INTO names VALUES (?)');
  const write = groupCommits(connection);

  const outcomes = await Promise.allSettled([
    write(() => insert.run('first').changes),
    write(() => {
      insert.run('refused');
      throw new Error('No');
    }),
    write(() => insert.run('third').changes),
  ]);

  assert.deepEqual(
    outcomes.map(({ value, reason }) => value ?? reason.message),
    [1, 'No', 1],
  );
  assert.deepEqual(connection.prepare('SELECT name FROM names').pluck().all(), ['first', 'third']);
});
